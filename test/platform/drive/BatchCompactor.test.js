import { createErrorResponse, startDriveServer } from '../../support/DriveServer';
import { createDriveStore } from '../../support/driveStore';
import {
  createSyncRecord,
  createSyncRecords,
  fetchAllChanges,
  fetchPayloads,
  listPayloads,
  saveSeparately,
} from '../../support/storeRecords';

const MAX_SMALL_FILE_COUNT = 3;
const initialRecords = createSyncRecords(MAX_SMALL_FILE_COUNT);
const phoneRecord = createSyncRecord('phonePlan');
const tabletRecord = createSyncRecord('tabletPlan');
let server, phone, tablet;

// After this setup, the next save starts a compaction.
beforeEach(async () => {
  server = await startDriveServer();
  phone = createDriveStore(server, { maxSmallFileCount: MAX_SMALL_FILE_COUNT });
  tablet = createDriveStore(server, { maxSmallFileCount: MAX_SMALL_FILE_COUNT });
  await saveSeparately(phone, initialRecords);
});

function listBatchSizes() {
  return server.listBatchFiles().map((file) => JSON.parse(file.content).length);
}

it('leaves the files alone at maxSmallFileCount', () => {
  expect(listBatchSizes()).toEqual([1, 1, 1]);
});

it('merges the files above maxSmallFileCount into one', async () => {
  await phone.saveRecords([phoneRecord]);

  expect(listBatchSizes()).toEqual([4]);
});

it('keeps only the greatest version, including a tombstone', async () => {
  const tombstone = createSyncRecord('plan0', { updatedAt: 2, deleted: true });

  await phone.saveRecords([tombstone]);

  const entries = JSON.parse(server.listBatchFiles()[0].content);
  expect(listPayloads(entries)).toEqual(listPayloads([tombstone, ...initialRecords.slice(1)]));
});

it('neither rewrites nor downloads a full file again', async () => {
  await phone.saveRecords(createSyncRecords(phone.maxBatchSize, 'bulkPlan'));
  const { token } = await fetchAllChanges(tablet);

  await phone.saveRecords([phoneRecord]);

  expect(await fetchPayloads(tablet, token)).toEqual(listPayloads([...initialRecords, phoneRecord]));
});

it('drops the ids of compacted files from the token', async () => {
  const before = await fetchAllChanges(tablet);
  await phone.saveRecords([phoneRecord]);

  const after = await fetchAllChanges(tablet, before.token);

  expect(after.token.length).toBeLessThan(before.token.length);
});

it.each([
  ['an invalid record', JSON.stringify([{ id: 'other', recordType: 'plan', payload: '{}' }])],
  [
    'a newer format',
    JSON.stringify([{ id: 'other', recordType: 'plan', payload: '{"version":2,"record":{}}' }]),
  ],
  ['malformed JSON', '[{"id":'],
])('keeps a file with %s and compacts the others', async (_description, content) => {
  const unreadableFile = server.addFile('batch.json', content);

  await phone.saveRecords([phoneRecord]);

  expect(server.listBatchFiles()).toEqual([unreadableFile, expect.anything()]);
});

it('does not download unreadable files on every save', async () => {
  for (let index = 0; index <= MAX_SMALL_FILE_COUNT; index++) {
    server.addFile('batch.json', 'malformed');
  }
  await phone.saveRecords([phoneRecord]);
  server.requestNames = [];

  await phone.saveRecords([tabletRecord]);

  expect(server.requestNames).toEqual(['create', 'list']);
});

it('deletes nothing when the upload of the merged file fails', async () => {
  server.interceptNext('create', (respond) => respond());
  server.interceptNext('create', () => createErrorResponse(403, 'storageQuotaExceeded'));

  await phone.saveRecords([phoneRecord]);

  expect(listBatchSizes()).toEqual([1, 1, 1, 1]);
});

it('acknowledges the save when the compaction fails', async () => {
  server.interceptNext('delete', () => createErrorResponse(500, 'internalError'));

  expect((await phone.saveRecords([phoneRecord])).ok).toBe(true);
});

it.each(['list', 'get', 'delete'])(
  'loses nothing when another device compacts before a %s request',
  async (routeName) => {
    server.interceptNext(routeName, async (respond) => {
      await tablet.saveRecords([tabletRecord]);
      return respond();
    });

    await phone.saveRecords([phoneRecord]);

    expect(await fetchPayloads(phone)).toEqual(listPayloads([...initialRecords, phoneRecord, tabletRecord]));
  },
);

it('loses nothing when two devices merge the same files', async () => {
  server.interceptNext('create', (respond) => respond());
  server.interceptNext('create', async (respond) => {
    await tablet.saveRecords([tabletRecord]);
    return respond();
  });

  await phone.saveRecords([phoneRecord]);

  expect(listBatchSizes()).toEqual([5, 4]);
  expect(await fetchPayloads(phone)).toEqual(listPayloads([...initialRecords, phoneRecord, tabletRecord]));
});

it('lists again when a fetch gets 404 for a compacted file', async () => {
  server.interceptNext('list', async (respond) => {
    const staleListing = respond();
    await phone.saveRecords([phoneRecord]);
    return staleListing;
  });

  expect(await fetchPayloads(tablet)).toEqual(listPayloads([...initialRecords, phoneRecord]));
});
