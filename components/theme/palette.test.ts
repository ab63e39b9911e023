import { PALETTES } from './palette';

const TONES = ['accent', 'warning', 'danger', 'info', 'neutral'];
const SURFACES = ['background', 'cardBackground', 'controlBackground'];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.values(PALETTES))('the $colorScheme palette', (palette) => {
  const { text, tint, fill } = palette;

  it.each([
    ...SURFACES.flatMap((surface) =>
      ['primary', 'secondary', ...TONES].map((color) => [
        `${color} on ${surface}`,
        text[color],
        palette[surface],
      ]),
    ),
    ...TONES.map((tone) => [`${tone} on its tint`, text[tone], tint[tone]]),
    ...TONES.map((tone) => [`onFill on the ${tone} fill`, text.onFill, fill[tone]]),
    ...['hero', 'heroSecondary', 'heroAccent'].map((color) => [
      `${color} on heroBackground`,
      text[color],
      palette.heroBackground,
    ]),
  ])('has a contrast of at least 4.5 for %s', (_name, textColor, backgroundColor) => {
    expect(calculateContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(4.5);
  });
});
