import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import type { PlanNotification } from '../domain/notifications';
import type { NotificationAccess, NotificationService } from '../services/NotificationService';

const CHANNEL: AndroidChannel = {
  id: 'plans',
  name: 'Plans',
  description: 'When a plan is about to start',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, NotificationAccess['permission']> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');
}

function toNativeNotification({ id, title, body, url }: PlanNotification): Notification {
  if (Platform.OS === 'ios') {
    return { id, title, body, data: { url }, ios: { sound: 'default' } };
  }
  // On Android, the library parses the title and the body as HTML.
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: { url },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      pressAction: { id: 'default', launchActivity: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      // Android 7 has no channels and reads these two fields instead.
      importance: CHANNEL.importance,
      sound: CHANNEL.sound,
    },
  };
}

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/**
 * Construct one instance, at the top level of the entry file: the library drops an event that has no
 * handler, and the press that launches the app arrives before the interface is mounted.
 */
export class NotifyKitService implements NotificationService {
  private readonly listeners = new Set<(url: string) => void>();
  /** The URL of a press that arrived before the interface subscribed. */
  private bufferedUrl: string | null = null;
  /**
   * Android reports a launching press through `getInitialNotification`, and keeps reporting the last
   * press to later activities of the process, so it is read at most once. iOS always emits an event.
   */
  private shouldReadInitialNotification = Platform.OS === 'android';

  constructor() {
    notifee.onBackgroundEvent(async (event) => this.handleEvent(event));
    notifee.onForegroundEvent((event) => this.handleEvent(event));
  }

  async getAccess(): Promise<NotificationAccess> {
    const [{ authorizationStatus, android }, isChannelBlocked] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.isChannelBlocked(CHANNEL.id),
    ]);
    return {
      permission: isChannelBlocked ? 'denied' : PERMISSION_BY_STATUS[authorizationStatus],
      canScheduleExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  }

  async requestPermission(): Promise<void> {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  }

  /** The library's `openNotificationSettings` does nothing on iOS. */
  openPermissionSettings(): Promise<void> {
    return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
  }

  openExactAlarmSettings(): Promise<void> {
    return notifee.openAlarmPermissionSettings();
  }

  getPendingIds(): Promise<string[]> {
    return notifee.getTriggerNotificationIds();
  }

  async scheduleNotification(notification: PlanNotification): Promise<void> {
    // Creating an existing channel keeps the user's settings for it.
    await notifee.createChannel(CHANNEL);
    await notifee.createTriggerNotification(toNativeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.triggerAtMs,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  }

  cancelNotifications(ids: string[]): Promise<void> {
    return notifee.cancelTriggerNotifications(ids);
  }

  async getInitialUrl(): Promise<string | null> {
    const { bufferedUrl, shouldReadInitialNotification } = this;
    this.bufferedUrl = null;
    this.shouldReadInitialNotification = false;
    if (bufferedUrl === null && shouldReadInitialNotification) {
      return getUrl((await notifee.getInitialNotification())?.notification);
    }
    return bufferedUrl;
  }

  subscribeToUrls(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  private handleEvent({ type, detail }: Event): void {
    const url = type === EventType.PRESS ? getUrl(detail.notification) : null;
    if (url === null) {
      return;
    }
    this.bufferedUrl = this.listeners.size === 0 ? url : null;
    this.listeners.forEach((listener) => listener(url));
  }
}
