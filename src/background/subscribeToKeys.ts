import type { StoreApi } from 'zustand/vanilla';

/** Calls `listener` when the value of one of `keys` changes. Returns the function that unsubscribes. */
export function subscribeToKeys<State>(
  store: StoreApi<State>,
  keys: readonly (keyof State)[],
  listener: () => void,
): () => void {
  return store.subscribe((state, previousState) => {
    if (keys.some((key) => state[key] !== previousState[key])) {
      listener();
    }
  });
}
