import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import {
  addTemplateBlock,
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
import { ActivityChips } from '../../planEditor/ActivityChips';
import { NoteField } from '../../planEditor/NoteField';
import { TimeCard } from '../../planEditor/TimeCard';
import { TEMPLATE_ERROR_MESSAGES, type TemplateError } from '../../templates/templateMessages';
import { useDeleteBlock } from './useDeleteBlock';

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
  const deleteBlock = useDeleteBlock();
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

  async function saveBlock() {
    setIsTimeErrorShown(!fields);
    const result =
      fields &&
      (await (blockId === null
        ? addTemplateBlock(app, day, fields)
        : updateTemplateBlock(app, blockId, fields)));
    if (result?.ok) {
      await sheet.close();
    } else if (result?.error !== 'noteTooLong') {
      // `NoteField` shows its own error; every other one is at the top of the sheet.
      setSaveError(result?.error ?? null);
      sheet.scrollRef.current?.scrollTo({ y: 0 });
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
        <Button
          label="Delete"
          icon={Trash}
          variant="danger"
          onPress={async () => (await deleteBlock(blockId)) && sheet.close()}
        />
      )}
    </Sheet>
  );
}
