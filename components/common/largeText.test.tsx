import { render, renderHook, screen } from '@testing-library/react-native';

import { useIsLargeText } from '@/components/theme/useFontScale';
import { setWindow } from '@/test/setWindow';

import { AppText } from './AppText';
import { Chip } from './Chip';

it.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 320, fontScale: 1.5, expected: true },
  { width: 390, fontScale: 1.5, expected: false },
  { width: 390, fontScale: 2, expected: true },
  { width: 440, fontScale: 2, expected: true },
])('useIsLargeText returns $expected at $width dp and font scale $fontScale', ({ expected, ...window }) => {
  setWindow(window);
  expect(renderHook(useIsLargeText).result.current).toBe(expected);
});

it('lets body text double in size', () => {
  render(<AppText>Seme</AppText>);
  expect(screen.getByText('Seme')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('limits a 28 dp headline to 38 dp', () => {
  render(<AppText variant="display">Seme</AppText>);
  expect(screen.getByText('Seme')).toHaveProp('maxFontSizeMultiplier', 38 / 28);
});

it('doubles the line limit of a chip at font scale 2', () => {
  setWindow({ width: 320, fontScale: 2 });
  render(<Chip text="Seme" maxLineCount={2} />);
  expect(screen.getByText('Seme')).toHaveProp('numberOfLines', 4);
});
