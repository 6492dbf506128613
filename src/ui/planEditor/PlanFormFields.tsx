import CalendarIcon from 'lucide-react-native/icons/calendar';
import RepeatIcon from 'lucide-react-native/icons/repeat';

import { resolveActivity } from '../../domain/activities';
import { formatDate } from '../../domain/dateLabels';
import { formatRepeat, formatShortDate } from '../../domain/repeatLabels';
import { MINUTES_PER_DAY } from '../../domain/timeRange';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { ProBadge } from '../components/ProBadge';
import { Row } from '../components/Row';
import { useActivities } from '../hooks/useActivities';
import { useSetting, useTime } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import { NotifyRow } from '../notifications/NotifyRow';
import { ActivityChips } from './ActivityChips';
import { ContinuationNotice } from './ContinuationNotice';
import { NoteField } from './NoteField';
import { OverlappedPlans } from './OverlappedPlans';
import { TimeCard } from './TimeCard';
import type { PlanEditor } from './usePlanEditor';

interface PlanFormFieldsProps {
  editor: PlanEditor;
  onPressDate(): void;
  onPressRepeat(): void;
  onAddActivity(): void;
}

export function PlanFormFields({ editor, onPressDate, onPressRepeat, onAddActivity }: PlanFormFieldsProps) {
  const { form, errors, opened, continuation, updateForm } = editor;
  const activities = useActivities();
  const today = useTime('today');
  const weekStart = useSetting('weekStart');
  const isPro = useSetting('proUnlocked');
  const { isNarrow } = useLayout();
  const editedPlanIds = [opened?.plan.id, continuation?.id].filter((id) => id !== undefined);
  const anchorDate = opened?.series?.originalDate ?? form.date;
  const repeatLabel = form.repeat ? formatRepeat(form.repeat, anchorDate, weekStart) : 'Never';
  const untilDate = form.repeat?.untilDate;
  const untilLabel = untilDate ? `Until ${formatShortDate(untilDate, today)}` : undefined;
  // A narrow row has no room for a rule beside its label.
  const repeatTexts =
    isNarrow && form.repeat
      ? { detail: [repeatLabel, untilLabel].filter(Boolean).join('\n') }
      : { value: repeatLabel, detail: untilLabel };

  return (
    <>
      <TimeCard
        activity={resolveActivity(activities, form.activityId)}
        value={form.times}
        error={errors.times ?? null}
        canEndNextDay={form.canEndNextDay}
        onChange={(times) => updateForm({ times })}
        onEndNextDay={() => editor.saveForm({ canEndNextDay: true })}
      />
      {continuation && form.date === opened?.plan.date && form.times.endMin === MINUTES_PER_DAY && (
        <ContinuationNotice endMin={continuation.endMin} dateLabel={formatDate(continuation.date, today)} />
      )}
      <FieldError message={errors.save} />
      {errors.overlappingPart && (
        <OverlappedPlans part={errors.overlappingPart} replacedPlanIds={editedPlanIds} />
      )}
      <ActivityChips
        activityId={form.activityId}
        onChange={(activityId) => updateForm({ activityId })}
        onAdd={onAddActivity}
      />
      <Card hasDividers>
        <Row icon={CalendarIcon} label="Date" value={formatDate(form.date, today)} onPress={onPressDate} />
        <Row
          icon={RepeatIcon}
          label="Repeat"
          {...(editor.isLoaded && repeatTexts)}
          accessory={isPro || form.repeat ? undefined : <ProBadge />}
          onPress={onPressRepeat}
        />
        <NotifyRow isOn={form.notify} onChange={(notify) => updateForm({ notify })} />
      </Card>
      <FieldError message={errors.repeat} />
      <NoteField value={form.note} onChange={(note) => updateForm({ note })} />
    </>
  );
}
