import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  addTemplateBlock,
  deleteTemplateBlock,
  updateTemplateBlock,
  type TemplateDay,
} from '../../../actions/templateBlockActions';
import { resolveActivity } from '../../../domain/activities';
import { hasEqualBlockFields } from '../../../domain/planInput';
import type { BlockFields } from '../../../domain/records';
import {
  applyTypedTimes,
  createTimeInput,
  parseTimeInput,
  type TimeInput,
  type TimeInputError,
} from '../../../domain/timeInput';
import { ActivityEditorSheet } from '../../activityEditor/ActivityEditorSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Sheet, useSheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { useActivities } from '../../hooks/useActivities';
import { useApp, useTime } from '../../hooks/useApp';
import { NotifyRow } from '../../notifications/NotifyRow';
import { useToast } from '../../overlays/useToast';
import { ActivityChips } from '../../planEditor/ActivityChips';
import { NoteField } from '../../planEditor/NoteField';
import { TimeCard } from '../../planEditor/TimeCard';
import { useRevealError } from '../../planEditor/useRevealError';
import {
  BLOCK_DELETED_MESSAGE,
  TEMPLATE_ERROR_MESSAGES,
  type TemplateError,
} from '../../templates/templateMessages';

export interface BlockTarget {
  day: TemplateDay;
  /** Null for a new block. */
  blockId: string | null;
  fields: BlockFields;
}

export function BlockSheet({ target, onClose }: { target: BlockTarget; onClose(): void }) {
  const { day, blockId, fields: initialFields } = target;
  const app = useApp();
  const sheet = useSheet(onClose);
  const revealError = useRevealError(sheet);
  const activities = useActivities();
  const toast = useToast();
  const [activityId, setActivityId] = useState(initialFields.activityId);
  const [times, setTimes] = useState(() => createTimeInput(initialFields));
  const [note, setNote] = useState(initialFields.note);
  const [notify, setNotify] = useState(initialFields.notify);
  const [timeError, setTimeError] = useState<TimeInputError | null>(null);
  const [saveError, setSaveError] = useState<TemplateError | null>(null);
  const [isAddingActivity, setIsAddingActivity] = useState(false);

  const uses24HourClock = useTime('uses24HourClock');
  const range = parseTimeInput(times, uses24HourClock);
  const isDirty =
    !range.ok || !hasEqualBlockFields({ ...range.value, activityId, note, notify }, initialFields);

  function changeTimes(nextTimes: TimeInput) {
    setTimes(nextTimes);
    setTimeError(null);
    setSaveError(null);
  }

  function openActivityEditor() {
    Keyboard.dismiss();
    setIsAddingActivity(true);
  }

  function selectCreatedActivity(createdId: string | null) {
    setIsAddingActivity(false);
    setActivityId(createdId ?? activityId);
  }

  async function saveBlock() {
    Keyboard.dismiss();
    changeTimes(applyTypedTimes(times, uses24HourClock));
    if (!range.ok) {
      setTimeError(range.error);
      revealError('top');
      return;
    }
    const fields = { ...range.value, activityId, note, notify };
    const result =
      blockId === null
        ? await addTemplateBlock(app, day, fields)
        : await updateTemplateBlock(app, blockId, fields);
    if (result.ok) {
      await sheet.close();
    } else if (result.error === 'noteTooLong') {
      // `NoteField` shows this message itself.
      revealError('bottom');
    } else {
      setSaveError(result.error);
      revealError('top');
    }
  }

  async function deleteBlock(id: string) {
    const result = await deleteTemplateBlock(app, id);
    if (result.ok) {
      await sheet.close();
      toast.showWithUndo(BLOCK_DELETED_MESSAGE);
    } else {
      toast.showError(TEMPLATE_ERROR_MESSAGES[result.error]);
    }
  }

  const title = blockId === null ? 'New block' : 'Edit block';
  return (
    <>
      <Sheet
        sheet={sheet}
        label={title}
        isDirty={isDirty}
        header={<SheetHeader title={title} onCancel={sheet.close} onConfirm={saveBlock} />}
      >
        <TimeCard
          activity={resolveActivity(activities, activityId)}
          value={times}
          error={timeError}
          onChange={changeTimes}
        />
        <FieldError message={saveError && TEMPLATE_ERROR_MESSAGES[saveError]} />
        <ActivityChips activityId={activityId} onChange={setActivityId} onAdd={openActivityEditor} />
        <Card>
          <NotifyRow isOn={notify} onChange={setNotify} />
        </Card>
        <NoteField value={note} onChange={setNote} />
        {blockId !== null && (
          <Button label="Delete" icon={Trash} variant="danger" onPress={() => deleteBlock(blockId)} />
        )}
      </Sheet>
      {isAddingActivity && <ActivityEditorSheet activity={null} onClose={selectCreatedActivity} />}
    </>
  );
}
