import { groupBy } from './collections';
import { addDays, getNextDate, getWeekday, type DateRange, type DateString, type Weekday } from './dates';
import { isContinuation } from './plans';
import { pickBlockFields, type BlockFields, type Plan, type Template, type TemplateBlock } from './records';
import { hasOverlap, type TimeRange } from './timeRange';

export type TemplateKind = Template['kind'];

/** A block that belongs to a day of a layout instead of a date. */
export interface LayoutBlock extends BlockFields, Pick<TemplateBlock, 'dayOffset'> {
  /** The part after midnight of a block that ends at 24:00. It is placed on the date after the block. */
  continuation?: BlockFields;
}

/** A day or a week without dates: the content of a template, or of a day or week that is being copied. */
export interface Layout {
  kind: TemplateKind;
  blocks: readonly LayoutBlock[];
}

export type LayoutSource =
  | { type: 'template'; templateId: string }
  | { type: 'period'; kind: TemplateKind; date: DateString }
  | { type: 'empty'; kind: TemplateKind };

/** A stored block with the record of its continuation. It is a read model and must not be stored. */
export interface JoinedBlock extends TemplateBlock {
  continuation?: TemplateBlock;
}

/** A live template with its live blocks, ordered by start. */
export interface TemplateWithBlocks extends Template {
  blocks: readonly JoinedBlock[];
}

export interface Placement {
  /** The blocks that fit, each with its date. */
  placedBlocks: { date: DateString; block: BlockFields }[];
  skippedCount: number;
}

/** A week layout is keyed by weekday, so it does not depend on the week start. */
function getDayOffset(kind: TemplateKind, date: DateString): Weekday {
  return kind === 'week' ? getWeekday(date) : 0;
}

function toLayoutBlock(kind: TemplateKind, plan: Plan): LayoutBlock {
  return { ...pickBlockFields(plan), dayOffset: getDayOffset(kind, plan.date) };
}

/**
 * Returns the layout of `range`. `plans` must include the dates before and after `range`. If a plan
 * continues after `range`, its continuation is included, and the continuation of the date before `range` is not.
 */
export function createPeriodLayout(kind: TemplateKind, range: DateRange, plans: readonly Plan[]): Layout {
  const rangePlans = plans.filter(({ date }) => date >= range.startDate && date <= range.endDate);
  const plansBefore = plans.filter(({ date }) => date < range.startDate);
  const plansAfter = plans.filter(({ date }) => date > range.endDate);
  const findContinuation = (plan: Plan) => plansAfter.find((next) => isContinuation(next, plan));
  if (!rangePlans.some(findContinuation)) {
    return { kind, blocks: rangePlans.map((plan) => toLayoutBlock(kind, plan)) };
  }
  const blocks = rangePlans
    .filter((plan) => !plansBefore.some((previous) => isContinuation(plan, previous)))
    .map((plan) => ({ ...toLayoutBlock(kind, plan), continuation: findContinuation(plan) }));
  return { kind, blocks };
}

/** Returns the range whose plans `computePlacement` needs: a continuation is on the date after its block. */
export function getPlacementRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate, endDate: addDays(endDate, 1) };
}

export function listDayBlocks<Block extends LayoutBlock>(blocks: readonly Block[], dayOffset: Weekday) {
  return blocks.filter((block) => block.dayOffset === dayOffset);
}

/** Returns `blocks` and their continuations. */
export function listBlockParts(blocks: readonly LayoutBlock[]): BlockFields[] {
  return blocks.flatMap((block) => (block.continuation ? [block, block.continuation] : [block]));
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

/**
 * Places `layout` on each of `dates`, which must be distinct and ascending. A block that overlaps a plan is
 * skipped whole, together with its continuation.
 */
export function computePlacement(
  layout: Layout,
  dates: readonly DateString[],
  plans: readonly Plan[],
): Placement {
  const blocksByDay = groupBy(layout.blocks, (block) => block.dayOffset);
  const occupiedByDate: Map<DateString, readonly TimeRange[]> = groupBy(plans, (plan) => plan.date);
  const placement: Placement = { placedBlocks: [], skippedCount: 0 };

  function insertFreeBlocks<Block extends BlockFields>(date: DateString, blocks: readonly Block[]): Block[] {
    const occupied = occupiedByDate.get(date) ?? [];
    const fittingBlocks = listFittingBlocks(blocks, occupied);
    occupiedByDate.set(date, [...occupied, ...fittingBlocks]);
    placement.placedBlocks.push(...fittingBlocks.map((block) => ({ date, block })));
    placement.skippedCount += blocks.length - fittingBlocks.length;
    return fittingBlocks;
  }

  for (const date of dates) {
    const blocks = blocksByDay.get(getDayOffset(layout.kind, date)) ?? [];
    const nextDate = getNextDate(date);
    for (const { continuation } of insertFreeBlocks(date, blocks)) {
      if (continuation && nextDate) {
        insertFreeBlocks(nextDate, [continuation]);
      } else if (continuation) {
        placement.skippedCount++;
      }
    }
  }
  return placement;
}
