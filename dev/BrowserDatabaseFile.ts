import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';

import { schema as appSchema } from '../src/database/schema';
import type { DatabaseFile, OpenOptions } from '../src/services/DatabaseFile';

export const DATABASE_STATUSES = ['unreadable', 'newer', 'queriesFail', 'queriesHang'] as const;

type DatabaseStatus = (typeof DATABASE_STATUSES)[number] | null;

/** LokiJS saves every 500 ms by default, which loses a write that is followed by a quick reload. */
const AUTOSAVE_INTERVAL_MS = 50;

/** A LokiJS database in IndexedDB, or in memory if `isPersistent` is false or `status` simulates a failure. */
export class BrowserDatabaseFile implements DatabaseFile {
  /** A browser test may change it while the app runs. */
  status: DatabaseStatus;
  private readonly isPersistent: boolean;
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

  async open(options: OpenOptions): Promise<DatabaseAdapter> {
    logger.silence();
    this.adapter ??= this.createAdapter(options);
    return this.adapter;
  }

  async archive(): Promise<void> {
    this.status = null;
  }

  private createAdapter({ schema, migrations }: OpenOptions): DatabaseAdapter {
    const adapter = new LokiJSAdapter({
      schema,
      migrations,
      dbName: this.isPersistent ? 'colorblocks' : 'colorblocks-fixture',
      useWebWorker: false,
      // The incremental adapter logs an error when its first-launch reset races with its own connection.
      useIncrementalIndexedDB: false,
      extraLokiOptions: { autosave: this.isPersistent, autosaveInterval: AUTOSAVE_INTERVAL_MS },
    });
    const runQuery = adapter.unsafeQueryRaw.bind(adapter);
    adapter.unsafeQueryRaw = (query, callback) => {
      if (this.status === 'queriesFail') {
        callback({
          error: new Error(`Simulated failure of a query on ${query.table}: status is queriesFail`),
        });
      } else if (this.status !== 'queriesHang') {
        runQuery(query, callback);
      }
    };
    return adapter;
  }
}
