import { groupBy } from './collections';
import {
  addDays,
  getNextDate,
  getWeekday,
  isDateInRange,
  toWeekday,
  type DateRange,
  type DateString,
  type Weekday,
} from './dates';
import { isOvernightPair } from './plans';
import { pickBlockFields, type BlockFields, type Plan, type Template, type TemplateBlock } from './records';
import { addsOverlap, hasOverlap } from './timeRange';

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

interface DatedBlock {
  date: DateString;
  block: BlockFields;
}

export interface Placement {
  placedBlocks: DatedBlock[];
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
 * Returns the layout of `range`, with each overnight plan as one block. `plans` must include the dates before
 * and after `range`. If a plan continues after `range`, the continuation of the date before `range` is omitted.
 */
export function createPeriodLayout(kind: TemplateKind, range: DateRange, plans: readonly Plan[]): Layout {
  const rangePlans = plans.filter(({ date }) => isDateInRange(date, range));
  const findContinuation = (plan: Plan) => plans.find((next) => isOvernightPair(plan, next));
  const continuesAfterRange = rangePlans.some(
    (plan) => plan.date === range.endDate && findContinuation(plan),
  );
  const continuations = new Set((continuesAfterRange ? plans : rangePlans).map(findContinuation));
  const blocks = rangePlans
    .filter((plan) => !continuations.has(plan))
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

/** Returns a week's `blocks`, and each continuation that falls within the week as a block of the next weekday. */
export function splitWeekBlocks<Block extends LayoutBlock>(
  blocks: readonly Block[],
  weekStart: Weekday,
): Block[] {
  return blocks.flatMap((block) => {
    const dayOffset = toWeekday(block.dayOffset + 1);
    return block.continuation && dayOffset !== weekStart
      ? [block, { ...block, ...block.continuation, dayOffset, continuation: undefined }]
      : [block];
  });
}

/**
 * Returns true if either part of `next` adds an overlap with `others`, the other blocks of its layout.
 * `previous` is the version that `next` replaces.
 */
export function addsBlockOverlap(
  next: LayoutBlock,
  previous: LayoutBlock | null,
  others: readonly LayoutBlock[],
  weekStart: Weekday,
): boolean {
  const otherParts = splitWeekBlocks(others, weekStart);
  const previousParts = previous ? splitWeekBlocks([previous], weekStart) : [];
  return splitWeekBlocks([next], weekStart).some((part, index) =>
    addsOverlap(part, previousParts[index] ?? null, listDayBlocks(otherParts, part.dayOffset)),
  );
}

/** Returns `block` on `date`, and its continuation on the next date if both exist. */
function listDatedParts(block: LayoutBlock, date: DateString): DatedBlock[] {
  const nextDate = getNextDate(date);
  const first = { date, block };
  return block.continuation && nextDate ? [first, { date: nextDate, block: block.continuation }] : [first];
}

function isSameBlock(first: BlockFields, second: BlockFields): boolean {
  return (
    first.activityId === second.activityId &&
    first.startMin === second.startMin &&
    first.endMin === second.endMin
  );
}

/**
 * Places `layout` on each of `dates`, which must be distinct and ascending. If either part of an overnight
 * block overlaps a plan, both are skipped, unless that plan is the same as the part.
 */
export function computePlacement(
  layout: Layout,
  dates: readonly DateString[],
  plans: readonly Plan[],
): Placement {
  const blocksByDay = groupBy(layout.blocks, (block) => block.dayOffset);
  const occupiedByDate: Map<DateString, readonly BlockFields[]> = groupBy(plans, (plan) => plan.date);
  const getOccupied = (date: DateString) => occupiedByDate.get(date) ?? [];
  const isMissing = ({ date, block }: DatedBlock) =>
    !getOccupied(date).some((other) => isSameBlock(other, block));
  const isFree = ({ date, block }: DatedBlock) =>
    !getOccupied(date).some((other) => hasOverlap(other, block));
  const placement: Placement = { placedBlocks: [], skippedCount: 0 };

  for (const date of dates) {
    for (const block of blocksByDay.get(getDayOffset(layout.kind, date)) ?? []) {
      const missingParts = listDatedParts(block, date).filter(isMissing);
      const placedParts = missingParts.every(isFree) ? missingParts : [];
      for (const part of placedParts) {
        occupiedByDate.set(part.date, [...getOccupied(part.date), part.block]);
      }
      placement.placedBlocks.push(...placedParts);
      placement.skippedCount += listBlockParts([block]).length - placedParts.length;
    }
  }
  return placement;
}
