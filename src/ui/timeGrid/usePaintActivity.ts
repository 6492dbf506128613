import type { Activity } from '../../domain/records';
import { useActivities } from '../hooks/useActivities';
import { useViewState } from '../hooks/useApp';

/** Returns the activity selected in the palette, unless it has since been archived or deleted. */
export function usePaintActivity(): Activity | undefined {
  const activity = useActivities().get(useViewState('selectedActivityId') ?? '');
  return activity && !activity.archived && !activity.deleted ? activity : undefined;
}
