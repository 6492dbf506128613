import { getPendingCount, getPendingStates } from '../../database/syncStates';
import { getUploads, storeSaveOutcomes, type Upload } from '../../database/syncUploads';
import { yieldToEventLoop } from '../../domain/eventLoop';
import { fail, succeed } from '../../domain/result';
import { encodePayload } from '../../domain/syncPayload';
import type { SaveOutcome, SyncErrorCode, SyncRecord } from '../../services/SyncStore';
import { checkAccount } from './checkAccount';
import { type CycleResult, type SyncSession } from './SyncSession';

const MAX_PASS_COUNT = 3;

/** Errors that concern one record. Any other error would recur for every record, so it ends the push. */
const RECORD_ERRORS: readonly SyncErrorCode[] = ['unknown', 'limitExceeded'];

interface PassSummary {
  /** A conflict or a missing server record changed a tag, so another pass can save that record. */
  hasStaleTag: boolean;
  hasRejectedRecord: boolean;
}

function toSyncRecord({ record, changeTag }: Upload): SyncRecord {
  return { id: record.id, recordType: record.type, payload: encodePayload(record), changeTag };
}

/** The account is checked for each batch, because it can change during a long upload. */
async function saveBatch(
  session: SyncSession,
  uploads: readonly Upload[],
): Promise<CycleResult<SaveOutcome[]>> {
  if (uploads.length === 0) {
    return succeed([]);
  }
  const account = await checkAccount(session);
  if (!account.ok) {
    return account;
  }
  if (session.isCancelled()) {
    return fail('cancelled');
  }
  const result = await session.store.saveRecords(uploads.map(toSyncRecord));
  if (!result.ok && result.error === 'limitExceeded' && uploads.length === 1) {
    return succeed(uploads.map(({ record }) => ({ id: record.id, status: 'failed', failure: result })));
  }
  return result;
}

/** Sends each pending record once. `offset` skips those that remain pending, so they cannot block the others. */
async function runPass(session: SyncSession): Promise<CycleResult<PassSummary>> {
  const { database, store } = session;
  const totalCount = await getPendingCount(database);
  const summary: PassSummary = { hasStaleTag: false, hasRejectedRecord: false };
  let batchSize = store.maxBatchSize;
  let doneCount = 0;
  let offset = 0;

  while (doneCount < totalCount) {
    const states = await getPendingStates(database, offset, batchSize);
    if (states.length === 0) {
      break;
    }
    const uploads = await getUploads(database, states);
    if (uploads.length > 0) {
      session.reportProgress({ direction: 'upload', doneCount, totalCount });
    }
    const result = await saveBatch(session, uploads);
    if (!result.ok && result.error === 'limitExceeded' && states.length > 1) {
      batchSize = Math.ceil(states.length / 2);
      continue;
    }
    if (!result.ok) {
      return result;
    }

    const outcomes = result.value;
    offset += states.length - (await storeSaveOutcomes(database, uploads, outcomes));
    doneCount += states.length;
    const failures = outcomes.flatMap((outcome) => (outcome.status === 'failed' ? [outcome.failure] : []));
    const storeFailure = failures.find(({ error }) => !RECORD_ERRORS.includes(error));
    if (storeFailure) {
      return storeFailure;
    }
    summary.hasRejectedRecord ||= failures.length > 0;
    summary.hasStaleTag ||= outcomes.some(({ status }) => status === 'conflict' || status === 'missing');
    if (doneCount < totalCount) {
      await yieldToEventLoop();
    }
  }
  return succeed(summary);
}

/** Uploads the pending records. An edit made meanwhile may stay pending; it has requested the next cycle. */
export async function pushChanges(session: SyncSession): Promise<CycleResult> {
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const pass = await runPass(session);
    if (!pass.ok) {
      return pass;
    }
    if (!pass.value.hasStaleTag) {
      return pass.value.hasRejectedRecord ? fail('unknown') : succeed(undefined);
    }
  }
  return fail('retryLater');
}
