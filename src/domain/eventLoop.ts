/** Lets pending touches and renders run. A resolved promise would not: microtasks run before them. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
