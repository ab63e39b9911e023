// Text limits count Unicode code points.
export const MAX_THEME_LENGTH = 200;
export const MAX_NAME_LENGTH = 100;
export const MAX_TEXT_LENGTH = 10_000;

export const MIN_DURATION_MINUTES = 1;
export const MAX_DURATION_MINUTES = 1440;
export const MAX_SUBURI_COUNT = 99_999;
export const MAX_DAN = 8;
