import Archive from 'lucide-react-native/icons/archive';

import { deleteActivity, setActivityArchived } from '../../actions/activityActions';
import type { Activity } from '../../domain/records';
import { useApp } from '../hooks/useApp';
import { useDialog } from '../overlays/useDialog';
import { useReportResult } from '../overlays/useReportResult';
import { ACTIVITY_MESSAGES } from './activityMessages';

/** Each returned function reports its result in a toast and resolves true if it stored a change. */
export function useActivityRemoval() {
  const app = useApp();
  const reportResult = useReportResult(ACTIVITY_MESSAGES);
  const showDialog = useDialog();

  async function setArchived(activity: Activity, archived: boolean): Promise<boolean> {
    const result = await setActivityArchived(app, activity.id, archived);
    return reportResult(result, `${activity.name} ${archived ? 'archived' : 'unarchived'}`);
  }

  async function offerArchive(activity: Activity): Promise<boolean> {
    const shouldArchive = await showDialog({
      title: `${activity.name} is in use`,
      message:
        'Plans, repeats or templates use it, so it can’t be deleted. An archived activity leaves the palette and keeps its history.',
      options: activity.archived ? [] : [{ value: true, label: 'Archive instead', icon: Archive }],
      cancelLabel: activity.archived ? 'Keep archived' : 'Cancel',
    });
    return shouldArchive === true && setArchived(activity, true);
  }

  async function deleteOrOfferArchive(activity: Activity): Promise<boolean> {
    const result = await deleteActivity(app, activity.id);
    if (!result.ok && result.error === 'activityInUse') {
      return offerArchive(activity);
    }
    return reportResult(result, `${activity.name} deleted`);
  }

  return { setArchived, deleteOrOfferArchive };
}
