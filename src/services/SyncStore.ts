import type { RecordType } from '../domain/records';

/** One record as the cloud stores it. A deletion is a saved tombstone; nothing is removed from the store. */
export interface SyncRecord {
  id: string;
  recordType: RecordType;
  /** The JSON text of `domain/syncPayload.ts`. */
  payload: string;
  /** Opaque. Identifies a server version; null in a save of a record that the device has not seen there. */
  changeTag: string | null;
}

export type SyncErrorCode =
  | 'offline'
  /** Rate limit or temporary outage; see `retryAfterMs`. */
  | 'retryLater'
  | 'signedOut'
  | 'storageFull'
  /** The batch is too large; split it. */
  | 'limitExceeded'
  /** Fetch again from a null token. */
  | 'tokenExpired'
  /** The store lost its records, and the next `prepare` recreates it; upload everything. */
  | 'storeReset'
  /** The user erased the app's cloud data; turn sync off. */
  | 'erasedByUser'
  | 'unknown';

export interface SyncFailure {
  ok: false;
  error: SyncErrorCode;
  retryAfterMs?: number;
}

export type SyncResult<Value> = { ok: true; value: Value } | SyncFailure;

export type SaveOutcome =
  | { id: string; status: 'saved'; changeTag: string }
  /** The server version differs from the one in `changeTag`. */
  | { id: string; status: 'conflict'; serverRecord: SyncRecord }
  /** The server has no record for a non-null `changeTag`; save again with null. */
  | { id: string; status: 'missing' }
  | { id: string; status: 'failed'; failure: SyncFailure };

export interface ChangePage {
  records: SyncRecord[];
  /** Opaque. Pass it to the next `fetchChanges`. */
  token: string;
  hasMore: boolean;
}

/** The user's private cloud storage. Methods resolve with a failure instead of rejecting. */
export interface SyncStore {
  /** The name that the user knows: "iCloud" or "Google Drive". */
  readonly displayName: string;
  readonly maxBatchSize: number;
  /** Checks the account and returns its opaque id. Consent UI may appear only if `isInteractive`. */
  getAccountId(options: { isInteractive: boolean }): Promise<SyncResult<string>>;
  /** Creates whatever the store needs in the current account. Idempotent. */
  prepare(): Promise<SyncResult<void>>;
  /** Saves each record independently, conditional on its `changeTag` where the store supports that. */
  saveRecords(records: readonly SyncRecord[]): Promise<SyncResult<SaveOutcome[]>>;
  fetchChanges(token: string | null): Promise<SyncResult<ChangePage>>;
  /** Calls `listener` when records or the account may have changed. Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
}
