import { RECORD_TYPES, type RecordType } from '../domain/records';
import { fail, succeed } from '../domain/result';
import type {
  SaveOutcome,
  SyncErrorCode,
  SyncFailure,
  SyncRecord,
  SyncResult,
  SyncStore,
} from '../services/SyncStore';
import type {
  CloudAccount,
  CloudChangePage,
  CloudError,
  CloudRecord,
  CloudResult,
  CloudSaveResult,
} from './cloudKitTypes';
import NativeCloudSync, { type Spec } from './specs/NativeCloudSync';

/** Half of CloudKit's limit of about 400 records, which leaves room for long notes within 2 MB. */
const MAX_BATCH_SIZE = 200;

/** A type that is deployed to the production schema cannot be renamed. */
const CLOUD_TYPE_BY_RECORD_TYPE: Record<RecordType, string> = {
  activity: 'Activity',
  plan: 'Plan',
  series: 'RepeatSeries',
  template: 'Template',
  templateBlock: 'TemplateBlock',
};

const SYNC_ERROR_BY_CLOUD_CODE: Record<string, SyncErrorCode> = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  requestRateLimited: 'retryLater',
  zoneBusy: 'retryLater',
  serviceUnavailable: 'retryLater',
  serverResponseLost: 'retryLater',
  batchRequestFailed: 'retryLater',
  accountTemporarilyUnavailable: 'retryLater',
  // Applies only to a conflict without the server's record; the next fetch delivers that record.
  serverRecordChanged: 'retryLater',
  notAuthenticated: 'signedOut',
  managedAccountRestricted: 'signedOut',
  quotaExceeded: 'storageFull',
  limitExceeded: 'limitExceeded',
  changeTokenExpired: 'tokenExpired',
  zoneNotFound: 'storeReset',
  userDeletedZone: 'erasedByUser',
};

function toFailure({ code, message, retryAfterSeconds }: CloudError): SyncFailure {
  const error = SYNC_ERROR_BY_CLOUD_CODE[code] ?? 'unknown';
  if (error === 'unknown') {
    console.warn(`CloudKit request failed with code ${code}: ${message}`);
  }
  return retryAfterSeconds === undefined
    ? { ok: false, error }
    : { ok: false, error, retryAfterMs: Math.ceil(retryAfterSeconds * 1000) };
}

async function sendRequest<Value>(request: () => Promise<string>): Promise<SyncResult<Value>> {
  try {
    const result: CloudResult<Value> = JSON.parse(await request());
    return 'error' in result ? toFailure(result.error) : succeed(result.value);
  } catch (error) {
    return toFailure({ code: 'other', message: String(error) });
  }
}

function toCloudRecord({ id, recordType, payload, changeTag }: SyncRecord): CloudRecord {
  return {
    id,
    recordType: CLOUD_TYPE_BY_RECORD_TYPE[recordType],
    payload,
    changeTag: changeTag ?? undefined,
  };
}

/** A type from a newer app version is passed on as a plan: the engine rejects its payload and reports it. */
function toSyncRecord({ id, recordType, payload, changeTag }: CloudRecord): SyncRecord {
  const knownType = RECORD_TYPES.find((type) => CLOUD_TYPE_BY_RECORD_TYPE[type] === recordType);
  return { id, recordType: knownType ?? 'plan', payload, changeTag: changeTag ?? null };
}

function toSaveOutcome({ id, changeTag, error, serverRecord }: CloudSaveResult): SaveOutcome {
  if (changeTag !== undefined) {
    return { id, status: 'saved', changeTag };
  }
  if (error?.code === 'serverRecordChanged' && serverRecord) {
    return { id, status: 'conflict', serverRecord: toSyncRecord(serverRecord) };
  }
  if (error?.code === 'unknownItem') {
    return { id, status: 'missing' };
  }
  return { id, status: 'failed', failure: error ? toFailure(error) : fail('unknown') };
}

/** The user's CloudKit private database. iOS only. Creating the store makes no request. */
export function createCloudKitSyncStore(nativeModule: Spec | null = NativeCloudSync): SyncStore {
  if (!nativeModule) {
    throw new Error(
      'Invalid nativeModule: null; expected the NativeCloudSync TurboModule, which is iOS only',
    );
  }
  return {
    displayName: 'iCloud',
    maxBatchSize: MAX_BATCH_SIZE,

    async getAccountId() {
      const result = await sendRequest<CloudAccount>(() => nativeModule.getAccount());
      if (!result.ok) {
        return result;
      }
      const { status, id } = result.value;
      if (id !== undefined) {
        return succeed(id);
      }
      return fail(status === 'noAccount' || status === 'restricted' ? 'signedOut' : 'retryLater');
    },

    async prepare() {
      const result = await sendRequest(() => nativeModule.prepareZone());
      return result.ok ? succeed(undefined) : result;
    },

    async saveRecords(records) {
      const recordsJson = JSON.stringify(records.map(toCloudRecord));
      const result = await sendRequest<CloudSaveResult[]>(() => nativeModule.saveRecords(recordsJson));
      return result.ok ? succeed(result.value.map(toSaveOutcome)) : result;
    },

    async fetchChanges(token) {
      const result = await sendRequest<CloudChangePage>(() => nativeModule.fetchChanges(token ?? ''));
      return result.ok
        ? succeed({ ...result.value, records: result.value.records.map(toSyncRecord) })
        : result;
    },

    subscribeToChanges(listener) {
      const subscription = nativeModule.onRemoteChange(() => listener());
      return () => subscription.remove();
    },
  };
}
