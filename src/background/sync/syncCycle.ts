import { finishSyncReset, getSyncMetadata, updateSyncMetadata } from '../../database/syncMetadata';
import { resetSyncStatePage } from '../../database/syncStates';
import { yieldToEventLoop } from '../../domain/eventLoop';
import { fail, succeed } from '../../domain/result';
import { DECODER_VERSION } from '../../domain/syncPayload';
import { checkAccount } from './checkAccount';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { type CycleResult, type SyncSession } from './SyncSession';

const MAX_ATTEMPT_COUNT = 3;

/**
 * Marks every record pending and clears the tags and the token. The full fetch that follows clears the flag of
 * each record that the server has, so the push uploads exactly the records that it lacks or holds older.
 */
async function resetSyncState(session: SyncSession): Promise<CycleResult> {
  let afterId = await resetSyncStatePage(session.database, '');
  while (afterId !== null) {
    await yieldToEventLoop();
    if (session.isCancelled()) {
      return fail('cancelled');
    }
    afterId = await resetSyncStatePage(session.database, afterId);
  }
  await finishSyncReset(session.database);
  return succeed(undefined);
}

/** `prepare` runs only when it is required: it would recreate a store that the user has erased. */
async function runSetupSteps(session: SyncSession): Promise<CycleResult> {
  const { setupStep, failedDecoderVersion } = await getSyncMetadata(session.database);
  if (setupStep === 'prepare') {
    const result = session.isCancelled() ? fail('cancelled') : await session.store.prepare();
    if (!result.ok) {
      return result;
    }
    await updateSyncMetadata(session.database, { setupStep: 'reset' });
  }
  const isDecoderUpdated = failedDecoderVersion !== null && failedDecoderVersion !== DECODER_VERSION;
  return setupStep !== null || isDecoderUpdated ? resetSyncState(session) : succeed(undefined);
}

async function runAttempt(session: SyncSession, isInteractive: boolean): Promise<CycleResult> {
  let result = await checkAccount(session, isInteractive);
  for (const runStep of [runSetupSteps, pullChanges, pushChanges]) {
    if (result.ok) {
      result = await runStep(session);
    }
  }
  return result;
}

/** Checks the account, pulls, then pushes. Starts again if the server has invalidated the token or lost its data. */
export async function runSyncCycle(session: SyncSession, isInteractive: boolean): Promise<CycleResult> {
  if ((await getSyncMetadata(session.database)).isErased) {
    return fail('erasedByUser');
  }
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const result = await runAttempt(session, isInteractive && attemptIndex === 0);
    if (result.ok || (result.error !== 'tokenExpired' && result.error !== 'storeReset')) {
      return result;
    }
    await updateSyncMetadata(session.database, {
      setupStep: result.error === 'storeReset' ? 'prepare' : 'reset',
    });
  }
  return fail('retryLater');
}
