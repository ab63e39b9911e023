export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  // A string has at most as many code points as UTF-16 units, so short text needs no count.
  return text.length <= maxLength || countCodePoints(text) <= maxLength;
}

/** Shortens `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (isWithinLength(text, maxLength)) return text;
  const keptCodePoints = Array.from(text).slice(0, maxLength - 1);
  return `${keptCodePoints.join('')}…`;
}
