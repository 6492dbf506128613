import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { AppContext } from '../../actions/AppContext';
import { previewRestore, type BackupSource, type PreviewResult } from '../../actions/restoreActions';
import type { Backup } from '../../domain/backup/backupFormat';
import { hasRestoredItems } from '../../domain/backup/computeRestore';
import type { ProgressListener } from '../../domain/backup/progress';
import type { Result } from '../../domain/result';
import type { Services } from '../../services/Services';
import { readTimeState } from '../../stores/timeStore';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { StatusMessage } from '../components/StatusMessage';
import { TaskRow } from '../components/TaskRow';
import { ERROR_MESSAGES } from '../errorMessages';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { getRefusalText, type PreviewFailure } from './backupMessages';
import { RestorePreview } from './RestorePreview';

const TITLE = 'Backup';

/** What a restore writes to: the open app, or the replacement of a database that did not open. */
export interface RestoreTarget<Value> {
  services: Services;
  /** Null if the database did not open. */
  context: AppContext | null;
  /** States what happens to the current data. */
  effectMessage: string;
  restore(backup: Backup, onProgress: ProgressListener): Promise<Result<Value, 'writeFailed'>>;
  /** Called after the sheet has closed. */
  onRestored(value: Value): void;
}

interface RefusalMessageProps {
  failure: PreviewFailure;
  isDaily: boolean;
  onPickAnother(): unknown;
}

function RefusalMessage({ failure, isDaily, onPickAnother }: RefusalMessageProps) {
  const { title, message } = getRefusalText(failure, isDaily);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <StatusMessage icon={FileX} title={title} message={`${message}\nNothing was changed.`}>
      <Button label={isDaily ? 'Pick another backup' : 'Pick another file'} onPress={onPickAnother} />
    </StatusMessage>
  );
}

interface RestoreSheetProps<Value> {
  source: BackupSource;
  /** True if `source` was chosen in the list of daily backups, false if in the file picker. */
  isDaily: boolean;
  target: RestoreTarget<Value>;
  /** Reopens that list or picker. Called after the sheet has closed. */
  onPickAnother(): void;
  onClose(): void;
}

export function RestoreSheet<Value>({
  source,
  isDaily,
  target,
  onPickAnother,
  onClose,
}: RestoreSheetProps<Value>) {
  const sheet = useSheet(onClose);
  const [preview, setPreview] = useState<PreviewResult | null>(null);
  const [fraction, setFraction] = useState(0);
  const [status, setStatus] = useState<'idle' | 'restoring' | 'writeFailed'>('idle');

  useEffect(() => {
    previewRestore(target.context, source, setFraction).then(setPreview);
  }, [target.context, source]);

  async function restoreBackup(backup: Backup) {
    setFraction(0);
    setStatus('restoring');
    const result = await target.restore(backup, setFraction);
    if (!result.ok) {
      setStatus(result.error);
      sheet.scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    setFraction(1);
    await sheet.close();
    target.onRestored(result.value);
  }

  const pickAnother = useSingleFlight(async () => {
    await sheet.close();
    onPickAnother();
  });

  const isRestoring = status === 'restoring';
  const canRestore = preview?.ok === true && hasRestoredItems(preview.value.summary);
  const closeLabel = canRestore || preview === null ? 'Cancel' : 'Close';
  const sourceName = source.pickedName ?? 'Automatic backup';
  const header = (
    <View style={{ opacity: isRestoring ? 0.4 : 1 }}>
      <SheetHeader
        title={TITLE}
        cancelLabel={isDaily ? 'Back' : closeLabel}
        confirmLabel="Restore"
        onCancel={() => !isRestoring && (isDaily ? pickAnother() : sheet.close())}
        onConfirm={canRestore ? () => restoreBackup(preview.value.backup) : undefined}
      />
    </View>
  );
  return (
    <Sheet sheet={sheet} label={TITLE} size="auto" header={header} isBusy={isRestoring}>
      <FieldError message={status === 'writeFailed' ? ERROR_MESSAGES.writeFailed : null} />
      {preview === null && (
        <Card>
          <TaskRow
            icon={FileClock}
            label="Checking the backup…"
            detail={sourceName}
            isRunning
            progress={fraction > 0 ? { label: 'Checking', fraction } : null}
          />
        </Card>
      )}
      {preview?.ok === false && (
        <RefusalMessage failure={preview} isDaily={isDaily} onPickAnother={pickAnother} />
      )}
      {preview?.ok && (
        <RestorePreview
          sourceName={sourceName}
          createdAtMs={preview.value.backup.createdAtMs}
          summary={preview.value.summary}
          effectMessage={target.effectMessage}
          restoreFraction={isRestoring ? fraction : null}
          time={readTimeState(target.services)}
        />
      )}
    </Sheet>
  );
}
