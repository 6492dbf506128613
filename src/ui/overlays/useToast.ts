import { useMemo } from 'react';

import { useApp } from '../hooks/useApp';
import { useOverlayStore, type ToastAction } from './overlayStore';

export interface ToastApi {
  show(message: string): void;
  showError(message: string): void;
  showWithAction(message: string, action: ToastAction): void;
  /** Offers to undo the latest action. Call it right after an action that stored a change. */
  showWithUndo(message: string): void;
}

export function useToast(): ToastApi {
  const store = useOverlayStore();
  const { stores, services } = useApp();
  return useMemo(
    () => ({
      show: (message) => store.setState({ toast: { message, isError: false, undoEntry: null } }),
      showError: (message) => {
        services.device.triggerHaptic('refusal');
        store.setState({ toast: { message, isError: true, undoEntry: null } });
      },
      showWithAction: (message, action) =>
        store.setState({ toast: { message, isError: false, undoEntry: null, action } }),
      showWithUndo: (message) => {
        const undoEntry = stores.undo.getState().entries.at(-1) ?? null;
        store.setState({ toast: { message, isError: false, undoEntry } });
      },
    }),
    [store, stores, services],
  );
}
