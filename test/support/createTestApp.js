import { FakeClock } from '../../dev/FakeClock';
import { FakeDeviceService } from '../../dev/FakeDeviceService';
import { FakeFileStore } from '../../dev/FakeFileStore';
import { FakeLinkService } from '../../dev/FakeLinkService';
import { FakeNotificationService } from '../../dev/FakeNotificationService';
import { FakePurchaseService } from '../../dev/FakePurchaseService';
import { FakeSyncStore } from '../../dev/FakeSyncStore';
import { FakeWidgetService } from '../../dev/FakeWidgetService';
import { MemoryKeyValueStore } from '../../dev/MemoryKeyValueStore';
import { createApp } from '../../src/createApp';
import { createSettingsStore } from '../../src/stores/settingsStore';
import { registerCleanup } from './cleanup';
import { TestDatabaseFile } from './TestDatabaseFile';

/** A Tuesday. The default clock reads 10:25 UTC on this date. */
export const TODAY = '2027-03-09';

let idCount = 0;

export function createTestServices(overrides = {}) {
  return {
    clock: new FakeClock(Date.parse(`${TODAY}T10:25:00Z`)),
    createId: () => String(++idCount).padStart(32, '0'),
    databaseFile: new TestDatabaseFile(),
    device: new FakeDeviceService(),
    fileStore: new FakeFileStore(),
    keyValueStore: new MemoryKeyValueStore(),
    links: new FakeLinkService(),
    notifications: new FakeNotificationService(),
    purchases: new FakePurchaseService(),
    syncStore: new FakeSyncStore(),
    widgets: new FakeWidgetService(),
    ...overrides,
  };
}

/**
 * Creates an app on real SQLite with fake services. Background tasks do not run until `app.start()` or
 * `app.tasks.<name>.start()`. With `isPro`, the fake store owns the product and Pro is unlocked.
 */
export async function createTestApp({ services: overrides, settings, isPro = false } = {}) {
  const services = createTestServices({
    purchases: new FakePurchaseService({ isOwned: isPro }),
    ...overrides,
  });
  const settingsStore = createSettingsStore(services);
  settingsStore.setState({ ...(isPro && { proUnlocked: true }), ...settings });
  const result = await createApp(services, settingsStore);
  if (!result.ok) {
    throw new Error(`createApp failed: ${result.error}`);
  }
  registerCleanup(result.value.stop);
  return result.value;
}

/** Stops `app` and opens a new instance on the same database file and services. */
export async function restartApp(app) {
  await app.stop();
  return createTestApp({ services: app.services });
}
