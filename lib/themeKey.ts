import { MAX_THEME_LENGTH } from '@/lib/limits';
import { memoizeTransform } from '@/lib/memoizeTransform';
import { truncateText } from '@/lib/text';

/**
 * Texts that differ only in character width, case or spacing are the same theme.
 * Keys are cached, because the Log's search computes carry-over on each keystroke.
 */
export const toThemeKey = memoizeTransform((text) =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim(),
);

/** Returns the text that a long-term theme has in a practice: one line of at most MAX_THEME_LENGTH code points. */
export function toThemeText(longTermText: string): string {
  return truncateText(longTermText.trim().replace(/\s*\n\s*/g, ' '), MAX_THEME_LENGTH);
}
