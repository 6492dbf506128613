import { Database, Model, Q, type AppSchema } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Dirs, FileSystem } from 'react-native-file-access';

import type { DatabaseFile, OpenOptions } from '../services/DatabaseFile';
import { ensureDirectory, getFileSize, PRIVATE_DIRECTORY } from './files/fileSystem';
import { copyDatabase, deleteDatabase, readUserVersion } from './files/sqliteFiles';

const DATABASE_NAME = 'colorblocks';

/** The directory that WatermelonDB's native code derives. `DatabaseDir` is defined on Android only. */
const DATABASE_DIRECTORY = Dirs.DatabaseDir?.replace('/databases', '') ?? Dirs.DocumentDir;
const DATABASE_PATH = `${DATABASE_DIRECTORY}/${DATABASE_NAME}.db`;

/**
 * The database as it was before the latest open. Android deletes a database when the open or any later
 * query finds corruption, and WatermelonDB on iOS erases one whose version it fails to read.
 */
const SAFETY_COPY_PATH = `${Dirs.CacheDir}/${DATABASE_NAME}-safety-copy.db`;

const PROBE_ROW_COUNT = 100;

/** Returns a query that reads the first rows of each table and yields `ok`. */
function createProbeSql(schema: AppSchema): string {
  const conditions = Object.keys(schema.tables).map(
    (table) => `(select count(*) from (select id from "${table}" not indexed limit ${PROBE_ROW_COUNT})) >= 0`,
  );
  return `select 'ok' as status where ${conditions.join(' and ')}`;
}

/** Tests the result, because on iOS a query that finds corruption resolves with the rows read so far. */
async function verifyDatabase(adapter: SQLiteAdapter, shouldCheckIntegrity: boolean): Promise<void> {
  const sql = shouldCheckIntegrity ? 'pragma quick_check(1)' : createProbeSql(adapter.schema);
  const table = Object.keys(adapter.schema.tables)[0]!;
  const modelClass = class extends Model {
    static override table = table;
  };
  const database = new Database({ adapter, modelClasses: [modelClass] });
  const [row = {}] = await database.get(table).query(Q.unsafeSqlQuery(sql)).unsafeFetchRaw();
  if (Object.values(row)[0] !== 'ok') {
    throw new Error(`Verification of ${DATABASE_PATH} returned ${JSON.stringify(row)}; expected ok`);
  }
}

async function openAdapter({ schema, migrations, shouldCheckIntegrity }: OpenOptions, storedVersion: number) {
  let hasRunSetup = false;
  const unsafeSql: AppSchema['unsafeSql'] = (sql, kind) => {
    hasRunSetup ||= kind === 'setup';
    return schema.unsafeSql?.(sql, kind) ?? sql;
  };
  const adapter = new SQLiteAdapter({
    schema: { ...schema, unsafeSql },
    migrations,
    dbName: DATABASE_NAME,
    jsi: false,
  });
  await adapter.initializingPromise;
  if (hasRunSetup && storedVersion > 0) {
    throw new Error(`WatermelonDB reset ${DATABASE_PATH}, whose user_version was ${storedVersion}`);
  }
  await verifyDatabase(adapter, shouldCheckIntegrity);
  return adapter;
}

/** Returns false on failure: a full disk must not prevent the user from reading an intact database. */
async function createSafetyCopy(): Promise<boolean> {
  try {
    await copyDatabase(DATABASE_PATH, SAFETY_COPY_PATH);
    return true;
  } catch (error) {
    console.warn('createSafetyCopy failed', error);
    return false;
  }
}

async function wasDeletedBySystem(): Promise<boolean> {
  return (await getFileSize(DATABASE_PATH)) === 0 && FileSystem.exists(SAFETY_COPY_PATH);
}

async function getCurrentPath(): Promise<string> {
  return (await wasDeletedBySystem()) ? SAFETY_COPY_PATH : DATABASE_PATH;
}

export const sqliteDatabaseFile: DatabaseFile = {
  readVersion: async () => readUserVersion(await getCurrentPath()),

  async open(options) {
    const wasDeleted = await wasDeletedBySystem();
    if (wasDeleted) {
      await copyDatabase(SAFETY_COPY_PATH, DATABASE_PATH);
    }
    const storedVersion = await readUserVersion(DATABASE_PATH);
    const hasSafetyCopy = wasDeleted || (storedVersion > 0 && (await createSafetyCopy()));
    const shouldCheckIntegrity = options.shouldCheckIntegrity || wasDeleted;
    try {
      return await openAdapter({ ...options, shouldCheckIntegrity }, storedVersion);
    } catch (error) {
      if (hasSafetyCopy) {
        await copyDatabase(SAFETY_COPY_PATH, DATABASE_PATH);
      }
      throw error;
    }
  },

  async archive(archiveName) {
    const archiveDirectory = `${PRIVATE_DIRECTORY}/unreadable`;
    const path = await getCurrentPath();
    if (await FileSystem.exists(path)) {
      await ensureDirectory(archiveDirectory);
      await copyDatabase(path, `${archiveDirectory}/${archiveName}.db`);
    }
    await deleteDatabase(SAFETY_COPY_PATH);
    await deleteDatabase(DATABASE_PATH);
  },
};
