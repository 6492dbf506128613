import type { ReactNode } from 'react';

import type { DateString } from '../../domain/dates';
import type { MenuItem } from '../components/MenuButton';

/** Returns the Copy, Save as template and Apply template items, and the sheets that the screen must render for them. */
export function useTemplateMenu(
  _period: 'day' | 'week',
  _date: DateString,
  _hasPlans: boolean,
): { items: MenuItem[]; sheets: ReactNode } {
  return { items: [], sheets: null };
}
