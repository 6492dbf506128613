import LayoutTemplate from 'lucide-react-native/icons/layout-template';

import type { Template } from '../../domain/records';
import type { TemplateKind } from '../../domain/templates';
import { Button } from '../components/Button';
import { LoadError } from '../components/LoadError';
import { LoadingIndicator } from '../components/LoadingIndicator';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { StatusMessage } from '../components/StatusMessage';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { useTemplates } from '../hooks/useTemplates';
import { useAppNavigation } from '../navigation/routes';
import { TemplateCard } from './TemplateCard';

const TITLE = 'Templates';

interface TemplatePickerSheetProps {
  kind: TemplateKind;
  /** Called after the sheet has closed, so it may open another. */
  onPick(template: Template): void;
  onClose(): void;
}

export function TemplatePickerSheet({ kind, onPick, onClose }: TemplatePickerSheetProps) {
  const sheet = useSheet(onClose);
  const navigation = useAppNavigation();
  const { data, hasFailed, retry } = useTemplates();
  const templates = data?.filter((template) => template.kind === kind);

  const pickTemplate = useSingleFlight(async (template: Template) => {
    await sheet.close();
    onPick(template);
  });

  async function openTemplatesScreen() {
    await sheet.close();
    navigation.navigate('templates');
  }

  return (
    <Sheet
      sheet={sheet}
      label={TITLE}
      size="auto"
      header={<SheetHeader title={TITLE} onCancel={sheet.close} />}
    >
      {!data &&
        (hasFailed ? (
          <LoadError subject="templates" onRetry={retry} />
        ) : (
          <LoadingIndicator label="Loading templates" />
        ))}
      {templates?.length === 0 && (
        <StatusMessage
          icon={LayoutTemplate}
          title={`No ${kind} templates yet`}
          message={`Plan a ${kind} and choose “Save as template” in its menu, or build one from scratch.`}
        >
          <Button label="Open Templates" onPress={openTemplatesScreen} />
        </StatusMessage>
      )}
      {templates?.map((template) => (
        <TemplateCard key={template.id} template={template} onPress={() => pickTemplate(template)} />
      ))}
    </Sheet>
  );
}
