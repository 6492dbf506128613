import { splitIntoChunks } from '../../../domain/collections';
import { addMonths, type DateString, type Weekday } from '../../../domain/dates';
import { clamp } from '../../../domain/dragRanges';
import { listMonthRows } from '../../../domain/periods';
import type { Frame, Size } from '../period/canvas/shapes';

/** The heading is the touch target that opens the month, and it also separates the rows of months. */
const HEADING_HEIGHT = 44;
const SIDE_INSET = 2;
const MONTH_GAP = 11;
const MIN_CELL_WIDTH = 14.5;
const MIN_LARGE_TEXT_CELL_WIDTH = 22;
const MAX_CELL_ASPECT_RATIO = 1.4;
/** A wider cell may be shorter than it is wide, down to this height. */
const MIN_WIDE_CELL_HEIGHT = 22;
/** An area at least this tall for its width, as on an upright tablet, has two columns. */
const MIN_TALL_ASPECT_RATIO = 2.2;
/** Four columns are used only if their cells are at least this wide. */
const MIN_FOUR_COLUMN_CELL_WIDTH = 22;

export interface YearCell {
  date: DateString;
  day: number;
  /** Adjacent frames touch, so every point between two dates belongs to one of them. */
  frame: Frame;
}

interface MiniMonth {
  startDate: DateString;
  headingFrame: Frame;
  cells: YearCell[];
}

export interface YearLayout {
  size: Size;
  cellWidth: number;
  months: MiniMonth[];
}

function getCellWidth(width: number, columnCount: number): number {
  const cellWidth = (width - 2 * SIDE_INSET - (columnCount - 1) * MONTH_GAP) / columnCount / 7;
  return Math.floor(cellWidth * 2) / 2;
}

function getColumnCount({ width, height }: Size, hasLargeText: boolean): number {
  if (height >= width * MIN_TALL_ASPECT_RATIO) {
    return 2;
  }
  if (getCellWidth(width, 4) >= MIN_FOUR_COLUMN_CELL_WIDTH) {
    return 4;
  }
  return getCellWidth(width, 3) >= (hasLargeText ? MIN_LARGE_TEXT_CELL_WIDTH : MIN_CELL_WIDTH) ? 3 : 2;
}

/** Positions the twelve months from `startDate`. The cell height adapts to fill `availableSize`. */
export function layOutYear(
  startDate: DateString,
  weekStart: Weekday,
  availableSize: Size,
  hasLargeText: boolean,
): YearLayout {
  const { width } = availableSize;
  const columnCount = getColumnCount(availableSize, hasLargeText);
  const cellWidth = getCellWidth(width, columnCount);
  const monthWidth = 7 * cellWidth;
  const columnStep = (width - 2 * SIDE_INSET - monthWidth) / (columnCount - 1);

  const calendars = Array.from({ length: 12 }, (_, monthIndex) => {
    const monthStartDate = addMonths(startDate, monthIndex);
    return { monthStartDate, weeks: listMonthRows(monthStartDate, weekStart) };
  });
  const rows = splitIntoChunks(calendars, columnCount).map((rowCalendars) => ({
    rowCalendars,
    weekCount: Math.max(...rowCalendars.map(({ weeks }) => weeks.length)),
  }));
  const totalWeekCount = rows.reduce((count, row) => count + row.weekCount, 0);
  const fittingHeight = Math.floor((availableSize.height - rows.length * HEADING_HEIGHT) / totalWeekCount);
  const cellHeight = clamp(
    fittingHeight,
    Math.min(cellWidth, MIN_WIDE_CELL_HEIGHT),
    Math.floor(cellWidth * MAX_CELL_ASPECT_RATIO),
  );

  function createMonth({ monthStartDate, weeks }: (typeof calendars)[number], left: number, top: number) {
    const cells: YearCell[] = [];
    weeks.forEach((week, weekIndex) =>
      week.forEach((date, dayIndex) => {
        if (date !== null) {
          const frame = {
            left: left + dayIndex * cellWidth,
            top: top + HEADING_HEIGHT + weekIndex * cellHeight,
            width: cellWidth,
            height: cellHeight,
          };
          cells.push({ date, day: cells.length + 1, frame });
        }
      }),
    );
    const headingFrame = { left, top, width: monthWidth, height: HEADING_HEIGHT };
    return { startDate: monthStartDate, headingFrame, cells };
  }

  const months: MiniMonth[] = [];
  let rowTop = 0;
  for (const { rowCalendars, weekCount } of rows) {
    rowCalendars.forEach((calendar, columnIndex) => {
      months.push(createMonth(calendar, Math.round(SIDE_INSET + columnIndex * columnStep), rowTop));
    });
    rowTop += HEADING_HEIGHT + weekCount * cellHeight;
  }
  // The extra height keeps today's ring inside the canvas in the last row.
  return { size: { width, height: rowTop + SIDE_INSET }, cellWidth, months };
}

/** Returns the cell that contains the point, or null if the point is outside every date. */
export function findYearCell(layout: YearLayout, x: number, y: number): YearCell | null {
  const containsPoint = ({ frame }: YearCell) =>
    x >= frame.left && x < frame.left + frame.width && y >= frame.top && y < frame.top + frame.height;
  return layout.months.flatMap((month) => month.cells).find(containsPoint) ?? null;
}
