const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30000;

/**
 * Returns the delay before the next attempt. The jitter keeps a company's
 * phones from retrying together after a server restart.
 */
export const computeBackoffMs = failureCount =>
  Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) *
  (0.5 + Math.random() / 2);
