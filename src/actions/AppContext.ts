import type { Database } from '../database/database';
import type { Services } from '../services/Services';
import type { SettingsStore } from '../stores/settingsStore';
import type { TimeStore } from '../stores/timeStore';
import type { UndoStore } from '../stores/undoStore';
import type { ViewStore } from '../stores/viewStore';

/** The dependencies of actions and background tasks. Two contexts share no state. */
export interface AppContext {
  database: Database;
  services: Services;
  stores: { settings: SettingsStore; time: TimeStore; undo: UndoStore; view: ViewStore };
}
