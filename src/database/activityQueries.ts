import { Q } from '@nozbe/watermelondb';

import { compareActivities, type ActivityIndex } from '../domain/activities';
import { indexById } from '../domain/collections';
import type { Database, DatabaseChange } from './database';
import { getSegmentSpans } from './planQueries';
import { getRecords } from './reads';
import { getTemplates } from './templateQueries';

export async function getActivities(database: Database): Promise<ActivityIndex> {
  return indexById((await getRecords(database, 'activity')).sort(compareActivities));
}

export function affectsActivities(change: DatabaseChange): boolean {
  return change.changes.some(({ after }) => after.type === 'activity');
}

/** Returns true if a plan, a series or a template block refers to `activityId`. */
export async function isActivityInUse(database: Database, activityId: string): Promise<boolean> {
  const clauses = [Q.where('activity_id', activityId), Q.where('deleted', false), Q.take(1)];
  const [plans, templates, spans] = await Promise.all([
    getRecords(database, 'plan', Q.or(Q.where('series_id', null), Q.where('is_exception', true)), ...clauses),
    getTemplates(database),
    getSegmentSpans(database),
  ]);
  const isUsedBySeries = spans.some(({ segment }) => segment.activityId === activityId);
  const isUsedByTemplate = templates.some(({ blocks }) =>
    blocks.some((block) => block.activityId === activityId),
  );
  return plans.length > 0 || isUsedByTemplate || isUsedBySeries;
}
