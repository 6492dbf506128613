import type { Result } from '../../domain/result';
import { useToast } from './useToast';

/**
 * Returns the function that shows the message of a failed `result` in a toast and returns `result.ok`.
 * After a success it shows `undoMessage`, if given, with an Undo button.
 */
export function useReportResult<Code extends string>(errorMessages: Record<Code, string>) {
  const toast = useToast();
  return (result: Result<unknown, Code>, undoMessage?: string): boolean => {
    if (!result.ok) {
      toast.showError(errorMessages[result.error]);
    } else if (undoMessage !== undefined) {
      toast.showWithUndo(undoMessage);
    }
    return result.ok;
  };
}
