import History from 'lucide-react-native/icons/history';
import { useEffect, useState } from 'react';

import { listDailyBackups } from '../../actions/backupActions';
import { RETAINED_BACKUP_COUNT, type DailyBackup } from '../../domain/backup/dailyBackups';
import { formatCount } from '../../domain/countLabels';
import { formatDate } from '../../domain/dateLabels';
import { addDays, type DateString } from '../../domain/dates';
import type { Result } from '../../domain/result';
import type { Services } from '../../services/Services';
import { readTimeState } from '../../stores/timeStore';
import { Card } from '../components/Card';
import { LoadingIndicator } from '../components/LoadingIndicator';
import { RetryMessage } from '../components/RetryMessage';
import { Row } from '../components/Row';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { StatusMessage } from '../components/StatusMessage';
import { Text } from '../components/Text';
import { useSingleFlight } from '../hooks/useSingleFlight';

const TITLE = 'Automatic backups';

function formatBackupDate(date: DateString, today: DateString): string {
  if (date === today) {
    return 'Today';
  }
  return date === addDays(today, -1) ? 'Yesterday' : formatDate(date, today);
}

interface DailyBackupsSheetProps {
  services: Services;
  /** Called after the sheet has closed. */
  onSelect(backup: DailyBackup): void;
  onClose(): void;
}

export function DailyBackupsSheet({ services, onSelect, onClose }: DailyBackupsSheetProps) {
  const sheet = useSheet(onClose);
  const [backups, setBackups] = useState<Result<DailyBackup[], 'listFailed'> | null>(null);
  const { today } = readTimeState(services);

  useEffect(() => {
    if (backups === null) {
      listDailyBackups(services.fileStore).then(setBackups);
    }
  }, [services, backups]);

  const selectBackup = useSingleFlight(async (backup: DailyBackup) => {
    await sheet.close();
    onSelect(backup);
  });

  return (
    <Sheet
      sheet={sheet}
      label={TITLE}
      size="auto"
      header={<SheetHeader title={TITLE} cancelLabel="Close" onCancel={sheet.close} />}
    >
      {backups === null && <LoadingIndicator label="Loading your backups" />}
      {backups?.ok === false && (
        <RetryMessage
          title="Couldn’t load your backups"
          message="Nothing was changed."
          onRetry={() => setBackups(null)}
        />
      )}
      {backups?.ok && backups.value.length === 0 && (
        <StatusMessage
          icon={History}
          title="No automatic backups yet"
          message="Once you have plans, Color Blocks saves one on each day that you open it."
        />
      )}
      {backups?.ok && backups.value.length > 0 && (
        <>
          <Card hasDividers>
            {backups.value.map((backup) => (
              <Row
                key={backup.fileName}
                label={formatBackupDate(backup.date, today)}
                value={formatCount(backup.planCount, 'plan')}
                onPress={() => selectBackup(backup)}
              />
            ))}
          </Card>
          <Text variant="caption" tone="textMuted" className="px-4">
            The last {RETAINED_BACKUP_COUNT} are kept on this device. Pick one to see what it would bring
            back.
          </Text>
        </>
      )}
    </Sheet>
  );
}
