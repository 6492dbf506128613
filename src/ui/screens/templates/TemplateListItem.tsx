import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';

import type { TemplateWithBlocks } from '../../../domain/templates';
import { Button } from '../../components/Button';
import { MenuButton } from '../../components/MenuButton';
import { useSetting } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { TemplateCard } from '../../templates/TemplateCard';
import type { TemplateSheets } from '../../templates/useTemplateSheets';
import { useTemplateMenuItems } from './useTemplateMenuItems';

interface TemplateListItemProps {
  template: TemplateWithBlocks;
  templateSheets: TemplateSheets;
  onEdit(): void;
}

export function TemplateListItem({ template, templateSheets, onEdit }: TemplateListItemProps) {
  const isLocked = !useSetting('proUnlocked');
  const { isNarrow } = useLayout();
  const menuItems = [
    { label: 'Edit blocks', icon: Pencil, isLocked, onSelect: onEdit },
    ...useTemplateMenuItems(template, templateSheets),
  ];
  return (
    <TemplateCard
      template={template}
      actions={
        <>
          <Button
            label="Apply"
            accessibilityLabel={`Apply ${template.name}`}
            icon={isLocked && !isNarrow ? Lock : undefined}
            variant="tonal"
            size="pill"
            onPress={() => templateSheets.openApply(template)}
          />
          <MenuButton title={template.name} label={`More for ${template.name}`} items={menuItems} />
        </>
      }
      onPress={onEdit}
    />
  );
}
