import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { settingsSchema, type Settings } from '../domain/settings';
import type { Services } from '../services/Services';

export type SettingsStore = StoreApi<Settings>;

const SETTINGS_KEY = 'settings';

const storedSettingsSchema = v.pipe(v.string(), v.parseJson(), settingsSchema);

/** Every `setState` is persisted. The first launch stores the region's week start, so travel does not change it. */
export function createSettingsStore({ keyValueStore, device }: Services): SettingsStore {
  const persistSettings = (settings: Settings) =>
    keyValueStore.setString(SETTINGS_KEY, JSON.stringify(settings));
  const stored = v.safeParse(storedSettingsSchema, keyValueStore.getString(SETTINGS_KEY));
  const store = createStore<Settings>(() =>
    stored.success ? stored.output : v.parse(settingsSchema, { weekStart: device.getWeekStart() }),
  );
  if (!stored.success) {
    persistSettings(store.getState());
  }
  store.subscribe(persistSettings);
  return store;
}
