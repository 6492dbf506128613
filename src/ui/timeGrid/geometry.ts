import { layOutBlocks } from '../../domain/overlapLayout';
import type { BlockFields } from '../../domain/records';
import { hasOverlap, type TimeRange } from '../../domain/timeRange';

/** A plan or a template block. */
export interface GridBlock extends BlockFields {
  id: string;
  seriesId?: string | null;
}

export interface GridScale {
  /** The displayed part of the day, on whole hours. */
  hours: TimeRange;
  hourHeight: number;
}

/** The position of a block, in points from the top of the grid. Worklets capture it, so it holds no text. */
export interface BlockFrame extends TimeRange {
  id: string;
  top: number;
  height: number;
  columnIndex: number;
  columnCount: number;
}

export const AXIS_WIDTH = 58;
export const TRAILING_PADDING = 16;
export const BLOCK_GAP = 2;
export const BLOCK_RADIUS = 10;
/** A block below this height has no text, and its touch area extends by `SHORT_BLOCK_HIT_SLOP`. */
export const MIN_LABELED_HEIGHT = 13;
const SHORT_BLOCK_HIT_SLOP = 6;

/** Covers the grid beside the time axis. */
export const LAYER_STYLE = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: AXIS_WIDTH,
  right: TRAILING_PADDING,
} as const;

const MIN_BLOCK_HEIGHT = 3;

export function toY(scale: GridScale, minute: number): number {
  'worklet';
  return ((minute - scale.hours.startMin) * scale.hourHeight) / 60;
}

export function toMinute(scale: GridScale, y: number): number {
  'worklet';
  return scale.hours.startMin + (y * 60) / scale.hourHeight;
}

/** Returns the vertical extent of `range`, clipped to the displayed hours and inset by the block gap. */
export function getRangeExtent(scale: GridScale, range: TimeRange): { top: number; height: number } {
  'worklet';
  const top = toY(scale, Math.max(range.startMin, scale.hours.startMin)) + BLOCK_GAP / 2;
  const bottom = toY(scale, Math.min(range.endMin, scale.hours.endMin)) - BLOCK_GAP / 2;
  return { top, height: Math.max(bottom - top, MIN_BLOCK_HEIGHT) };
}

/** Returns the frames of the displayed blocks. A block yields the space that a very short predecessor needs. */
export function listBlockFrames(blocks: readonly GridBlock[], scale: GridScale): BlockFrame[] {
  const columnBottoms: number[] = [];
  return layOutBlocks(blocks)
    .filter(({ block }) => hasOverlap(block, scale.hours))
    .map(({ block, columnIndex, columnCount }) => {
      const extent = getRangeExtent(scale, block);
      const top = Math.max(extent.top, (columnBottoms[columnIndex] ?? 0) + 0.5);
      const height = Math.max(extent.top + extent.height - top, MIN_BLOCK_HEIGHT);
      columnBottoms[columnIndex] = top + height;
      return {
        id: block.id,
        startMin: block.startMin,
        endMin: block.endMin,
        top,
        height,
        columnIndex,
        columnCount,
      };
    });
}

/** Returns the minutes of the grid lines, without those beneath a block or on its edges. */
export function listLineMinutes(hours: TimeRange, snapMin: number, frames: readonly BlockFrame[]): number[] {
  const fullWidthFrames = frames.filter((frame) => frame.columnCount === 1);
  const minutes = [];
  for (let minute = hours.startMin; minute <= hours.endMin; minute += snapMin) {
    if (!fullWidthFrames.some(({ startMin, endMin }) => startMin <= minute && minute <= endMin)) {
      minutes.push(minute);
    }
  }
  return minutes;
}

/** Returns the frame at `y` and at `xFraction` of the width, or else a short frame whose slop area is there. */
export function findFrameAt(
  frames: readonly BlockFrame[],
  xFraction: number,
  y: number,
): BlockFrame | undefined {
  'worklet';
  const columnFrames = frames.filter(
    (frame) => frame.columnCount === 1 || Math.floor(xFraction * frame.columnCount) === frame.columnIndex,
  );
  const isWithin = (frame: BlockFrame, slop: number) =>
    y >= frame.top - slop && y <= frame.top + frame.height + slop;
  return (
    columnFrames.find((frame) => isWithin(frame, 0)) ??
    columnFrames.find((frame) => frame.height < MIN_LABELED_HEIGHT && isWithin(frame, SHORT_BLOCK_HIT_SLOP))
  );
}

export function getColumnStyle({ columnIndex, columnCount }: BlockFrame) {
  return {
    left: `${(100 * columnIndex) / columnCount}%`,
    right: `${(100 * (columnCount - columnIndex - 1)) / columnCount}%`,
    marginLeft: columnIndex > 0 ? BLOCK_GAP : 0,
  } as const;
}
