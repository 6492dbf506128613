import Shapes from 'lucide-react-native/icons/shapes';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { DateString } from '../../domain/dates';
import type { Plan } from '../../domain/records';
import { ActivityEditorSheet } from '../activityEditor/ActivityEditorSheet';
import { Button } from '../components/Button';
import { DatePickerSheet } from '../components/DatePickerSheet';
import { LoadError } from '../components/LoadError';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { StatusMessage } from '../components/StatusMessage';
import { useRequirePro } from '../pro/useRequirePro';
import { RunningLateSheet } from '../runningLate/RunningLateSheet';
import { PlanActionButtons } from './PlanActionButtons';
import { moveUnsavedRepeat } from './planForm';
import { PlanFormFields } from './PlanFormFields';
import { RemoteChangeNotice } from './RemoteChangeNotice';
import { RepeatSheet } from './RepeatSheet';
import { SplitSheet } from './SplitSheet';
import { usePlanEditor, type PlanEditorTarget } from './usePlanEditor';

export type { PlanEditorTarget };

interface PlanEditorSheetProps {
  target: PlanEditorTarget;
  onClose(): void;
}

interface FormSheetProps {
  target: PlanEditorTarget;
  /** `latePlan` is the plan for which the user chose Running late, or null. */
  onClose(latePlan: Plan | null): void;
}

type StackedSheet = { kind: 'date' | 'repeat' | 'activity' } | { kind: 'split'; plan: Plan };

function FormSheet({ target, onClose }: FormSheetProps) {
  const latePlan = useRef<Plan | null>(null);
  const sheet = useSheet(() => onClose(latePlan.current));
  const editor = usePlanEditor(target, sheet);
  const requirePro = useRequirePro();
  const [stackedSheet, setStackedSheet] = useState<StackedSheet | null>(null);
  const { form, opened } = editor;
  const title = target.kind === 'new' ? 'New plan' : 'Edit plan';
  const hasActivity = form.activityId !== '';
  const closeStackedSheet = () => setStackedSheet(null);

  function openStackedSheet(nextSheet: StackedSheet) {
    Keyboard.dismiss();
    setStackedSheet(nextSheet);
  }

  async function openRepeat() {
    Keyboard.dismiss();
    if (editor.isLoaded && (await requirePro())) {
      setStackedSheet({ kind: 'repeat' });
    }
  }

  function changeDate(date: DateString) {
    editor.updateForm({ date, ...(!opened?.series && moveUnsavedRepeat(form, date)) });
  }

  function openRunningLate(plan: Plan) {
    latePlan.current = plan;
    sheet.close();
  }

  return (
    <>
      <Sheet
        sheet={sheet}
        label={title}
        isDirty={editor.isDirty}
        header={
          <SheetHeader
            title={title}
            isConfirmDisabled={!hasActivity || !editor.isLoaded}
            onCancel={sheet.close}
            onConfirm={editor.saveForm}
          />
        }
      >
        {editor.hasLoadFailed && <LoadError onRetry={editor.retryLoad} />}
        {editor.remoteChange && <RemoteChangeNotice change={editor.remoteChange} />}
        {!hasActivity && (
          <StatusMessage
            icon={Shapes}
            title="Create an activity first"
            message="Every plan takes its name and color from an activity."
          >
            <Button label="New activity" onPress={() => openStackedSheet({ kind: 'activity' })} />
          </StatusMessage>
        )}
        {hasActivity && !editor.hasLoadFailed && (
          <PlanFormFields
            editor={editor}
            onPressDate={() => openStackedSheet({ kind: 'date' })}
            onPressRepeat={openRepeat}
          />
        )}
        {opened && (
          <PlanActionButtons
            editor={editor}
            plan={opened.plan}
            onSplit={() => openStackedSheet({ kind: 'split', plan: opened.plan })}
            onRunningLate={() => openRunningLate(opened.plan)}
          />
        )}
      </Sheet>
      {stackedSheet?.kind === 'activity' && (
        <ActivityEditorSheet activity={null} onClose={closeStackedSheet} />
      )}
      {stackedSheet?.kind === 'date' && (
        <DatePickerSheet title="Date" date={form.date} onPick={changeDate} onClose={closeStackedSheet} />
      )}
      {stackedSheet?.kind === 'repeat' && (
        <RepeatSheet
          form={form}
          opened={opened}
          onChange={(repeat) => editor.updateForm({ repeat })}
          onClose={closeStackedSheet}
        />
      )}
      {stackedSheet?.kind === 'split' && (
        <SplitSheet plan={stackedSheet.plan} onSplit={sheet.close} onClose={closeStackedSheet} />
      )}
    </>
  );
}

export function PlanEditorSheet({ target, onClose }: PlanEditorSheetProps) {
  const [latePlan, setLatePlan] = useState<Plan | null>(null);
  if (latePlan) {
    return <RunningLateSheet date={latePlan.date} firstPlanId={latePlan.id} onClose={onClose} />;
  }
  return <FormSheet target={target} onClose={(plan) => (plan ? setLatePlan(plan) : onClose())} />;
}
