export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  // A string has at most as many code points as UTF-16 units, so short text needs no count.
  return text.length <= maxLength || countCodePoints(text) <= maxLength;
}
