import { type PaintStroke, type RangeEdge } from '../../domain/dragRanges';
import type { TimeRange } from '../../domain/timeRange';
import type { BlockCommand } from './Block';
import type { Drag } from './drag';
import type { GridBlock } from './geometry';

/** A handler that returns a promise resolves true if it stored a change, and reports a refusal itself. */
export interface GridHandlers<Block extends GridBlock> {
  onPaint(activityId: string, stroke: PaintStroke): Promise<boolean>;
  onMove(block: Block, startMin: number): Promise<boolean>;
  onResize(block: Block, edge: RangeEdge, edgeMin: number): Promise<boolean>;
  onPressBlock(block: Block): void;
  /** A tap on an empty cell with no activity selected. `range` is free and starts in that cell. */
  onPressEmpty(range: TimeRange): void;
  onDelete(block: Block): unknown;
}

/** The state of the grid at the time of an interaction. */
export interface GridState<Block extends GridBlock> {
  handlers: GridHandlers<Block>;
  blocks: readonly Block[];
  snapMin: number;
  paintActivityId: string | undefined;
}

export async function applyDrag<Block extends GridBlock>(
  grid: GridState<Block>,
  drag: Drag,
): Promise<boolean> {
  const { target, anchorMin, targetMin } = drag;
  if (target.kind === 'paint') {
    return (
      grid.paintActivityId !== undefined &&
      grid.handlers.onPaint(grid.paintActivityId, { anchorMin, pointerMin: targetMin })
    );
  }
  const block = grid.blocks.find(({ id }) => id === target.origin.id);
  if (!block) {
    return false;
  }
  return target.kind === 'move'
    ? grid.handlers.onMove(block, targetMin)
    : grid.handlers.onResize(block, target.edge, targetMin);
}

export function applyBlockCommand<Block extends GridBlock>(
  grid: GridState<Block>,
  command: BlockCommand,
  blockId: string,
): void {
  const block = grid.blocks.find(({ id }) => id === blockId);
  if (!block) {
    return;
  }
  if (command === 'open') {
    grid.handlers.onPressBlock(block);
  } else if (command === 'delete') {
    grid.handlers.onDelete(block);
  } else {
    grid.handlers.onMove(block, block.startMin + (command === 'moveEarlier' ? -grid.snapMin : grid.snapMin));
  }
}
