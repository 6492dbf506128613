import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';

import type { DatabaseFile } from '../src/services/DatabaseFile';

type OpenOptions = Parameters<DatabaseFile['open']>[0];

/** LokiJS saves every 500 ms by default, which loses a write that is followed by a quick reload. */
const AUTOSAVE_INTERVAL_MS = 50;

/** A LokiJS database in IndexedDB, or in memory if `isPersistent` is false. */
export class BrowserDatabaseFile implements DatabaseFile {
  private adapter: DatabaseAdapter | undefined;

  constructor(private readonly options: { isPersistent: boolean; status: string | null }) {}

  async readVersion(): Promise<number> {
    return 0;
  }

  async open(options: OpenOptions): Promise<DatabaseAdapter> {
    const { isPersistent } = this.options;
    logger.silence();
    this.adapter ??= new LokiJSAdapter({
      ...options,
      dbName: isPersistent ? 'colorblocks' : 'colorblocks-fixture',
      useWebWorker: false,
      // The incremental adapter logs an error when its first-launch reset races with its own connection.
      useIncrementalIndexedDB: false,
      extraLokiOptions: { autosave: isPersistent, autosaveInterval: AUTOSAVE_INTERVAL_MS },
    });
    return this.adapter;
  }
}
