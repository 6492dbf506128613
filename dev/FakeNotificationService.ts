import type { PlanNotification } from '../src/domain/notifications';
import type { NotificationAccess, NotificationService } from '../src/services/NotificationService';
import { FakeLinkService } from './FakeLinkService';

interface FakeNotificationOptions {
  /** If omitted, the permission is undetermined until `requestPermission` grants it. */
  permission?: NotificationAccess['permission'];
  /** The URL of the notification whose press launched the app. */
  initialUrl?: string;
}

/** Keeps notifications in memory. `deliverUntil` simulates their delivery, and `emitUrl` a press. */
export class FakeNotificationService extends FakeLinkService implements NotificationService {
  permission: NotificationAccess['permission'];
  canScheduleExactAlarms = true;
  /** If set, the methods that read or change the permission or the notifications reject with it. */
  error: Error | null = null;
  scheduleCount = 0;
  readonly pendingById = new Map<string, PlanNotification>();
  readonly delivered: PlanNotification[] = [];
  readonly openedSettings: ('permission' | 'exactAlarm')[] = [];

  constructor({ permission = 'undetermined', initialUrl }: FakeNotificationOptions = {}) {
    super({ initialUrl });
    this.permission = permission;
  }

  async getAccess(): Promise<NotificationAccess> {
    this.throwIfFailing();
    return { permission: this.permission, canScheduleExactAlarms: this.canScheduleExactAlarms };
  }

  async requestPermission(): Promise<void> {
    this.throwIfFailing();
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
  }

  async openPermissionSettings(): Promise<void> {
    this.openedSettings.push('permission');
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openedSettings.push('exactAlarm');
  }

  async getPendingIds(): Promise<string[]> {
    this.throwIfFailing();
    return [...this.pendingById.keys()];
  }

  async scheduleNotification(notification: PlanNotification): Promise<void> {
    this.throwIfFailing();
    this.pendingById.set(notification.id, notification);
    this.scheduleCount++;
  }

  async cancelNotifications(ids: string[]): Promise<void> {
    this.throwIfFailing();
    ids.forEach((id) => this.pendingById.delete(id));
  }

  /** Returns the pending notifications in the order of their triggers. */
  listPending(): PlanNotification[] {
    return [...this.pendingById.values()].sort((first, second) => first.triggerAtMs - second.triggerAtMs);
  }

  deliverUntil(nowMs: number): void {
    for (const notification of this.listPending().filter(({ triggerAtMs }) => triggerAtMs <= nowMs)) {
      this.pendingById.delete(notification.id);
      this.delivered.push(notification);
    }
  }

  private throwIfFailing(): void {
    if (this.error) {
      throw this.error;
    }
  }
}
