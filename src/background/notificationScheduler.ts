import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppContext } from '../actions/AppContext';
import { affectsActivities, getActivities } from '../database/activityQueries';
import { subscribeToChanges, type DatabaseChange } from '../database/database';
import { affectsPlans, getPlans } from '../database/planQueries';
import {
  computeNotificationSchedule,
  getNotificationRange,
  type NotificationSchedule,
  type PlanNotification,
} from '../domain/notifications';
import type { NotificationAccess } from '../services/NotificationService';
import { readTimeState } from '../stores/timeStore';
import type { BackgroundTask } from './BackgroundTask';
import { createCoalescedRunner, scheduleBeforeSuspension } from './coalescedRunner';
import { subscribeToKeys } from './subscribeToKeys';
import { TriggerLog } from './triggerLog';

const RESCHEDULE_DELAY_MS = 500;
const EMPTY_SCHEDULE: NotificationSchedule = { notifications: [], retainedIds: [] };

export interface NotificationScheduler extends BackgroundTask {
  /** Holds null until the first read from the system. Each run updates it. */
  accessStore: StoreApi<{ access: NotificationAccess | null }>;
  /** Requests permission and reschedules. A service error is logged, not thrown. */
  requestPermission(): Promise<void>;
  /** Starts a requested run without waiting for the delay. */
  flush(): Promise<void>;
}

/** Keeps the system's pending notifications equal to the computed schedule by applying the difference. */
export function createNotificationScheduler({
  database,
  services,
  stores,
}: AppContext): NotificationScheduler {
  const { notifications: service, device } = services;
  const runner = createCoalescedRunner(
    'rescheduleNotifications',
    RESCHEDULE_DELAY_MS,
    rescheduleNotifications,
  );
  const accessStore = createStore<{ access: NotificationAccess | null }>(() => ({ access: null }));
  const triggerLog = new TriggerLog(services.keyValueStore);
  // Empty at launch, so the first run schedules everything again: after a force stop, Android has
  // dropped the alarms, but their notifications are still listed as pending.
  let submittedById = new Map<string, PlanNotification>();
  let unsubscribers: (() => void)[] = [];

  async function loadSchedule(nowMs: number): Promise<NotificationSchedule> {
    const { today, timeZone, uses24HourClock } = readTimeState(services);
    const [plans, activities] = await Promise.all([
      getPlans(database, getNotificationRange(today)),
      getActivities(database),
    ]);
    const { leadMin } = stores.settings.getState();
    const triggeredIds = triggerLog.getTriggeredIds(nowMs);
    const input = { plans, activities, triggeredIds, leadMin, nowMs, timeZone, uses24HourClock };
    return computeNotificationSchedule(input);
  }

  /** A failure is logged and does not affect the other notifications; the next run retries it. */
  async function submitNotification(notification: PlanNotification) {
    try {
      await service.scheduleNotification(notification);
      submittedById.set(notification.id, notification);
      triggerLog.addEntry(notification);
    } catch (error) {
      console.warn(`scheduleNotification failed for id ${notification.id}`, error);
    }
  }

  async function applySchedule({ notifications, retainedIds }: NotificationSchedule, nowMs: number) {
    const expectedIds = new Set([...notifications.map(({ id }) => id), ...retainedIds]);
    const pendingIds = await service.getPendingIds();

    // Cancelling comes first, so that the pending count never exceeds the system's limit.
    const obsoleteIds = pendingIds.filter((id) => !expectedIds.has(id));
    if (obsoleteIds.length > 0) {
      await service.cancelNotifications(obsoleteIds);
    }
    triggerLog.pruneEntries(expectedIds, nowMs);
    submittedById = new Map(
      [...submittedById].filter(([id]) => expectedIds.has(id) && pendingIds.includes(id)),
    );

    for (const notification of notifications) {
      if (!shallow(submittedById.get(notification.id), notification)) {
        await submitNotification(notification);
      }
    }
  }

  async function rescheduleNotifications() {
    const access = await service.getAccess();
    if (!shallow(access, accessStore.getState().access)) {
      accessStore.setState({ access });
    }
    const isEnabled = stores.settings.getState().notificationsOn && access.permission === 'granted';
    const nowMs = services.clock.getNowMs();
    await applySchedule(isEnabled ? await loadSchedule(nowMs) : EMPTY_SCHEDULE, nowMs);
  }

  function runImmediately() {
    runner.schedule();
    return runner.flush();
  }

  function requestRun() {
    scheduleBeforeSuspension(runner, device);
  }

  function handleDatabaseChange(change: DatabaseChange) {
    if (
      affectsActivities(change) ||
      affectsPlans(change, getNotificationRange(stores.time.getState().today))
    ) {
      requestRun();
    }
  }

  return {
    accessStore,
    start() {
      unsubscribers = [
        subscribeToChanges(database, handleDatabaseChange),
        subscribeToKeys(stores.settings, ['notificationsOn', 'leadMin'], requestRun),
        subscribeToKeys(stores.time, ['today', 'timeZone', 'uses24HourClock'], requestRun),
        // The permission can have changed in the system settings, and the interface must show that at once.
        device.subscribeToForeground(runImmediately),
        device.subscribeToBackground(runner.flush),
      ];
      requestRun();
    },
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      await runner.cancel();
    },
    async requestPermission() {
      await service.requestPermission().catch((error) => console.warn('requestPermission failed', error));
      await runImmediately();
    },
    flush: runner.flush,
  };
}
