import { Platform, View } from 'react-native';

function InlinePicker({ onSelect }) {
  return <View testID="inlinePicker" onSelect={onSelect} />;
}

/** Presents as the real picker does: a system dialog on Android, and a view inside the app's sheet on iOS. */
export function createFakeDateTimePicker() {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: jest.fn() }
    : { presentation: 'inline', InlinePicker };
}
