import {
  clamp,
  getMovedRange,
  getPaintRange,
  getResizedRange,
  type RangeEdge,
} from '../../domain/dragRanges';
import { addsOverlap, getDurationMin, type TimeRange } from '../../domain/timeRange';
import { toMinute, type BlockFrame, type GridScale } from './geometry';

export type DragTarget =
  | { kind: 'paint' }
  | { kind: 'move'; origin: BlockFrame }
  | { kind: 'resize'; origin: BlockFrame; edge: RangeEdge };

export interface DragRules {
  scale: GridScale;
  snapMin: number;
  /** Every block of the date, including those outside the displayed hours. */
  occupied: readonly (TimeRange & { id: string })[];
}

export interface DragOutcome {
  range: TimeRange;
  /** The argument of the action: the pointer of a stroke, the start of a move, or the edge of a resize. */
  targetMin: number;
  isRefused: boolean;
}

export interface Drag extends DragOutcome {
  target: DragTarget;
  /** `pressed` until the gesture is recognized; `released` while the action is pending. */
  phase: 'pressed' | 'active' | 'released';
  /** The minute under the finger at touch-down. */
  anchorMin: number;
  /** The finger's window position and the scroll offset at touch-down, and the finger's current position. */
  startAbsoluteY: number;
  startScrollY: number;
  absoluteY: number;
  hasMoved: boolean;
}

/** A finger that stays within this distance does not move a block, so a long press leaves it off-grid. */
const MOVE_THRESHOLD = 6;

function getPaintOutcome(rules: DragRules, anchorMin: number, offsetMin: number): DragOutcome {
  'worklet';
  const { hours } = rules.scale;
  const stroke = { anchorMin, pointerMin: clamp(anchorMin + offsetMin, hours.startMin, hours.endMin) };
  const range = getPaintRange(stroke, rules.snapMin, rules.occupied);
  const cellStartMin = Math.floor(anchorMin / rules.snapMin) * rules.snapMin;
  return {
    range: range ?? { startMin: cellStartMin, endMin: cellStartMin + rules.snapMin },
    targetMin: stroke.pointerMin,
    isRefused: range === null,
  };
}

/** Computes the preview with the same functions that the action applies to `targetMin`. */
function getOutcome(rules: DragRules, target: DragTarget, anchorMin: number, offsetMin: number): DragOutcome {
  'worklet';
  if (target.kind === 'paint') {
    return getPaintOutcome(rules, anchorMin, offsetMin);
  }
  const { origin } = target;
  const others = rules.occupied.filter((range) => range.id !== origin.id);
  // A drag stays within the displayed hours, or within the block's extent if that exceeds them.
  const firstMin = Math.min(rules.scale.hours.startMin, origin.startMin);
  const lastMin = Math.max(rules.scale.hours.endMin, origin.endMin);
  if (target.kind === 'move') {
    const lastStartMin = Math.floor((lastMin - getDurationMin(origin)) / rules.snapMin) * rules.snapMin;
    const targetMin = clamp(origin.startMin + offsetMin, firstMin, lastStartMin);
    const range = getMovedRange(origin, targetMin, rules.snapMin);
    return { range, targetMin, isRefused: addsOverlap(range, origin, others) };
  }
  const edgeMin = target.edge === 'start' ? origin.startMin : origin.endMin;
  const targetMin = clamp(edgeMin + offsetMin, firstMin, lastMin);
  return {
    range: getResizedRange(origin, target.edge, targetMin, rules.snapMin, others),
    targetMin,
    isRefused: false,
  };
}

export function createDrag(
  rules: DragRules,
  target: DragTarget,
  y: number,
  absoluteY: number,
  scrollY: number,
): Drag {
  'worklet';
  const { hours } = rules.scale;
  const anchorMin = clamp(toMinute(rules.scale, y), hours.startMin, hours.endMin - 1);
  const outcome =
    target.kind === 'paint'
      ? getPaintOutcome(rules, anchorMin, 0)
      : { range: target.origin, targetMin: target.origin.startMin, isRefused: false };
  return {
    ...outcome,
    target,
    phase: 'pressed',
    anchorMin,
    startAbsoluteY: absoluteY,
    startScrollY: scrollY,
    absoluteY,
    hasMoved: false,
  };
}

export function advanceDrag(rules: DragRules, drag: Drag, absoluteY: number, scrollY: number): Drag {
  'worklet';
  const offsetY = absoluteY - drag.startAbsoluteY + scrollY - drag.startScrollY;
  if (!drag.hasMoved && Math.abs(offsetY) < MOVE_THRESHOLD) {
    return { ...drag, absoluteY };
  }
  const outcome = getOutcome(rules, drag.target, drag.anchorMin, (offsetY * 60) / rules.scale.hourHeight);
  return { ...drag, ...outcome, absoluteY, hasMoved: true };
}

export function isSameRange(first: TimeRange, second: TimeRange): boolean {
  'worklet';
  return first.startMin === second.startMin && first.endMin === second.endMin;
}
