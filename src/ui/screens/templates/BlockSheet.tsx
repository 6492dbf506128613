import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import {
  addTemplateBlock,
  deleteTemplateBlock,
  updateTemplateBlock,
  type TemplateDay,
} from '../../../actions/templateBlockActions';
import { resolveActivity } from '../../../domain/activities';
import { hasEqualBlockFields } from '../../../domain/planInput';
import type { BlockFields } from '../../../domain/records';
import { createTimeInput, parseTimeInput, type TimeInput } from '../../../domain/timeInput';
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
  const activities = useActivities();
  const toast = useToast();
  const [activityId, setActivityId] = useState(initialFields.activityId);
  const [times, setTimes] = useState(() => createTimeInput(initialFields));
  const [note, setNote] = useState(initialFields.note);
  const [notify, setNotify] = useState(initialFields.notify);
  const [isTimeErrorShown, setIsTimeErrorShown] = useState(false);
  const [saveError, setSaveError] = useState<TemplateError | null>(null);

  const range = parseTimeInput(times, useTime('uses24HourClock'));
  const fields = range.ok ? { ...range.value, activityId, note, notify } : null;

  function changeTimes(nextTimes: TimeInput) {
    setTimes(nextTimes);
    setSaveError(null);
  }

  /** A toast would be hidden by the sheet, so errors are shown at its top. */
  function showError(error: TemplateError | null) {
    setSaveError(error);
    sheet.scrollRef.current?.scrollTo({ y: 0 });
  }

  async function saveBlock() {
    setIsTimeErrorShown(fields === null);
    if (fields === null) {
      showError(null);
      return;
    }
    const result =
      blockId === null
        ? await addTemplateBlock(app, day, fields)
        : await updateTemplateBlock(app, blockId, fields);
    if (result.ok) {
      await sheet.close();
    } else if (result.error !== 'noteTooLong') {
      // `NoteField` shows `noteTooLong` itself.
      showError(result.error);
    }
  }

  async function deleteBlock(id: string) {
    const result = await deleteTemplateBlock(app, id);
    if (result.ok) {
      await sheet.close();
      toast.showWithUndo(BLOCK_DELETED_MESSAGE);
    } else {
      showError(result.error);
    }
  }

  const title = blockId === null ? 'New block' : 'Edit block';
  return (
    <Sheet
      sheet={sheet}
      label={title}
      isDirty={!fields || !hasEqualBlockFields(fields, initialFields)}
      header={<SheetHeader title={title} onCancel={sheet.close} onConfirm={saveBlock} />}
    >
      <TimeCard
        activity={resolveActivity(activities, activityId)}
        value={times}
        error={isTimeErrorShown && !range.ok ? range.error : null}
        onChange={changeTimes}
      />
      <FieldError message={saveError && TEMPLATE_ERROR_MESSAGES[saveError]} />
      <ActivityChips activityId={activityId} onChange={setActivityId} />
      <Card>
        <NotifyRow isOn={notify} onChange={setNotify} />
      </Card>
      <NoteField value={note} onChange={setNote} />
      {blockId !== null && (
        <Button label="Delete" icon={Trash} variant="danger" onPress={() => deleteBlock(blockId)} />
      )}
    </Sheet>
  );
}
