import { groupBy } from './collections';
import { getWeekday, type DateString, type Weekday } from './dates';
import { pickBlockFields, type BlockFields, type Plan, type Template, type TemplateBlock } from './records';
import { hasOverlap, type TimeRange } from './timeRange';

export type TemplateKind = Template['kind'];

/** A block that belongs to a day of a layout instead of a date. */
export type LayoutBlock = BlockFields & Pick<TemplateBlock, 'dayOffset'>;

/** A day or a week without dates: the content of a template, or of a day or week that is being copied. */
export interface Layout {
  kind: TemplateKind;
  blocks: readonly LayoutBlock[];
}

export type LayoutSource =
  | { type: 'template'; templateId: string }
  | { type: 'period'; kind: TemplateKind; date: DateString }
  | { type: 'empty'; kind: TemplateKind };

/** A live template with its live blocks, ordered by start. */
export interface TemplateWithBlocks extends Template {
  blocks: readonly TemplateBlock[];
}

export interface Placement {
  /** The blocks that fit, each with its date. */
  placedBlocks: { date: DateString; block: LayoutBlock }[];
  skippedCount: number;
}

/** A week layout is keyed by weekday, so it does not depend on the week start. */
function getDayOffset(kind: TemplateKind, date: DateString): Weekday {
  return kind === 'week' ? getWeekday(date) : 0;
}

export function createLayout(kind: TemplateKind, plans: readonly Plan[]): Layout {
  return {
    kind,
    blocks: plans.map((plan) => ({ ...pickBlockFields(plan), dayOffset: getDayOffset(kind, plan.date) })),
  };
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

export function listDayBlocks<Block extends LayoutBlock>(blocks: readonly Block[], dayOffset: Weekday) {
  return blocks.filter((block) => block.dayOffset === dayOffset);
}

/** Returns the `blocks` that overlap neither `occupied` nor an earlier returned block. */
export function listFittingBlocks<Block extends TimeRange>(
  blocks: readonly Block[],
  occupied: readonly TimeRange[],
): Block[] {
  const fittingBlocks: Block[] = [];
  for (const block of blocks) {
    const overlapsBlock = (range: TimeRange) => hasOverlap(range, block);
    if (!occupied.some(overlapsBlock) && !fittingBlocks.some(overlapsBlock)) {
      fittingBlocks.push(block);
    }
  }
  return fittingBlocks;
}

/** Places `layout` on each of `dates`, which must be distinct. A block that overlaps a plan is skipped whole. */
export function placeLayout(layout: Layout, dates: readonly DateString[], plans: readonly Plan[]): Placement {
  const blocksByDay = groupBy(layout.blocks, (block) => block.dayOffset);
  const plansByDate = groupBy(plans, (plan) => plan.date);
  const placement: Placement = { placedBlocks: [], skippedCount: 0 };
  for (const date of dates) {
    const blocks = blocksByDay.get(getDayOffset(layout.kind, date)) ?? [];
    const fittingBlocks = listFittingBlocks(blocks, plansByDate.get(date) ?? []);
    placement.placedBlocks.push(...fittingBlocks.map((block) => ({ date, block })));
    placement.skippedCount += blocks.length - fittingBlocks.length;
  }
  return placement;
}
