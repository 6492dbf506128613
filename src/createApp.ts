import type { AppContext } from './actions/AppContext';
import { createClockTicker } from './background/clockTicker';
import { createDailyBackup } from './background/dailyBackup';
import { createNotificationScheduler } from './background/notificationScheduler';
import { createPurchaseMonitor } from './background/purchaseMonitor';
import { createSyncEngine } from './background/sync/syncEngine';
import { createWidgetPublisher } from './background/widgetPublisher';
import { openDatabase, type OpenError } from './database/database';
import { succeed, type Result } from './domain/result';
import type { Services } from './services/Services';
import type { SettingsStore } from './stores/settingsStore';
import { createTimeStore } from './stores/timeStore';
import { createUndoStore } from './stores/undoStore';
import { createViewStore } from './stores/viewStore';

function createTasks(context: AppContext) {
  return {
    clockTicker: createClockTicker(context),
    purchaseMonitor: createPurchaseMonitor(context),
    notificationScheduler: createNotificationScheduler(context),
    widgetPublisher: createWidgetPublisher(context),
    syncEngine: createSyncEngine(context),
    dailyBackup: createDailyBackup(context),
  };
}

export interface AppInstance extends AppContext {
  tasks: ReturnType<typeof createTasks>;
  start(): void;
  stop(): Promise<void>;
}

/** `settings` is a parameter because the theme needs it even if the database does not open. */
export async function createApp(
  services: Services,
  settings: SettingsStore,
): Promise<Result<AppInstance, OpenError>> {
  const database = await openDatabase(services.databaseFile, services.keyValueStore);
  if (!database.ok) {
    return database;
  }
  const time = createTimeStore(services);
  const stores = { settings, time, undo: createUndoStore(), view: createViewStore(time.getState().today) };
  const context = { database: database.value, services, stores };
  const tasks = createTasks(context);
  return succeed({
    ...context,
    tasks,
    start: () => Object.values(tasks).forEach((task) => task.start()),
    stop: async () => {
      await Promise.all(Object.values(tasks).map((task) => task.stop()));
    },
  });
}
