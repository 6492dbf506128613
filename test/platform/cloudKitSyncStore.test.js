import { createCloudKitSyncStore } from '../../src/platform/cloudKitSyncStore';

const PLAN = { id: 'plan1', recordType: 'plan', payload: '{"version":1}', changeTag: null };
const EMPTY_PAGE = { records: [], token: 'token2', hasMore: false };

/** Returns a mock of the native module whose methods all resolve with `result` as JSON. */
function createNativeModule(result) {
  const createMethod = () => jest.fn().mockResolvedValue(JSON.stringify(result));
  return {
    getAccount: createMethod(),
    prepareZone: createMethod(),
    saveRecords: createMethod(),
    fetchChanges: createMethod(),
    onRemoteChange: jest.fn(),
  };
}

function createStore(result) {
  return createCloudKitSyncStore(createNativeModule(result));
}

function createError(code, fields = {}) {
  return { code, message: 'Description', ...fields };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('creation', () => {
  it('throws only when called on a platform without the native module', () => {
    expect(() => createCloudKitSyncStore()).toThrow('iOS only');
  });

  it('calls no native method', () => {
    const nativeModule = createNativeModule({});

    createCloudKitSyncStore(nativeModule);

    expect(Object.values(nativeModule).flatMap((method) => method.mock.calls)).toEqual([]);
  });
});

describe('getAccountId', () => {
  it('returns the user record name of an available account', async () => {
    const store = createStore({ value: { status: 'available', id: '_user1' } });

    expect(await store.getAccountId({ isInteractive: false })).toEqual({ ok: true, value: '_user1' });
  });

  it.each([
    ['noAccount', 'signedOut'],
    ['restricted', 'signedOut'],
    ['couldNotDetermine', 'retryLater'],
    ['temporarilyUnavailable', 'retryLater'],
  ])('maps the status %s to %s', async (status, error) => {
    const store = createStore({ value: { status } });

    expect(await store.getAccountId({ isInteractive: false })).toEqual({ ok: false, error });
  });
});

describe('errors', () => {
  const ERROR_CASES = [
    ['networkUnavailable', 'offline'],
    ['networkFailure', 'offline'],
    ['requestRateLimited', 'retryLater'],
    ['zoneBusy', 'retryLater'],
    ['serviceUnavailable', 'retryLater'],
    ['serverResponseLost', 'retryLater'],
    ['batchRequestFailed', 'retryLater'],
    ['accountTemporarilyUnavailable', 'retryLater'],
    ['serverRecordChanged', 'retryLater'],
    ['notAuthenticated', 'signedOut'],
    ['managedAccountRestricted', 'signedOut'],
    ['quotaExceeded', 'storageFull'],
    ['limitExceeded', 'limitExceeded'],
    ['changeTokenExpired', 'tokenExpired'],
    ['zoneNotFound', 'storeReset'],
    ['userDeletedZone', 'erasedByUser'],
    ['other', 'unknown'],
  ];

  it.each(ERROR_CASES)('maps %s of any request to %s', async (code, error) => {
    const store = createStore({ error: createError(code) });

    const results = await Promise.all([
      store.getAccountId({ isInteractive: false }),
      store.prepare(),
      store.saveRecords([PLAN]),
      store.fetchChanges(null),
    ]);

    expect(results).toEqual(Array(4).fill({ ok: false, error }));
  });

  it.each(ERROR_CASES)('maps %s of one record to %s', async (code, error) => {
    const store = createStore({ value: [{ id: 'plan1', error: createError(code) }] });

    const result = await store.saveRecords([PLAN]);

    expect(result.value).toEqual([{ id: 'plan1', status: 'failed', failure: { ok: false, error } }]);
  });

  it('converts the retry delay to milliseconds', async () => {
    const store = createStore({ error: createError('requestRateLimited', { retryAfterSeconds: 2.5 }) });

    expect(await store.prepare()).toEqual({ ok: false, error: 'retryLater', retryAfterMs: 2500 });
  });

  it('resolves with a failure if the native method rejects', async () => {
    const nativeModule = createNativeModule({});
    nativeModule.prepareZone.mockRejectedValue(new Error('Module invalidated'));

    expect(await createCloudKitSyncStore(nativeModule).prepare()).toEqual({ ok: false, error: 'unknown' });
  });
});

describe('prepare', () => {
  it('succeeds after the zone is saved', async () => {
    expect(await createStore({ value: true }).prepare()).toEqual({ ok: true, value: undefined });
  });
});

describe('saveRecords', () => {
  it.each([
    ['activity', 'Activity'],
    ['plan', 'Plan'],
    ['series', 'RepeatSeries'],
    ['template', 'Template'],
    ['templateBlock', 'TemplateBlock'],
  ])('sends the type %s as %s', async (recordType, cloudType) => {
    const nativeModule = createNativeModule({ value: [] });

    await createCloudKitSyncStore(nativeModule).saveRecords([{ ...PLAN, recordType, changeTag: 'tag1' }]);

    expect(JSON.parse(nativeModule.saveRecords.mock.calls[0][0])).toEqual([
      { id: 'plan1', recordType: cloudType, payload: PLAN.payload, changeTag: 'tag1' },
    ]);
  });

  it('returns the new tag of a saved record', async () => {
    const store = createStore({ value: [{ id: 'plan1', changeTag: 'tag2' }] });

    expect((await store.saveRecords([PLAN])).value).toEqual([
      { id: 'plan1', status: 'saved', changeTag: 'tag2' },
    ]);
  });

  it('returns the server record of a conflict', async () => {
    const serverRecord = { id: 'plan1', recordType: 'Plan', payload: '{}', changeTag: 'tag3' };
    const store = createStore({
      value: [{ id: 'plan1', error: createError('serverRecordChanged'), serverRecord }],
    });

    expect((await store.saveRecords([PLAN])).value).toEqual([
      { id: 'plan1', status: 'conflict', serverRecord: { ...serverRecord, recordType: 'plan' } },
    ]);
  });

  it('reports unknownItem as a missing record', async () => {
    const store = createStore({ value: [{ id: 'plan1', error: createError('unknownItem') }] });

    expect((await store.saveRecords([PLAN])).value).toEqual([{ id: 'plan1', status: 'missing' }]);
  });
});

describe('fetchChanges', () => {
  it.each([
    [null, ''],
    ['token1', 'token1'],
  ])('sends the token %p as %p', async (token, expectedArgument) => {
    const nativeModule = createNativeModule({ value: EMPTY_PAGE });

    await createCloudKitSyncStore(nativeModule).fetchChanges(token);

    expect(nativeModule.fetchChanges).toHaveBeenCalledWith(expectedArgument);
  });

  it('returns the records, the token and whether another page follows', async () => {
    const record = { id: 'series1', recordType: 'RepeatSeries', payload: '{}', changeTag: 'tag1' };
    const store = createStore({ value: { records: [record], token: 'token2', hasMore: true } });

    expect((await store.fetchChanges(null)).value).toEqual({
      records: [{ ...record, recordType: 'series' }],
      token: 'token2',
      hasMore: true,
    });
  });

  it('passes on a record of an unknown type, so that the engine reports it', async () => {
    const record = { id: 'goal1', recordType: 'Goal', payload: '{"version":2}', changeTag: 'tag1' };
    const store = createStore({ value: { ...EMPTY_PAGE, records: [record] } });

    expect((await store.fetchChanges(null)).value.records).toMatchObject([
      { id: 'goal1', payload: record.payload },
    ]);
  });
});

describe('subscribeToChanges', () => {
  it('calls the listener for a native event', () => {
    const nativeModule = createNativeModule({});
    const listener = jest.fn();
    createCloudKitSyncStore(nativeModule).subscribeToChanges(listener);
    const [emit] = nativeModule.onRemoteChange.mock.calls[0];

    emit('records');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the native subscription on unsubscribe', () => {
    const nativeModule = createNativeModule({});
    const remove = jest.fn();
    nativeModule.onRemoteChange.mockReturnValue({ remove });
    const unsubscribe = createCloudKitSyncStore(nativeModule).subscribeToChanges(() => {});

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
