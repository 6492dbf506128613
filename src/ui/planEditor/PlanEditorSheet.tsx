import type { DateString } from '../../domain/dates';
import type { Plan } from '../../domain/records';
import type { TimeRange } from '../../domain/timeRange';

export type PlanEditorTarget =
  { kind: 'existing'; plan: Plan } | { kind: 'new'; date: DateString; range: TimeRange };

export function PlanEditorSheet(_props: { target: PlanEditorTarget; onClose(): void }) {
  return null;
}
