import * as v from 'valibot';

import { MS_PER_DAY } from '../domain/dates';
import type { PlanNotification } from '../domain/notifications';
import type { KeyValueStore } from '../services/KeyValueStore';

const STORAGE_KEY = 'notificationTriggers';
const RETENTION_MS = MS_PER_DAY;

const storedLogSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.number())), {});

/**
 * Persists the trigger time of each scheduled notification. The system forgets a delivered
 * notification, so only this log distinguishes a notified plan from one saved after its lead time.
 */
export class TriggerLog {
  private readonly triggerAtMsById: Map<string, number>;

  constructor(private readonly keyValueStore: KeyValueStore) {
    const storedLog = v.parse(storedLogSchema, keyValueStore.getString(STORAGE_KEY));
    this.triggerAtMsById = new Map(Object.entries(storedLog));
  }

  getTriggeredIds(nowMs: number): Set<string> {
    const entries = [...this.triggerAtMsById].filter(([, triggerAtMs]) => triggerAtMs <= nowMs);
    return new Set(entries.map(([id]) => id));
  }

  addEntry({ id, triggerAtMs }: PlanNotification): void {
    this.triggerAtMsById.set(id, triggerAtMs);
    this.persistEntries();
  }

  /** Removes expired entries, and entries with a future trigger that are not in `expectedIds`. */
  pruneEntries(expectedIds: ReadonlySet<string>, nowMs: number): void {
    for (const [id, triggerAtMs] of this.triggerAtMsById) {
      const isCancelled = triggerAtMs > nowMs && !expectedIds.has(id);
      if (isCancelled || triggerAtMs < nowMs - RETENTION_MS) {
        this.triggerAtMsById.delete(id);
      }
    }
    this.persistEntries();
  }

  private persistEntries(): void {
    this.keyValueStore.setString(STORAGE_KEY, JSON.stringify(Object.fromEntries(this.triggerAtMsById)));
  }
}
