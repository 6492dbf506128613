import { savePlan } from '../../actions/planActions';
import { editSeries, startRepeat, stopRepeat } from '../../actions/seriesActions';
import type { SeriesConfirmations } from '../../actions/seriesDrafts';
import { formatCount } from '../../domain/countLabels';
import { hasEqualBlockFields, type PlanInput } from '../../domain/planInput';
import { getRepeat, hasEqualRule, isEqualRepeat, type OpenedPlan, type Repeat } from '../../domain/series';
import { useApp } from '../hooks/useApp';
import { useDialog } from '../overlays/useDialog';
import { useToast } from '../overlays/useToast';
import { useRequirePro } from '../pro/useRequirePro';
import { createEditScopeDialog, createSkippedDialog, createUnmatchedDialog } from './editorDialogs';

type SaveResult = Awaited<
  ReturnType<typeof savePlan | typeof startRepeat | typeof editSeries | typeof stopRepeat>
>;

/** The failures that are answered by a dialog or by the paywall. */
type Question = { error: 'proRequired' | 'unmatchedExceptions' | 'datesSkipped' };

export type SaveFailure = Exclude<SaveResult, Question | { ok: true }>;

/** Null if the user cancelled a dialog or the paywall. */
type SaveOutcome = SaveFailure | { ok: true } | null;

/** Returns the function that asks any needed questions and runs the action that fits the change. */
export function useSavePlan() {
  const app = useApp();
  const toast = useToast();
  const showDialog = useDialog();
  const requirePro = useRequirePro();

  /** Runs `save` again with the user's answer for as long as it fails with a question. */
  async function saveWithAnswers(
    save: (answers: SeriesConfirmations) => Promise<SaveResult>,
    answers: SeriesConfirmations = {},
  ): Promise<SaveOutcome> {
    const result = await save(answers);
    if (result.ok) {
      return result;
    }
    const { today } = app.stores.time.getState();
    switch (result.error) {
      case 'proRequired':
        return (await requirePro()) ? saveWithAnswers(save, answers) : null;
      case 'unmatchedExceptions': {
        const unmatchedExceptions = await showDialog(createUnmatchedDialog(result.dates, today));
        return unmatchedExceptions && saveWithAnswers(save, { ...answers, unmatchedExceptions });
      }
      case 'datesSkipped': {
        const acceptsSkippedDates = await showDialog(createSkippedDialog(result.dates, today));
        return acceptsSkippedDates && saveWithAnswers(save, { ...answers, acceptsSkippedDates });
      }
      default:
        return result;
    }
  }

  function saveNewRepeat(planId: string | null, input: PlanInput, repeat: Repeat) {
    return saveWithAnswers(async () => {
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

  async function saveOccurrence(
    { plan }: OpenedPlan,
    input: PlanInput,
    repeat: Repeat,
    previousRepeat: Repeat,
  ) {
    const hasChangedFields = !hasEqualBlockFields(plan, { ...input, note: input.note.trim() });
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
    return saveWithAnswers((answers) =>
      scope === 'one'
        ? savePlan(app, plan.id, input)
        : editSeries(app, plan.id, { ...answers, scope, input, repeat }),
    );
  }

  return (opened: OpenedPlan | null, input: PlanInput, repeat: Repeat | null): Promise<SaveOutcome> => {
    if (!opened?.series) {
      const planId = opened?.plan.id ?? null;
      return repeat
        ? saveNewRepeat(planId, input, repeat)
        : saveWithAnswers(() => savePlan(app, planId, input));
    }
    return repeat
      ? saveOccurrence(opened, input, repeat, getRepeat(opened.series))
      : saveWithAnswers((answers) => stopRepeat(app, opened.plan.id, input, answers));
  };
}
