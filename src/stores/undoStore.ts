import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordChange } from '../domain/records';

export type UndoEntry = readonly RecordChange[];

/** `entries` is a stack; the last element is the latest action. */
export type UndoStore = StoreApi<{ entries: readonly UndoEntry[] }>;

const MAX_ENTRY_COUNT = 50;

export function createUndoStore(): UndoStore {
  return createStore<{ entries: readonly UndoEntry[] }>(() => ({ entries: [] }));
}

export function pushUndoEntry(store: UndoStore, entry: UndoEntry): void {
  store.setState(({ entries }) => ({ entries: [...entries, entry].slice(-MAX_ENTRY_COUNT) }));
}

export function popUndoEntry(store: UndoStore): void {
  store.setState(({ entries }) => ({ entries: entries.slice(0, -1) }));
}
