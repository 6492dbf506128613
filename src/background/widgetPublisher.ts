import type { AppContext } from '../actions/AppContext';
import { affectsActivities, getActivities } from '../database/activityQueries';
import { subscribeToChanges, type DatabaseChange } from '../database/database';
import { affectsPlans, getPlans } from '../database/planQueries';
import { createWidgetSnapshot, getSnapshotRange, type WidgetSettings } from '../domain/widgetSnapshot';
import { readTimeState, type TimeState } from '../stores/timeStore';
import type { BackgroundTask } from './BackgroundTask';
import { createCoalescedRunner, scheduleBeforeSuspension } from './coalescedRunner';
import { subscribeToKeys } from './subscribeToKeys';

const PUBLISH_DELAY_MS = 1000;

const SETTINGS_KEYS: readonly (keyof WidgetSettings)[] = ['theme', 'appearance', 'weekStart'];
const TIME_KEYS: readonly (keyof TimeState)[] = ['today', 'timeZone', 'uses24HourClock'];

export interface WidgetPublisher extends BackgroundTask {
  /** Publishes a requested snapshot without waiting for the delay. */
  flush(): Promise<void>;
}

/** Rewrites the widget snapshot after each change of its inputs. A burst of changes gives one write. */
export function createWidgetPublisher({ database, services, stores }: AppContext): WidgetPublisher {
  const runner = createCoalescedRunner('publishWidgetSnapshot', PUBLISH_DELAY_MS, publishSnapshot);
  let unsubscribers: (() => void)[] = [];

  async function publishSnapshot() {
    const settings = stores.settings.getState();
    const { today, uses24HourClock } = readTimeState(services);
    const [plans, activities] = await Promise.all([
      getPlans(database, getSnapshotRange(today, settings.weekStart)),
      getActivities(database),
    ]);
    const nowMs = services.clock.getNowMs();
    const snapshot = createWidgetSnapshot({ plans, activities, settings, today, uses24HourClock, nowMs });
    await services.widgets.publishSnapshot(JSON.stringify(snapshot));
  }

  function requestPublish() {
    scheduleBeforeSuspension(runner, services.device);
  }

  function handleDatabaseChange(change: DatabaseChange) {
    const range = getSnapshotRange(stores.time.getState().today, stores.settings.getState().weekStart);
    if (affectsActivities(change) || affectsPlans(change, range)) {
      requestPublish();
    }
  }

  return {
    start() {
      unsubscribers = [
        subscribeToChanges(database, handleDatabaseChange),
        subscribeToKeys(stores.settings, SETTINGS_KEYS, requestPublish),
        subscribeToKeys(stores.time, TIME_KEYS, requestPublish),
        services.device.subscribeToForeground(requestPublish),
        services.device.subscribeToBackground(runner.flush),
      ];
      requestPublish();
    },
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      await runner.cancel();
    },
    flush: runner.flush,
  };
}
