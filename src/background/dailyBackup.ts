import type { AppContext } from '../actions/AppContext';
import { saveDailyBackup } from '../actions/backupActions';
import type { BackgroundTask } from './BackgroundTask';
import { createCoalescedRunner } from './coalescedRunner';
import { subscribeToKeys } from './subscribeToKeys';

/** Keeps the backup clear of the queries and renders of a launch or a resume. */
const BACKUP_DELAY_MS = 5000;

export interface DailyBackupTask extends BackgroundTask {
  /** Starts a requested run without waiting for the delay. */
  flush(): Promise<void>;
}

/** Requests today's backup on start, on foreground and on a date change. */
export function createDailyBackup(context: AppContext): DailyBackupTask {
  const runner = createCoalescedRunner('saveDailyBackup', BACKUP_DELAY_MS, () => saveDailyBackup(context));
  let unsubscribers: (() => void)[] = [];

  return {
    start() {
      unsubscribers = [
        context.services.device.subscribeToForeground(runner.schedule),
        // A session can be shorter than the delay.
        context.services.device.subscribeToBackground(runner.flush),
        subscribeToKeys(context.stores.time, ['today'], runner.schedule),
      ];
      runner.schedule();
    },
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      await runner.cancel();
    },
    flush: runner.flush,
  };
}
