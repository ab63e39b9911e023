const LIGHT_PALETTE = {
  colorScheme: 'light' as 'light' | 'dark',
  background: '#F3F7F4',
  cardBackground: '#FFFFFF',
  controlBackground: '#E9F1EB',
  border: '#E2E9E4',
  heroBackground: '#0B3B2E',
  heroOverlay: '#FFFFFF14',
  backdrop: '#07130D99',
  switchThumb: '#FFFFFF',
  extraChartFill: '#A78BFA',
  cardShadow: '0 1px 2px #16201A0F',
  overlayShadow: '0 8px 24px #16201A29',
  fill: { accent: '#10B981', warning: '#FBBF24', danger: '#F98B78', info: '#60A5FA', neutral: '#C3CEC6' },
  tint: { accent: '#E2F6EF', warning: '#FEF3C7', danger: '#FEEBE9', info: '#DBEAFE', neutral: '#E9F1EB' },
  text: {
    primary: '#16201A',
    secondary: '#5B6960',
    accent: '#047857',
    warning: '#92400E',
    danger: '#B93823',
    info: '#1E3A8A',
    neutral: '#5B6960',
    onFill: '#07130D',
    hero: '#FFFFFF',
    heroSecondary: '#B9DDCE',
    heroAccent: '#6EE7B7',
  },
};

export type Palette = typeof LIGHT_PALETTE;
export type Tone = keyof Palette['fill'];
export type TextColor = keyof Palette['text'];

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  colorScheme: 'dark',
  background: '#0B1118',
  cardBackground: '#151F2B',
  controlBackground: '#1C2635',
  border: '#2C3948',
  heroBackground: '#0F3A2F',
  backdrop: '#000000B3',
  cardShadow: '0 1px 2px #00000033',
  overlayShadow: '0 8px 24px #00000080',
  fill: { accent: '#34D981', warning: '#FBBF24', danger: '#F87171', info: '#60A5FA', neutral: '#7C8B9B' },
  tint: { accent: '#193535', warning: '#3A2A12', danger: '#3B1A1A', info: '#1E3A8A', neutral: '#1C2635' },
  text: {
    ...LIGHT_PALETTE.text,
    primary: '#F4F7F5',
    secondary: '#AAB4B0',
    accent: '#6EE7A8',
    warning: '#FDE68A',
    danger: '#FCA5A5',
    info: '#DBEAFE',
    neutral: '#AAB4B0',
  },
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
