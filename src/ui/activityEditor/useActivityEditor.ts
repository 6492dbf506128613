import Archive from 'lucide-react-native/icons/archive';
import { useRef } from 'react';

import { deleteActivity } from '../../actions/activityActions';
import { listActivitiesByName } from '../../domain/activities';
import type { Activity } from '../../domain/records';
import { useSheet } from '../components/Sheet';
import { useActivities } from '../hooks/useActivities';
import { useApp } from '../hooks/useApp';
import { useDialog } from '../overlays/useDialog';
import { useReportResult } from '../overlays/useReportResult';
import { ACTIVITY_MESSAGES } from './activityMessages';
import { useActivityForm } from './useActivityForm';
import { useSetArchived } from './useSetArchived';

/** The form and the commands of the activity editor. A command that succeeds closes the sheet. */
export function useActivityEditor(
  openedActivity: Activity | null,
  onClose: (selectedId: string | null) => void,
) {
  const app = useApp();
  const selectedId = useRef<string | null>(null);
  const sheet = useSheet(() => onClose(selectedId.current));
  const activities = useActivities();
  const showDialog = useDialog();
  const reportResult = useReportResult(ACTIVITY_MESSAGES);
  const setArchived = useSetArchived();
  const { storeForm, ...formState } = useActivityForm(openedActivity);
  // An activity that one device deleted while another made a plan with it is listed as archived.
  const isArchived = openedActivity !== null && (openedActivity.archived || openedActivity.deleted);

  function selectActivity({ id }: Activity) {
    selectedId.current = id;
    app.stores.view.setState({ selectedActivityId: id });
  }

  async function storeOrShowError(): Promise<Activity | null> {
    const activity = await storeForm();
    if (!activity) {
      sheet.scrollRef.current?.scrollTo({ y: 0 });
    }
    return activity;
  }

  async function saveForm() {
    const activity = await storeOrShowError();
    if (!activity) {
      return;
    }
    if (!openedActivity) {
      selectActivity(activity);
    }
    await sheet.close();
  }

  /** Selects the archived activity that has the typed name, instead of creating one. */
  async function unarchiveDuplicate() {
    const [duplicate] = listActivitiesByName(activities, formState.form.name);
    if (duplicate && (await setArchived(duplicate, false))) {
      selectActivity(duplicate);
      await sheet.close();
    }
  }

  /** Stores the edits first, because closing the sheet would discard them. */
  async function toggleArchived(activity: Activity) {
    const storedActivity = formState.isDirty ? await storeOrShowError() : activity;
    if (storedActivity && (await setArchived(storedActivity, !isArchived))) {
      await sheet.close();
    }
  }

  async function offerArchive(activity: Activity) {
    const shouldArchive = await showDialog({
      title: `${activity.name} is in use`,
      message:
        'Plans, repeats or templates use it, so it can’t be deleted. An archived activity leaves the palette and keeps its history.',
      options: [{ value: true, label: 'Archive instead', icon: Archive }],
    });
    if (shouldArchive) {
      await toggleArchived(activity);
    }
  }

  async function deleteOrOfferArchive(activity: Activity) {
    const result = await deleteActivity(app, activity.id);
    if (!result.ok && result.error === 'activityInUse' && !isArchived) {
      await offerArchive(activity);
    } else if (reportResult(result, `${activity.name} deleted`)) {
      await sheet.close();
    }
  }

  return {
    ...formState,
    sheet,
    isArchived,
    saveForm,
    unarchiveDuplicate,
    toggleArchived,
    deleteOrOfferArchive,
  };
}
