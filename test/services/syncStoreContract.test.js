import { FakeCloud } from '../../dev/FakeCloud';
import { FakeSyncStore } from '../../dev/FakeSyncStore';
import { splitIntoChunks } from '../../src/domain/collections';
import { startDriveServer } from '../support/DriveServer';
import { createDriveStore, FakeTokenProvider } from '../support/driveStore';
import {
  createSyncRecord,
  createSyncRecords,
  fetchAllChanges,
  fetchPayloads,
  getValue,
  listPayloads,
} from '../support/storeRecords';

/** Each factory returns two devices of one account. `setStatus` affects at least `phone`. */
async function createFakeAccount() {
  const cloud = new FakeCloud();
  const phone = new FakeSyncStore({ cloud });
  return {
    phone,
    tablet: new FakeSyncStore({ cloud }),
    removeStorage: () => cloud.removeStorage('storeReset'),
    setStatus(status) {
      phone.status = status;
    },
  };
}

async function createDriveAccount() {
  const server = await startDriveServer();
  const tokenProvider = new FakeTokenProvider(server);
  return {
    phone: createDriveStore(server, { tokenProvider }),
    tablet: createDriveStore(server),
    removeStorage: () => server.eraseAppData(),
    setStatus(status) {
      server.isUnreachable = status === 'offline';
      server.isFull = status === 'full';
      if (status === 'signedOut') {
        tokenProvider.revokeConsent();
      }
    },
  };
}

describe.each([
  ['FakeSyncStore', createFakeAccount],
  ['DriveSyncStore', createDriveAccount],
])('SyncStore contract: %s', (_name, createAccount) => {
  const record = createSyncRecord('plan1');
  let account, phone, tablet;

  beforeEach(async () => {
    account = await createAccount();
    ({ phone, tablet } = account);
    getValue(await phone.prepare());
  });

  async function saveNextVersion(fields) {
    const [{ changeTag }] = getValue(await phone.saveRecords([record]));
    const nextVersion = { ...createSyncRecord(record.id, { updatedAt: 2, ...fields }), changeTag };
    getValue(await phone.saveRecords([nextVersion]));
    return nextVersion;
  }

  it('returns the account id', async () => {
    expect(await phone.getAccountId({ isInteractive: false })).toEqual({ ok: true, value: 'account1' });
  });

  it('returns one empty page for a new account', async () => {
    const page = getValue(await phone.fetchChanges(null));

    expect(page).toEqual({ records: [], token: expect.any(String), hasMore: false });
  });

  it('acknowledges each saved record with a change tag', async () => {
    const outcomes = getValue(await phone.saveRecords(createSyncRecords(2)));

    expect(outcomes).toEqual([
      { id: 'plan0', status: 'saved', changeTag: expect.any(String) },
      { id: 'plan1', status: 'saved', changeTag: expect.any(String) },
    ]);
  });

  it('delivers a saved record to another device with the acknowledged change tag', async () => {
    const [{ changeTag }] = getValue(await phone.saveRecords([record]));

    expect((await fetchAllChanges(tablet)).records).toEqual([{ ...record, changeTag }]);
  });

  it('preserves a note with emoji, right-to-left text and protocol delimiters', async () => {
    const noteRecord = createSyncRecord('plan1', { note: '👩‍👩‍👧 שלום "\\\r\n--color_blocks_part--\r\n' });
    await phone.saveRecords([noteRecord]);

    expect(await fetchPayloads(tablet)).toEqual([noteRecord.payload]);
  });

  it('returns only the changes after the token', async () => {
    await phone.saveRecords([record]);
    const { token } = await fetchAllChanges(tablet);
    const laterRecord = createSyncRecord('plan2');
    await phone.saveRecords([laterRecord]);

    expect(await fetchPayloads(tablet, token)).toEqual([laterRecord.payload]);
  });

  it('returns the same changes when a token is used again', async () => {
    const { token } = await fetchAllChanges(tablet);
    await phone.saveRecords([record]);
    await fetchAllChanges(tablet, token);

    expect(await fetchPayloads(tablet, token)).toEqual([record.payload]);
  });

  it('returns only the greatest version of a record', async () => {
    const nextVersion = await saveNextVersion({ note: 'edited' });

    expect(await fetchPayloads(tablet)).toEqual([nextVersion.payload]);
  });

  it('delivers a tombstone', async () => {
    const tombstone = await saveNextVersion({ deleted: true });

    expect(await fetchPayloads(tablet)).toEqual([tombstone.payload]);
  });

  it('keeps the greater version when another device saves a stale one', async () => {
    const nextVersion = await saveNextVersion({ note: 'edited' });

    await tablet.saveRecords([record]);

    expect(await fetchPayloads(phone)).toEqual([nextVersion.payload]);
  });

  it('delivers a record once when its save is repeated', async () => {
    await phone.saveRecords([record]);
    await phone.saveRecords([record]);

    expect(await fetchPayloads(tablet)).toEqual([record.payload]);
  });

  it('delivers a record with a newer format unchanged', async () => {
    const newerRecord = { ...record, payload: '{"version":2,"record":{}}' };
    await phone.saveRecords([newerRecord]);

    expect(await fetchPayloads(tablet)).toEqual([newerRecord.payload]);
  });

  it('delivers a large history in several pages', async () => {
    const records = createSyncRecords(phone.maxBatchSize * 3);
    for (const batch of splitIntoChunks(records, phone.maxBatchSize)) {
      await phone.saveRecords(batch);
    }

    const changes = await fetchAllChanges(tablet);

    expect(changes.pages.length).toBeGreaterThan(1);
    expect(listPayloads(changes.records)).toEqual(listPayloads(records));
  });

  it('rejects a batch above maxBatchSize', async () => {
    const result = await phone.saveRecords(createSyncRecords(phone.maxBatchSize + 1));

    expect(result).toEqual({ ok: false, error: 'limitExceeded' });
  });

  it('keeps its records when it is prepared again', async () => {
    await phone.saveRecords([record]);

    await tablet.prepare();

    expect(await fetchPayloads(tablet)).toEqual([record.payload]);
  });

  it('reports an unrecognized token as expired', async () => {
    expect(await phone.fetchChanges('unrecognized')).toEqual({ ok: false, error: 'tokenExpired' });
  });

  it('reports a reset after the storage is removed', async () => {
    const { token } = await fetchAllChanges(phone);

    account.removeStorage();

    expect(await phone.fetchChanges(token)).toEqual({ ok: false, error: 'storeReset' });
  });

  it('invalidates a token even if another device has recreated the removed storage', async () => {
    const { token } = await fetchAllChanges(phone);
    account.removeStorage();
    await tablet.prepare();
    await fetchAllChanges(tablet);

    const result = await phone.fetchChanges(token);

    expect(['storeReset', 'tokenExpired']).toContain(result.error);
  });

  it.each(['offline', 'signedOut'])('resolves every request with a failure while %s', async (status) => {
    account.setStatus(status);

    const results = [
      await phone.getAccountId({ isInteractive: false }),
      await phone.saveRecords([record]),
      await phone.fetchChanges(null),
    ];

    expect(results).toEqual(Array(3).fill({ ok: false, error: status }));
  });

  it('rejects a save while the storage is full', async () => {
    account.setStatus('full');

    expect(await phone.saveRecords([record])).toEqual({ ok: false, error: 'storageFull' });
  });

  it('delivers changes while the storage is full', async () => {
    const { token } = await fetchAllChanges(phone);
    await tablet.saveRecords([record]);

    account.setStatus('full');

    expect(await fetchPayloads(phone, token)).toEqual([record.payload]);
  });
});
