import 'react-native-get-random-values';

import { AppRegistry, Platform } from 'react-native';
import { v7 as createUuid } from 'uuid';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createCloudKitSyncStore } from './src/platform/cloudKitSyncStore';
import { DriveSyncStore } from './src/platform/drive/DriveSyncStore';
import { nativeTokenProvider } from './src/platform/drive/nativeTokenProvider';
import { IapPurchaseService } from './src/platform/IapPurchaseService';
import { nativeClock } from './src/platform/nativeClock';
import { nativeDeviceService } from './src/platform/nativeDeviceService';
import { nativeFileStore } from './src/platform/nativeFileStore';
import { createNativeKeyValueStore } from './src/platform/nativeKeyValueStore';
import { nativeLinkService } from './src/platform/nativeLinkService';
import { nativeWidgetService } from './src/platform/nativeWidgetService';
import { NotifyKitService } from './src/platform/NotifyKitService';
import { sqliteDatabaseFile } from './src/platform/sqliteDatabaseFile';
import { createSettingsStore } from './src/stores/settingsStore';

// Created at module level: a notification can start the process without mounting a component.
/** @type {import('./src/services/Services').Services} */
const services = {
  clock: nativeClock,
  // Version 7 ids are ordered by time, so inserts append to the primary key index.
  createId: () => createUuid().replaceAll('-', ''),
  databaseFile: sqliteDatabaseFile,
  device: nativeDeviceService,
  fileStore: nativeFileStore,
  keyValueStore: createNativeKeyValueStore(),
  links: nativeLinkService,
  notifications: new NotifyKitService(),
  purchases: new IapPurchaseService(),
  syncStore:
    Platform.OS === 'ios'
      ? createCloudKitSyncStore()
      : new DriveSyncStore({ tokenProvider: nativeTokenProvider, device: nativeDeviceService }),
  widgets: nativeWidgetService,
};

const settings = createSettingsStore(services);

function Root() {
  return <App services={services} settings={settings} />;
}

AppRegistry.registerComponent(appName, () => Root);
