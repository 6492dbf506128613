export interface BackgroundTask {
  /** Subscribes to the task's triggers and returns without waiting for any work. */
  start(): void;
  /** Unsubscribes and cancels timers. Resolves when work in progress has ended. */
  stop(): Promise<void>;
}
