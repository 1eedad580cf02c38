const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps devices from retrying together after an outage. */
export function computeBackoffDelay(failureCount: number): number {
  const ceiling = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return ceiling * (0.5 + Math.random() / 2);
}
