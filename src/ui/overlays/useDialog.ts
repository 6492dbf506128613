import { useCallback } from 'react';

import { useOverlayStore, type Dialog } from './overlayStore';

/** Resolves after the dialog has closed, with the chosen value, or with null if it was cancelled. */
export type ShowDialog = <const Value>(dialog: Dialog<Value>) => Promise<Value | null>;

let dialogCount = 0;

export function useDialog(): ShowDialog {
  const store = useOverlayStore();
  return useCallback(
    <Value>(dialog: Dialog<Value>) =>
      new Promise<Value | null>((resolve) => {
        // A second tap can arrive before the first dialog covers its button.
        if (store.getState().dialog) {
          resolve(null);
        } else {
          store.setState({ dialog: { ...dialog, id: ++dialogCount, resolve } });
        }
      }),
    [store],
  );
}
