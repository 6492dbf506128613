import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DateString } from '../domain/dates';

export interface ViewState {
  /** Shared by the Day, Week, Month and Year views. */
  selectedDate: DateString;
  /** The palette selection. */
  selectedActivityId: string | null;
  /** The activity that the Week, Month and Year views emphasize. */
  highlightedActivityId: string | null;
}

export type ViewStore = StoreApi<ViewState>;

export function createViewStore(today: DateString): ViewStore {
  return createStore<ViewState>(() => ({
    selectedDate: today,
    selectedActivityId: null,
    highlightedActivityId: null,
  }));
}
