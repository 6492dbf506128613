import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UndoEntry } from '../../stores/undoStore';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  message: string;
  isError: boolean;
  /** The entry that the toast's Undo button reverts. */
  undoEntry: UndoEntry | null;
  action?: ToastAction;
}

export interface DialogOption<Value = unknown> {
  value: Value;
  label: string;
  detail?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows the Pro lock. The option can still be chosen; the caller opens the paywall. */
  isLocked?: boolean;
  /** Makes the option one of a radio group. */
  isSelected?: boolean;
}

export interface Dialog<Value = unknown> {
  title: string;
  message?: string;
  options: readonly DialogOption<Value>[];
  cancelLabel?: string;
}

export interface OverlayState {
  toast: Toast | null;
  dialog: (Dialog & { id: number; resolve(value: unknown): void }) | null;
  openSheetCount: number;
  /** The number of open sheets with unsaved input. */
  dirtySheetCount: number;
  /** Includes the bottom safe area; 0 on a screen without a palette. */
  paletteHeight: number;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(() => ({
    toast: null,
    dialog: null,
    openSheetCount: 0,
    dirtySheetCount: 0,
    paletteHeight: 0,
  }));
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore(): StoreApi<OverlayState> {
  const store = useContext(OverlayStoreContext);
  if (!store) {
    throw new Error('useOverlayStore was called outside OverlayStoreContext');
  }
  return store;
}
