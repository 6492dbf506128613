import { getPlan } from '../database/planQueries';
import { getNextScheduleTimestamp, getOpenedPlan, getSeriesRecords } from '../database/seriesQueries';
import { suppressDetachedParts } from '../domain/overnightSeries';
import { getChangedFields, parsePlanInput, type PlanInput } from '../domain/planInput';
import { revisePlan } from '../domain/plans';
import type { Plan } from '../domain/records';
import { fail } from '../domain/result';
import { listOccurrenceDates } from '../domain/recurrence';
import { findRepeatError, type Repeat } from '../domain/series';
import {
  createEndMarker,
  createSegment,
  getScopeStartDate,
  reviseSeries,
  type SeriesEdit,
} from '../domain/seriesEdits';
import type { AppContext } from './AppContext';
import { createPartPlans } from './planActions';
import { findOverlap } from './planChecks';
import { createDraft, runAction } from './runAction';
import { runProAction } from './runProAction';
import {
  createPartOccurrences,
  draftOccurrenceRecords,
  draftSecondSeries,
  listNewlySkippedDates,
  listUnmatchedExceptions,
  resolveUnmatchedExceptions,
  type SeriesConfirmations,
} from './seriesDrafts';

/**
 * A series takes the id of the standalone plan that it replaces. A restore thereby recognizes the plan, and
 * two devices that convert it create one series. The id is not reused while it has live series records.
 */
async function chooseSeriesId(
  { database, services }: AppContext,
  replacedPlan: Plan | null,
): Promise<string> {
  if (!replacedPlan || replacedPlan.id.includes('_')) {
    return services.createId();
  }
  const { records, exceptions } = await getSeriesRecords(database, replacedPlan.id);
  const isUnused = exceptions.length === 0 && records.every((record) => record.deleted);
  return isUnused ? replacedPlan.id : services.createId();
}

/**
 * Creates a series from `input.date` and returns the dates that are skipped for overlap. The plan with
 * `planId`, if any, becomes its first occurrence, or stays a plan of its own if the date does not match.
 */
export function startRepeat(context: AppContext, planId: string | null, input: PlanInput, repeat: Repeat) {
  const { database, services, stores } = context;
  return runProAction(context, async () => {
    const parts = parsePlanInput(input);
    if (!parts.ok) {
      return parts;
    }
    const rule = { ...repeat, anchorDate: input.date, weekStart: stores.settings.getState().weekStart };
    const repeatError = findRepeatError(rule);
    if (repeatError) {
      return fail(repeatError);
    }
    const plan = planId === null ? null : await getPlan(database, planId);
    if (planId !== null && !plan) {
      return fail('planNotFound');
    }

    const isFirstOccurrence = listOccurrenceDates(rule, input.date, input.date).length > 0;
    const seriesId = await chooseSeriesId(context, isFirstOccurrence ? plan : null);
    const scheduleUpdatedAt = await getNextScheduleTimestamp(database, services.clock.getNowMs());
    const segments = [createSegment(seriesId, parts.value.first, rule, scheduleUpdatedAt)];
    const second = draftSecondSeries(context, segments, parts.value, {
      startDate: input.date,
      scheduleUpdatedAt,
    });
    if (!second.ok) {
      return second;
    }

    const seriesRecords = [...segments, ...second.value];
    const occurrences = createPartOccurrences(segments, second.value, input.date, parts.value);
    const standalonePlans = plan && !isFirstOccurrence ? createPartPlans(context, plan, parts.value) : [];
    const overlap = await findOverlap(database, [...occurrences, ...standalonePlans], plan);
    if (overlap) {
      return overlap;
    }
    const tombstones = plan && isFirstOccurrence ? [revisePlan(plan, { deleted: true })] : [];
    const records = [...seriesRecords, ...standalonePlans, ...tombstones];
    records.push(...(await draftOccurrenceRecords(database, occurrences, records, [])));
    return createDraft(records, await listNewlySkippedDates(context, records, input.date, input.date));
  });
}

export interface SeriesEditRequest extends SeriesConfirmations {
  scope: SeriesEdit['scope'];
  input: PlanInput;
  repeat: Repeat;
}

/**
 * Applies `repeat`, and the fields of `input` that differ from the occurrence `planId`, to its series.
 * A changed date moves only that occurrence. The failures `unmatchedExceptions` and `datesSkipped` are
 * questions: repeat the call with the answer.
 */
