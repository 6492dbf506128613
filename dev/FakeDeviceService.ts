import type { Weekday } from '../src/domain/dates';
import type { Settings } from '../src/domain/settings';
import type { DeviceService, HapticKind } from '../src/services/DeviceService';
import { Emitter } from './Emitter';

export class FakeDeviceService implements DeviceService {
  hourCycle: 12 | 24 = 24;
  weekStart: Weekday = 1;
  appearance: Settings['appearance'] = 'system';
  readonly haptics: HapticKind[] = [];

  private isForeground = true;
  private readonly foreground = new Emitter();
  private readonly background = new Emitter();
  private readonly reconnect = new Emitter();

  subscribeToForeground = this.foreground.subscribe;
  subscribeToBackground = this.background.subscribe;
  subscribeToReconnect = this.reconnect.subscribe;
  emitReconnect = this.reconnect.emit;

  uses24HourClock(): boolean {
    return this.hourCycle === 24;
  }

  getWeekStart(): Weekday {
    return this.weekStart;
  }

  isInForeground(): boolean {
    return this.isForeground;
  }

  setAppearance(appearance: Settings['appearance']): void {
    this.appearance = appearance;
  }

  triggerHaptic(kind: HapticKind): void {
    this.haptics.push(kind);
  }

  emitForeground(): void {
    this.isForeground = true;
    this.foreground.emit();
  }

  emitBackground(): void {
    this.isForeground = false;
    this.background.emit();
  }
}
