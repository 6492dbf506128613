import { setActivityArchived } from '../../actions/activityActions';
import type { Activity } from '../../domain/records';
import { ERROR_MESSAGES } from '../errorMessages';
import { useApp } from '../hooks/useApp';
import { useReportResult } from '../overlays/useReportResult';

/** Returns the function that archives or unarchives an activity, shows a toast, and resolves true on success. */
export function useSetArchived() {
  const app = useApp();
  const reportResult = useReportResult(ERROR_MESSAGES);
  return async (activity: Activity, isArchived: boolean): Promise<boolean> => {
    const result = await setActivityArchived(app, activity.id, isArchived);
    return reportResult(result, `${activity.name} ${isArchived ? 'archived' : 'unarchived'}`);
  };
}
