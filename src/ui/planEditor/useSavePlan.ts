import { savePlan } from '../../actions/planActions';
import { editSeries, startRepeat, stopRepeat } from '../../actions/seriesActions';
import type { SeriesConfirmations } from '../../actions/seriesDrafts';
import { formatCount } from '../../domain/countLabels';
import { hasEqualBlockFields, type PlanInput } from '../../domain/planInput';
import { isOvernightPair } from '../../domain/plans';
import type { Plan } from '../../domain/records';
import { getRepeat, hasEqualRule, isEqualRepeat, type OpenedPlan, type Repeat } from '../../domain/series';
import { MINUTES_PER_DAY } from '../../domain/timeRange';
import { useApp } from '../hooks/useApp';
import { useDialog } from '../overlays/useDialog';
import { useToast } from '../overlays/useToast';
import { useRequirePro } from '../pro/useRequirePro';
import {
  createContinuationDialog,
  createDetachedDialog,
  createEditScopeDialog,
  createSkippedDialog,
  createUnmatchedDialog,
} from './editorDialogs';

type SaveResult = Awaited<
  ReturnType<typeof savePlan | typeof startRepeat | typeof editSeries | typeof stopRepeat>
>;

/** The failures that a dialog or the paywall can resolve. */
type RecoverableFailure = { error: 'proRequired' | 'unmatchedExceptions' | 'datesSkipped' };

export type SaveFailure = Exclude<SaveResult, RecoverableFailure | { ok: true }>;

/** Null if the user cancelled a dialog or the paywall. */
type SaveOutcome = SaveFailure | { ok: true } | null;

/**
 * Returns the function that shows the required dialogs and runs the action that matches the change.
 * `opened` is null for a new plan. `continuation` is its part after midnight, if it has one.
 */
export function useSavePlan(opened: OpenedPlan | null, continuation: Plan | null) {
  const app = useApp();
  const toast = useToast();
  const showDialog = useDialog();
  const requirePro = useRequirePro();

  /** Retries `save` with the user's confirmation after each `RecoverableFailure`. */
  async function saveWithRetry(
    save: (confirmations: SeriesConfirmations) => Promise<SaveResult>,
    confirmations: SeriesConfirmations = {},
  ): Promise<SaveOutcome> {
    const result = await save(confirmations);
    if (result.ok) {
      return result;
    }
    const { today } = app.stores.time.getState();
    switch (result.error) {
      case 'proRequired':
        return (await requirePro()) ? saveWithRetry(save, confirmations) : null;
      case 'unmatchedExceptions': {
        const unmatchedExceptions = await showDialog(createUnmatchedDialog(result.dates, today));
        return unmatchedExceptions && saveWithRetry(save, { ...confirmations, unmatchedExceptions });
      }
      case 'datesSkipped': {
        const acceptsSkippedDates = await showDialog(createSkippedDialog(result.dates, today));
        return acceptsSkippedDates && saveWithRetry(save, { ...confirmations, acceptsSkippedDates });
      }
      default:
        return result;
    }
  }

  function saveSinglePlan(planId: string | null, input: PlanInput) {
    return saveWithRetry(() => savePlan(app, planId, input));
  }

  function saveNewRepeat(planId: string | null, input: PlanInput, repeat: Repeat) {
    return saveWithRetry(async () => {
      const result = await startRepeat(app, planId, input, repeat);
      if (result.ok) {
        const skippedCount = result.value.length;
        toast.showWithUndo(
          skippedCount === 0
            ? 'Repeat saved'
            : `Repeat saved. ${formatCount(skippedCount, 'date')} skipped due to overlap`,
        );
      }
      return result;
    });
  }

  async function saveOccurrence(plan: Plan, input: PlanInput, repeat: Repeat, previousRepeat: Repeat) {
    const keepsContinuation = input.endsNextDay && input.endMin === continuation?.endMin;
    const endMin = keepsContinuation ? MINUTES_PER_DAY : input.endMin;
    const hasChangedFields = !hasEqualBlockFields(plan, { ...input, endMin, note: input.note.trim() });
    const hasChangedRepeat = !isEqualRepeat(repeat, previousRepeat);
    // Without a choice to make, a date belongs to the one occurrence and an end date to the series.
    const impliedScope = hasChangedRepeat ? 'following' : 'one';
    const dialog = createEditScopeDialog({
      isPro: app.stores.settings.getState().proUnlocked,
      hasChangedRepeat,
      hasChangedDate: input.date !== plan.date,
    });
    const scope =
      hasChangedFields || !hasEqualRule(repeat, previousRepeat) ? await showDialog(dialog) : impliedScope;
    if (scope === null) {
      return null;
    }
    return scope === 'one'
      ? saveSinglePlan(plan.id, input)
      : saveWithRetry((confirmations) =>
          editSeries(app, plan.id, { ...confirmations, scope, input, repeat }),
        );
  }

  /**
   * If the change would detach the plan from its continuation, prompts for that part's outcome. Returns
   * the input to save, or null if the user cancels.
   */
  async function confirmParts(input: PlanInput, repeat: Repeat | null): Promise<PlanInput | null> {
    if (!opened || !continuation || input.endsNextDay) {
      return input;
    }
    const { today, uses24HourClock } = app.stores.time.getState();
    if (input.endMin < MINUTES_PER_DAY && isOvernightPair(opened.plan, continuation)) {
      const choice = await showDialog(createDetachedDialog(continuation, today, uses24HourClock));
      return choice && { ...input, deletesContinuation: choice === 'delete' };
    }
    if (input.endMin < MINUTES_PER_DAY || continuation.endMin >= input.startMin) {
      return input;
    }
    const isMoved = input.date !== opened.plan.date;
    const isChanged =
      input.activityId !== opened.plan.activityId ||
      !isEqualRepeat(repeat, opened.series && getRepeat(opened.series));
    if (!isMoved && !isChanged) {
      return input;
    }
    const parts = await showDialog(
      createContinuationDialog(isChanged ? 'Change' : 'Move', continuation, today, uses24HourClock),
    );
    return parts && (parts === 'both' ? { ...input, endMin: continuation.endMin, endsNextDay: true } : input);
  }

  return async (formInput: PlanInput, repeat: Repeat | null): Promise<SaveOutcome> => {
    const input = await confirmParts(formInput, repeat);
    if (!input) {
      return null;
    }
    if (!opened?.series) {
      const planId = opened?.plan.id ?? null;
      return repeat ? saveNewRepeat(planId, input, repeat) : saveSinglePlan(planId, input);
    }
    return repeat
      ? saveOccurrence(opened.plan, input, repeat, getRepeat(opened.series))
      : saveWithRetry((confirmations) => stopRepeat(app, opened.plan.id, input, confirmations));
  };
}
