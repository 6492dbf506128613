import CopyPlus from 'lucide-react-native/icons/copy-plus';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';

import { deleteTemplate } from '../../../actions/templateActions';
import type { Template } from '../../../domain/records';
import type { MenuItem } from '../../components/MenuButton';
import { useApp, useSetting } from '../../hooks/useApp';
import { useReportResult } from '../../overlays/useReportResult';
import { TEMPLATE_ERROR_MESSAGES } from '../../templates/templateMessages';
import type { TemplateSheets } from '../../templates/useTemplateSheets';

/** Returns the menu items that the list and the editor share. Delete is available without Pro. */
export function useTemplateMenuItems(
  template: Template,
  templateSheets: TemplateSheets,
  onDuplicated?: (copyId: string) => void,
): MenuItem[] {
  const app = useApp();
  const reportResult = useReportResult(TEMPLATE_ERROR_MESSAGES);
  const isLocked = !useSetting('proUnlocked');

  async function deleteWithUndo() {
    reportResult(await deleteTemplate(app, template.id), 'Template deleted');
  }

  return [
    { label: 'Rename', icon: TextCursorInput, isLocked, onSelect: () => templateSheets.openRename(template) },
    {
      label: 'Duplicate',
      icon: CopyPlus,
      isLocked,
      onSelect: () => templateSheets.openDuplicate(template, onDuplicated),
    },
    { label: 'Delete template', icon: Trash, isDestructive: true, onSelect: deleteWithUndo },
  ];
}
