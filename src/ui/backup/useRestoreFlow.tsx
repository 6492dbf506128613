import { useState } from 'react';

import { getDailyBackupSource, pickBackupSource, type BackupSource } from '../../actions/restoreActions';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { DailyBackupsSheet } from './DailyBackupsSheet';
import { RestoreSheet, type RestoreTarget } from './RestoreSheet';

/** Returns the two ways to start a restore, and the sheets that the caller must render. */
export function useRestoreFlow<Value>(target: RestoreTarget<Value>) {
  const { services } = target;
  const [isListOpen, setIsListOpen] = useState(false);
  const [selection, setSelection] = useState<{ source: BackupSource; isDaily: boolean } | null>(null);

  const showDailyBackups = () => setIsListOpen(true);
  const pickFile = useSingleFlight(async () => {
    const source = await pickBackupSource(services.fileStore);
    setSelection(source && { source, isDaily: false });
  });

  const sheets = (
    <>
      {isListOpen && (
        <DailyBackupsSheet
          services={services}
          onSelect={({ fileName }) =>
            setSelection({ source: getDailyBackupSource(services.fileStore, fileName), isDaily: true })
          }
          onClose={() => setIsListOpen(false)}
        />
      )}
      {selection && (
        <RestoreSheet
          {...selection}
          target={target}
          onPickAnother={selection.isDaily ? showDailyBackups : pickFile}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
  return { pickFile, showDailyBackups, sheets };
}
