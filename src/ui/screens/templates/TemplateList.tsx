import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';

import type { TemplateWithBlocks } from '../../../domain/templates';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import type { MenuItem } from '../../components/MenuButton';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { StatusMessage } from '../../components/StatusMessage';
import { UndoButton } from '../../components/UndoButton';
import { useSetting } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { useDialog } from '../../overlays/useDialog';
import { PRO_FEATURES } from '../../pro/proFeatures';
import type { TemplateSheets } from '../../templates/useTemplateSheets';
import { TemplateListItem } from './TemplateListItem';
import { UnlockPrompt } from './UnlockPrompt';
import { useNewTemplateItems } from './useNewTemplateItems';

const SECTIONS = [
  { kind: 'day', title: 'Days' },
  { kind: 'week', title: 'Weeks' },
] as const;

interface TemplateListProps {
  templates: readonly TemplateWithBlocks[];
  templateSheets: TemplateSheets;
  onEdit(templateId: string): void;
}

function NewTemplateCard({ items }: { items: readonly MenuItem[] }) {
  return (
    <Card hasDividers>
      {items.map(({ label, detail, icon, isDisabled, onSelect }) => (
        <Row
          key={label}
          label={label}
          detail={detail}
          icon={icon}
          isDisabled={isDisabled}
          onPress={onSelect}
        />
      ))}
    </Card>
  );
}

function ProFeatureSection() {
  return (
    <Section title="Included in Pro">
      <Card hasDividers>
        {PRO_FEATURES.map((feature) => (
          <Row key={feature.label} {...feature} />
        ))}
      </Card>
    </Section>
  );
}

export function TemplateList({ templates, templateSheets, onEdit }: TemplateListProps) {
  const showDialog = useDialog();
  const isUnlocked = useSetting('proUnlocked');
  const { isTablet } = useLayout();
  const newItems = useNewTemplateItems(templateSheets, onEdit);
  const hasTemplates = templates.length > 0;

  async function showNewMenu() {
    const options = newItems.map((item) => ({ ...item, value: item }));
    const item = await showDialog({ title: 'New template', options });
    item?.onSelect();
  }

  return (
    <ListScreen
      title="Templates"
      actions={
        <>
          <UndoButton />
          {isUnlocked && (
            <IconButton icon={Plus} label="New template" variant="primary" onPress={showNewMenu} />
          )}
        </>
      }
      sidePanel={
        isUnlocked ? (
          hasTemplates && (
            <Section title="New template">
              <NewTemplateCard items={newItems} />
            </Section>
          )
        ) : (
          <ProFeatureSection />
        )
      }
    >
      {!isUnlocked && <UnlockPrompt hasTemplates={hasTemplates} />}
      {!isUnlocked && !hasTemplates && !isTablet && <ProFeatureSection />}
      {isUnlocked && !hasTemplates && (
        <>
          <StatusMessage
            icon={LayoutTemplate}
            title="No templates yet"
            message="Save a good day or week, then put it on any dates you like in one step."
          />
          <NewTemplateCard items={newItems} />
        </>
      )}
      {SECTIONS.map(({ kind, title }) => {
        const sectionTemplates = templates.filter((template) => template.kind === kind);
        return (
          sectionTemplates.length > 0 && (
            <Section key={kind} title={title}>
              {sectionTemplates.map((template) => (
                <TemplateListItem
                  key={template.id}
                  template={template}
                  templateSheets={templateSheets}
                  onEdit={() => onEdit(template.id)}
                />
              ))}
            </Section>
          )
        );
      })}
    </ListScreen>
  );
}
