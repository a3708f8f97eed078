import clamp from 'lodash-es/clamp';

const COALESCING_MS = 300;
const BURST_COUNT = 20;
const SUSTAINED_INTERVAL_MS = 10000;

/**
 * Returns a function that schedules one call of `refresh`, and has `cancel`.
 * Calls are prompt until a burst is used up, and then one an interval: in a
 * large company every timer reaches the office, several a second at 7 AM.
 */
export const limitRefreshRate = refresh => {
  let timer = null;
  // A token bucket, kept as the time at which it will be full again.
  let refilledAt = 0;

  const scheduleRefresh = () => {
    if (timer !== null) {
      return;
    }
    const now = Date.now();
    const capacityMs = BURST_COUNT * SUSTAINED_INTERVAL_MS;
    // The upper bound covers a device clock that is set back.
    refilledAt =
      clamp(refilledAt, now, now + capacityMs) + SUSTAINED_INTERVAL_MS;
    timer = setTimeout(() => {
      timer = null;
      refresh();
    }, Math.max(COALESCING_MS, refilledAt - capacityMs - now));
  };
  scheduleRefresh.cancel = () => clearTimeout(timer);
  return scheduleRefresh;
};
