import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { replaceDatabase } from '../../../actions/restoreActions';
import type { OpenError } from '../../../database/database';
import type { Services } from '../../../services/Services';
import { useRestoreFlow } from '../../backup/useRestoreFlow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { StatusMessage } from '../../components/StatusMessage';
import { ERROR_MESSAGES } from '../../errorMessages';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useDialog } from '../../overlays/useDialog';

const ARCHIVE_MESSAGE = 'The unreadable data is kept on this device.';

interface DatabaseErrorScreenProps {
  error: OpenError;
  services: Services;
  onRetry(): void;
}

function RecoveryOptions({ services, onRetry }: Omit<DatabaseErrorScreenProps, 'error'>) {
  const showDialog = useDialog();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const restoreFlow = useRestoreFlow({
    services,
    context: null,
    effectMessage: ARCHIVE_MESSAGE,
    restore: (backup, onProgress) => replaceDatabase(services, backup.records, onProgress),
    onRestored: onRetry,
  });

  const startEmpty = useSingleFlight(async () => {
    const isConfirmed = await showDialog({
      title: 'Start with an empty planner?',
      message: 'You can still restore a backup later in Settings. With sync on, your synced plans come back.',
      options: [{ value: true, label: 'Start empty', isDestructive: true }],
    });
    if (!isConfirmed) {
      return;
    }
    const result = await replaceDatabase(services, []);
    setHasWriteFailed(!result.ok);
    if (result.ok) {
      onRetry();
    }
  });

  return (
    <View className="w-full max-w-sm self-center px-6">
      <Section title="If it keeps happening" footer={ARCHIVE_MESSAGE}>
        <Card hasDividers>
          <Row icon={History} label="Restore an automatic backup" onPress={restoreFlow.showDailyBackups} />
          <Row icon={Download} label="Restore from a file" onPress={restoreFlow.pickFile} />
          <Row icon={FilePlus} label="Start with an empty planner" onPress={startEmpty} />
        </Card>
        <FieldError message={hasWriteFailed ? ERROR_MESSAGES.writeFailed : null} />
      </Section>
      {restoreFlow.sheets}
    </View>
  );
}

export function DatabaseErrorScreen({ error, services, onRetry }: DatabaseErrorScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', paddingBottom: insets.bottom + 24 }}
      >
        {error === 'newerVersion' ? (
          <StatusMessage
            icon={CircleArrowUp}
            title="Update the app"
            message="Your plans were saved by a newer version of Color Blocks. They’re safe, and will open once you install the latest version from the store."
          >
            <Button label="Retry" variant="secondary" onPress={onRetry} />
          </StatusMessage>
        ) : (
          <>
            <StatusMessage
              icon={TriangleAlert}
              title="Couldn’t open your plans"
              message="Nothing was changed. Check that your device has free storage, then try again."
            >
              <Button label="Retry" onPress={onRetry} />
            </StatusMessage>
            <RecoveryOptions services={services} onRetry={onRetry} />
          </>
        )}
      </ScrollView>
    </View>
  );
}
