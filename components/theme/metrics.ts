export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const PAGE_GUTTER = SPACING.xl;

export const RADIUS = { bar: 4, mark: 6, tile: 10, control: 12, card: 16, listCard: 20, hero: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const ICON_SIZE = { xs: 14, sm: 20, md: 24, lg: 40 };

export const OPACITY = { pressed: 0.65, disabled: 0.45, inactiveBar: 0.4, watermark: 0.13 };

export const MOTION_DURATION_MS = 200;
