import { getContinuation, getOpenedPlan } from '../database/seriesQueries';
import { revisePlan } from '../domain/plans';
import { fail } from '../domain/result';
import { getFirstAnchorDate, type OpenedPlan, type SeriesScope } from '../domain/series';
import { createEndMarker } from '../domain/seriesEdits';
import { getOriginalDate } from '../domain/seriesIds';
import type { AppContext } from './AppContext';
import { createDraft, runAction } from './runAction';
import type { DraftRecord } from './seriesDrafts';

export interface DeleteRequest {
  /** Ignored for a plan that does not repeat. */
  scope: SeriesScope;
  /** Also deletes, with the same scope, the plan that continues this one at 0:00 of the next date. */
  includesContinuation?: boolean;
}

function draftDeletion({ plan, series }: OpenedPlan, scope: SeriesScope): DraftRecord[] {
  if (!series || scope === 'one') {
    return [revisePlan(plan, { deleted: true })];
  }
  // Tombstoned segments count too: a concurrent edit can revive one, and the marker must still cover it.
  const startDate = scope === 'all' ? getFirstAnchorDate(series.records) : series.originalDate;
  const tombstones = series.exceptions
    .filter(({ id, date }) => scope === 'all' || (getOriginalDate(id) ?? date) >= startDate)
    .map((exception) => revisePlan(exception, { deleted: true }));
  return [createEndMarker(series.segment, startDate), ...tombstones];
}

/** Deletes the plan `planId` and the rest of `scope`. Only the scope 'all' needs Pro. */
export function deletePlans(
  context: AppContext,
  planId: string,
  { scope, includesContinuation }: DeleteRequest,
) {
  return runAction(context, async () => {
    if (scope === 'all' && !context.stores.settings.getState().proUnlocked) {
      return fail('proRequired');
    }
    const opened = await getOpenedPlan(context.database, planId);
    if (!opened) {
      return fail('planNotFound');
    }
    const continuation = includesContinuation ? await getContinuation(context.database, opened.plan) : null;
    const continuationRecords = continuation ? draftDeletion(continuation, scope) : [];
    return createDraft([...draftDeletion(opened, scope), ...continuationRecords]);
  });
}
