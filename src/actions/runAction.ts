import { commit } from '../database/commit';
import { runWriter } from '../database/database';
import type { AnyRecord } from '../domain/records';
import { fail, succeed, type Failure, type Success } from '../domain/result';
import { pushUndoEntry } from '../stores/undoStore';
import type { AppContext } from './AppContext';

/** The records that an action stores, and the value that it returns. */
export interface Draft<Value> {
  ok: true;
  records: readonly AnyRecord[];
  value: Value;
}

export function createDraft<Value = undefined>(records: readonly AnyRecord[], value?: Value): Draft<Value> {
  return { ok: true, records, value: value as Value };
}

/** Runs `work` under the writer lock and converts an exception to the `writeFailed` failure. */
export async function runExclusively<Outcome>(
  context: AppContext,
  work: () => Promise<Outcome>,
): Promise<Outcome | Failure<'writeFailed'>> {
  try {
    return await runWriter(context.database, work);
  } catch (error) {
    console.warn('Database write failed', error);
    return fail('writeFailed');
  }
}

type ActionResult<Outcome> = Outcome extends Draft<infer Value> ? Success<Value> : Outcome;

/**
 * Runs one user action. `prepare` reads and validates under the writer lock, so its checks still hold
 * when the draft is committed as one batch and one undo entry. If it returns a failure, nothing is stored.
 */
export function runAction<Outcome extends Draft<unknown> | Failure>(
  context: AppContext,
  prepare: () => Promise<Outcome>,
): Promise<ActionResult<Outcome> | Failure<'writeFailed'>> {
  return runExclusively(context, async () => {
    const outcome = await prepare();
    if (!outcome.ok) {
      return outcome as ActionResult<Outcome>;
    }
    const changes = await commit(context.database, outcome.records, context.services.clock.getNowMs());
    if (changes.length > 0) {
      pushUndoEntry(context.stores.undo, changes);
    }
    return succeed(outcome.value) as ActionResult<Outcome>;
  });
}
