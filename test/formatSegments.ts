/** Joins highlighted text into one string with each match in brackets. */
export function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}
