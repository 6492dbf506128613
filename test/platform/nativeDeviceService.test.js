import { readProjectFile } from '../support/snapshotShape';

/** Loads the service on the real JavaScript of NetInfo. Only the native modules are mocks. */
function loadDeviceService(platform = 'ios') {
  jest.resetModules();
  const { Appearance, AppState, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  Object.assign(NativeModules, {
    NativeLaunchAppearance: { storeAppearance: jest.fn() },
    RNCNetInfo: {
      addListener: jest.fn(),
      configure: jest.fn(),
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
      removeListeners: jest.fn(),
    },
    RNHapticFeedback: {},
    RNLocalize: {},
    SettingsManager: { getConstants: () => ({ settings: {} }), setValues: jest.fn() },
  });
  return {
    device: require('../../src/platform/nativeDeviceService').nativeDeviceService,
    Appearance,
    AppState,
    NativeModules,
    emitAppState: (status) =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)),
    emitConnection: (isConnected) =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected }),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('subscribeToReconnect', () => {
  it.each([
    [[false, true], 1],
    [[false, true, true], 1],
    [[true, true], 0],
    [[true, false], 0],
  ])('after the connection states %j, calls the listener %i times', (states, expectedCallCount) => {
    const { device, emitConnection } = loadDeviceService();
    const listener = jest.fn();
    device.subscribeToReconnect(listener);

    states.forEach(emitConnection);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('keeps a listener when a second one subscribes', () => {
    const { device, emitConnection } = loadDeviceService();
    const firstListener = jest.fn();
    device.subscribeToReconnect(firstListener);
    device.subscribeToReconnect(jest.fn());

    [false, true].forEach(emitConnection);

    expect(firstListener).toHaveBeenCalledTimes(1);
  });

  it('sends no reachability request', () => {
    const fetch = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
    const { device, emitConnection } = loadDeviceService();
    device.subscribeToReconnect(jest.fn());

    emitConnection(true);

    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('the app state', () => {
  it.each([
    ['subscribeToForeground', 'active', 1],
    ['subscribeToForeground', 'inactive', 0],
    ['subscribeToBackground', 'background', 1],
    ['subscribeToBackground', 'inactive', 0],
  ])('%s, on a change to %s, calls the listener %i times', (methodName, status, expectedCallCount) => {
    const { device, emitAppState } = loadDeviceService();
    const listener = jest.fn();
    device[methodName](listener);

    emitAppState(status);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('in state %s, isInForeground returns %s', (status, expected) => {
    const { device, AppState } = loadDeviceService();
    AppState.currentState = status;

    expect(device.isInForeground()).toBe(expected);
  });
});

describe('setAppearance', () => {
  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('converts %s to the color scheme %s', (appearance, colorScheme) => {
    const { device, Appearance } = loadDeviceService();

    device.setAppearance(appearance, 'paper');

    expect(Appearance.setColorScheme).toHaveBeenCalledWith(colorScheme);
  });

  it('on iOS, stores the appearance and the theme under the keys that the launcher reads', () => {
    const { device, NativeModules } = loadDeviceService('ios');
    const launcherSource = readProjectFile('ios/ColorBlocks/ReactNativeLauncher.swift');
    const [appearanceKey, themeKey] = launcherSource.match(/(?<=forKey: ")\w+/g);

    device.setAppearance('dark', 'ocean');

    expect(NativeModules.SettingsManager.setValues).toHaveBeenCalledWith({
      [appearanceKey]: 'dark',
      [themeKey]: 'ocean',
    });
  });

  it('on Android, stores the appearance and the theme through the native module', () => {
    const { device, NativeModules } = loadDeviceService('android');

    device.setAppearance('dark', 'ocean');

    expect(NativeModules.NativeLaunchAppearance.storeAppearance).toHaveBeenCalledWith('dark', 'ocean');
  });
});
