import * as v from 'valibot';

import { DATABASE_STATUSES } from './BrowserDatabaseFile';
import { PREVIEW_SYNC_STATUSES } from './createPreviewSyncStore';

const parametersSchema = v.partial(
  v.object({
    fixture: v.picklist(['sample', 'large', 'stress']),
    now: v.pipe(v.string(), v.isoDateTime()),
    hourCycle: v.picklist(['12', '24']),
    pro: v.picklist(['0', '1', 'restorable']),
    purchaseResult: v.picklist(['success', 'cancelled', 'pending', 'refused', 'unavailable']),
    syncStatus: v.picklist(PREVIEW_SYNC_STATUSES),
    notificationPermission: v.picklist(['granted', 'denied']),
    database: v.picklist(DATABASE_STATUSES),
    link: v.string(),
    fontScale: v.pipe(v.string(), v.toNumber()),
    settings: v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown())),
  }),
);

export type PreviewParameters = v.InferOutput<typeof parametersSchema>;

export function parsePreviewParameters(search: string): PreviewParameters {
  const result = v.safeParse(parametersSchema, Object.fromEntries(new URLSearchParams(search)));
  if (!result.success) {
    throw new Error(`Invalid URL parameter\n${v.summarize(result.issues)}`);
  }
  return result.output;
}
