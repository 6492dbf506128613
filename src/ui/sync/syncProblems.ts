import type { SyncStatus } from '../../background/sync/syncStatus';

export type SyncProblem =
  | 'offline'
  | 'retryLater'
  | 'signedOut'
  | 'storageFull'
  | 'accountChanged'
  | 'erased'
  | 'updateNeeded'
  | 'invalidRecords'
  | 'unknown';

/** Returns the one problem to display. A failure comes before undecodable records, which block nothing else. */
export function getSyncProblem(status: SyncStatus, isSyncOn: boolean): SyncProblem | null {
  if (!isSyncOn) {
    return status.isErased ? 'erased' : null;
  }
  switch (status.failure?.error) {
    case 'offline':
    case 'retryLater':
    case 'signedOut':
    case 'storageFull':
    case 'accountChanged':
      return status.failure.error;
    case undefined:
    case 'cancelled':
      break;
    default:
      return 'unknown';
  }
  if (status.newerFormatCount > 0) {
    return 'updateNeeded';
  }
  return status.invalidCount > 0 ? 'invalidRecords' : null;
}

/** Returns true if `problem` persists until the user acts; the engine retries the others or ignores them. */
export function requiresUserAction(problem: SyncProblem | null): boolean {
  return (
    problem === 'signedOut' ||
    problem === 'storageFull' ||
    problem === 'accountChanged' ||
    problem === 'updateNeeded'
  );
}
