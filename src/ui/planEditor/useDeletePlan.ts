import { deletePlans } from '../../actions/deletePlans';
import type { Plan } from '../../domain/records';
import { fail } from '../../domain/result';
import type { SeriesScope } from '../../domain/series';
import { useApp } from '../hooks/useApp';
import { useDeletionTargets } from '../hooks/useOpenedPlan';
import { useDialog } from '../overlays/useDialog';
import { useToast } from '../overlays/useToast';
import { useRequirePro } from '../pro/useRequirePro';
import { createContinuationDialog, createDeleteScopeDialog } from './editorDialogs';
import { EDITOR_MESSAGES } from './editorMessages';

const DELETED_MESSAGES: Record<SeriesScope, string> = {
  one: 'Plan deleted',
  following: 'This and following plans deleted',
  all: 'Series deleted',
};

/** Returns the function that asks for the scope, deletes `plan`, and resolves true if it was deleted. */
export function useDeletePlan(): (plan: Plan) => Promise<boolean> {
  const app = useApp();
  const toast = useToast();
  const showDialog = useDialog();
  const requirePro = useRequirePro();
  const getDeletionTargets = useDeletionTargets();

  /** Resolves null if the user cancels. */
  async function confirmAndDelete(planId: string) {
    const targets = await getDeletionTargets(planId);
    if (!targets) {
      return fail('planNotFound');
    }
    const { plan, series, continuation } = targets;
    const { proUnlocked } = app.stores.settings.getState();
    const scope = series ? await showDialog(createDeleteScopeDialog(proUnlocked)) : 'one';
    if (scope === null || (scope === 'all' && !(await requirePro()))) {
      return null;
    }
    const { today, uses24HourClock } = app.stores.time.getState();
    const isCoveredByScope = scope !== 'one' && continuation?.plan.seriesId === plan.seriesId;
    const parts =
      continuation && !isCoveredByScope
        ? await showDialog(createContinuationDialog('Delete', continuation.plan, today, uses24HourClock))
        : 'first';
    if (parts === null) {
      return null;
    }
    const result = await deletePlans(app, planId, { scope, includesContinuation: parts === 'both' });
    if (result.ok) {
      toast.showWithUndo(DELETED_MESSAGES[scope]);
    }
    return result;
  }

  return async (plan) => {
    const result = await confirmAndDelete(plan.id).catch((error: unknown) => {
      console.warn(`Reading plan ${plan.id} for deletion failed`, error);
      return fail('writeFailed');
    });
    if (result && !result.ok) {
      toast.showError(EDITOR_MESSAGES[result.error]);
    }
    return result?.ok ?? false;
  };
}
