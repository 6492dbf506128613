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
import type { BlockFields, TemplateBlock } from '../domain/records';
import { fail, succeed } from '../domain/result';
import { createTemplateBlock, listDayBlocks, listFittingBlocks } from '../domain/templates';
import { parseNote } from '../domain/text';
import { addsOverlap, isValidTimeRange } from '../domain/timeRange';
import type { AppContext } from './AppContext';
import { createDraft } from './runAction';
import { runProAction } from './runProAction';

export type TemplateDay = Pick<TemplateBlock, 'templateId' | 'dayOffset'>;

/** Returns null if the template has been deleted. */
async function getDayBlocks({ database }: AppContext, day: TemplateDay): Promise<TemplateBlock[] | null> {
  const stored = await getLiveTemplate(database, day.templateId);
  return stored && listDayBlocks(stored.blocks, day.dayOffset);
}

function validateBlock(block: TemplateBlock, previous: TemplateBlock | null, others: TemplateBlock[]) {
  if (!isValidTimeRange(block)) {
    return fail('endNotAfterStart');
  }
  const note = parseNote(block.note);
  if (!note.ok) {
    return note;
  }
  return addsOverlap(block, previous, others) ? fail('overlap') : succeed({ ...block, note: note.value });
}

/** `getFields` receives the day's blocks and returns null if they leave no free range. */
function insertBlock(
  context: AppContext,
  day: TemplateDay,
  getFields: (dayBlocks: TemplateBlock[]) => BlockFields | null,
) {
  return runProAction(context, async () => {
    const dayBlocks = await getDayBlocks(context, day);
    if (!dayBlocks) {
      return fail('templateNotFound');
    }
    const fields = getFields(dayBlocks);
    if (!fields) {
      return fail('overlap');
    }
    const block = createTemplateBlock(context.services.createId(), day.templateId, { ...fields, ...day });
    const validated = validateBlock(block, null, dayBlocks);
    return validated.ok ? createDraft([validated.value], validated.value) : validated;
  });
}

export function addTemplateBlock(context: AppContext, day: TemplateDay, fields: BlockFields) {
  return insertBlock(context, day, () => fields);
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
  getChanges: (block: TemplateBlock, others: TemplateBlock[]) => Partial<BlockFields> | { deleted: true },
) {
  return runProAction(context, async () => {
    const block = await getRecord(context.database, 'templateBlock', blockId);
    const dayBlocks = block && !block.deleted ? await getDayBlocks(context, block) : null;
    if (!block || !dayBlocks) {
      return fail('blockNotFound');
    }
    const others = dayBlocks.filter((other) => other.id !== blockId);
    const validated = validateBlock({ ...block, ...getChanges(block, others) }, block, others);
    return validated.ok ? createDraft([validated.value], validated.value) : validated;
  });
}

export function updateTemplateBlock(context: AppContext, blockId: string, fields: BlockFields) {
  return changeBlock(context, blockId, () => fields);
}

export function moveTemplateBlock(context: AppContext, blockId: string, startMin: number) {
  const { snap } = context.stores.settings.getState();
  return changeBlock(context, blockId, (block) => getMovedRange(block, startMin, snap));
}

export function resizeTemplateBlock(context: AppContext, blockId: string, edge: RangeEdge, edgeMin: number) {
  const { snap } = context.stores.settings.getState();
  return changeBlock(context, blockId, (block, others) =>
    getResizedRange(block, edge, edgeMin, snap, others),
  );
}

export function deleteTemplateBlock(context: AppContext, blockId: string) {
  return changeBlock(context, blockId, () => ({ deleted: true }));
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
      listFittingBlocks(sourceBlocks, listDayBlocks(stored.blocks, dayOffset)).map((block) =>
        createTemplateBlock(context.services.createId(), day.templateId, { ...block, dayOffset }),
      ),
    );
    const skippedCount = sourceBlocks.length * weekdays.length - copies.length;
    return createDraft(copies, { addedCount: copies.length, skippedCount });
  });
}
