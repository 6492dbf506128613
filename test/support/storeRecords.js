import { encodePayload } from '../../src/domain/syncPayload';

/** Returns a plan as a `SyncStore` receives it from a device that has not seen it on the server. */
export function createSyncRecord(id, fields = {}) {
  const plan = {
    type: 'plan',
    id,
    activityId: 'activity',
    date: '2027-03-09',
    startMin: 540,
    endMin: 600,
    note: '',
    notify: false,
    seriesId: null,
    isException: false,
    updatedAt: 1,
    deleted: false,
    ...fields,
  };
  return { id, recordType: 'plan', payload: encodePayload(plan), changeTag: null };
}

export function createSyncRecords(count, idPrefix = 'plan') {
  return Array.from({ length: count }, (_, index) => createSyncRecord(`${idPrefix}${index}`));
}

export function getValue(result) {
  if (!result.ok) {
    throw new Error(`Unexpected failure: ${result.error}`);
  }
  return result.value;
}

/** Fetches every page after `startToken`. */
export async function fetchAllChanges(store, startToken = null) {
  const pages = [];
  do {
    pages.push(getValue(await store.fetchChanges(pages.at(-1)?.token ?? startToken)));
  } while (pages.at(-1).hasMore);
  return { pages, records: pages.flatMap((page) => page.records), token: pages.at(-1).token };
}

export function listPayloads(records) {
  return records.map((record) => record.payload).sort();
}

export async function fetchPayloads(store, startToken = null) {
  return listPayloads((await fetchAllChanges(store, startToken)).records);
}

/** Saves each record in its own request. */
export async function saveSeparately(store, records) {
  for (const record of records) {
    getValue(await store.saveRecords([record]));
  }
}
