import type { AppContext } from '../../actions/AppContext';
import { subscribeToChanges } from '../../database/database';
import { updateSyncMetadata } from '../../database/syncMetadata';
import { fail } from '../../domain/result';
import type { BackgroundTask } from '../BackgroundTask';
import { createCoalescedRunner } from '../coalescedRunner';
import { createRetryTimer } from './retryTimer';
import { runSyncCycle } from './syncCycle';
import type { CycleResult, SyncSession } from './SyncSession';
import { createSyncStatusStore, refreshSyncStatus, type SyncStatusStore } from './syncStatus';

/** Consecutive edits within this delay share one cycle. */
const EDIT_DELAY_MS = 1_000;

/** Each method resolves when the cycle that it started has ended. The result is in `status`. */
export interface SyncEngine extends BackgroundTask {
  status: SyncStatusStore;
  /** Turning sync on may show the store's consent UI, and compares every record with the server's. */
  setEnabled(isEnabled: boolean): Promise<void>;
  syncNow(): Promise<void>;
  /** Like `syncNow`, and may show the store's consent UI. */
  signInAndSync(): Promise<void>;
  /** Resumes after an account change, and merges this device's records with those of the new account. */
  confirmAccountChange(): Promise<void>;
}

export function createSyncEngine({ database, services, stores }: AppContext): SyncEngine {
  const { clock, device, syncStore } = services;
  const status = createSyncStatusStore();
  const cycleRunner = createCoalescedRunner('Sync cycle', EDIT_DELAY_MS, runCycle);
  const statusRunner = createCoalescedRunner('Sync status refresh', 0, () =>
    refreshSyncStatus(status, database, stores.settings.getState().syncOn),
  );
  const retryTimer = createRetryTimer(clock, requestCycle);
  let unsubscribeFromSettings: (() => void) | undefined;
  let triggerSubscriptions: (() => void)[] = [];
  let isStopped = false;
  // The next cycle stores these choices of the user, so that a cycle in progress cannot overwrite them.
  let isEnableRequested = false;
  let isSignInRequested = false;
  let confirmedAccountId: string | null = null;

  const session: SyncSession = {
    database,
    store: syncStore,
    isCancelled: () => isStopped || !stores.settings.getState().syncOn,
    // A transferred page shows that the previous cycle's failure has ended.
    reportProgress: (progress) =>
      status.setState({ isSyncing: true, progress, ...(progress.doneCount > 0 && { failure: null }) }),
  };

  function requestCycle(): Promise<void> {
    cycleRunner.schedule();
    return cycleRunner.flush();
  }

  async function applyChoicesAndSync(): Promise<CycleResult> {
    const isInteractive = isEnableRequested || isSignInRequested;
    isSignInRequested = false;
    if (isEnableRequested) {
      await updateSyncMetadata(database, { setupStep: 'prepare', isErased: false });
      isEnableRequested = false;
    }
    if (confirmedAccountId !== null) {
      await updateSyncMetadata(database, { setupStep: 'prepare', accountId: confirmedAccountId });
      confirmedAccountId = null;
    }
    const result = await runSyncCycle(session, isInteractive);
    if (!result.ok && result.error === 'erasedByUser') {
      await updateSyncMetadata(database, { isErased: true });
      stores.settings.setState({ syncOn: false, lastSyncAt: null });
    }
    return result;
  }

  /** A missing or changed account has no retry: the cycle resumes on a change notice or on foreground. */
  function updateRetryTimer(result: CycleResult) {
    if (
      result.ok ||
      result.error === 'signedOut' ||
      result.error === 'accountChanged' ||
      session.isCancelled()
    ) {
      retryTimer.reset();
    } else {
      const { error, retryAfterMs } = result;
      retryTimer.schedule({
        isThrottled: error === 'retryLater' || retryAfterMs !== undefined,
        retryAfterMs,
      });
    }
  }

  async function runCycle() {
    if (session.isCancelled() || retryTimer.isThrottled()) {
      status.setState({ isSyncing: false });
      return;
    }
    const result = await applyChoicesAndSync().catch((error): CycleResult => {
      console.warn('Sync cycle failed', error);
      return fail('unknown');
    });
    updateRetryTimer(result);
    if (result.ok) {
      stores.settings.setState({ lastSyncAt: clock.getNowMs() });
    }
    statusRunner.schedule();
    await statusRunner.flush();
    status.setState({
      isSyncing: false,
      progress: null,
      failure: result.ok || session.isCancelled() ? null : result,
    });
  }

  function syncNow(): Promise<void> {
    status.setState({ isSyncing: true });
    return requestCycle();
  }

  function subscribeToTriggers() {
    triggerSubscriptions = [
      subscribeToChanges(database, ({ origin }) => {
        if (origin === 'local') {
          cycleRunner.schedule();
          statusRunner.schedule();
        }
      }),
      syncStore.subscribeToChanges(requestCycle),
      device.subscribeToForeground(requestCycle),
      device.subscribeToReconnect(requestCycle),
      // The system suspends the app soon after, so a delayed cycle starts now.
      device.subscribeToBackground(cycleRunner.flush),
    ];
  }

  function unsubscribeFromTriggers() {
    triggerSubscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    retryTimer.reset();
  }

  function applySyncSetting(isEnabled: boolean) {
    if (isEnabled) {
      subscribeToTriggers();
      syncNow();
    } else {
      unsubscribeFromTriggers();
    }
  }

  return {
    status,
    syncNow,
    signInAndSync() {
      isSignInRequested = true;
      return syncNow();
    },
    setEnabled(isEnabled) {
      isEnableRequested = isEnabled;
      status.setState({ failure: null });
      stores.settings.setState({ syncOn: isEnabled });
      return syncNow();
    },
    confirmAccountChange() {
      const { failure } = status.getState();
      confirmedAccountId = failure?.error === 'accountChanged' ? failure.accountId : null;
      return syncNow();
    },
    start() {
      isStopped = false;
      statusRunner.schedule();
      applySyncSetting(stores.settings.getState().syncOn);
      unsubscribeFromSettings = stores.settings.subscribe(({ syncOn }, previous) => {
        if (syncOn !== previous.syncOn) {
          applySyncSetting(syncOn);
        }
      });
    },
    async stop() {
      isStopped = true;
      unsubscribeFromSettings?.();
      unsubscribeFromTriggers();
      await cycleRunner.cancel();
      await statusRunner.cancel();
    },
  };
}
