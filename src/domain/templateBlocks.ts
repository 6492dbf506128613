import { indexById } from './collections';
import { toWeekday } from './dates';
import { getContinuationNote } from './planInput';
import { pickBlockFields, type BlockFields, type TemplateBlock } from './records';
import type { JoinedBlock, LayoutBlock, TemplateKind } from './templates';
import { MINUTES_PER_DAY } from './timeRange';

/** The derived id is the only link between a block and the record of its continuation. */
function getContinuationId(blockId: string): string {
  return `${blockId}_next`;
}

export function createTemplateBlock(id: string, templateId: string, block: LayoutBlock): TemplateBlock {
  return {
    type: 'templateBlock',
    id,
    templateId,
    dayOffset: block.dayOffset,
    ...pickBlockFields(block),
    updatedAt: 0,
    deleted: false,
  };
}

/** Returns the record of `block`, followed by that of its continuation if it has one. */
export function createBlockRecords(id: string, templateId: string, block: LayoutBlock): TemplateBlock[] {
  const record = createTemplateBlock(id, templateId, block);
  if (!block.continuation) {
    return [record];
  }
  const continuation = { ...block.continuation, dayOffset: toWeekday(block.dayOffset + 1) };
  return [record, createTemplateBlock(getContinuationId(id), templateId, continuation)];
}

/**
 * Attaches each continuation among one template's live `records` to its block. A sync merge can leave one
 * that no longer continues its block: it is then a block of its own weekday, and absent from a day template.
 */
export function joinContinuations(kind: TemplateKind, records: readonly TemplateBlock[]): JoinedBlock[] {
  const recordById = indexById(records);
  const blocks = records.map((block): JoinedBlock => {
    const next = recordById.get(getContinuationId(block.id));
    const isContinued =
      block.endMin === MINUTES_PER_DAY && next?.startMin === 0 && next.activityId === block.activityId;
    return isContinued ? { ...block, continuation: next } : block;
  });
  const continuationIds = new Set(blocks.map(({ continuation }) => continuation?.id));
  return blocks.filter(
    ({ id, dayOffset }) => !continuationIds.has(id) && (kind === 'week' || dayOffset === 0),
  );
}

/** A block's fields, and the end of its continuation; null if it has none. */
export interface BlockRevision {
  fields: BlockFields;
  continuationEndMin: number | null;
}

/** Returns the revision that sets `fields`. The continuation remains as long as the block ends at 24:00. */
export function toBlockRevision(block: JoinedBlock, fields: BlockFields): BlockRevision {
  const continuation = fields.endMin === MINUTES_PER_DAY ? block.continuation : undefined;
  return { fields, continuationEndMin: continuation?.endMin ?? null };
}

/** Returns the revision that starts `block` at `startMin` and keeps its duration, including the continuation. */
export function toMoveRevision(block: JoinedBlock, startMin: number): BlockRevision {
  const endMin = block.endMin + (block.continuation?.endMin ?? 0) + startMin - block.startMin;
  return {
    fields: { ...pickBlockFields(block), startMin, endMin: Math.min(endMin, MINUTES_PER_DAY) },
    continuationEndMin: endMin > MINUTES_PER_DAY ? endMin - MINUTES_PER_DAY : null,
  };
}

export function reviseBlock(block: JoinedBlock, { fields, continuationEndMin }: BlockRevision): LayoutBlock {
  const { dayOffset, continuation: previous } = block;
  if (continuationEndMin === null) {
    return { ...pickBlockFields(fields), dayOffset };
  }
  const continuation = {
    activityId: fields.activityId,
    startMin: 0,
    endMin: continuationEndMin,
    note: previous ? getContinuationNote(block, previous, fields.note) : fields.note,
    notify: previous?.notify ?? false,
  };
  return { ...pickBlockFields(fields), dayOffset, continuation };
}

/** Returns the records that replace `block` with `revisedBlock`. */
export function listRevisionRecords(block: JoinedBlock, revisedBlock: LayoutBlock): TemplateBlock[] {
  const records = createBlockRecords(block.id, block.templateId, revisedBlock);
  return block.continuation && !revisedBlock.continuation
    ? [...records, { ...block.continuation, deleted: true }]
    : records;
}
