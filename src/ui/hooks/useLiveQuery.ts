import { useEffect, useState } from 'react';

import { subscribeToChanges, type Database, type DatabaseChange } from '../../database/database';
import { useApp } from './useApp';

export interface LiveQuery<Data> {
  load(database: Database): Promise<Data>;
  isAffectedBy(change: DatabaseChange): boolean;
}

export interface QueryState<Data> {
  /** Null until the first result. When `query` changes, the previous result stays until the next one arrives. */
  data: Data | null;
  hasFailed: boolean;
  retry(): void;
}

/**
 * Loads `query`, which must be referentially stable, and reloads it after each change that affects it.
 * Changes during a load share one reload. A null `query` does no work.
 */
export function useLiveQuery<Data>(query: LiveQuery<Data> | null): QueryState<Data> {
  const { database } = useApp();
  const [result, setResult] = useState<{ data: Data | null; hasFailed: boolean }>({
    data: null,
    hasFailed: false,
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!query) {
      return undefined;
    }
    const { load, isAffectedBy } = query;
    let isSubscribed = true;
    let isLoading = false;
    let isOutdated = false;

    async function reload() {
      isOutdated = true;
      if (isLoading) {
        return;
      }
      isLoading = true;
      while (isOutdated && isSubscribed) {
        isOutdated = false;
        const nextResult = await load(database).then(
          (data) => ({ data, hasFailed: false }),
          (error: unknown) => {
            console.warn('Database query failed', error);
            return { data: null, hasFailed: true };
          },
        );
        if (isSubscribed) {
          setResult(nextResult);
        }
      }
      isLoading = false;
    }

    reload();
    const unsubscribe = subscribeToChanges(database, (change) => isAffectedBy(change) && reload());
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [database, query, attemptCount]);

  return { ...result, retry: () => setAttemptCount((count) => count + 1) };
}
