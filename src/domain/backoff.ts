const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps clients that failed together from retrying together. */
export function calculateBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return ceilingMs / 2 + (Math.random() * ceilingMs) / 2;
}
