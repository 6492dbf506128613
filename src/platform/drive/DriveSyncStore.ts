import { fail, succeed } from '../../domain/result';
import type { DeviceService } from '../../services/DeviceService';
import type { ChangePage, SaveOutcome, SyncRecord, SyncResult, SyncStore } from '../../services/SyncStore';
import { BatchCompactor } from './BatchCompactor';
import { MAX_READ_BYTES, uploadBatch } from './batchFiles';
import { CHANGE_TAG, fetchChangePage } from './changePages';
import { DriveClient } from './DriveClient';
import { DriveError } from './DriveError';
import type { TokenProvider } from './driveRequest';

const POLL_INTERVAL_MS = 30_000;

interface DriveSyncStoreOptions {
  tokenProvider: TokenProvider;
  device: Pick<DeviceService, 'isInForeground'>;
  baseUrl?: string;
  timeoutMs?: number;
  /** A save compacts the small batch files when there are more than this. */
  maxSmallFileCount?: number;
}

async function toSyncResult<Value>(operation: Promise<Value>): Promise<SyncResult<Value>> {
  try {
    return succeed(await operation);
  } catch (error) {
    return error instanceof DriveError
      ? { ...fail(error.code), retryAfterMs: error.retryAfterMs }
      : fail('unknown');
  }
}

/** Stores records as immutable batch files in the `appDataFolder` of the user's Google Drive. */
export class DriveSyncStore implements SyncStore {
  readonly displayName = 'Google Drive';
  readonly maxBatchSize = 1000;

  private readonly client: DriveClient;
  private readonly compactor: BatchCompactor;
  private readonly device: DriveSyncStoreOptions['device'];

  constructor({
    tokenProvider,
    device,
    baseUrl = 'https://www.googleapis.com',
    timeoutMs = 60_000,
    maxSmallFileCount = 50,
  }: DriveSyncStoreOptions) {
    this.client = new DriveClient({ baseUrl, tokenProvider, timeoutMs });
    this.compactor = new BatchCompactor(this.client, maxSmallFileCount);
    this.device = device;
  }

  getAccountId({ isInteractive }: { isInteractive: boolean }): Promise<SyncResult<string>> {
    return toSyncResult(this.client.getAccountId(isInteractive));
  }

  /** `appDataFolder` always exists, and a fetch from a null token creates the marker file. */
  async prepare(): Promise<SyncResult<void>> {
    return succeed(undefined);
  }

  /** Never reports a conflict: each save is a new file, and readers keep the greatest version. */
  async saveRecords(records: readonly SyncRecord[]): Promise<SyncResult<SaveOutcome[]>> {
    // A reader holds a whole file in memory, so a batch of long notes must be split.
    const payloadLength = records.reduce((length, record) => length + record.payload.length, 0);
    if (records.length > this.maxBatchSize || payloadLength > MAX_READ_BYTES) {
      return fail('limitExceeded');
    }
    const upload = await toSyncResult(uploadBatch(this.client, records));
    if (!upload.ok) {
      return upload;
    }
    // The records are stored, so a failed compaction does not fail the save. The next save repeats it.
    await toSyncResult(this.compactor.compactIfNeeded());
    return succeed(records.map(({ id }) => ({ id, status: 'saved', changeTag: CHANGE_TAG })));
  }

  fetchChanges(token: string | null): Promise<SyncResult<ChangePage>> {
    return toSyncResult(fetchChangePage(this.client, token));
  }

  /** Drive pushes changes only to a web server, so the store requests a poll while the app is in the foreground. */
  subscribeToChanges(listener: () => void): () => void {
    const timer = setInterval(() => {
      if (this.device.isInForeground()) {
        listener();
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }
}
