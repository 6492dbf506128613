import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppInstance } from '../../createApp';
import type { Settings } from '../../domain/settings';
import type { TimeState } from '../../stores/timeStore';
import type { ViewState } from '../../stores/viewStore';

export const AppInstanceContext = createContext<AppInstance | null>(null);

export function useApp(): AppInstance {
  const app = useContext(AppInstanceContext);
  if (!app) {
    throw new Error('useApp was called outside AppInstanceContext');
  }
  return app;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useApp().stores.settings, (state) => state[key]);
}

export function useTime<Key extends keyof TimeState>(key: Key): TimeState[Key] {
  return useStore(useApp().stores.time, (state) => state[key]);
}

export function useViewState<Key extends keyof ViewState>(key: Key): ViewState[Key] {
  return useStore(useApp().stores.view, (state) => state[key]);
}
