import type { Weekday } from '../domain/dates';
import type { Settings } from '../domain/settings';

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
  /** Applies both to system surfaces such as the keyboard and the document picker, and to the next launch screen. */
  setAppearance(appearance: Settings['appearance'], theme: Settings['theme']): void;
  triggerHaptic(kind: HapticKind): void;
}
