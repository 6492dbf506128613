/**
 * The JSON that the widgets read. Swift and Kotlin declare the same types, and tests compare the
 * declarations. A date is `YYYY-MM-DD` and a color is `#RRGGBB`.
 */
export interface WidgetSnapshot {
  /** A widget ignores a snapshot with an unsupported version. */
  version: number;
  /** Epoch milliseconds. */
  generatedAt: number;
  /** 0 is Sunday. */
  weekStart: number;
  uses24HourClock: boolean;
  /** The colors for the system's light mode. Equal to `darkColors` if the app's appearance is fixed. */
  lightColors: WidgetColors;
  darkColors: WidgetColors;
  /** Consecutive dates that form whole weeks. */
  days: WidgetDay[];
  weeks: WidgetWeek[];
  months: WidgetMonth[];
}

export interface WidgetColors {
  surface: string;
  surfaceMuted: string;
  text: string;
  textMuted: string;
  accent: string;
}

export interface WidgetDay {
  date: string;
  /** "Tue, March 9". */
  title: string;
  /** "9". */
  dayLabel: string;
  /** "T". */
  weekdayLabel: string;
  /** "3.5 h". */
  totalLabel: string;
  /** "March 9, 3.5 h, Deep work 2 h, Reading 1.5 h". */
  accessibilityLabel: string;
  /** The date's total divided by the largest total of its week, 0 to 1. */
  barFraction: number;
  /** One per activity, in display order. */
  segments: WidgetSegment[];
  /** Ordered by start. Two blocks can overlap after a sync merge. */
  blocks: WidgetBlock[];
}

export interface WidgetSegment {
  color: string;
  /** The activity's share of the date's total, 0 to 1. */
  fraction: number;
}

export interface WidgetBlock {
  startMin: number;
  /** Exclusive; at most 1440. */
  endMin: number;
  name: string;
  color: string;
  /** Has a contrast of at least 4.5:1 on `color`. */
  textColor: string;
  /** The activity's lucide icon name. */
  icon: string | null;
  /** "11:00". */
  startLabel: string;
  /** "11:00 – 11:45". */
  rangeLabel: string;
  /** "until 11:45". */
  untilLabel: string;
  /** "Meetings, 11:00 to 11:45". */
  accessibilityLabel: string;
}

export interface WidgetWeek {
  /** Seven dates in column order. */
  dates: string[];
  totalLabel: string;
  hasPlans: boolean;
}

export interface WidgetMonth {
  startDate: string;
  /** Inclusive. */
  endDate: string;
  /** "March". */
  title: string;
  totalLabel: string;
  hasPlans: boolean;
  /** Four to six rows of seven dates. A cell outside the month is null. */
  rows: (string | null)[][];
}
