import { useState, type ReactNode } from 'react';

import { compareStrings } from '../../../domain/collections';
import type { DateString } from '../../../domain/dates';
import { FadeInView } from '../../components/FadeInView';

const SLIDE_DISTANCE = 20;
const FILL_STYLE = { flex: 1 };

/** Remounts `children` when `date` changes, and slides them in from the direction of the change. */
export function DateTransition({ date, children }: { date: DateString; children: ReactNode }) {
  const [transition, setTransition] = useState({ date, direction: 0 });
  if (transition.date !== date) {
    setTransition({ date, direction: compareStrings(date, transition.date) });
  }
  return (
    <FadeInView key={date} offsetX={transition.direction * SLIDE_DISTANCE} style={FILL_STYLE}>
      {children}
    </FadeInView>
  );
}
