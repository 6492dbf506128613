import { deleteTemplateBlock } from '../../../actions/templateBlockActions';
import { useApp } from '../../hooks/useApp';
import { useToast } from '../../overlays/useToast';
import { TEMPLATE_ERROR_MESSAGES } from '../../templates/templateMessages';

/** Returns the function that deletes a template block, reports the result in a toast, and resolves true on success. */
export function useDeleteBlock(): (blockId: string) => Promise<boolean> {
  const app = useApp();
  const toast = useToast();
  return async (blockId) => {
    const result = await deleteTemplateBlock(app, blockId);
    if (result.ok) {
      toast.showWithUndo('Block deleted');
    } else {
      toast.showError(TEMPLATE_ERROR_MESSAGES[result.error]);
    }
    return result.ok;
  };
}
