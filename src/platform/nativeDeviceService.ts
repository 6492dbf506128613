import NetInfo from '@react-native-community/netinfo';
import { Appearance, AppState, type AppStateStatus } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, uses24HourClock } from 'react-native-localize';

import { getRegionWeekStart } from '../domain/regionWeekStart';
import type { DeviceService } from '../services/DeviceService';

const HAPTIC_TYPES = { tick: 'selection', lift: 'impactMedium', refusal: 'notificationError' } as const;

function subscribeToAppState(status: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (nextStatus) => {
    if (nextStatus === status) {
      listener();
    }
  });
  return () => subscription.remove();
}

function subscribeToReconnect(listener: () => void): () => void {
  // By default NetInfo tests reachability with requests to a third-party server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) {
      listener();
    }
    wasOffline = isConnected === false;
  });
}

export const nativeDeviceService: DeviceService = {
  uses24HourClock,
  getWeekStart: () => getRegionWeekStart(getCountry()),
  // iOS reports `inactive` during launch and under a system dialog.
  isInForeground: () => AppState.currentState !== 'background',
  subscribeToForeground: (listener) => subscribeToAppState('active', listener),
  subscribeToBackground: (listener) => subscribeToAppState('background', listener),
  subscribeToReconnect,
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  triggerHaptic: (kind) => trigger(HAPTIC_TYPES[kind]),
};
