import type { DateString } from '../../../domain/dates';
import type { DateSummary } from '../../../domain/dateSummaries';
import { clamp } from '../../../domain/dragRanges';
import type { Activity } from '../../../domain/records';
import type { Frame, Size } from '../period/canvas/shapes';

export const WEEKDAY_ROW_HEIGHT = 22;
export const DAY_NUMBER_HEIGHT = 30;
const TOTAL_HEIGHT = 21;

const CELL_GAP = 4;
const MIN_ROW_HEIGHT = 76;
const MAX_ROW_ASPECT_RATIO = 2.8;
const STRIP_INSET_RATIO = 0.1;

export interface MonthCell {
  date: DateString;
  /** The card together with its share of the gaps. */
  touchFrame: Frame;
  cardFrame: Frame;
  stripFrame: Frame;
}

/** Positions the dates of `rows`, the result of `listMonthRows`. Edges are whole points, so they are sharp. */
export function layOutMonth(
  rows: readonly (DateString | null)[][],
  availableSize: Size,
): { size: Size; cells: MonthCell[] } {
  const columnWidth = availableSize.width / 7;
  const fittingHeight = (availableSize.height - WEEKDAY_ROW_HEIGHT) / rows.length;
  const rowHeight = Math.floor(clamp(fittingHeight, MIN_ROW_HEIGHT, columnWidth * MAX_ROW_ASPECT_RATIO));
  const cardWidth = Math.round(columnWidth - CELL_GAP);
  const cardHeight = rowHeight - CELL_GAP;
  const stripInset = Math.round(cardWidth * STRIP_INSET_RATIO);

  function createCell(date: DateString, rowIndex: number, columnIndex: number): MonthCell {
    const left = Math.round(columnIndex * columnWidth + CELL_GAP / 2);
    const top = WEEKDAY_ROW_HEIGHT + rowIndex * rowHeight;
    return {
      date,
      touchFrame: { left: left - CELL_GAP / 2, top, width: cardWidth + CELL_GAP, height: cardHeight },
      cardFrame: { left, top, width: cardWidth, height: cardHeight },
      stripFrame: {
        left: left + stripInset,
        top: top + DAY_NUMBER_HEIGHT,
        width: cardWidth - 2 * stripInset,
        height: cardHeight - DAY_NUMBER_HEIGHT - TOTAL_HEIGHT,
      },
    };
  }

  return {
    size: { width: availableSize.width, height: WEEKDAY_ROW_HEIGHT + rows.length * rowHeight },
    cells: rows.flatMap((row, rowIndex) =>
      row.flatMap((date, columnIndex) => (date === null ? [] : createCell(date, rowIndex, columnIndex))),
    ),
  };
}

/** Divides `stripFrame` from top to bottom in proportion to each activity's minutes. */
export function layOutStrip(
  { totals, totalMin }: DateSummary,
  { left, top, width, height }: Frame,
): { activity: Activity; frame: Frame }[] {
  let elapsedMin = 0;
  return totals.map(({ activity, durationMin }) => {
    const startOffset = Math.round((elapsedMin / totalMin) * height);
    elapsedMin += durationMin;
    const endOffset = Math.round((elapsedMin / totalMin) * height);
    return { activity, frame: { left, top: top + startOffset, width, height: endOffset - startOffset } };
  });
}
