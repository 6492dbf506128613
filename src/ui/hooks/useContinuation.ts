import { useMemo } from 'react';

import { getContinuation } from '../../database/seriesQueries';
import type { Plan } from '../../domain/records';
import type { OpenedPlan } from '../../domain/series';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';

/** Returns the part after midnight of `plan`, which must be referentially stable. Follows changes from sync. */
export function useContinuation(plan: Plan | null): Plan | null {
  const query = useMemo(
    (): LiveQuery<OpenedPlan | null> | null =>
      plan && {
        load: (database) => getContinuation(database, plan),
        isAffectedBy: ({ origin }) => origin === 'remote',
      },
    [plan],
  );
  const { data } = useLiveQuery(query);
  return plan && data ? data.plan : null;
}
