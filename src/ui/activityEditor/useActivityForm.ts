import { useState } from 'react';

import { createActivity, updateActivity, type ActivityInput } from '../../actions/activityActions';
import { pickUnusedColor } from '../../domain/activities';
import type { Activity } from '../../domain/records';
import { useActivities } from '../hooks/useActivities';
import { useApp } from '../hooks/useApp';
import type { ACTIVITY_MESSAGES } from './activityMessages';

/** The fields of `activity`, or of a new activity if it is null. An unedited field follows changes from sync. */
export function useActivityForm(activity: Activity | null) {
  const app = useApp();
  const activities = useActivities();
  const [defaults] = useState(() => ({ name: '', color: pickUnusedColor(activities), icon: null }));
  const [edits, setEdits] = useState<Partial<ActivityInput>>({});
  const [error, setError] = useState<keyof typeof ACTIVITY_MESSAGES | null>(null);

  const { name, color, icon } = (activity && activities.get(activity.id)) ?? defaults;
  const form: ActivityInput = { name, color, icon, ...edits };

  function updateForm(changes: Partial<ActivityInput>) {
    setEdits({ ...edits, ...changes });
    setError(null);
  }

  /** Resolves with the stored activity, or sets `error` and resolves with null. */
  async function storeForm(): Promise<Activity | null> {
    const result = await (activity ? updateActivity(app, activity.id, form) : createActivity(app, form));
    setError(result.ok ? null : result.error);
    return result.ok ? result.value : null;
  }

  const isDirty = form.name !== name || form.color !== color || form.icon !== icon;
  return { form, error, isDirty, updateForm, storeForm };
}
