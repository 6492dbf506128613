import { useMemo } from 'react';

import { affectsTemplates, getLayout, getTemplates } from '../../database/templateQueries';
import type { Layout, LayoutSource, TemplateWithBlocks } from '../../domain/templates';
import { useSetting } from './useApp';
import { useLiveQuery, type LiveQuery, type QueryState } from './useLiveQuery';

const TEMPLATES_QUERY = { load: getTemplates, isAffectedBy: affectsTemplates };

export function useTemplates(): QueryState<TemplateWithBlocks[]> {
  return useLiveQuery(TEMPLATES_QUERY);
}

/** `source` must be referentially stable. The data is null while it loads, and if the template was deleted. */
export function useSourceLayout(source: LayoutSource): QueryState<Layout | null> {
  const weekStart = useSetting('weekStart');
  const query = useMemo(
    (): LiveQuery<Layout | null> => ({
      load: (database) => getLayout(database, source, weekStart),
      isAffectedBy: () => true,
    }),
    [source, weekStart],
  );
  return useLiveQuery(query);
}
