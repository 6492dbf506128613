import Ellipsis from 'lucide-react-native/icons/ellipsis';

import type { DialogOption } from '../overlays/overlayStore';
import { useDialog } from '../overlays/useDialog';
import { IconButton } from './IconButton';

export interface MenuItem extends Omit<DialogOption, 'value'> {
  /** Called after the menu has closed, so it may open a sheet. */
  onSelect(): unknown;
}

interface MenuButtonProps {
  title: string;
  label?: string;
  items: readonly MenuItem[];
}

export function MenuButton({ title, label = 'More', items }: MenuButtonProps) {
  const showDialog = useDialog();

  async function showMenu() {
    const item = await showDialog({ title, options: items.map((option) => ({ ...option, value: option })) });
    item?.onSelect();
  }

  return <IconButton icon={Ellipsis} label={label} onPress={showMenu} />;
}
