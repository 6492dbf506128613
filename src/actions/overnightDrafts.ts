import type { DateString } from '../domain/dates';
import { createSecondSeries, reviseSecondSeries, suppressDetachedParts } from '../domain/overnightSeries';
import { getChangedFields, type PlanFields, type PlanParts } from '../domain/planInput';
import { revisePlan } from '../domain/plans';
import type { Plan, RepeatSeries } from '../domain/records';
import { succeed } from '../domain/result';
import type { OpenedSeries } from '../domain/series';
import { getScopeStartDate, type SeriesEdit } from '../domain/seriesEdits';
import { getOriginalDate } from '../domain/seriesIds';
import type { AppContext } from './AppContext';
import type { EditedPlan } from './editedPlan';
import { draftSeriesEnd, listUnmatchedExceptions } from './seriesDrafts';

/** Returns the segments of the series after midnight, or none if `parts` has no second part. */
export function draftSecondSeries(
  context: AppContext,
  records: readonly RepeatSeries[],
  { second }: PlanParts,
  options: { startDate: DateString; scheduleUpdatedAt: number },
) {
  return second
    ? createSecondSeries(records, {
        ...options,
        seriesId: context.services.createId(),
        endMin: second.endMin,
      })
    : succeed<RepeatSeries[]>([]);
}

/** Returns true if `edited` creates the series after midnight, or changes the start or end of an overnight plan. */
function hasNewOvernightTimes({ parts: { first, second }, opened, continuation }: EditedPlan): boolean {
  if (!second) {
    return false;
  }
  return (
    !continuation?.series ||
    first.startMin !== opened?.plan.startMin ||
    second.endMin !== continuation.plan.endMin
  );
}

/**
 * Returns the fields of `part` that differ from `previous`. The times of both parts are one field, so that
 * the two series meet at midnight in every segment in scope.
 */
export function getPartChanges(edited: EditedPlan, previous: Plan, part: PlanFields) {
  const changes = getChangedFields(previous, part);
  return hasNewOvernightTimes(edited)
    ? { ...changes, startMin: part.startMin, endMin: part.endMin }
    : changes;
}

/** Revises, ends or creates the series after midnight. `revisedRecords` is the result of `edit` on `series`. */
export function draftSecondPart(
  context: AppContext,
  edited: EditedPlan,
  series: OpenedSeries,
  edit: SeriesEdit,
  revisedRecords: readonly RepeatSeries[],
) {
  const { parts, continuation } = edited;
  if (parts.second && continuation?.series) {
    const changes = getPartChanges(edited, continuation.plan, parts.second);
    const revised = reviseSecondSeries(continuation.series, series, { ...edit, changes });
    if (!revised.ok) {
      return revised;
    }
    const unmatched = listUnmatchedExceptions(continuation.series, revised.value);
    return succeed({ seriesRecords: revised.value, unmatched, tombstones: [] });
  }
  if (continuation?.series) {
    const { marker, unmatched, tombstones } = draftSeriesEnd(
      continuation.plan,
      continuation.series,
      edit.scope,
    );
    return succeed({ seriesRecords: [marker], unmatched, tombstones });
  }
  const options = {
    startDate: getScopeStartDate(series, edit.scope),
    scheduleUpdatedAt: edit.scheduleUpdatedAt,
  };
  const created = draftSecondSeries(context, revisedRecords, parts, options);
  if (!created.ok) {
    return created;
  }
  const otherExceptions = series.exceptions.filter(({ id }) => getOriginalDate(id) !== series.originalDate);
  const tombstones = suppressDetachedParts(otherExceptions, created.value);
  if (continuation) {
    tombstones.push(revisePlan(continuation.plan, { deleted: true }));
  }
  return succeed({ seriesRecords: created.value, unmatched: [], tombstones });
}
