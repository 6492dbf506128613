import type { DateString } from '../../../domain/dates';
import { suggestFreeRange } from '../../../domain/freeRanges';
import type { Plan } from '../../../domain/records';
import { useApp } from '../../hooks/useApp';
import type { PlanEditorTarget } from '../../planEditor/PlanEditorSheet';

const DEFAULT_START_HOUR = 9;

/** Returns the function that proposes a new plan on `date`: the first free time from now, or from the morning. */
export function useNewPlanTarget(): (date: DateString, plans: readonly Plan[]) => PlanEditorTarget {
  const { stores } = useApp();
  return (date, plans) => {
    const { today, nowMin } = stores.time.getState();
    const { snap, visibleStartHour } = stores.settings.getState();
    const fromMin = date === today ? nowMin : Math.max(DEFAULT_START_HOUR, visibleStartHour) * 60;
    const datePlans = plans.filter((plan) => plan.date === date);
    return { kind: 'new', date, range: suggestFreeRange(fromMin, snap, datePlans) };
  };
}
