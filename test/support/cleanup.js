const cleanups = [];

/** Registers `cleanup` to run after the current test, in reverse order of registration. */
export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  while (cleanups.length > 0) {
    await cleanups.pop()();
  }
}
