import { fromDateParts, MS_PER_DAY, MS_PER_MINUTE, toDayNumber, type DateString } from './dates';

export interface LocalTime {
  date: DateString;
  /** Minutes since midnight, 0 to 1439. */
  minuteOfDay: number;
}

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  hour12: false,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
};

/** Creating an `Intl.DateTimeFormat` costs far more than using it, so there is one per time zone. */
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

/**
 * `Intl` can reject a name that the device reports for its own zone, such as an alias or `GMT+05:30`.
 * The default zone of a formatter is that same zone.
 */
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-US', FORMAT_OPTIONS);
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatterByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = createFormatter(timeZone);
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/**
 * Converts an instant to wall-clock time in `timeZone`. The local getters of `Date` are not usable
 * here: Hermes caches the zone offset until the process restarts.
 */
export function toLocalTime(instantMs: number, timeZone: string): LocalTime {
  const text = getFormatter(timeZone).format(instantMs);
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
  // With `hour12: false`, the en-US locale formats the hour after midnight as 24.
  return { date: fromDateParts({ year, month, day }), minuteOfDay: (hour % 24) * 60 + minute };
}

/** Returns the instant at which a UTC clock reads `localTime`. */
function toUtcMs({ date, minuteOfDay }: LocalTime): number {
  return toDayNumber(date) * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE;
}

/** `instantMs` must be a whole minute. */
function getOffsetMs(instantMs: number, timeZone: string): number {
  return toUtcMs(toLocalTime(instantMs, timeZone)) - instantMs;
}

/**
 * Converts wall-clock time in `timeZone` to an instant. A time that a daylight-saving transition
 * repeats gives its first instant. A skipped time moves forward by the gap: 2:30 becomes 3:30.
 */
export function toInstantMs(localTime: LocalTime, timeZone: string): number {
  const utcMs = toUtcMs(localTime);
  const offsetBeforeMs = getOffsetMs(utcMs - MS_PER_DAY, timeZone);
  const offsetAfterMs = getOffsetMs(utcMs + MS_PER_DAY, timeZone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(utcMs - offsetMs, timeZone) === offsetMs,
  );
  return utcMs - (validOffsetMs ?? offsetBeforeMs);
}
