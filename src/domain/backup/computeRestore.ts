import { groupBy } from '../collections';
import { isRetracted, type Activity, type AnyRecord, type Template, type TemplateBlock } from '../records';
import { hasOverlap } from '../timeRange';
import { RecordSet } from './RecordSet';
import { restorePlans } from './restorePlans';
import { restoreSeries } from './restoreSeries';

/** The numbers of items that a restore adds. Tombstones are not counted. */
export interface RestoreSummary {
  planCount: number;
  seriesCount: number;
  activityCount: number;
  templateCount: number;
  /** Plans that are not restored because they overlap a current plan. */
  skippedPlanCount: number;
}

export function hasRestoredItems(summary: RestoreSummary): boolean {
  return summary.planCount + summary.seriesCount + summary.activityCount + summary.templateCount > 0;
}

function shouldRestore(record: Activity | Template | TemplateBlock, current: RecordSet): boolean {
  const isDeleted = current.getRecord(record.type, record.id)?.deleted === true;
  return !current.hasRecord(record.id) || (isDeleted && !record.deleted);
}

/** A block that was deleted from a live template is an edit of that template, and stays deleted. */
function restoreTemplateBlocks(
  backup: RecordSet,
  current: RecordSet,
  templates: Template[],
): TemplateBlock[] {
  const restoredTemplateIds = new Set(templates.map(({ id }) => id));
  const liveBlocks = current.listRecords('templateBlock').filter((block) => !block.deleted);
  const liveBlocksByTemplateId = groupBy(liveBlocks, (block) => block.templateId);
  const overlapsCurrentBlock = (block: TemplateBlock) =>
    liveBlocksByTemplateId
      .get(block.templateId)
      ?.some((other) => other.dayOffset === block.dayOffset && hasOverlap(block, other));
  return backup
    .listRecords('templateBlock')
    .filter((block) =>
      restoredTemplateIds.has(block.templateId)
        ? shouldRestore(block, current)
        : !current.hasRecord(block.id),
    )
    .filter((block) => block.deleted || !overlapsCurrentBlock(block));
}

/**
 * Returns the records to store so that everything in the backup that is missing or deleted is restored.
 * A record that is live in `currentRecords` keeps its content. Both inputs include tombstones.
 */
export function computeRestore(
  backupRecords: readonly AnyRecord[],
  currentRecords: readonly AnyRecord[],
): { records: AnyRecord[]; summary: RestoreSummary } {
  const backup = new RecordSet(backupRecords.filter((record) => !isRetracted(record)));
  const current = new RecordSet(currentRecords.filter((record) => !isRetracted(record)));
  const activities = backup.listRecords('activity').filter((record) => shouldRestore(record, current));
  const templates = backup.listRecords('template').filter((record) => shouldRestore(record, current));
  const templateBlocks = restoreTemplateBlocks(backup, current, templates);
  const series = restoreSeries(backup, current);
  const restoredSeries = new RecordSet([...current.listRecords('series'), ...series]);
  const plans = restorePlans(backup, current, restoredSeries);

  const displayedSeriesIds = new Set(restoredSeries.spans.map(({ segment }) => segment.seriesId));
  const seriesIds = series
    .map(({ seriesId }) => seriesId)
    .filter((seriesId) => displayedSeriesIds.has(seriesId));
  return {
    records: [...activities, ...templates, ...templateBlocks, ...series, ...plans.records],
    summary: {
      planCount: plans.restoredCount,
      seriesCount: new Set(seriesIds).size,
      activityCount: activities.filter((activity) => !activity.deleted).length,
      templateCount: templates.filter((template) => !template.deleted).length,
      skippedPlanCount: plans.skippedCount,
    },
  };
}
