/** Returns `transformText` with a cache that is never emptied, so use it only where the distinct inputs are few. */
export function memoizeTransform(transformText: (text: string) => string): (text: string) => string {
  const resultsByText = new Map<string, string>();
  return (text) => {
    const cachedResult = resultsByText.get(text);
    if (cachedResult !== undefined) return cachedResult;
    const result = transformText(text);
    resultsByText.set(text, result);
    return result;
  };
}
