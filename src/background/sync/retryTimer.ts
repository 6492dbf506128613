import type { Clock } from '../../services/Clock';

const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;

export interface RetryTimer {
  /** Calls `retry` after the next exponential delay or after `retryAfterMs`, whichever is longer. */
  schedule(options: { isThrottled: boolean; retryAfterMs?: number }): void;
  /** True while the delay of a throttled request is running. No other trigger may start a request then. */
  isThrottled(): boolean;
  /** Cancels the retry and returns to the initial delay. */
  reset(): void;
}

export function createRetryTimer(clock: Clock, retry: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = INITIAL_DELAY_MS;
  // The clock ends the throttle if the timer was suspended with the app; the timer ends it if the clock went back.
  let throttleEndMs: number | null = null;

  function handleTimeout() {
    throttleEndMs = null;
    retry();
  }

  return {
    schedule({ isThrottled, retryAfterMs = 0 }) {
      const delayMs = Math.max(backoffMs, retryAfterMs);
      backoffMs = Math.min(backoffMs * 2, MAX_DELAY_MS);
      throttleEndMs = isThrottled ? clock.getNowMs() + delayMs : null;
      clearTimeout(timer);
      timer = setTimeout(handleTimeout, delayMs);
    },
    isThrottled: () => throttleEndMs !== null && clock.getNowMs() < throttleEndMs,
    reset() {
      clearTimeout(timer);
      backoffMs = INITIAL_DELAY_MS;
      throttleEndMs = null;
    },
  };
}
