import { getNextScheduleTimestamp, getSeriesRecords } from '../database/seriesQueries';
import type { PlanInput } from '../domain/planInput';
import { revisePlan } from '../domain/plans';
import type { Plan } from '../domain/records';
import { fail } from '../domain/result';
import { listOccurrenceDates } from '../domain/recurrence';
import { findRepeatError, type Repeat } from '../domain/series';
import { createSegment, getScopeStartDate, reviseSeries, type SeriesEdit } from '../domain/seriesEdits';
import type { AppContext } from './AppContext';
import {
  createPartPlans,
  getEditedPlan,
  listContinuationTombstones,
  listReplacedPlans,
  omitUnrelatedContinuation,
} from './editedPlan';
import { draftSecondPart, draftSecondSeries, getPartChanges } from './overnightDrafts';
import { findOverlap } from './planChecks';
import { createDraft, runAction } from './runAction';
import { runProAction } from './runProAction';
import {
  createPartOccurrences,
  draftOccurrenceRecords,
  draftSeriesEnd,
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
    const result = await getEditedPlan(context, planId, input);
    if (!result.ok) {
      return result;
    }
    const edited = omitUnrelatedContinuation(result.value);
    const { parts, opened } = edited;
    const rule = { ...repeat, anchorDate: input.date, weekStart: stores.settings.getState().weekStart };
    const repeatError = findRepeatError(rule);
    if (repeatError) {
      return fail(repeatError);
    }

    const isFirstOccurrence = listOccurrenceDates(rule, input.date, input.date).length > 0;
    const seriesId = await chooseSeriesId(context, isFirstOccurrence && opened ? opened.plan : null);
    const scheduleUpdatedAt = await getNextScheduleTimestamp(database, services.clock.getNowMs());
    const segments = [createSegment(seriesId, parts.first, rule, scheduleUpdatedAt)];
    const second = draftSecondSeries(context, segments, parts, { startDate: input.date, scheduleUpdatedAt });
    if (!second.ok) {
      return second;
    }

    const replacedPlans = listReplacedPlans(edited);
    const occurrences = createPartOccurrences(segments, second.value, input.date, parts);
    const standalonePlans = opened && !isFirstOccurrence ? createPartPlans(context, edited) : [];
    const overlap = await findOverlap(database, [...occurrences, ...standalonePlans], replacedPlans);
    if (overlap) {
      return overlap;
    }
    const tombstones = isFirstOccurrence
      ? replacedPlans.map((plan) => revisePlan(plan, { deleted: true }))
      : listContinuationTombstones(edited);
    const records = [...segments, ...second.value, ...standalonePlans, ...tombstones];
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
 * Applies `repeat`, and the fields of `input` that differ from the occurrence `planId`, to its series. An
 * input that ends the next day also changes or creates the series after midnight. A changed date moves only
 * that occurrence. The failures `unmatchedExceptions` and `datesSkipped` request a confirmation:
 * repeat the call with it.
 */
export function editSeries(context: AppContext, planId: string, request: SeriesEditRequest) {
  const { database, services } = context;
  const { scope, input, repeat } = request;
  return runProAction(context, async () => {
    const result = await getEditedPlan(context, planId, input);
    if (!result.ok) {
      return result;
    }
    const edited = omitUnrelatedContinuation(result.value);
    const { parts, opened, continuation } = edited;
    if (!opened?.series) {
      return fail('notRepeating');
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

    const changes = getPartChanges(edited, plan, parts.first);
    const scheduleUpdatedAt = await getNextScheduleTimestamp(database, services.clock.getNowMs());
    const edit = { scope, changes, repeat, scheduleUpdatedAt };
    const revisedRecords = reviseSeries(series, edit);
    const second = draftSecondPart(context, edited, series, edit, revisedRecords);
    if (!second.ok) {
      return second;
    }

    // If the new rule omits the opened date, a moved plan stays, and an exception stays unless it is deleted.
    const isMoved = parts.first.date !== plan.date;
    const isRetained = isMoved || (plan.isException && request.unmatchedExceptions !== 'delete');
    const occurrences = createPartOccurrences(
      revisedRecords,
      second.value.seriesRecords,
      originalDate,
      parts,
    );
    const standalonePlans = occurrences.length === 0 && isRetained ? createPartPlans(context, edited) : [];
    const seriesRecords = [...revisedRecords, ...second.value.seriesRecords];
    const replacedPlans = listReplacedPlans(edited);
    const overlap = await findOverlap(
      database,
      [...occurrences, ...standalonePlans],
      replacedPlans,
      seriesRecords,
    );
    if (overlap) {
      return overlap;
    }
    const unmatched = [...listUnmatchedExceptions(series, revisedRecords), ...second.value.unmatched].filter(
      ({ id }) => !isMoved || !replacedPlans.some((replaced) => replaced.id === id),
    );
    const tombstones = resolveUnmatchedExceptions(unmatched, request);
    if (!tombstones.ok) {
      return tombstones;
    }

    // Of two records with one id, the later is stored.
    const records = [...seriesRecords, ...second.value.tombstones, ...standalonePlans, ...tombstones.value];
    const exceptions = [...series.exceptions, ...(continuation?.series?.exceptions ?? [])];
    records.push(...(await draftOccurrenceRecords(database, occurrences, records, exceptions)));
    const dates = await listNewlySkippedDates(
      context,
      records,
      getScopeStartDate(series, scope),
      originalDate,
    );
    return dates.length > 0 && !request.acceptsSkippedDates
      ? { ...fail('datesSkipped'), dates }
      : createDraft(records);
  });
}

/**
 * Ends the series before the occurrence `planId` and stores `input` as a standalone plan. An input that
 * ends the next day ends the series after midnight too. Needs no Pro.
 */
export function stopRepeat(
  context: AppContext,
  planId: string,
  input: PlanInput,
  confirmations: SeriesConfirmations = {},
) {
  return runAction(context, async () => {
    const result = await getEditedPlan(context, planId, input);
    if (!result.ok) {
      return result;
    }
    const edited = omitUnrelatedContinuation(result.value);
    const { parts, opened, continuation } = edited;
    if (!opened?.series) {
      return fail('notRepeating');
    }
    const seriesEnds = [opened, continuation].flatMap((part) =>
      part?.series ? [draftSeriesEnd(part.plan, part.series, 'following')] : [],
    );
    const markers = seriesEnds.map(({ marker }) => marker);
    const standaloneContinuation = continuation?.series ? null : continuation;
    const plans = createPartPlans(context, { parts, opened: null, continuation: standaloneContinuation });
    const overlap = await findOverlap(context.database, plans, listReplacedPlans(edited), markers);
    if (overlap) {
      return overlap;
    }
    const unmatched = resolveUnmatchedExceptions(
      seriesEnds.flatMap((end) => end.unmatched),
      confirmations,
    );
    if (!unmatched.ok) {
      return unmatched;
    }
    const tombstones = [
      ...seriesEnds.flatMap((end) => end.tombstones),
      ...listContinuationTombstones(edited),
    ];
    return createDraft([...markers, ...plans, ...tombstones, ...unmatched.value]);
  });
}
