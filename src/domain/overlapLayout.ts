import { compareByStart, type TimeRange } from './timeRange';

export interface LaidOutBlock<Block> {
  block: Block;
  columnIndex: number;
  /** Greater than 1 only for blocks that overlap, which happens after a sync merge. */
  columnCount: number;
}

/** Assigns side-by-side columns to the blocks of one date. Transitively overlapping blocks share a column count. */
export function layOutBlocks<Block extends TimeRange>(blocks: readonly Block[]): LaidOutBlock<Block>[] {
  const layout: LaidOutBlock<Block>[] = [];
  let cluster: LaidOutBlock<Block>[] = [];
  let columnEnds: number[] = [];
  for (const block of [...blocks].sort(compareByStart)) {
    if (columnEnds.every((endMin) => endMin <= block.startMin)) {
      cluster = [];
      columnEnds = [];
    }
    const freeIndex = columnEnds.findIndex((endMin) => endMin <= block.startMin);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = block.endMin;
    const entry = { block, columnIndex, columnCount: 1 };
    layout.push(entry);
    cluster.push(entry);
    for (const member of cluster) {
      member.columnCount = columnEnds.length;
    }
  }
  return layout;
}
