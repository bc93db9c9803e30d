const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * Jitter keeps a firm's phones from retrying together after an outage.
 * @type {(failureCount: number) => number}
 */
export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(
    BASE_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
