/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** The number of records that a long operation processes before it yields. */
export const PAGE_SIZE = 500;

/** Returns the listener for the step of an operation that spans `startFraction` to `endFraction`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress?.(startFraction + fraction * (endFraction - startFraction));
}
