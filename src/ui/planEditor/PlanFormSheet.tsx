import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { DateString } from '../../domain/dates';
import type { Plan } from '../../domain/records';
import { ActivityEditorSheet } from '../activityEditor/ActivityEditorSheet';
import { DatePickerSheet } from '../components/DatePickerSheet';
import { LoadError } from '../components/LoadError';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { useRequirePro } from '../pro/useRequirePro';
import { PlanActionButtons } from './PlanActionButtons';
import { moveUnsavedRepeat } from './planForm';
import { PlanFormFields } from './PlanFormFields';
import { RemoteChangeNotice } from './RemoteChangeNotice';
import { RepeatSheet } from './RepeatSheet';
import { SplitSheet } from './SplitSheet';
import { usePlanEditor, type PlanEditorTarget } from './usePlanEditor';

interface PlanFormSheetProps {
  target: PlanEditorTarget;
  /** `planToDelay` is the plan for which the user chose Running late, or null. */
  onClose(planToDelay: Plan | null): void;
}

type StackedSheet = { kind: 'date' | 'repeat' | 'activity' } | { kind: 'split'; plan: Plan };

export function PlanFormSheet({ target, onClose }: PlanFormSheetProps) {
  const planToDelay = useRef<Plan | null>(null);
  const sheet = useSheet(() => onClose(planToDelay.current));
  const editor = usePlanEditor(target, sheet);
  const requirePro = useRequirePro();
  const [stackedSheet, setStackedSheet] = useState<StackedSheet | null>(null);
  const { form, opened } = editor;
  const title = target.kind === 'new' ? 'New plan' : 'Edit plan';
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

  function selectCreatedActivity(activityId: string | null) {
    closeStackedSheet();
    if (activityId !== null) {
      editor.updateForm({ activityId });
    }
  }

  function openRunningLate(plan: Plan) {
    planToDelay.current = plan;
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
            isConfirmDisabled={form.activityId === '' || !editor.isLoaded}
            onCancel={sheet.close}
            onConfirm={editor.saveForm}
          />
        }
      >
        {editor.hasLoadFailed && <LoadError onRetry={editor.retryLoad} />}
        {editor.remoteChange && <RemoteChangeNotice change={editor.remoteChange} />}
        {!editor.hasLoadFailed && (
          <PlanFormFields
            editor={editor}
            onPressDate={() => openStackedSheet({ kind: 'date' })}
            onPressRepeat={openRepeat}
            onAddActivity={() => openStackedSheet({ kind: 'activity' })}
          />
        )}
        {opened && (
          <PlanActionButtons
            plan={opened.plan}
            isDirty={editor.isDirty}
            onSplit={() => openStackedSheet({ kind: 'split', plan: opened.plan })}
            onRunningLate={() => openRunningLate(opened.plan)}
            onComplete={sheet.close}
          />
        )}
      </Sheet>
      {stackedSheet?.kind === 'activity' && (
        <ActivityEditorSheet activity={null} onClose={selectCreatedActivity} />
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
