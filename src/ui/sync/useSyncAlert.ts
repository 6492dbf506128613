import { useStore } from 'zustand';

import { useApp, useSetting } from '../hooks/useApp';
import { getSyncProblem, requiresUserAction } from './syncProblems';

/** Returns the accessibility hint of a control that leads to Settings while sync requires a user action. */
export function useSyncAlert(): string | undefined {
  const isSyncOn = useSetting('syncOn');
  const isActionRequired = useStore(useApp().tasks.syncEngine.status, (status) =>
    requiresUserAction(getSyncProblem(status, isSyncOn)),
  );
  return isActionRequired ? 'Sync needs your attention in Settings' : undefined;
}
