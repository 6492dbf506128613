import type { DeviceService } from '../services/DeviceService';

export interface CoalescedRunner {
  /** Requests a run after `delayMs`. Requests made before that run starts share it. */
  schedule(): void;
  /** Starts a requested run without waiting for its delay. Resolves when no run is requested or in progress. */
  flush(): Promise<void>;
  /** Drops a requested run. Resolves when the run in progress has ended. */
  cancel(): Promise<void>;
}

/** Runs `work` one call at a time. An exception is logged under `name` and does not affect later runs. */
export function createCoalescedRunner(
  name: string,
  delayMs: number,
  work: () => Promise<void>,
): CoalescedRunner {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;
  let queue = Promise.resolve();

  async function runIfRequested() {
    if (!isRequested) {
      return;
    }
    isRequested = false;
    try {
      await work();
    } catch (error) {
      console.warn(`${name} failed`, error);
    }
  }

  function flush() {
    clearTimeout(timer);
    queue = queue.then(runIfRequested);
    return queue;
  }

  return {
    schedule() {
      isRequested = true;
      clearTimeout(timer);
      timer = setTimeout(flush, delayMs);
    },
    flush,
    cancel() {
      isRequested = false;
      return flush();
    },
  };
}

/** Requests a run, and starts it at once in the background, where the system can suspend the process before a timer fires. */
export function scheduleBeforeSuspension(runner: CoalescedRunner, device: DeviceService): void {
  runner.schedule();
  if (!device.isInForeground()) {
    runner.flush();
  }
}
