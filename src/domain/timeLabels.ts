import type { TimeRange } from './timeRange';

function getMeridiem(minuteOfDay: number): string {
  'worklet';
  return minuteOfDay % 1440 < 720 ? 'AM' : 'PM';
}

/** Formats the digits without AM or PM: "13:05" or "1:05". */
export function formatClockDigits(minuteOfDay: number, uses24HourClock: boolean): string {
  'worklet';
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  return `${uses24HourClock ? hour : hour % 12 || 12}:${minute < 10 ? '0' : ''}${minute}`;
}

/** "13:05" or "1:05 PM". Minute 1440 is "24:00" or "12:00 AM". */
export function formatTime(minuteOfDay: number, uses24HourClock: boolean): string {
  'worklet';
  const digits = formatClockDigits(minuteOfDay, uses24HourClock);
  return uses24HourClock ? digits : `${digits} ${getMeridiem(minuteOfDay)}`;
}

/** An axis label: "13:00" or "1 PM". */
export function formatHour(hour: number, uses24HourClock: boolean): string {
  return uses24HourClock ? `${hour}:00` : `${hour % 12 || 12} ${getMeridiem(hour * 60)}`;
}

/** "9:00 – 10:15", "9:00 – 10:15 AM" or "11:00 AM – 1:00 PM". */
export function formatTimeRange({ startMin, endMin }: TimeRange, uses24HourClock: boolean): string {
  'worklet';
  const isSameHalfDay = Math.floor(startMin / 720) === Math.floor(endMin / 720);
  const start = isSameHalfDay
    ? formatClockDigits(startMin, uses24HourClock)
    : formatTime(startMin, uses24HourClock);
  return `${start} – ${formatTime(endMin, uses24HourClock)}`;
}

/** The accessibility label of a block: "Deep work, 9:00 to 10:15". */
export function formatBlockLabel(name: string, range: TimeRange, uses24HourClock: boolean): string {
  return `${name}, ${formatTime(range.startMin, uses24HourClock)} to ${formatTime(range.endMin, uses24HourClock)}`;
}

/** A full total: "3 h 30 min", "2 h" or "45 min". */
export function formatDuration(durationMin: number): string {
  'worklet';
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** A compact total: "3.5 h" or "1,213 h". A total that would round to zero is given in minutes. */
export function formatCompactDuration(durationMin: number): string {
  const hours = Math.round(durationMin / 6) / 10;
  if (hours === 0 && durationMin > 0) {
    return formatDuration(durationMin);
  }
  return hours < 1000 ? `${hours} h` : `${Math.round(hours).toLocaleString('en-US')} h`;
}
