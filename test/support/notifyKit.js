const NATIVE_RESULTS = {
  addListener: undefined,
  removeListeners: undefined,
  cancelAllNotificationsWithIds: undefined,
  cancelTriggerNotificationsWithIds: undefined,
  createChannel: undefined,
  createTriggerNotification: undefined,
  getInitialNotification: null,
  getNotificationSettings: { authorizationStatus: 1, android: { alarm: 1 } },
  getTriggerNotificationIds: [],
  isChannelBlocked: false,
  openAlarmPermissionSettings: undefined,
  openNotificationSettings: undefined,
  requestPermission: { authorizationStatus: 1 },
};

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';

/**
 * Creates a NotifyKitService for `platform` on the library's real JavaScript, including its
 * validators. Only the native module is a mock.
 */
export function createNotifyKitService(platform) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, Linking, NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  const methods = Object.entries(NATIVE_RESULTS).map(([name, result]) => [name, jest.fn(async () => result)]);
  const nativeModule = { ...Object.fromEntries(methods), getConstants: () => ({ ANDROID_API_LEVEL: 35 }) };
  NativeModules.NotifeeApiModule = nativeModule;
  const headlessTasks = new Map();
  AppRegistry.registerHeadlessTask = (name, getTask) => headlessTasks.set(name, getTask);

  const { NotifyKitService } = require('../../src/platform/NotifyKitService');
  return {
    service: new NotifyKitService(),
    nativeModule,
    Linking,
    emitForegroundEvent: (event) => DeviceEventEmitter.emit(FOREGROUND_EVENT, event),
    emitBackgroundEvent: (event) =>
      platform === 'ios'
        ? DeviceEventEmitter.emit(BACKGROUND_EVENT, event)
        : headlessTasks.get(FOREGROUND_EVENT)()(event),
  };
}
