import { useState } from 'react';
import { Keyboard } from 'react-native';

import { listActiveActivities } from '../../domain/activities';
import { formatDate } from '../../domain/dateLabels';
import { addDays, type DateString } from '../../domain/dates';
import type { PlanFields, PlanInput } from '../../domain/planInput';
import { isOvernightPair } from '../../domain/plans';
import type { Plan } from '../../domain/records';
import { getRepeat } from '../../domain/series';
import { parseNote } from '../../domain/text';
import { applyTypedTimes } from '../../domain/timeInput';
import { formatTime } from '../../domain/timeLabels';
import type { TimeRange } from '../../domain/timeRange';
import type { SheetHandle } from '../components/Sheet';
import { useActivities } from '../hooks/useActivities';
import { useApp, useTime } from '../hooks/useApp';
import { useContinuation } from '../hooks/useContinuation';
import { useOpenedPlan } from '../hooks/useOpenedPlan';
import { useOpenDate } from '../navigation/useOpenDate';
import { usePermissionHint } from '../notifications/usePermissionHint';
import { useToast } from '../overlays/useToast';
import { toEditorErrors, type EditorErrors } from './editorErrors';
import { createPlanForm, isFormChanged, parsePlanForm, type PlanForm } from './planForm';
import { useRevealError } from './useRevealError';
import { useSavePlan } from './useSavePlan';

export type PlanEditorTarget =
  { kind: 'existing'; plan: Plan } | { kind: 'new'; date: DateString; range: TimeRange };

export type PlanEditor = ReturnType<typeof usePlanEditor>;

/** Returns the fields that the editor opened with. `activityId` is empty if no activity can be preselected. */
function useInitialFields(target: PlanEditorTarget): PlanFields {
  const { stores } = useApp();
  const activities = listActiveActivities(useActivities());
  if (target.kind === 'existing') {
    return target.plan;
  }
  const { selectedActivityId } = stores.view.getState();
  const activity = activities.find(({ id }) => id === selectedActivityId) ?? activities[0];
  const notify = stores.settings.getState().notifyByDefault;
  return { ...target.range, date: target.date, activityId: activity?.id ?? '', note: '', notify };
}

/**
 * The state and commands of the plan editor. The form is the stored plan with the user's edits on top, so
 * a change from sync updates the fields that the user has not touched and keeps the others.
 */
export function usePlanEditor(target: PlanEditorTarget, sheet: SheetHandle) {
  const revealError = useRevealError(sheet);
  const toast = useToast();
  const openDate = useOpenDate();
  const today = useTime('today');
  const uses24HourClock = useTime('uses24HourClock');
  const [initialPlan] = useState(target.kind === 'existing' ? target.plan : null);
  const query = useOpenedPlan(initialPlan);
  const initialFields = useInitialFields(target);
  const [edits, setEdits] = useState<Partial<PlanForm>>({});
  const [errors, setErrors] = useState<EditorErrors>({});
  const showPermissionHint = usePermissionHint();

  const { opened: latest = null, remoteChange = null } = query.data ?? {};
  const opened = remoteChange === 'deleted' ? null : latest;
  const continuation = useContinuation(opened?.plan ?? null);
  const savePlan = useSavePlan(opened, continuation);
  const isOvernight = opened && continuation && isOvernightPair(opened.plan, continuation);
  const baseForm = createPlanForm(
    latest?.plan ?? initialFields,
    latest?.series ? getRepeat(latest.series) : null,
    isOvernight ? continuation : undefined,
  );
  const form = { ...baseForm, ...edits };

  function showErrors(nextErrors: EditorErrors) {
    setErrors(nextErrors);
    revealError(nextErrors.times || nextErrors.save ? 'top' : 'bottom');
  }

  function updateForm(changes: Partial<PlanForm>) {
    setEdits((previous) => ({ ...previous, ...changes }));
    setErrors((previous) => (changes.times ? {} : { times: previous.times }));
  }

  /** Shows a toast if all or part of the saved plan is not on the date that the editor opened on. */
  function reportOtherDate({ date, endMin, endsNextDay }: PlanInput) {
    const showDateToast = (message: string, linkedDate: DateString) =>
      toast.showWithAction(message, { label: 'Show', onPress: () => openDate(linkedDate) });
    if (date !== baseForm.date) {
      showDateToast(`Saved for ${formatDate(date, today)}`, date);
    } else if (endsNextDay) {
      showDateToast(`Saved until ${formatTime(endMin, uses24HourClock)} the next day`, addDays(date, 1));
    }
  }

  async function saveForm(changes: Partial<PlanForm> = {}) {
    Keyboard.dismiss();
    const input = parsePlanForm({ ...form, ...changes }, uses24HourClock);
    updateForm({ ...changes, ...(edits.times && { times: applyTypedTimes(edits.times, uses24HourClock) }) });
    if (!input.ok) {
      showErrors({ times: input.error });
      return;
    }
    if (!parseNote(form.note).ok) {
      // The note field shows its own message.
      showErrors({});
      return;
    }
    setErrors({});
    const outcome = await savePlan(input.value, form.repeat);
    if (outcome === null) {
      return;
    }
    if (!outcome.ok) {
      showErrors(toEditorErrors(outcome, input.value, today));
      return;
    }
    // A new repeat has a toast of its own.
    if (opened?.series || !form.repeat) {
      reportOtherDate(input.value);
    }
    if (form.notify) {
      showPermissionHint();
    }
    await sheet.close();
  }

  return {
    form,
    errors,
    /** Null for a new plan, for one that sync has deleted, and until the query has loaded. */
    opened,
    continuation,
    remoteChange,
    isLoaded: initialPlan === null || query.data !== null,
    hasLoadFailed: query.hasFailed,
    isDirty: isFormChanged(form, baseForm, uses24HourClock),
    retryLoad: query.retry,
    updateForm,
    saveForm,
  };
}
