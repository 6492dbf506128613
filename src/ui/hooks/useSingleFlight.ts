import { useRef } from 'react';

/** Returns `handler` guarded so that a call is ignored while the previous one is pending, as on a double tap. */
export function useSingleFlight<Args extends unknown[]>(
  handler: (...args: Args) => unknown,
): (...args: Args) => Promise<void> {
  const isPending = useRef(false);
  return async (...args) => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await handler(...args);
    } finally {
      isPending.current = false;
    }
  };
}
