import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { exportBackup } from '../../../actions/backupActions';
import { restoreBackup } from '../../../actions/restoreActions';
import { hasRestoredItems, type RestoreSummary } from '../../../domain/backup/computeRestore';
import { formatCount } from '../../../domain/countLabels';
import { EXPORT_ERROR_MESSAGES } from '../../backup/backupMessages';
import { useRestoreFlow } from '../../backup/useRestoreFlow';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useApp } from '../../hooks/useApp';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useToast } from '../../overlays/useToast';
import { useTheme } from '../../theme/theme';

export function BackupSection() {
  const app = useApp();
  const toast = useToast();
  const { colors } = useTheme();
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
    assurance: 'Your current plans stay as they are, and you can undo the restore.',
    restore: (backup, onProgress) => restoreBackup(app, backup, onProgress),
    onRestored: reportRestore,
  });

  return (
    <View>
      <Section
        title="Backup"
        footer="A backup holds your plans, repeats, activities and templates. Export one to keep a copy off this device."
      >
        <Card hasDividers>
          <View>
            <Row
              icon={Upload}
              label="Export backup"
              accessory={isExporting ? <ActivityIndicator color={colors.accent} /> : undefined}
              onPress={handleExport}
            />
            {isExporting && <ProgressBar isInRow label="Exporting" fraction={exportFraction} />}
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
