import { resolveActivity, type ActivityIndex } from '../../../domain/activities';
import type { DateSummary } from '../../../domain/dateSummaries';
import { clamp } from '../../../domain/dragRanges';
import { layOutBlocks } from '../../../domain/overlapLayout';
import type { Activity, Plan } from '../../../domain/records';
import { getDurationMin, hasOverlap, type TimeRange } from '../../../domain/timeRange';
import { BLOCK_GAP, toY, type GridScale } from '../../timeGrid/geometry';
import type { Frame, Size } from '../period/canvas/shapes';

export const WEEKDAY_HEIGHT = 17;
export const DAY_NUMBER_HEIGHT = 30;
export const AXIS_WIDTH = 42;

const HEADER_HEIGHT = WEEKDAY_HEIGHT + DAY_NUMBER_HEIGHT + 7;
const FOOTER_HEIGHT = 28;
const COLUMN_GAP = 3;
const MIN_HOUR_HEIGHT = 20;
const MAX_HOUR_HEIGHT = 96;
const MIN_BLOCK_HEIGHT = 2;
/** A shorter block has a narrower gap, so that a run of 5-minute plans is not mostly gaps. */
const MAX_GAP_FRACTION = 0.2;

export interface WeekBlock {
  plan: Plan;
  activity: Activity;
  frame: Frame;
  isOverlapping: boolean;
}

export interface WeekColumn {
  summary: DateSummary;
  /** From the weekday to the total. */
  touchFrame: Frame;
  trackFrame: Frame;
  blocks: WeekBlock[];
  hasEarlierPlans: boolean;
  hasLaterPlans: boolean;
}

export interface WeekLayout {
  size: Size;
  scale: GridScale;
  trackTop: number;
  columns: WeekColumn[];
}

/** Returns the frame of `range` across the whole track, clipped to the displayed hours. */
function getRangeFrame(range: TimeRange, scale: GridScale, track: Frame): Frame {
  const startY = clamp(toY(scale, range.startMin), 0, track.height);
  const extent = clamp(toY(scale, range.endMin), 0, track.height) - startY;
  const gap = Math.min(BLOCK_GAP, extent * MAX_GAP_FRACTION);
  const height = Math.max(extent - gap, MIN_BLOCK_HEIGHT);
  return { ...track, top: track.top + Math.min(startY + gap / 2, track.height - height), height };
}

/** Positions the seven dates of `summaries` so that `hours` fills the available height. */
export function layOutWeek(
  summaries: readonly DateSummary[],
  activities: ActivityIndex,
  hours: TimeRange,
  availableSize: Size,
): WeekLayout {
  const hourCount = getDurationMin(hours) / 60;
  const fittingHeight = Math.floor((availableSize.height - HEADER_HEIGHT - FOOTER_HEIGHT) / hourCount);
  const scale = { hours, hourHeight: clamp(fittingHeight, MIN_HOUR_HEIGHT, MAX_HOUR_HEIGHT) };
  const trackHeight = hourCount * scale.hourHeight;
  const size = { width: availableSize.width, height: HEADER_HEIGHT + trackHeight + FOOTER_HEIGHT };
  const columnWidth = (size.width - AXIS_WIDTH) / 7;

  const columns = summaries.map((summary, dateIndex): WeekColumn => {
    const left = AXIS_WIDTH + dateIndex * columnWidth;
    const trackFrame = {
      left: Math.round(left + COLUMN_GAP / 2),
      top: HEADER_HEIGHT,
      width: Math.round(columnWidth - COLUMN_GAP),
      height: trackHeight,
    };

    const blocks = layOutBlocks(summary.plans)
      .filter(({ block }) => hasOverlap(block, hours))
      .map(({ block: plan, columnIndex, columnCount }) => {
        const step = (trackFrame.width + BLOCK_GAP) / columnCount;
        const frame = {
          ...getRangeFrame(plan, scale, trackFrame),
          left: trackFrame.left + columnIndex * step,
          width: Math.max(step - BLOCK_GAP, 1),
        };
        const activity = resolveActivity(activities, plan.activityId);
        return { plan, activity, frame, isOverlapping: columnCount > 1 };
      });
    return {
      summary,
      touchFrame: { left, top: 0, width: columnWidth, height: size.height },
      trackFrame,
      blocks,
      hasEarlierPlans: summary.plans.some((plan) => plan.startMin < hours.startMin),
      hasLaterPlans: summary.plans.some((plan) => plan.endMin > hours.endMin),
    };
  });
  return { size, scale, trackTop: HEADER_HEIGHT, columns };
}
