import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';

import { restoreBackup } from '../../../actions/restoreActions';
import { hasRestoredItems, type RestoreSummary } from '../../../domain/backup/computeRestore';
import { formatCount } from '../../../domain/countLabels';
import { useExport } from '../../backup/useExport';
import { useRestoreFlow } from '../../backup/useRestoreFlow';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import { useApp } from '../../hooks/useApp';
import { useToast } from '../../overlays/useToast';

export function BackupSection() {
  const app = useApp();
  const toast = useToast();
  const { exportFraction, exportError, startExport } = useExport();
  const isExporting = exportFraction !== null;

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
      <Section
        title="Backup"
        footer="Automatic backups stay on this device. Export a backup to keep a copy elsewhere."
      >
        <Card hasDividers>
          <View>
            <TaskRow
              icon={Upload}
              label="Export backup"
              isRunning={isExporting}
              progress={isExporting ? { label: 'Exporting', fraction: exportFraction } : null}
              onPress={startExport}
            />
            {exportError && (
              <View className="px-2 pb-2">
                <Notice icon={CircleAlert} {...exportError} isError />
              </View>
            )}
          </View>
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
