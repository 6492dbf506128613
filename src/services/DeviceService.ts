import type { Weekday } from '../domain/dates';

export type HapticKind = 'tick' | 'lift' | 'refusal';

/** Each `subscribe…` method returns the function that unsubscribes. */
export interface DeviceService {
  uses24HourClock(): boolean;
  /** The first day of the week in the device's region. */
  getWeekStart(): Weekday;
  isInForeground(): boolean;
  subscribeToForeground(listener: () => void): () => void;
  subscribeToBackground(listener: () => void): () => void;
  subscribeToReconnect(listener: () => void): () => void;
  triggerHaptic(kind: HapticKind): void;
}
