import { useMemo } from 'react';

import { getContinuation, getOpenedPlan } from '../../database/seriesQueries';
import { hasEqualBlockFields } from '../../domain/planInput';
import type { Plan } from '../../domain/records';
import { getRepeat, isEqualRepeat, type OpenedPlan } from '../../domain/series';
import { useApp } from './useApp';
import { useLiveQuery, type LiveQuery, type QueryState } from './useLiveQuery';

export interface WatchedPlan {
  /** After a deletion, the last version, as a plan that does not repeat. */
  opened: OpenedPlan;
  /** What sync has done to the plan since the first load. */
  remoteChange: 'changed' | 'deleted' | null;
}

function isEqualOpenedPlan(first: OpenedPlan, second: OpenedPlan): boolean {
  return (
    first.plan.date === second.plan.date &&
    hasEqualBlockFields(first.plan, second.plan) &&
    isEqualRepeat(first.series && getRepeat(first.series), second.series && getRepeat(second.series))
  );
}

function createWatchQuery(plan: Plan): LiveQuery<WatchedPlan> {
  let initial: OpenedPlan | null = null;
  let lastPlan = plan;
  return {
    async load(database) {
      const opened = await getOpenedPlan(database, plan.id);
      if (!opened) {
        return { opened: { plan: lastPlan, series: null }, remoteChange: 'deleted' };
      }
      initial ??= opened;
      lastPlan = opened.plan;
      return { opened, remoteChange: isEqualOpenedPlan(initial, opened) ? null : 'changed' };
    },
    // A local change is the editor's own, and the editor closes after it.
    isAffectedBy: ({ origin, changes }) => origin === 'remote' && changes.length > 0,
  };
}

/** Loads `plan`, which must be referentially stable, with its series, and follows changes from sync. */
export function useOpenedPlan(plan: Plan | null): QueryState<WatchedPlan> {
  return useLiveQuery(useMemo(() => plan && createWatchQuery(plan), [plan]));
}

/** Returns the function that reads what deleting `planId` can extend to. It resolves null if the plan is gone. */
export function useDeletionTargets() {
  const { database } = useApp();
  return async (planId: string) => {
    const opened = await getOpenedPlan(database, planId);
    return opened && { ...opened, continuation: await getContinuation(database, opened.plan) };
  };
}
