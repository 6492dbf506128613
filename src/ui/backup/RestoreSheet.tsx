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
import { FieldError } from '../components/FieldError';
import { ProgressBar } from '../components/ProgressBar';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { StatusMessage } from '../components/StatusMessage';
import { Text } from '../components/Text';
import { ERROR_MESSAGES } from '../errorMessages';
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

function ProgressStatus({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View className="gap-3 px-4 py-5">
      <ProgressBar label={label} fraction={fraction} />
      <Text variant="label" weight="medium" tone="textMuted" className="text-center">
        {label}…
      </Text>
    </View>
  );
}

function RefusalMessage({ failure, onPickFile }: { failure: PreviewFailure; onPickFile(): unknown }) {
  const { title, message } = getRefusalText(failure);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <StatusMessage icon={FileX} title={title} message={`${message} Nothing was changed.`}>
      <Button label="Pick another file" variant="tonal" onPress={onPickFile} />
    </StatusMessage>
  );
}

interface RestoreSheetProps<Value> {
  source: BackupSource;
  target: RestoreTarget<Value>;
  /** Called after the sheet has closed. */
  onPickFile(): void;
  onClose(): void;
}

export function RestoreSheet<Value>({ source, target, onPickFile, onClose }: RestoreSheetProps<Value>) {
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
      return;
    }
    setFraction(1);
    await sheet.close();
    target.onRestored(result.value);
  }

  async function pickAnotherFile() {
    await sheet.close();
    onPickFile();
  }

  const isRestoring = status === 'restoring';
  const canRestore = preview?.ok === true && hasRestoredItems(preview.value.summary);
  const header = (
    <View style={{ opacity: isRestoring ? 0.4 : 1 }}>
      <SheetHeader
        title={TITLE}
        cancelLabel={canRestore || preview === null ? 'Cancel' : 'Close'}
        confirmLabel="Restore"
        onCancel={() => !isRestoring && sheet.close()}
        onConfirm={canRestore ? () => restoreBackup(preview.value.backup) : undefined}
      />
    </View>
  );
  return (
    <Sheet sheet={sheet} label={TITLE} size="auto" header={header} isBusy={isRestoring}>
      <FieldError message={status === 'writeFailed' ? ERROR_MESSAGES.writeFailed : null} />
      {preview === null && <ProgressStatus label="Checking the backup" fraction={fraction} />}
      {preview?.ok === false && <RefusalMessage failure={preview} onPickFile={pickAnotherFile} />}
      {preview?.ok && (
        <RestorePreview
          pickedName={source.pickedName}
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
