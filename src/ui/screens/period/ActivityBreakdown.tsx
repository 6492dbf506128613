import type { ActivityTotal } from '../../../domain/totals';

export function ActivityBreakdown(_props: { totals: readonly ActivityTotal[] }) {
  return null;
}
