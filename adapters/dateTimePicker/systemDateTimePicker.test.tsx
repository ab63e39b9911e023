import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { systemDateTimePicker } from './systemDateTimePicker';

const INITIAL_VALUE = new Date('2026-03-02T09:00:00Z');
const SELECTED_VALUE = new Date('2026-03-05T09:00:00Z');

describe('on iOS', () => {
  function renderPicker(props) {
    const { InlinePicker } = systemDateTimePicker;
    render(<InlinePicker label="Date" language="ja" mode="date" value={INITIAL_VALUE} {...props} />);
    return screen.UNSAFE_getByType(NativeDateTimePicker).props;
  }

  it("renders date mode as a calendar in the app's language", () => {
    expect(renderPicker({ mode: 'date' })).toMatchObject({ display: 'inline', locale: 'ja' });
  });

  it("renders time mode as a spinner in the device's locale", () => {
    expect(renderPicker({ mode: 'time' })).toMatchObject({ display: 'spinner', locale: undefined });
  });

  it('passes the selected value to onSelect', () => {
    const onSelect = jest.fn();
    renderPicker({ onSelect });
    fireEvent(screen.getByLabelText('Date'), 'change', {
      nativeEvent: { timestamp: SELECTED_VALUE.getTime() },
    });
    expect(onSelect).toHaveBeenCalledWith(SELECTED_VALUE);
  });
});

describe('on Android', () => {
  /** Loads the adapter with Platform.OS set to android, and returns the options that reach the library. */
  function openDialog(options) {
    const open = jest.fn();
    jest.resetModules();
    jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', 'android');
    jest.doMock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open } }));
    const androidPicker = jest.requireActual('./systemDateTimePicker').systemDateTimePicker;
    androidPicker.openDialog({ mode: 'date', value: INITIAL_VALUE, firstWeekdayIndex: 0, ...options });
    return open.mock.lastCall[0];
  }

  afterEach(() => jest.restoreAllMocks());

  it('opens date mode as a calendar that starts on firstWeekdayIndex', () => {
    expect(openDialog({ firstWeekdayIndex: 1 })).toMatchObject({ display: 'calendar', firstDayOfWeek: 1 });
  });

  it('opens time mode as a spinner that follows is24Hour', () => {
    expect(openDialog({ mode: 'time', is24Hour: true })).toMatchObject({
      display: 'spinner',
      is24Hour: true,
    });
  });

  it('passes the selected value to onSelect', () => {
    const onSelect = jest.fn();
    openDialog({ onSelect }).onValueChange({ nativeEvent: {} }, SELECTED_VALUE);
    expect(onSelect).toHaveBeenCalledWith(SELECTED_VALUE);
  });

  it('shows clearButton as the neutral button', () => {
    const onPress = jest.fn();
    expect(openDialog({ clearButton: { label: 'Clear', onPress } })).toMatchObject({
      neutralButton: { label: 'Clear' },
      onNeutralButtonPress: onPress,
    });
  });
});
