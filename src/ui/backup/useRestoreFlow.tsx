import { useState } from 'react';

import { getDailyBackupSource, pickBackupSource, type BackupSource } from '../../actions/restoreActions';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { DailyBackupsSheet } from './DailyBackupsSheet';
import { RestoreSheet, type RestoreTarget } from './RestoreSheet';

/** Returns the two ways to start a restore, and the sheets that the caller must render. */
export function useRestoreFlow<Value>(target: RestoreTarget<Value>) {
  const { services } = target;
  const [isListOpen, setIsListOpen] = useState(false);
  const [source, setSource] = useState<BackupSource | null>(null);
  const pickFile = useSingleFlight(async () => setSource(await pickBackupSource(services.fileStore)));

  const sheets = (
    <>
      {isListOpen && (
        <DailyBackupsSheet
          services={services}
          onSelect={({ fileName }) => setSource(getDailyBackupSource(services.fileStore, fileName))}
          onClose={() => setIsListOpen(false)}
        />
      )}
      {source && (
        <RestoreSheet source={source} target={target} onPickFile={pickFile} onClose={() => setSource(null)} />
      )}
    </>
  );
  return { pickFile, showDailyBackups: () => setIsListOpen(true), sheets };
}
