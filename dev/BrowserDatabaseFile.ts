import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';

import { schema as appSchema } from '../src/database/schema';
import type { DatabaseFile, OpenOptions } from '../src/services/DatabaseFile';

type DatabaseStatus = 'unreadable' | 'newer' | null;

/** LokiJS saves every 500 ms by default, which loses a write that is followed by a quick reload. */
const AUTOSAVE_INTERVAL_MS = 50;

/** A LokiJS database in IndexedDB, or in memory if `isPersistent` is false or `status` simulates a failure. */
export class BrowserDatabaseFile implements DatabaseFile {
  private readonly isPersistent: boolean;
  private status: DatabaseStatus;
  private adapter: DatabaseAdapter | undefined;

  constructor({ isPersistent, status }: { isPersistent: boolean; status: DatabaseStatus }) {
    this.isPersistent = isPersistent && status === null;
    this.status = status;
  }

  async readVersion(): Promise<number> {
    if (this.status === 'unreadable') {
      throw new Error('Simulated failure of readVersion: status is unreadable');
    }
    return this.status === 'newer' ? appSchema.version + 1 : 0;
  }

  async open({ schema, migrations }: OpenOptions): Promise<DatabaseAdapter> {
    logger.silence();
    this.adapter ??= new LokiJSAdapter({
      schema,
      migrations,
      dbName: this.isPersistent ? 'colorblocks' : 'colorblocks-fixture',
      useWebWorker: false,
      // The incremental adapter logs an error when its first-launch reset races with its own connection.
      useIncrementalIndexedDB: false,
      extraLokiOptions: { autosave: this.isPersistent, autosaveInterval: AUTOSAVE_INTERVAL_MS },
    });
    return this.adapter;
  }

  async archive(): Promise<void> {
    this.status = null;
  }
}
