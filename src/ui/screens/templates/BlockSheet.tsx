import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  addTemplateBlock,
  deleteBlockContinuation,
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
import { MINUTES_PER_DAY } from '../../../domain/timeRange';
import { ActivityEditorSheet } from '../../activityEditor/ActivityEditorSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Sheet, useSheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { useActivities } from '../../hooks/useActivities';
import { useApp, useTime } from '../../hooks/useApp';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { NotifyRow } from '../../notifications/NotifyRow';
import { useReportResult } from '../../overlays/useReportResult';
import { ActivityChips } from '../../planEditor/ActivityChips';
import { ContinuationNotice } from '../../planEditor/ContinuationNotice';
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

interface BlockSheetProps {
  target: BlockTarget;
  /** The stored part after midnight of the block, if it has one. */
  continuation: BlockFields | undefined;
  onClose(): void;
}

export function BlockSheet({ target, continuation, onClose }: BlockSheetProps) {
  const { day, blockId, fields: initialFields } = target;
  const app = useApp();
  const sheet = useSheet(onClose);
  const revealError = useRevealError(sheet);
  const activities = useActivities();
  const reportResult = useReportResult(TEMPLATE_ERROR_MESSAGES);
  const [activityId, setActivityId] = useState(initialFields.activityId);
  const [times, setTimes] = useState(() => createTimeInput(initialFields, continuation));
  const [canEndNextDay, setCanEndNextDay] = useState(continuation !== undefined);
  const [note, setNote] = useState(initialFields.note);
  const [notify, setNotify] = useState(initialFields.notify);
  const [timeError, setTimeError] = useState<TimeInputError | null>(null);
  const [saveError, setSaveError] = useState<TemplateError | null>(null);
  const [isAddingActivity, setIsAddingActivity] = useState(false);

  const uses24HourClock = useTime('uses24HourClock');
  const sameDayRange = parseTimeInput(times, uses24HourClock);
  const isDirty =
    !sameDayRange.ok ||
    !hasEqualBlockFields({ ...sameDayRange.value, activityId, note, notify }, initialFields);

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

  async function saveBlock(endsNextDay: boolean) {
    Keyboard.dismiss();
    setCanEndNextDay(endsNextDay);
    const range = parseTimeInput(times, uses24HourClock, endsNextDay);
    changeTimes(applyTypedTimes(times, uses24HourClock));
    if (!range.ok) {
      setTimeError(range.error);
      revealError('top');
      return;
    }
    const input = { ...range.value, activityId, note, notify, endsNextDay };
    const result =
      blockId === null
        ? await addTemplateBlock(app, day, input)
        : await updateTemplateBlock(app, blockId, input);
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
    if (reportResult(await deleteTemplateBlock(app, id), BLOCK_DELETED_MESSAGE)) {
      await sheet.close();
    }
  }

  const deleteContinuation = useSingleFlight(async (id: string) => {
    reportResult(await deleteBlockContinuation(app, id), 'Block ends at midnight');
  });

  const title = blockId === null ? 'New block' : 'Edit block';
  return (
    <>
      <Sheet
        sheet={sheet}
        label={title}
        isDirty={isDirty}
        header={
          <SheetHeader title={title} onCancel={sheet.close} onConfirm={() => saveBlock(canEndNextDay)} />
        }
      >
        <TimeCard
          activity={resolveActivity(activities, activityId)}
          value={times}
          error={timeError}
          canEndNextDay={canEndNextDay}
          onChange={changeTimes}
          onEndNextDay={() => saveBlock(true)}
        />
        {blockId !== null && continuation && times.endMin === MINUTES_PER_DAY && (
          <ContinuationNotice
            endMin={continuation.endMin}
            dateLabel="The next day"
            accessory={
              <IconButton
                icon={Trash}
                label="Remove the part after midnight"
                onPress={() => deleteContinuation(blockId)}
              />
            }
          />
        )}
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