export function editSeries(context: AppContext, planId: string, request: SeriesEditRequest) {
  const { database, services } = context;
  const { scope, input, repeat } = request;
  return runProAction(context, async () => {
    const parts = parsePlanInput(input);
    if (!parts.ok) {
      return parts;
    }
    const opened = await getOpenedPlan(database, planId);
    if (!opened?.series) {
      return fail(opened ? 'notRepeating' : 'planNotFound');
    }
    const { plan, series } = opened;
    const { originalDate } = series;
    const repeatError = findRepeatError({
      ...repeat,
      anchorDate: originalDate,
      weekStart: series.segment.weekStart,
    });
    if (repeatError) {
      return fail(repeatError);
    }

    const { first } = parts.value;
    // Every segment in scope must end at midnight to have a second part, so the times count as changed.
    const overnightTimes = parts.value.second && { startMin: first.startMin, endMin: first.endMin };
    const changes = { ...getChangedFields(plan, first), ...overnightTimes };
    const scheduleUpdatedAt = await getNextScheduleTimestamp(database, services.clock.getNowMs());
    const startDate = getScopeStartDate(series, scope);
    const revisedRecords = reviseSeries(series, { scope, changes, repeat, scheduleUpdatedAt });
    const second = draftSecondSeries(context, revisedRecords, parts.value, { startDate, scheduleUpdatedAt });
    if (!second.ok) {
      return second;
    }

    // If the new rule omits the opened date, a moved plan stays, and an exception stays unless it is deleted.
    const isMoved = first.date !== plan.date;
    const isRetained = isMoved || (plan.isException && request.unmatchedExceptions !== 'delete');
    const occurrences = createPartOccurrences(revisedRecords, second.value, originalDate, parts.value);
    const standalonePlans =
      occurrences.length === 0 && isRetained ? createPartPlans(context, plan, parts.value) : [];
    const seriesRecords = [...revisedRecords, ...second.value];
    const overlap = await findOverlap(database, [...occurrences, ...standalonePlans], plan, seriesRecords);
    if (overlap) {
      return overlap;
    }
    const unmatched = listUnmatchedExceptions(series, revisedRecords).filter(
      ({ id }) => !isMoved || id !== planId,
    );
    const tombstones = resolveUnmatchedExceptions(unmatched, request);
    if (!tombstones.ok) {
      return tombstones;
    }

    const otherExceptions = series.exceptions.filter(({ id }) => id !== planId);
    const records = [
      ...seriesRecords,
      ...standalonePlans,
      ...tombstones.value,
      ...suppressDetachedParts(otherExceptions, second.value),
    ];
    records.push(...(await draftOccurrenceRecords(database, occurrences, records, series.exceptions)));
    const dates = await listNewlySkippedDates(context, records, startDate, originalDate);
    return dates.length > 0 && !request.acceptsSkippedDates
      ? { ...fail('datesSkipped'), dates }
      : createDraft(records);
  });
}

/** Ends the series before the occurrence `planId` and stores `input` as a standalone plan. Needs no Pro. */
export function stopRepeat(
  context: AppContext,
  planId: string,
  input: PlanInput,
  confirmations: SeriesConfirmations = {},
) {
  return runAction(context, async () => {
    const parts = parsePlanInput(input);
    if (!parts.ok) {
      return parts;
    }
    const opened = await getOpenedPlan(context.database, planId);
    if (!opened?.series) {
      return fail(opened ? 'notRepeating' : 'planNotFound');
    }
    const { plan, series } = opened;
    const marker = createEndMarker(series.segment, series.originalDate);
    const plans = createPartPlans(context, null, parts.value);
    const overlap = await findOverlap(context.database, plans, plan, [marker]);
    if (overlap) {
      return overlap;
    }
    const unmatched = listUnmatchedExceptions(series, [...series.records, marker]);
    const tombstones = resolveUnmatchedExceptions(
      unmatched.filter(({ id }) => id !== planId),
      confirmations,
    );
    if (!tombstones.ok) {
      return tombstones;
    }
    const replacedException = plan.isException ? [revisePlan(plan, { deleted: true })] : [];
    return createDraft([marker, ...plans, ...replacedException, ...tombstones.value]);
  });
}
