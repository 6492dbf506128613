import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../../database/database';
import { getDecodeErrorCount, getSyncMetadata } from '../../database/syncMetadata';
import { getPendingCount } from '../../database/syncStates';
import type { CycleFailure, SyncProgress } from './SyncSession';

export interface SyncStatus {
  /** True during a cycle that the user requested or that has progress to report; false during an idle poll. */
  isSyncing: boolean;
  progress: SyncProgress | null;
  /** Why the last cycle failed; null if it succeeded. */
  failure: CycleFailure | null;
  pendingCount: number;
  /** The numbers of server records that failed to decode. */
  invalidCount: number;
  newerFormatCount: number;
  isErased: boolean;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    isSyncing: false,
    progress: null,
    failure: null,
    pendingCount: 0,
    invalidCount: 0,
    newerFormatCount: 0,
    isErased: false,
  }));
}

/** Copies the fields that the database holds into `store`. With sync off, every record is pending and none is counted. */
export async function refreshSyncStatus(
  store: SyncStatusStore,
  database: Database,
  isSyncOn: boolean,
): Promise<void> {
  const [pendingCount, invalidCount, newerFormatCount, { isErased }] = await Promise.all([
    isSyncOn ? getPendingCount(database) : 0,
    getDecodeErrorCount(database, 'invalid'),
    getDecodeErrorCount(database, 'newerFormat'),
    getSyncMetadata(database),
  ]);
  store.setState({ pendingCount, invalidCount, newerFormatCount, isErased });
}
