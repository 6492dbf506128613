import type { SyncRecord } from '../src/services/SyncStore';
import { FakeCloud } from './FakeCloud';
import { FakeSyncStore } from './FakeSyncStore';

export const PREVIEW_SYNC_STATUSES = [
  'available',
  'signedOut',
  'offline',
  'full',
  'slow',
  'accountChanged',
  'erased',
  'updateNeeded',
] as const;

const SLOW_SAVE_DELAY_MS = 2_000;

class SlowSyncStore extends FakeSyncStore {
  override async saveRecords(records: readonly SyncRecord[]) {
    await new Promise((resolve) => setTimeout(resolve, SLOW_SAVE_DELAY_MS));
    return super.saveRecords(records);
  }
}

/** Calls `changeCloud` once, after the first fetch, and then sends a change notice. */
class ChangingSyncStore extends FakeSyncStore {
  private hasFetched = false;

  constructor(private readonly changeCloud: (store: FakeSyncStore) => void) {
    super();
  }

  override async fetchChanges(token: string | null) {
    const page = await super.fetchChanges(token);
    if (!this.hasFetched) {
      this.hasFetched = true;
      const { changeNotices } = this.cloud;
      this.changeCloud(this);
      changeNotices.emit();
    }
    return page;
  }
}

/** Returns a store that leads the app into the state `status` once sync is on. */
export function createPreviewSyncStore(status?: (typeof PREVIEW_SYNC_STATUSES)[number]): FakeSyncStore {
  switch (status) {
    case 'slow':
      return new SlowSyncStore({ maxBatchSize: 50 });
    case 'accountChanged':
      return new ChangingSyncStore((store) => (store.cloud = new FakeCloud('account2')));
    case 'erased':
      return new ChangingSyncStore(({ cloud }) => cloud.removeStorage('erasedByUser'));
    case 'updateNeeded':
      return new ChangingSyncStore(({ cloud }) =>
        cloud.putRecord({ id: 'newer', recordType: 'plan', payload: '{"version":1000}' }),
      );
    default:
      return new FakeSyncStore({ status });
  }
}
