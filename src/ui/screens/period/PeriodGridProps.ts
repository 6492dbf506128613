import type { DateRange, DateString } from '../../../domain/dates';
import type { Plan } from '../../../domain/records';
import type { Size } from './canvas/shapes';

export interface PeriodGridProps {
  range: DateRange;
  /** The plans of `range`. */
  plans: readonly Plan[];
  highlightedActivityId: string | null;
  /** The grid fills this width. It exceeds this height only if its content would be too small to read. */
  availableSize: Size;
  onOpen(period: 'day' | 'month', date: DateString): void;
}
