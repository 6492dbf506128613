import type { DateString } from '../../domain/dates';

export function RunningLateSheet(_props: { date: DateString; firstPlanId?: string; onClose(): void }) {
  return null;
}
