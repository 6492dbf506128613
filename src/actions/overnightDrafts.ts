import type { DateString } from '../domain/dates';
import { createSecondSeries, reviseSecondSeries, suppressDetachedParts } from '../domain/overnightSeries';
import { getChangedFields, type PlanFields, type PlanParts } from '../domain/planInput';
import { revisePlan } from '../domain/plans';
import type { Plan, RepeatSeries } from '../domain/records';
import { succeed } from '../domain/result';
import type { OpenedSeries } from '../domain/series';
import { createEndMarker, getScopeStartDate, type SeriesEdit } from '../domain/seriesEdits';
import { getOriginalDate } from '../domain/seriesIds';
import type { AppContext } from './AppContext';
import type { EditedPlan } from './editedPlan';
import { listUnmatchedExceptions } from './seriesDrafts';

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

/** The two series must meet at midnight in every segment in scope, so the times count as changed. */
export function getOvernightChanges(previous: Plan, part: PlanFields) {
  return { ...getChangedFields(previous, part), startMin: part.startMin, endMin: part.endMin };
}

/** Revises, ends or creates the series after midnight. `revisedRecords` is the result of `edit` on `series`. */
export function draftSecondPart(
  context: AppContext,
  { parts, continuation }: EditedPlan,
  series: OpenedSeries,
  edit: SeriesEdit,
  revisedRecords: readonly RepeatSeries[],
) {
  if (parts.second && continuation?.series) {
    const changes = getOvernightChanges(continuation.plan, parts.second);
    const revised = reviseSecondSeries(continuation.series, series, { ...edit, changes });
    if (!revised.ok) {
      return revised;
    }
    const unmatched = listUnmatchedExceptions(continuation.series, revised.value);
    return succeed({ seriesRecords: revised.value, unmatched, tombstones: [] });
  }
  if (continuation?.series) {
    const { series: secondSeries, plan } = continuation;
    const marker = createEndMarker(secondSeries.segment, getScopeStartDate(secondSeries, edit.scope));
    return succeed({
      seriesRecords: [marker],
      unmatched: [],
      tombstones: [revisePlan(plan, { deleted: true })],
    });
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
