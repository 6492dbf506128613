import type { Clock } from './Clock';
import type { DatabaseFile } from './DatabaseFile';
import type { DeviceService } from './DeviceService';
import type { FileStore } from './FileStore';
import type { KeyValueStore } from './KeyValueStore';
import type { LinkService } from './LinkService';
import type { NotificationService } from './NotificationService';
import type { PurchaseService } from './PurchaseService';
import type { SyncStore } from './SyncStore';
import type { WidgetService } from './WidgetService';

/** Everything that differs between a phone, the preview and a test. The entry point chooses the implementations. */
export interface Services {
  clock: Clock;
  /** Returns a UUID without hyphens. */
  createId: () => string;
  databaseFile: DatabaseFile;
  device: DeviceService;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  links: LinkService;
  notifications: NotificationService;
  purchases: PurchaseService;
  syncStore: SyncStore;
  widgets: WidgetService;
}
