import { splitIntoChunks } from '../../../src/domain/collections';
import { registerCleanup } from '../../support/cleanup';
import { createErrorResponse, startDriveServer } from '../../support/DriveServer';
import { createDriveStore, FakeTokenProvider } from '../../support/driveStore';
import {
  createSyncRecord,
  createSyncRecords,
  fetchAllChanges,
  fetchPayloads,
  listPayloads,
  saveSeparately,
} from '../../support/storeRecords';

const record = createSyncRecord('plan1');
let server, tokenProvider, store;

beforeEach(async () => {
  server = await startDriveServer();
  tokenProvider = new FakeTokenProvider(server);
  store = createDriveStore(server, { tokenProvider });
});

describe('authorization', () => {
  it('shows no consent screen for a non-interactive call', async () => {
    tokenProvider.revokeConsent();

    await store.getAccountId({ isInteractive: false });
    await store.saveRecords([record]);
    await store.fetchChanges(null);

    expect(tokenProvider.consentScreenCount).toBe(0);
  });

  it('asks for consent in an interactive call when the cached token was revoked', async () => {
    await store.getAccountId({ isInteractive: false });
    tokenProvider.revokeConsent();

    const result = await store.getAccountId({ isInteractive: true });

    expect(result.ok).toBe(true);
    expect(tokenProvider.consentScreenCount).toBe(1);
  });

  it('replaces an expired access token and repeats the request', async () => {
    await store.getAccountId({ isInteractive: false });
    server.validAccessTokens.clear();

    await store.saveRecords([record]);

    expect(await fetchPayloads(store)).toEqual([record.payload]);
  });

  it('reports signedOut after a second 401', async () => {
    server.interceptNext('list', () => createErrorResponse(401, 'authError'));
    server.interceptNext('list', () => createErrorResponse(401, 'authError'));

    expect(await store.fetchChanges(null)).toEqual({ ok: false, error: 'signedOut' });
  });
});

describe('failures', () => {
  it.each([
    [403, 'userRateLimitExceeded', 'retryLater'],
    [403, 'rateLimitExceeded', 'retryLater'],
    [403, 'dailyLimitExceeded', 'retryLater'],
    [403, 'storageQuotaExceeded', 'storageFull'],
    [403, 'insufficientPermissions', 'signedOut'],
    [403, 'accessNotConfigured', 'unknown'],
    [429, 'rateLimitExceeded', 'retryLater'],
    [500, 'internalError', 'retryLater'],
    [503, 'backendError', 'retryLater'],
    [400, 'badRequest', 'unknown'],
    [404, 'notFound', 'unknown'],
  ])('maps status %i with reason %s to %s', async (status, reason, error) => {
    server.interceptNext('create', () => createErrorResponse(status, reason));

    expect(await store.saveRecords([record])).toEqual({ ok: false, error });
  });

  it('converts Retry-After to retryAfterMs', async () => {
    server.interceptNext('list', () => createErrorResponse(429, 'rateLimitExceeded', { 'Retry-After': '7' }));

    expect(await store.fetchChanges(null)).toEqual({ ok: false, error: 'retryLater', retryAfterMs: 7000 });
  });

  it('does not treat a malformed listing as an empty one', async () => {
    const { token } = await fetchAllChanges(store);
    server.interceptNext('list', () => ({ status: 200, body: '<html></html>' }));

    expect(await store.fetchChanges(token)).toEqual({ ok: false, error: 'unknown' });
  });

  it('aborts a request after timeoutMs', async () => {
    server.interceptNext('list', () => new Promise(() => {}));

    const result = await createDriveStore(server, { timeoutMs: 50 }).fetchChanges(null);

    expect(result).toEqual({ ok: false, error: 'offline' });
  });

  it('delivers a record once when the response to its upload was lost', async () => {
    server.interceptNext('create', (respond) => {
      respond();
      return null;
    });
    expect(await store.saveRecords([record])).toEqual({ ok: false, error: 'offline' });

    await store.saveRecords([record]);

    expect(server.listBatchFiles()).toHaveLength(2);
    expect(await fetchPayloads(store)).toEqual([record.payload]);
  });

  it('rejects a batch whose notes exceed the file size limit', async () => {
    const longRecord = createSyncRecord('plan1', { note: 'a'.repeat(500) });

    const result = await store.saveRecords(Array(store.maxBatchSize).fill(longRecord));

    expect(result).toEqual({ ok: false, error: 'limitExceeded' });
  });

  it('fails the whole page when one download fails', async () => {
    await saveSeparately(store, createSyncRecords(2));
    server.interceptNext('get', () => createErrorResponse(500, 'internalError'));

    expect(await store.fetchChanges(null)).toEqual({ ok: false, error: 'retryLater' });
  });
});

