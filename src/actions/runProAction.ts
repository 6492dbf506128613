import { fail, type Failure } from '../domain/result';
import type { AppContext } from './AppContext';
import { runAction, type Draft } from './runAction';

/** Like `runAction`, but fails with `proRequired` and does not call `prepare` unless Pro is unlocked. */
export function runProAction<Outcome extends Draft<unknown> | Failure>(
  context: AppContext,
  prepare: () => Promise<Outcome>,
) {
  return runAction<Outcome | Failure<'proRequired'>>(context, async () =>
    context.stores.settings.getState().proUnlocked ? prepare() : fail('proRequired'),
  );
}
