import { getRecord } from '../database/reads';
import { getLiveTemplate } from '../database/templateQueries';
import type { Weekday } from '../domain/dates';
import {
  getMovedRange,
  getPaintRange,
  getResizedRange,
  type PaintStroke,
  type RangeEdge,
} from '../domain/dragRanges';
import { parseBlockInput, type BlockInput } from '../domain/planInput';
import type { TemplateBlock } from '../domain/records';
import { fail, succeed } from '../domain/result';
import {
  createBlockRecords,
  listRevisionRecords,
  reviseBlock,
  toBlockRevision,
  toMoveRevision,
  type BlockRevision,
} from '../domain/templateBlocks';
import {
  addsBlockOverlap,
  listDayBlocks,
  splitWeekBlocks,
  type JoinedBlock,
  type LayoutBlock,
} from '../domain/templates';
import type { TimeRange } from '../domain/timeRange';
import type { AppContext } from './AppContext';
import { createDraft } from './runAction';
import { runProAction } from './runProAction';

export type TemplateDay = Pick<TemplateBlock, 'templateId' | 'dayOffset'>;

function getWeekStart({ stores }: AppContext): Weekday {
  return stores.settings.getState().weekStart;
}

/** Returns the blocks of `dayOffset`, and the continuation of the previous weekday's overnight block. */
function listOccupiedRanges(
  context: AppContext,
  blocks: readonly JoinedBlock[],
  dayOffset: Weekday,
): TimeRange[] {
  return listDayBlocks(splitWeekBlocks(blocks, getWeekStart(context)), dayOffset);
}

/** Reads the block with `blockId` and the other blocks of its template. */
async function getOpenedBlock({ database }: AppContext, blockId: string) {
  const record = await getRecord(database, 'templateBlock', blockId);
  const blocks = (record && (await getLiveTemplate(database, record.templateId)))?.blocks ?? [];
  if (blocks.some(({ continuation }) => continuation?.id === blockId)) {
    return fail('blockIsContinuation');
  }
  const block = blocks.find(({ id }) => id === blockId);
  return block
    ? succeed({ block, others: blocks.filter((other) => other !== block) })
    : fail('blockNotFound');
}

/** `getInput` receives the occupied ranges of `day` and returns null if they leave no free range. */
function insertBlock(
  context: AppContext,
  day: TemplateDay,
  getInput: (occupied: TimeRange[]) => BlockInput | null,
) {
  return runProAction(context, async () => {
    const stored = await getLiveTemplate(context.database, day.templateId);
    if (!stored) {
      return fail('templateNotFound');
    }
    const input = getInput(listOccupiedRanges(context, stored.blocks, day.dayOffset));
    const parts = input ? parseBlockInput(input) : fail('overlap');
    if (!parts.ok) {
      return parts;
    }
    const { first, second } = parts.value;
    const block = { ...first, dayOffset: day.dayOffset, continuation: second ?? undefined };
    if (addsBlockOverlap(block, null, stored.blocks, getWeekStart(context))) {
      return fail('overlap');
    }
    const records = createBlockRecords(context.services.createId(), day.templateId, block);
    return createDraft(records, records[0]!);
  });
}

export function addTemplateBlock(context: AppContext, day: TemplateDay, input: BlockInput) {
  return insertBlock(context, day, () => input);
}

export function paintTemplateBlock(
  context: AppContext,
  day: TemplateDay,
  activityId: string,
  stroke: PaintStroke,
) {
  const { snap, notifyByDefault } = context.stores.settings.getState();
  return insertBlock(context, day, (occupied) => {
    const range = getPaintRange(stroke, snap, occupied);
    return range && { ...range, activityId, note: '', notify: notifyByDefault };
  });
}

function changeBlock(
  context: AppContext,
  blockId: string,
  getRevision: (block: JoinedBlock, occupied: TimeRange[]) => BlockRevision,
) {
  return runProAction(context, async () => {
    const opened = await getOpenedBlock(context, blockId);
    if (!opened.ok) {
      return opened;
    }
    const { block, others } = opened.value;
    const revision = getRevision(block, listOccupiedRanges(context, others, block.dayOffset));
    const revisedBlock = reviseBlock(block, revision);
    if (addsBlockOverlap(revisedBlock, block, others, getWeekStart(context))) {
      return fail('overlap');
    }
    const records = listRevisionRecords(block, revisedBlock);
    return createDraft(records, records[0]!);
  });
}

export async function updateTemplateBlock(context: AppContext, blockId: string, input: BlockInput) {
  const parts = parseBlockInput(input);
  if (!parts.ok) {
    return parts;
  }
  const { first, second } = parts.value;
  return changeBlock(context, blockId, (block) =>
    second ? { fields: first, continuationEndMin: second.endMin } : toBlockRevision(block, first),
  );
}

export function moveTemplateBlock(context: AppContext, blockId: string, startMin: number) {
  const { snap } = context.stores.settings.getState();
  return changeBlock(context, blockId, (block) =>
    toMoveRevision(block, getMovedRange(block, startMin, snap).startMin),
  );
}

export function resizeTemplateBlock(context: AppContext, blockId: string, edge: RangeEdge, edgeMin: number) {
  const { snap } = context.stores.settings.getState();
  return changeBlock(context, blockId, (block, occupied) =>
    toBlockRevision(block, { ...block, ...getResizedRange(block, edge, edgeMin, snap, occupied) }),
  );
}

/** Deletes the part after midnight, so that the block ends at 24:00. */
export function deleteBlockContinuation(context: AppContext, blockId: string) {
  return changeBlock(context, blockId, (block) => ({ fields: block, continuationEndMin: null }));
}

export function deleteTemplateBlock(context: AppContext, blockId: string) {
  return runProAction(context, async () => {
    const opened = await getOpenedBlock(context, blockId);
    if (!opened.ok) {
      return opened;
    }
    const { continuation, ...record } = opened.value.block;
    const records = continuation ? [record, continuation] : [record];
    return createDraft(records.map((block) => ({ ...block, deleted: true })));
  });
}

/** Copies the blocks of one day of a week template into the free time of `weekdays`. */
export function copyTemplateDay(context: AppContext, day: TemplateDay, weekdays: readonly Weekday[]) {
  return runProAction(context, async () => {
    const stored = await getLiveTemplate(context.database, day.templateId);
    if (!stored) {
      return fail('templateNotFound');
    }
    const sourceBlocks = listDayBlocks(stored.blocks, day.dayOffset);
    const copies: LayoutBlock[] = [];
    for (const copy of weekdays.flatMap((dayOffset) =>
      sourceBlocks.map((block) => ({ ...block, dayOffset })),
    )) {
      if (!addsBlockOverlap(copy, null, [...stored.blocks, ...copies], getWeekStart(context))) {
        copies.push(copy);
      }
    }
    const records = copies.flatMap((block) =>
      createBlockRecords(context.services.createId(), day.templateId, block),
    );
    const skippedCount = sourceBlocks.length * weekdays.length - copies.length;
    return createDraft(records, { addedCount: copies.length, skippedCount });
  });
}
