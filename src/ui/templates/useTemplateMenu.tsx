import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Copy from 'lucide-react-native/icons/copy';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactNode } from 'react';

import type { DateString } from '../../domain/dates';
import type { TemplateKind } from '../../domain/templates';
import type { MenuItem } from '../components/MenuButton';
import { useSetting } from '../hooks/useApp';
import { useTemplateSheets } from './useTemplateSheets';

/** Returns the Copy, Save as template and Apply template items, and the sheets that the screen must render for them. */
export function useTemplateMenu(
  period: TemplateKind,
  date: DateString,
  hasPlans: boolean,
): { items: MenuItem[]; sheets: ReactNode } {
  const isLocked = !useSetting('proUnlocked');
  const { openCopy, openSave, openPicker, sheets } = useTemplateSheets(date);
  const items = [
    {
      label: `Copy ${period} to…`,
      icon: Copy,
      isLocked,
      isDisabled: !hasPlans,
      onSelect: () => openCopy(period),
    },
    {
      label: 'Save as template',
      icon: BookmarkPlus,
      isLocked,
      isDisabled: !hasPlans,
      onSelect: () => openSave(period),
    },
    { label: 'Apply template', icon: LayoutTemplate, isLocked, onSelect: () => openPicker(period) },
  ];
  return { items, sheets };
}
