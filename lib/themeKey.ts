import { MAX_THEME_LENGTH } from '@/lib/limits';
import { truncateText } from '@/lib/text';

/** Texts that differ only in character width, case or spacing are the same theme. */
export function toThemeKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns the text that a long-term theme has in a practice: one line of at most MAX_THEME_LENGTH code points. */
export function toThemeText(longTermText: string): string {
  return truncateText(longTermText.trim().replace(/\s*\n\s*/g, ' '), MAX_THEME_LENGTH);
}
