import { indexById } from '../domain/collections';
import type { DateString } from '../domain/dates';
import {
  createSecondSeries,
  isOutsideSeries,
  replacesTimes,
  reviseSecondSeries,
  suppressDetachedParts,
} from '../domain/overnightSeries';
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

/**
 * Applies `edit` to `second`. If it replaces the times of `first`, whose result is `revisedRecords`, it also
 * continues the occurrences outside the dates of `second` until `endMin`.
 */
function draftRevision(
  first: OpenedSeries,
  second: OpenedSeries,
  edit: SeriesEdit,
  revisedRecords: readonly RepeatSeries[],
  endMin: number,
) {
  const revised = reviseSecondSeries(second, first, edit);
  if (!revised.ok) {
    return revised;
  }
  const unmatched = listUnmatchedExceptions(second, revised.value);
  if (!replacesTimes(first, edit)) {
    return succeed({ seriesRecords: revised.value, unmatched, tombstones: [] });
  }
  const created = createSecondSeries(revisedRecords, {
    seriesId: second.segment.seriesId,
    startDate: getScopeStartDate(first, edit.scope),
    endMin,
    scheduleUpdatedAt: edit.scheduleUpdatedAt,
  });
  if (!created.ok) {
    return created;
  }
  const addedSegments = created.value.filter(({ anchorDate }) => isOutsideSeries(anchorDate, second));
  const seriesRecords = [...indexById([...revised.value, ...addedSegments]).values()];
  const tombstones = suppressDetachedParts(first.exceptions, seriesRecords).filter(({ date }) =>
    isOutsideSeries(date, second),
  );
  return succeed({ seriesRecords, unmatched, tombstones });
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
    return draftRevision(
      series,
      continuation.series,
      { ...edit, changes },
      revisedRecords,
      parts.second.endMin,
    );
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
