import { v7 as createUuid } from 'uuid';

import type { Clock } from '../src/services/Clock';
import type { KeyValueStore } from '../src/services/KeyValueStore';
import type { Services } from '../src/services/Services';

import { BrowserDatabaseFile } from './BrowserDatabaseFile';
import { createPreviewFileStore } from './createPreviewFileStore';
import { createPreviewSyncStore } from './createPreviewSyncStore';
import { FakeDeviceService } from './FakeDeviceService';
import { FakeLinkService } from './FakeLinkService';
import { FakeNotificationService } from './FakeNotificationService';
import { FakePurchaseService } from './FakePurchaseService';
import { FakeWidgetService } from './FakeWidgetService';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import type { PreviewParameters } from './previewParameters';

const localStorageStore: KeyValueStore = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
};

/** The clock starts at `now`, if given, and advances in real time. */
function createClock(now: string | undefined): Clock {
  const offsetMs = now === undefined ? 0 : new Date(now).getTime() - Date.now();
  return {
    getNowMs: () => Date.now() + offsetMs,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

function createDevice(hourCycle: PreviewParameters['hourCycle']): FakeDeviceService {
  const device = new FakeDeviceService();
  device.hourCycle = hourCycle === '12' ? 12 : 24;
  document.addEventListener('visibilitychange', () =>
    document.hidden ? device.emitBackground() : device.emitForeground(),
  );
  window.addEventListener('online', () => device.emitReconnect());
  return device;
}

export function createPreviewServices(parameters: PreviewParameters): Services {
  const isPersistent = parameters.fixture === undefined;
  const keyValueStore = isPersistent ? localStorageStore : new MemoryKeyValueStore();
  return {
    clock: createClock(parameters.now),
    createId: () => createUuid().replaceAll('-', ''),
    databaseFile: new BrowserDatabaseFile({ isPersistent, status: parameters.database ?? null }),
    device: createDevice(parameters.hourCycle),
    fileStore: createPreviewFileStore({ isPersistent }),
    keyValueStore,
    links: new FakeLinkService({ initialUrl: parameters.link }),
    notifications: new FakeNotificationService({ permission: parameters.notificationPermission }),
    purchases: new FakePurchaseService({
      isOwned: parameters.pro === undefined ? undefined : parameters.pro === '1',
      isRestorable: parameters.pro === 'restorable',
      keyValueStore,
      purchaseResult: parameters.purchaseResult,
    }),
    syncStore: createPreviewSyncStore(parameters.syncStatus),
    widgets: new FakeWidgetService(),
  };
}
