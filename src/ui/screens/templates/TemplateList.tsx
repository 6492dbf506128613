import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import type { TemplateWithBlocks } from '../../../domain/templates';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import { MenuButton, type MenuItem } from '../../components/MenuButton';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { StatusMessage } from '../../components/StatusMessage';
import { useSetting } from '../../hooks/useApp';
import { useDialog } from '../../overlays/useDialog';
import { TemplateCard } from '../../templates/TemplateCard';
import type { TemplateSheets } from '../../templates/useTemplateSheets';
import { UnlockPrompt } from './UnlockPrompt';
import { useNewTemplateItems } from './useNewTemplateItems';
import { useTemplateItems } from './useTemplateItems';

const SECTIONS = [
  { kind: 'day', title: 'Days' },
  { kind: 'week', title: 'Weeks' },
] as const;

interface TemplateListProps {
  templates: readonly TemplateWithBlocks[];
  templateSheets: TemplateSheets;
  onEdit(templateId: string): void;
}

function TemplateItem({
  template,
  templateSheets,
  onEdit,
}: Omit<TemplateListProps, 'templates'> & { template: TemplateWithBlocks }) {
  const isLocked = !useSetting('proUnlocked');
  const editTemplate = () => onEdit(template.id);
  const menuItems = [
    { label: 'Edit blocks', icon: Pencil, isLocked, onSelect: editTemplate },
    ...useTemplateItems(template, templateSheets),
  ];
  return (
    <TemplateCard
      template={template}
      actions={
        <>
          <Button
            label="Apply"
            accessibilityLabel={`Apply ${template.name}`}
            icon={isLocked ? Lock : undefined}
            variant="tonal"
            size="pill"
            onPress={() => templateSheets.openApply(template)}
          />
          <MenuButton title={template.name} label={`More for ${template.name}`} items={menuItems} />
        </>
      }
      onPress={editTemplate}
    />
  );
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

export function TemplateList({ templates, templateSheets, onEdit }: TemplateListProps) {
  const showDialog = useDialog();
  const isUnlocked = useSetting('proUnlocked');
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
        isUnlocked && <IconButton icon={Plus} label="New template" variant="primary" onPress={showNewMenu} />
      }
      sidePanel={
        isUnlocked &&
        hasTemplates && (
          <Section title="New template" footer="A template fills only the free time of a date.">
            <NewTemplateCard items={newItems} />
          </Section>
        )
      }
    >
      {!isUnlocked && <UnlockPrompt hasTemplates={hasTemplates} />}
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
                <TemplateItem
                  key={template.id}
                  template={template}
                  templateSheets={templateSheets}
                  onEdit={onEdit}
                />
              ))}
            </Section>
          )
        );
      })}
    </ListScreen>
  );
}
