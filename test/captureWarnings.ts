let warnSpy;

afterEach(() => warnSpy?.mockRestore());

/** Returns an array that receives the first argument of each `console.warn` call until the test ends. */
export function captureWarnings() {
  const warnings = [];
  warnSpy = jest.spyOn(console, 'warn').mockImplementation((warning) => warnings.push(warning));
  return warnings;
}
