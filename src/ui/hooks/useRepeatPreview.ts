import { useMemo } from 'react';

import {
  getRepeatPreview,
  type RepeatPreview,
  type RepeatPreviewRequest,
} from '../../database/repeatPreview';
import { useSetting, useTime } from './useApp';
import { useLiveQuery, type LiveQuery, type QueryState } from './useLiveQuery';

/** Each field of the request must be referentially stable. */
export function useRepeatPreview({
  opened,
  fields,
  repeat,
}: Omit<RepeatPreviewRequest, 'weekStart' | 'today'>): QueryState<RepeatPreview> {
  const weekStart = useSetting('weekStart');
  const today = useTime('today');
  const query = useMemo(
    (): LiveQuery<RepeatPreview> => ({
      load: (database) => getRepeatPreview(database, { opened, fields, repeat, weekStart, today }),
      isAffectedBy: ({ changes }) =>
        changes.some(({ after }) => after.type === 'plan' || after.type === 'series'),
    }),
    [opened, fields, repeat, weekStart, today],
  );
  return useLiveQuery(query);
}
