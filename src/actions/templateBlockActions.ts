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
import { fail } from '../domain/result';
import {
  createBlockRecords,
  reviseBlock,
  toBlockRevision,
  toMoveRevision,
  type BlockRevision,
} from '../domain/templateBlocks';
import { listDayBlocks, listFittingBlocks, type JoinedBlock } from '../domain/templates';
import { addsOverlap } from '../domain/timeRange';
import type { AppContext } from './AppContext';
import { createDraft } from './runAction';
import { runProAction } from './runProAction';

export type TemplateDay = Pick<TemplateBlock, 'templateId' | 'dayOffset'>;

/** Returns null if the template has been deleted. */
async function getDayBlocks({ database }: AppContext, day: TemplateDay): Promise<JoinedBlock[] | null> {
  const stored = await getLiveTemplate(database, day.templateId);
  return stored && listDayBlocks(stored.blocks, day.dayOffset);
}

/** Returns the block with `blockId` and the other blocks of its day, or null if it or its template was deleted. */
async function getOpenedBlock(context: AppContext, blockId: string) {
  const record = await getRecord(context.database, 'templateBlock', blockId);
  const dayBlocks = (record && (await getDayBlocks(context, record))) ?? [];
  const block = dayBlocks.find(({ id }) => id === blockId);
  return block ? { block, others: dayBlocks.filter((other) => other !== block) } : null;
}

/** `getInput` receives the day's blocks and returns null if they leave no free range. */
function insertBlock(
  context: AppContext,
  day: TemplateDay,
  getInput: (dayBlocks: TemplateBlock[]) => BlockInput | null,
) {
  return runProAction(context, async () => {
    const dayBlocks = await getDayBlocks(context, day);
    if (!dayBlocks) {
      return fail('templateNotFound');
    }
    const input = getInput(dayBlocks);
    const parts = input ? parseBlockInput(input) : fail('overlap');
    if (!parts.ok) {
      return parts;
    }
    const { first, second } = parts.value;
    if (addsOverlap(first, null, dayBlocks)) {
      return fail('overlap');
    }
    const block = { ...first, dayOffset: day.dayOffset, continuation: second ?? undefined };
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
  return insertBlock(context, day, (dayBlocks) => {
    const range = getPaintRange(stroke, snap, dayBlocks);
    return range && { ...range, activityId, note: '', notify: notifyByDefault };
  });
}

function changeBlock(
  context: AppContext,
  blockId: string,
  getRevision: (block: JoinedBlock, others: TemplateBlock[]) => BlockRevision,
) {
  return runProAction(context, async () => {
    const opened = await getOpenedBlock(context, blockId);
    if (!opened) {
      return fail('blockNotFound');
    }
    const { block, others } = opened;
    const revision = getRevision(block, others);
    if (addsOverlap(revision.fields, block, others)) {
      return fail('overlap');
    }
    const records = reviseBlock(block, revision);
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
  return changeBlock(context, blockId, (block, others) =>
    toBlockRevision(block, { ...block, ...getResizedRange(block, edge, edgeMin, snap, others) }),
  );
}

/** Deletes the part after midnight, so that the block ends at 24:00. */
export function deleteBlockContinuation(context: AppContext, blockId: string) {
  return changeBlock(context, blockId, (block) => ({ fields: block, continuationEndMin: null }));
}

export function deleteTemplateBlock(context: AppContext, blockId: string) {
  return runProAction(context, async () => {
    const opened = await getOpenedBlock(context, blockId);
    if (!opened) {
      return fail('blockNotFound');
    }
    const { continuation, ...record } = opened.block;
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
    const copies = weekdays.flatMap((dayOffset) =>
      listFittingBlocks(sourceBlocks, listDayBlocks(stored.blocks, dayOffset)).map((block) => ({
        ...block,
        dayOffset,
      })),
    );
    const records = copies.flatMap((block) =>
      createBlockRecords(context.services.createId(), day.templateId, block),
    );
    const skippedCount = sourceBlocks.length * weekdays.length - copies.length;
    return createDraft(records, { addedCount: copies.length, skippedCount });
  });
}
