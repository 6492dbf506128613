import { createNotifyKitService } from '../support/notifyKit';

const URL = 'colorblocks://day/2027-03-10';
const NOTIFICATION = {
  id: 'plan_1',
  triggerAtMs: Date.UTC(2100, 0),
  title: '<b>R&D</b>',
  body: 'Starts now\nSecond line',
  url: URL,
};
const PRESS_EVENT = { type: 1, detail: { notification: { data: { url: URL } } } };
const DELIVERED_EVENT = { ...PRESS_EVENT, type: 3 };

async function submitNotification(platform) {
  const { service, nativeModule } = createNotifyKitService(platform);
  await service.scheduleNotification(NOTIFICATION);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger, nativeModule };
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  it.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('converts authorizationStatus %i to %s', async (authorizationStatus, permission) => {
    const { service, nativeModule } = createNotifyKitService(platform);
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm: 1 } });

    expect(await service.getAccess()).toEqual({ permission, canScheduleExactAlarms: true });
  });

  it('submits the id, the link and a timestamp trigger', async () => {
    expect(await submitNotification(platform)).toMatchObject({
      notification: { id: 'plan_1', data: { url: URL } },
      trigger: { type: 0, timestamp: NOTIFICATION.triggerAtMs, repeatFrequency: -1 },
    });
  });

  it('rejects a trigger in the past', async () => {
    const { service } = createNotifyKitService(platform);

    const result = service.scheduleNotification({ ...NOTIFICATION, triggerAtMs: Date.UTC(2020, 0) });

    await expect(result).rejects.toThrow('must be in the future');
  });

  it('returns the pending ids', async () => {
    const { service, nativeModule } = createNotifyKitService(platform);
    nativeModule.getTriggerNotificationIds.mockResolvedValue(['plan_1']);

    expect(await service.getPendingIds()).toEqual(['plan_1']);
  });

  it.each(['emitForegroundEvent', 'emitBackgroundEvent'])('reports a press from %s', async (emitterName) => {
    const fixture = createNotifyKitService(platform);
    const listener = jest.fn();
    fixture.service.subscribeToUrls(listener);

    await fixture[emitterName](PRESS_EVENT);

    expect(listener.mock.calls).toEqual([[URL]]);
  });

  it('ignores a delivery event', () => {
    const { service, emitForegroundEvent } = createNotifyKitService(platform);
    const listener = jest.fn();
    service.subscribeToUrls(listener);

    emitForegroundEvent(DELIVERED_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });

  it('returns a press from before the first subscription as the initial URL, once', async () => {
    const { service, nativeModule, emitBackgroundEvent } = createNotifyKitService(platform);
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    await emitBackgroundEvent(PRESS_EVENT);

    expect([await service.getInitialUrl(), await service.getInitialUrl()]).toEqual([URL, null]);
  });
});

describe('only on iOS', () => {
  it('submits the text unescaped, with a sound', async () => {
    const { notification } = await submitNotification('ios');

    expect(notification).toMatchObject({ title: '<b>R&D</b>', ios: { sound: 'default' } });
  });

  it('requests alerts and sounds, but no badge', async () => {
    const { service, nativeModule } = createNotifyKitService('ios');

    await service.requestPermission();

    expect(nativeModule.requestPermission.mock.lastCall).toMatchObject([
      { alert: true, sound: true, badge: false },
    ]);
  });

  it('cancels by id', async () => {
    const { service, nativeModule } = createNotifyKitService('ios');

    await service.cancelNotifications(['plan_1']);

    expect(nativeModule.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith(['plan_1']);
  });

  it("opens the app's page in the system settings", async () => {
    const { service, Linking } = createNotifyKitService('ios');

    await service.openPermissionSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('ignores the initial notification, which duplicates the press event', async () => {
    const { service, nativeModule } = createNotifyKitService('ios');
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    expect(await service.getInitialUrl()).toBeNull();
  });
});

describe('only on Android', () => {
  it('escapes the text, which the library parses as HTML', async () => {
    const { notification } = await submitNotification('android');

    expect(notification).toMatchObject({
      title: '&lt;b&gt;R&amp;D&lt;/b&gt;',
      body: 'Starts now<br>Second line',
    });
  });

  it('posts to an audible high-importance channel that it has created', async () => {
    const { notification, nativeModule } = await submitNotification('android');

    expect(nativeModule.createChannel.mock.lastCall).toMatchObject([
      { id: notification.android.channelId, importance: 4, sound: 'default' },
    ]);
  });

  it('uses the small icon and launches the app on a press', async () => {
    const { notification } = await submitNotification('android');

    expect(notification.android).toMatchObject({
      smallIcon: 'ic_notification',
      pressAction: { launchActivity: 'default' },
    });
  });

  it('reports a blocked channel as denied', async () => {
    const { service, nativeModule } = createNotifyKitService('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect((await service.getAccess()).permission).toBe('denied');
  });

  it('reports withheld exact alarms', async () => {
    const { service, nativeModule } = createNotifyKitService('android');
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm: 0 } });

    expect((await service.getAccess()).canScheduleExactAlarms).toBe(false);
  });

  it.each([
    ['openPermissionSettings', 'openNotificationSettings'],
    ['openExactAlarmSettings', 'openAlarmPermissionSettings'],
  ])('%s calls the native %s', async (methodName, nativeMethodName) => {
    const { service, nativeModule } = createNotifyKitService('android');

    await service[methodName]();

    expect(nativeModule[nativeMethodName]).toHaveBeenCalled();
  });

  it('returns the initial notification as the initial URL, once', async () => {
    const { service, nativeModule } = createNotifyKitService('android');
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    expect([await service.getInitialUrl(), await service.getInitialUrl()]).toEqual([URL, null]);
  });
});
