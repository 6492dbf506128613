import Undo2 from 'lucide-react-native/icons/undo-2';
import { useStore } from 'zustand';

import { useApp } from '../hooks/useApp';
import { useUndo } from '../hooks/useUndo';
import { IconButton } from './IconButton';

export function UndoButton() {
  const canUndo = useStore(useApp().stores.undo, ({ entries }) => entries.length > 0);
  return <IconButton icon={Undo2} label="Undo last change" isDisabled={!canUndo} onPress={useUndo()} />;
}
