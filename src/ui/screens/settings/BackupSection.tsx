import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { View } from 'react-native';

import { exportBackup } from '../../../actions/backupActions';
import { restoreBackup } from '../../../actions/restoreActions';
import { hasRestoredItems, type RestoreSummary } from '../../../domain/backup/computeRestore';
import { formatCount } from '../../../domain/countLabels';
import { EXPORT_ERROR_MESSAGES } from '../../backup/backupMessages';
import { useRestoreFlow } from '../../backup/useRestoreFlow';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import { useApp } from '../../hooks/useApp';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useToast } from '../../overlays/useToast';

export function BackupSection() {
  const app = useApp();
  const toast = useToast();
  /** Null unless an export is in progress. */
  const [exportFraction, setExportFraction] = useState<number | null>(null);
  const isExporting = exportFraction !== null;

  const handleExport = useSingleFlight(async () => {
    setExportFraction(0);
    const result = await exportBackup(app, setExportFraction);
    setExportFraction(null);
    if (result.ok) {
      toast.show('Backup saved');
    } else if (result.error !== 'cancelled') {
      toast.showError(EXPORT_ERROR_MESSAGES[result.error]);
    }
  });

  function reportRestore(summary: RestoreSummary) {
    if (!hasRestoredItems(summary)) {
      toast.show('Nothing to restore');
    } else if (summary.skippedPlanCount > 0) {
      toast.showWithUndo(
        `Backup restored. ${formatCount(summary.skippedPlanCount, 'plan')} skipped due to overlap`,
      );
    } else {
      toast.showWithUndo('Backup restored');
    }
  }

  const restoreFlow = useRestoreFlow({
    services: app.services,
    context: app,
    effectMessage: 'Your current plans stay as they are, and you can undo the restore.',
    restore: (backup, onProgress) => restoreBackup(app, backup, onProgress),
    onRestored: reportRestore,
  });

  return (
    <View>
      <Section title="Backup" footer="Export to keep a copy off this device.">
        <Card hasDividers>
          <TaskRow
            icon={Upload}
            label="Export backup"
            isRunning={isExporting}
            progress={isExporting ? { label: 'Exporting', fraction: exportFraction } : null}
            onPress={handleExport}
          />
          <Row
            icon={Download}
            label="Restore from a file"
            isDisabled={isExporting}
            onPress={restoreFlow.pickFile}
          />
          <Row
            icon={History}
            label="Automatic backups"
            isDisabled={isExporting}
            onPress={restoreFlow.showDailyBackups}
          />
        </Card>
      </Section>
      {restoreFlow.sheets}
    </View>
  );
}
