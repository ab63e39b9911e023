/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns a listener for a step that covers `startFraction` to `endFraction` of a longer operation. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress?.(startFraction * (1 - fraction) + endFraction * fraction);
}
