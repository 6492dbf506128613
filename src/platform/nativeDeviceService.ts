import NetInfo from '@react-native-community/netinfo';
import { Appearance, AppState, Platform, Settings as UserDefaults, type AppStateStatus } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, uses24HourClock } from 'react-native-localize';

import { getRegionWeekStart } from '../domain/regionWeekStart';
import type { Settings } from '../domain/settings';
import type { DeviceService } from '../services/DeviceService';
import NativeLaunchAppearance from './specs/NativeLaunchAppearance';

const HAPTIC_TYPES = { tick: 'selection', lift: 'impactMedium', refusal: 'notificationError' } as const;

// By default NetInfo tests reachability with requests to a third-party server. `configure` removes every
// listener, so it is called once.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribeToAppState(status: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (nextStatus) => {
    if (nextStatus === status) {
      listener();
    }
  });
  return () => subscription.remove();
}

function subscribeToReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) {
      listener();
    }
    wasOffline = isConnected === false;
  });
}

/** Also stores both natively, because the next launch draws its window before JavaScript has loaded. */
function setAppearance(appearance: Settings['appearance'], theme: Settings['theme']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  if (Platform.OS === 'ios') {
    UserDefaults.set({ launchAppearance: appearance, launchTheme: theme });
  } else {
    NativeLaunchAppearance?.storeAppearance(appearance, theme);
  }
}

export const nativeDeviceService: DeviceService = {
  uses24HourClock,
  getWeekStart: () => getRegionWeekStart(getCountry()),
  // iOS reports `inactive` during launch and under a system dialog.
  isInForeground: () => AppState.currentState !== 'background',
  subscribeToForeground: (listener) => subscribeToAppState('active', listener),
  subscribeToBackground: (listener) => subscribeToAppState('background', listener),
  subscribeToReconnect,
  setAppearance,
  triggerHaptic: (kind) => trigger(HAPTIC_TYPES[kind]),
};
