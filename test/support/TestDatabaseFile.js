import { randomUUID } from 'node:crypto';
import { existsSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import nodeBridge from '@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge';
import Sqlite from 'better-sqlite3';

import { registerCleanup } from './cleanup';

/** A `DatabaseFile` on a temporary SQLite file that is deleted after the test. */
export class TestDatabaseFile {
  filePath = path.join(tmpdir(), `color-blocks-${randomUUID()}.db`);

  constructor() {
    registerCleanup(() => rmSync(this.filePath, { force: true }));
  }

  async readVersion() {
    if (!existsSync(this.filePath)) {
      return 0;
    }
    const connection = new Sqlite(this.filePath, { readonly: true });
    try {
      return connection.pragma('user_version', { simple: true });
    } finally {
      connection.close();
    }
  }

  async open({ schema, migrations }) {
    const adapter = new SQLiteAdapter({ schema, migrations, dbName: this.filePath, jsi: false });
    await adapter.initializingPromise;
    /** The better-sqlite3 connection of the latest `open`. */
    this.connection = nodeBridge.connections[adapter._tag].driver.database.instance;
    const { connection } = this;
    connection.pragma('synchronous = off');
    registerCleanup(() => {
      connection.close();
      delete nodeBridge.connections[adapter._tag];
    });
    return adapter;
  }

  async archive(archiveName) {
    /** The path of the latest archived file. */
    this.archivePath = `${this.filePath}.${archiveName}`;
    const { archivePath } = this;
    renameSync(this.filePath, archivePath);
    registerCleanup(() => rmSync(archivePath, { force: true }));
  }

  /** Makes each batch fail after its record rows are written, until the returned function is called. */
  failWrites() {
    const events = ['insert', 'update'];
    for (const event of events) {
      this.connection.exec(
        `create temp trigger fail_${event} before ${event} on sync_states begin select raise(abort, 'disk full'); end`,
      );
    }
    return () => events.forEach((event) => this.connection.exec(`drop trigger fail_${event}`));
  }
}
