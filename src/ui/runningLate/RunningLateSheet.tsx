import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { delayPlans } from '../../actions/delayPlans';
import { formatCount } from '../../domain/countLabels';
import { formatDate } from '../../domain/dateLabels';
import { toSingleDateRange, type DateString } from '../../domain/dates';
import {
  computeDelayOutcomes,
  computeOccurrenceChanges,
  getDefaultFirstPlan,
  parseDelay,
} from '../../domain/runningLate';
import { computeSchedule, type ScheduleSource } from '../../domain/schedule';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { LoadError } from '../components/LoadError';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { StatusMessage } from '../components/StatusMessage';
import { useActivities } from '../hooks/useActivities';
import { useApp, useTime } from '../hooks/useApp';
import { useScheduleSource } from '../hooks/useScheduleSource';
import { useToast } from '../overlays/useToast';
import { DelayField, PRESET_DELAYS_MIN } from './DelayField';
import { DELAY_ERROR_MESSAGES, formatRefusal } from './delayLabels';
import { FirstPlanRow } from './FirstPlanRow';
import { FirstPlanSheet } from './FirstPlanSheet';
import { OccurrenceNotices } from './OccurrenceNotices';
import { OutcomeList } from './OutcomeList';

const TITLE = 'Running late';
const DEFAULT_DELAY_TEXT = '15';
const EMPTY_SOURCE: ScheduleSource = { storedPlans: [], spans: [] };

interface RunningLateSheetProps {
  date: DateString;
  /** Defaults to the current or next plan on today, and to the earliest plan on another date. */
  firstPlanId?: string;
  onClose(): void;
}

export function RunningLateSheet({ date, firstPlanId, onClose }: RunningLateSheetProps) {
  const app = useApp();
  const sheet = useSheet(onClose);
  const toast = useToast();
  const activities = useActivities();
  const today = useTime('today');
  const uses24HourClock = useTime('uses24HourClock');
  const { data, hasFailed, retry } = useScheduleSource(date);

  const [openedAtMin] = useState(date === today ? app.stores.time.getState().nowMin : 0);
  const [chosenPlanId, setChosenPlanId] = useState(firstPlanId);
  const [isPickingPlan, setIsPickingPlan] = useState(false);
  const [delayText, setDelayText] = useState(DEFAULT_DELAY_TEXT);
  const [fixedPlanIds, setFixedPlanIds] = useState<readonly string[]>([]);
  // Set from Apply until the sheet closes, so that the preview does not delay the saved plans again.
  const [sourceBeforeApply, setSourceBeforeApply] = useState<ScheduleSource | null>(null);

  const source = sourceBeforeApply ?? data ?? EMPTY_SOURCE;
  const { plans } = computeSchedule(source.storedPlans, source.spans, toSingleDateRange(date));
  const firstPlan = plans.find(({ id }) => id === chosenPlanId) ?? getDefaultFirstPlan(plans, openedAtMin);
  const delay = parseDelay(delayText);
  const request = { firstPlanId: firstPlan?.id ?? '', delayMin: delay.ok ? delay.value : 0, fixedPlanIds };
  const outcomes = computeDelayOutcomes(plans, request);
  const errorMessage = delay.ok
    ? formatRefusal(outcomes, activities, uses24HourClock)
    : DELAY_ERROR_MESSAGES[delay.error];

  function openPlanPicker() {
    Keyboard.dismiss();
    setIsPickingPlan(true);
  }

  function toggleFixed(planId: string) {
    setFixedPlanIds((ids) => (ids.includes(planId) ? ids.filter((id) => id !== planId) : [...ids, planId]));
  }

  async function applyDelay() {
    setSourceBeforeApply(source);
    const result = await delayPlans(app, date, request);
    if (result.ok) {
      await sheet.close();
      toast.showWithUndo(`${formatCount(result.value, 'plan')} moved`);
    } else {
      setSourceBeforeApply(null);
      toast.showError(DELAY_ERROR_MESSAGES[result.error]);
    }
  }

  // The sheet's height depends on the result, so it is presented when the query has settled.
  if (!data && !hasFailed) {
    return null;
  }
  if (!firstPlan) {
    const header = <SheetHeader title={TITLE} cancelLabel="Close" onCancel={sheet.close} />;
    return (
      <Sheet sheet={sheet} label={TITLE} size="auto" header={header}>
        {hasFailed ? (
          <LoadError onRetry={retry} />
        ) : (
          <StatusMessage
            icon={CalendarClock}
            title="Nothing to move"
            message={`There are no plans on ${formatDate(date, today)}. Paint your day, and come back here if it slips.`}
          />
        )}
      </Sheet>
    );
  }
  return (
    <>
      <Sheet
        sheet={sheet}
        label={TITLE}
        isDirty={fixedPlanIds.length > 0 || !PRESET_DELAYS_MIN.includes(request.delayMin)}
        isBusy={sourceBeforeApply !== null}
        header={
          <SheetHeader
            title={TITLE}
            confirmLabel="Apply"
            isConfirmDisabled={errorMessage !== null}
            onCancel={sheet.close}
            onConfirm={applyDelay}
          />
        }
      >
        <Card hasDividers>
          <FirstPlanRow plan={firstPlan} onPress={openPlanPicker} />
          <DelayField text={delayText} delayMin={delay.ok ? delay.value : null} onChangeText={setDelayText} />
        </Card>
        <FieldError message={errorMessage} />
        {errorMessage === null && <OccurrenceNotices {...computeOccurrenceChanges(source, date, outcomes)} />}
        <OutcomeList outcomes={outcomes} canApply={errorMessage === null} onToggleFixed={toggleFixed} />
      </Sheet>
      {isPickingPlan && (
        <FirstPlanSheet
          plans={plans}
          firstPlanId={firstPlan.id}
          onPick={setChosenPlanId}
          onClose={() => setIsPickingPlan(false)}
        />
      )}
    </>
  );
}
