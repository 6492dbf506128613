import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DateString } from '../domain/dates';
import { toLocalTime } from '../domain/localTime';
import type { Services } from '../services/Services';

export interface TimeState {
  today: DateString;
  nowMin: number;
  timeZone: string;
  uses24HourClock: boolean;
}

export type TimeStore = StoreApi<TimeState>;

export function readTimeState({ clock, device }: Services): TimeState {
  const timeZone = clock.getTimeZone();
  const { date, minuteOfDay } = toLocalTime(clock.getNowMs(), timeZone);
  return { today: date, nowMin: minuteOfDay, timeZone, uses24HourClock: device.uses24HourClock() };
}

export function createTimeStore(services: Services): TimeStore {
  return createStore(() => readTimeState(services));
}
