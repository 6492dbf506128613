import type { PlanNotification } from '../domain/notifications';
import type { LinkService } from './LinkService';

export interface NotificationAccess {
  permission: 'granted' | 'denied' | 'undetermined';
  /** False if Android withholds exact alarms; a notification can then be up to an hour late. */
  canScheduleExactAlarms: boolean;
}

/** Local notifications. The `LinkService` methods report the `url` of a pressed notification. */
export interface NotificationService extends LinkService {
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system prompt if the system still allows one. Resolves when the user has answered. */
  requestPermission(): Promise<void>;
  openPermissionSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Returns the ids of the notifications that are scheduled and not yet delivered. */
  getPendingIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. Rejects if `triggerAtMs` is not in the future. */
  scheduleNotification(notification: PlanNotification): Promise<void>;
  cancelNotifications(ids: string[]): Promise<void>;
}