describe('fetchChanges', () => {
  it('follows nextPageToken through files with one name', async () => {
    const records = createSyncRecords(5);
    await saveSeparately(store, records);
    server.maxPageSize = 2;

    expect(await fetchPayloads(store)).toEqual(listPayloads(records));
  });

  it('reads 55,000 records in bounded pages with a token below 4 KB', async () => {
    for (const batch of splitIntoChunks(createSyncRecords(55_000), store.maxBatchSize)) {
      server.addFile('batch.json', JSON.stringify(batch));
    }

    const { pages, records, token } = await fetchAllChanges(store);

    expect(records).toHaveLength(55_000);
    expect(Math.max(...pages.map((page) => page.records.length))).toBeLessThanOrEqual(2000);
    expect(token.length).toBeLessThan(4096);
  });

  it('reports a malformed file as one invalid record and delivers the other files', async () => {
    const malformedFile = server.addFile('batch.json', '[{"id":');
    await store.saveRecords([record]);

    const { records } = await fetchAllChanges(store);

    expect(records).toMatchObject([{ payload: record.payload }, { id: malformedFile.id, payload: '' }]);
  });

  it('delivers the readable entries of a file that has an unknown record type', async () => {
    const newerEntry = { id: 'goal1', recordType: 'goal', payload: '{"version":2,"record":{}}' };
    server.addFile('batch.json', JSON.stringify([newerEntry, record]));

    expect(await fetchPayloads(store)).toEqual([record.payload, newerEntry.payload]);
  });

  it('does not report a reset when a listing omits an existing marker', async () => {
    const { token } = await fetchAllChanges(store);
    server.interceptNext('list', () => ({ status: 200, body: '{"files":[]}' }));

    expect((await store.fetchChanges(token)).ok).toBe(true);
  });

  it('ends the fetch when listings keep naming a file that returns 404', async () => {
    await store.saveRecords([record]);
    server.interceptNext('get', () => createErrorResponse(404, 'notFound'));

    expect((await store.fetchChanges(null)).value).toMatchObject({ records: [], hasMore: false });
  });

  it('accepts the tokens of two devices that each created a marker', async () => {
    let otherToken;
    server.interceptNext('create', async (respond) => {
      otherToken = (await fetchAllChanges(createDriveStore(server))).token;
      return respond();
    });
    const { token } = await fetchAllChanges(store);

    await store.saveRecords([record]);

    expect(await fetchPayloads(store, token)).toEqual([record.payload]);
    expect(await fetchPayloads(store, otherToken)).toEqual([record.payload]);
  });
});

describe('subscribeToChanges', () => {
  const listener = jest.fn();

  beforeEach(() => {
    listener.mockClear();
    jest.useFakeTimers();
    registerCleanup(() => jest.useRealTimers());
  });

  it.each([
    [true, 2],
    [false, 0],
  ])('with isInForeground %s, requests %i polls a minute', (isInForeground, pollCount) => {
    const device = { isInForeground: () => isInForeground };
    registerCleanup(createDriveStore(server, { device }).subscribeToChanges(listener));

    jest.advanceTimersByTime(60_000);

    expect(listener).toHaveBeenCalledTimes(pollCount);
  });

  it('requests no poll after unsubscribing', () => {
    const unsubscribe = store.subscribeToChanges(listener);

    unsubscribe();
    jest.advanceTimersByTime(60_000);

    expect(listener).not.toHaveBeenCalled();
  });
});
