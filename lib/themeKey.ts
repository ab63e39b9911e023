/** Texts that differ only in character width, case or spacing are the same theme. */
export function toThemeKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}
