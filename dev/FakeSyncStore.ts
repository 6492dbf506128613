import { fail, succeed } from '../src/domain/result';
import type {
  ChangePage,
  SaveOutcome,
  SyncFailure,
  SyncRecord,
  SyncResult,
  SyncStore,
} from '../src/services/SyncStore';
import { FakeCloud } from './FakeCloud';

export type FakeSyncStatus = 'available' | 'signedOut' | 'offline' | 'full';

type RequestName = 'getAccountId' | 'prepare' | 'saveRecords' | 'fetchChanges';

interface FakeSyncStoreOptions {
  /** Pass one cloud to several stores to model the devices of one account. */
  cloud?: FakeCloud;
  status?: FakeSyncStatus;
  maxBatchSize?: number;
  pageSize?: number;
}

/** One device's connection to a `FakeCloud`. Its faults affect this device only. */
export class FakeSyncStore implements SyncStore {
  readonly displayName = 'iCloud';
  readonly maxBatchSize: number;
  /** Assign another cloud to model a change of account. */
  cloud: FakeCloud;
  status: FakeSyncStatus;
  /** Every call in order, including failed ones. */
  readonly calls: (RequestName | 'subscribeToChanges')[] = [];

  private readonly pageSize: number;
  private readonly failureByRequestName = new Map<RequestName, SyncFailure>();

  constructor({
    cloud = new FakeCloud(),
    status = 'available',
    maxBatchSize = 200,
    pageSize = 200,
  }: FakeSyncStoreOptions = {}) {
    this.cloud = cloud;
    this.status = status;
    this.maxBatchSize = maxBatchSize;
    this.pageSize = pageSize;
  }

  /** Makes the next call of `requestName` fail without reaching the cloud. */
  failNext(requestName: RequestName, failure: Omit<SyncFailure, 'ok'>): void {
    this.failureByRequestName.set(requestName, { ok: false, ...failure });
  }

  async getAccountId(): Promise<SyncResult<string>> {
    return this.beginRequest('getAccountId') ?? succeed(this.cloud.accountId);
  }

  async prepare(): Promise<SyncResult<void>> {
    return this.beginRequest('prepare') ?? succeed(this.cloud.prepare());
  }

  async saveRecords(records: readonly SyncRecord[]): Promise<SyncResult<SaveOutcome[]>> {
    const failure = this.beginRequest('saveRecords');
    if (failure) {
      return failure;
    }
    if (records.length > this.maxBatchSize) {
      return fail('limitExceeded');
    }
    return this.status === 'full' ? fail('storageFull') : this.cloud.saveRecords(records);
  }

  async fetchChanges(token: string | null): Promise<SyncResult<ChangePage>> {
    return this.beginRequest('fetchChanges') ?? this.cloud.fetchChanges(token, this.pageSize);
  }

  subscribeToChanges(listener: () => void): () => void {
    this.calls.push('subscribeToChanges');
    return this.cloud.changeNotices.subscribe(() => {
      if (this.status !== 'offline') {
        listener();
      }
    });
  }

  /** Records the call and returns the failure that ends it, or null. */
  private beginRequest(requestName: RequestName): SyncFailure | null {
    this.calls.push(requestName);
    if (this.status === 'offline' || this.status === 'signedOut') {
      return fail(this.status);
    }
    const failure = this.failureByRequestName.get(requestName) ?? null;
    this.failureByRequestName.delete(requestName);
    return failure;
  }
}
