import type { Database } from '../../database/database';
import type { SyncErrorCode, SyncStore } from '../../services/SyncStore';

export type SyncProgress =
  | { direction: 'download'; doneCount: number }
  | { direction: 'upload'; doneCount: number; totalCount: number };

export type CycleFailure =
  | { ok: false; error: SyncErrorCode | 'cancelled'; retryAfterMs?: number }
  | { ok: false; error: 'accountChanged'; accountId: string };

/** The dependencies of one sync cycle. */
export interface SyncSession {
  database: Database;
  store: SyncStore;
  /** Checked before each request, so that none starts after sync is turned off. */
  isCancelled(): boolean;
  reportProgress(progress: SyncProgress): void;
}

export type CycleResult<Value = void> = { ok: true; value: Value } | CycleFailure;
