const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}(,\d{3})+)$/;

/** Parses a whole number that may have full-width digits or thousands commas; returns null for other text. */
export function parseCount(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  return WHOLE_NUMBER_PATTERN.test(normalizedText) ? Number(normalizedText.replace(/,/g, '')) : null;
}
