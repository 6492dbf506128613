import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import * as v from 'valibot';

import { MemoryKeyValueStore } from '../../dev/MemoryKeyValueStore';
import { openDatabase } from '../../src/database/database';
import { migrations, schema } from '../../src/database/schema';
import { getAllRecords } from '../../src/database/snapshot';
import { RECORD_TYPES } from '../../src/domain/records';
import { recordSchema } from '../../src/domain/recordSchema';
import { TestDatabaseFile } from '../support/TestDatabaseFile';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/databases');
const VERSIONS = Array.from({ length: schema.version }, (_, index) => index + 1);
const OPENED_VERSION_KEY = 'database.highestOpenedVersion';

function listTables(connection) {
  return connection
    .prepare("select name from sqlite_master where type = 'table' order by name")
    .pluck()
    .all();
}

function readRowsByTable(connection) {
  const readRows = (table) => connection.prepare(`select * from "${table}" order by 1`).all();
  return Object.fromEntries(listTables(connection).map((table) => [table, readRows(table)]));
}

/** Returns the sorted names of all columns and indexes. */
function describeSchema(connection) {
  const columnsSql = `select m.name || '.' || c.name from sqlite_master m, pragma_table_info(m.name) c where m.type = 'table'`;
  const indexesSql = "select name from sqlite_master where type = 'index'";
  return connection.prepare(`${columnsSql} union ${indexesSql} order by 1`).pluck().all();
}

function createFixtureFile(version) {
  const file = new TestDatabaseFile();
  const connection = new Sqlite(file.filePath);
  connection.exec(readFileSync(path.join(FIXTURE_DIRECTORY, `version${version}.sql`), 'utf8'));
  const rowsByTable = readRowsByTable(connection);
  connection.close();
  return { file, rowsByTable };
}

describe('the highest opened version', () => {
  it('is recorded outside the database', async () => {
    const keyValueStore = new MemoryKeyValueStore();

    await openDatabase(new TestDatabaseFile(), keyValueStore);

    expect(keyValueStore.getString(OPENED_VERSION_KEY)).toBe(String(schema.version));
  });

  it('prevents the open when it is newer than the app', async () => {
    const { file } = createFixtureFile(1);
    const bytes = readFileSync(file.filePath, 'base64');
    const keyValueStore = new MemoryKeyValueStore();
    keyValueStore.setString(OPENED_VERSION_KEY, String(schema.version + 1));

    expect(await openDatabase(file, keyValueStore)).toEqual({ ok: false, error: 'newerVersion' });
    expect(readFileSync(file.filePath, 'base64')).toBe(bytes);
  });
});

it('has a migration to every version after the first', () => {
  expect(migrations.sortedMigrations.map(({ toVersion }) => toVersion)).toEqual(VERSIONS.slice(1));
});

it('has a fixture for every version', () => {
  expect(readdirSync(FIXTURE_DIRECTORY).sort()).toEqual(
    VERSIONS.map((version) => `version${version}.sql`).sort(),
  );
});

describe.each(VERSIONS)('a database of version %i', (version) => {
  it('opens with every row intact', async () => {
    const { file, rowsByTable } = createFixtureFile(version);

    await openDatabase(file, new MemoryKeyValueStore());

    expect(readRowsByTable(file.connection)).toMatchObject(rowsByTable);
  });

  it('opens with the columns and indexes of a new database', async () => {
    const { file } = createFixtureFile(version);
    const newFile = new TestDatabaseFile();

    await openDatabase(file, new MemoryKeyValueStore());
    await openDatabase(newFile, new MemoryKeyValueStore());

    expect(describeSchema(file.connection)).toEqual(describeSchema(newFile.connection));
  });

  it('decodes to valid records of every type', async () => {
    const database = await openDatabase(createFixtureFile(version).file, new MemoryKeyValueStore());

    const records = v.parse(v.array(recordSchema), await getAllRecords(database.value));

    expect(new Set(records.map(({ type }) => type))).toEqual(new Set(RECORD_TYPES));
  });
});
