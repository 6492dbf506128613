import { undo } from '../../actions/undo';
import { ERROR_MESSAGES } from '../errorMessages';
import { useToast } from '../overlays/useToast';
import { useApp } from './useApp';

/** Returns the function that undoes the latest action and reports the result in a toast. */
export function useUndo(): () => Promise<void> {
  const app = useApp();
  const toast = useToast();
  return async () => {
    const result = await undo(app);
    if (result.ok) {
      toast.show('Undone');
    } else {
      toast.showError(ERROR_MESSAGES[result.error]);
    }
  };
}
