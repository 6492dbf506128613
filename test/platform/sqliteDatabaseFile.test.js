import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { NativeModules, Platform } from 'react-native';

import { MemoryKeyValueStore } from '../../dev/MemoryKeyValueStore';
import { saveDailyBackup } from '../../src/actions/backupActions';
import { openDatabase, requestIntegrityCheck } from '../../src/database/database';
import { schema } from '../../src/database/schema';
import { getAllRecords } from '../../src/database/snapshot';
import { sqliteDatabaseFile } from '../../src/platform/sqliteDatabaseFile';
import { createTestApp } from '../support/createTestApp';
import { createDirectories, deleteDirectories, Dirs, FileSystem } from '../support/nodeFileAccess';
import { deletePlan, getPlanTimes, insertPlan } from '../support/records';
import { closeConnections } from '../support/sqliteConnections';
import { insertDailyPlans } from '../support/syncDevices';

jest.mock('react-native-file-access', () => require('../support/nodeFileAccess'));

const DATABASE_PATH = `${Dirs.DocumentDir}/colorblocks.db`;
const PAGE_SIZE_BYTES = 4096;
const PLAN_COUNT = 1000;
const OPEN_FAILED = { ok: false, error: 'openFailed' };

function openTestDatabase(keyValueStore = new MemoryKeyValueStore()) {
  return openDatabase(sqliteDatabaseFile, keyValueStore);
}

async function openAndCountRecords(keyValueStore) {
  return (await getAllRecords((await openTestDatabase(keyValueStore)).value)).length;
}

async function createDatabase() {
  await insertDailyPlans(await createTestApp({ services: { databaseFile: sqliteDatabaseFile } }), PLAN_COUNT);
  closeConnections();
}

function readDatabaseBytes() {
  return fs.readFileSync(DATABASE_PATH).toString('base64');
}

function runSql(work) {
  const connection = new Sqlite(DATABASE_PATH);
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

function overwriteBytes(offset, byteCount, value = 0xff) {
  fs.writeFileSync(DATABASE_PATH, fs.readFileSync(DATABASE_PATH).fill(value, offset, offset + byteCount));
}

/** Overwrites the leaf page of the plans table at `leafIndex`; a negative index counts from the end. */
function corruptPlanPage(leafIndex) {
  const sql = "select pageno from dbstat where name = 'plans' and pagetype = 'leaf' order by path";
  const pageNumber = runSql((connection) => connection.prepare(sql).pluck().all()).at(leafIndex);
  overwriteBytes((pageNumber - 1) * PAGE_SIZE_BYTES, PAGE_SIZE_BYTES);
}

/** Leaves the files as a process does that is killed before a checkpoint. */
function writeToWalOnly(sql) {
  const files = runSql((connection) => {
    connection.pragma('journal_mode = wal');
    connection.exec(sql);
    return [DATABASE_PATH, `${DATABASE_PATH}-wal`].map((path) => [path, fs.readFileSync(path)]);
  });
  files.forEach(([path, bytes]) => fs.writeFileSync(path, bytes));
}

beforeEach(() => {
  createDirectories();
  // WatermelonDB's Node driver resolves `dbName` against the working directory.
  jest.spyOn(process, 'cwd').mockReturnValue(Dirs.DocumentDir);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(async () => {
  // This waits for a copy that runs in the background.
  await sqliteDatabaseFile.readVersion().catch(() => {});
  jest.restoreAllMocks();
  closeConnections();
  deleteDirectories();
});

describe('an intact database', () => {
  it('is created on the first launch', async () => {
    expect(await openAndCountRecords()).toBe(0);
    expect(await sqliteDatabaseFile.readVersion()).toBe(schema.version);
  });

  it('is created over the file of an interrupted first launch', async () => {
    runSql((connection) => connection.exec('create table android_metadata (locale text)'));

    expect(await openAndCountRecords()).toBe(0);
  });

  it('reopens with its records', async () => {
    await createDatabase();

    expect(await openAndCountRecords()).toBe(PLAN_COUNT);
  });

  it('passes a requested integrity check', async () => {
    await createDatabase();
    const keyValueStore = new MemoryKeyValueStore();
    requestIntegrityCheck(keyValueStore);

    expect(await openAndCountRecords(keyValueStore)).toBe(PLAN_COUNT);
  });

  it('opens when its version is in the write-ahead log only', async () => {
    await createDatabase();
    overwriteBytes(60, 4, 0);
    writeToWalOnly(`pragma user_version = ${schema.version}`);

    expect(await openAndCountRecords()).toBe(PLAN_COUNT);
  });

  it('opens when there is no storage for the safety copy', async () => {
    await createDatabase();
    jest.spyOn(FileSystem, 'cp').mockRejectedValue(new Error('ENOSPC'));

    expect(await openAndCountRecords()).toBe(PLAN_COUNT);
  });
});

describe('a newer database', () => {
  it.each([
    ['the file', (sql) => runSql((connection) => connection.exec(sql))],
    ['the write-ahead log', writeToWalOnly],
  ])('is refused and unchanged when its version is in %s', async (_location, write) => {
    await createDatabase();
    write(`pragma user_version = ${schema.version + 1}`);
    const bytes = readDatabaseBytes();

    expect(await openTestDatabase()).toEqual({ ok: false, error: 'newerVersion' });
    expect(readDatabaseBytes()).toBe(bytes);
  });
});

describe('a corrupt database', () => {
  it.each([
    ['a text file', () => fs.writeFileSync(DATABASE_PATH, 'not a database')],
    ['a zeroed header', () => overwriteBytes(0, 100, 0)],
    ['an invalid page size', () => overwriteBytes(16, 2)],
    ['a zeroed version', () => overwriteBytes(60, 4, 0)],
    ['a truncated header', () => fs.truncateSync(DATABASE_PATH, 70)],
    ['a truncated file', () => fs.truncateSync(DATABASE_PATH, 5 * PAGE_SIZE_BYTES)],
    ['a corrupt schema page', () => overwriteBytes(100, 200)],
    ['a corrupt first page of a table', () => corruptPlanPage(0)],
    ['a missing table', () => runSql((connection) => connection.exec('drop table templates'))],
  ])('is refused and unchanged: %s', async (_name, corrupt) => {
    await createDatabase();
    corrupt();
    const bytes = readDatabaseBytes();

    expect(await openTestDatabase()).toEqual(OPEN_FAILED);
    expect(readDatabaseBytes()).toBe(bytes);
  });

  it('is refused when a query resolves with no rows instead of an error, as on iOS', async () => {
    await createDatabase();
    jest.spyOn(NativeModules.WMDatabaseBridge, 'unsafeQueryRaw').mockResolvedValue([]);

    expect(await openTestDatabase()).toEqual(OPEN_FAILED);
  });

  it('survives an open that deletes and recreates it, as on Android', async () => {
    await createDatabase();
    const bytes = readDatabaseBytes();
    const { initialize } = NativeModules.WMDatabaseBridge;
    jest.spyOn(NativeModules.WMDatabaseBridge, 'initialize').mockImplementation((...args) => {
      fs.rmSync(DATABASE_PATH);
      return initialize(...args);
    });

    expect(await openTestDatabase()).toEqual(OPEN_FAILED);
    expect(readDatabaseBytes()).toBe(bytes);
  });

  it('survives a later query that deletes it, as on Android', async () => {
    await createDatabase();
    corruptPlanPage(-1);
    const bytes = readDatabaseBytes();
    expect((await openTestDatabase()).ok).toBe(true);
    closeConnections();

    fs.rmSync(DATABASE_PATH);

    expect(await openTestDatabase()).toEqual(OPEN_FAILED);
    expect(readDatabaseBytes()).toBe(bytes);
  });

  it('is refused on the launch after the daily backup has reached a corrupt page', async () => {
    await createDatabase();
    corruptPlanPage(-1);
    const app = await createTestApp({ services: { databaseFile: sqliteDatabaseFile } });

    await saveDailyBackup(app);

    expect(await openTestDatabase(app.services.keyValueStore)).toEqual(OPEN_FAILED);
  });
});

describe('a database that Android deletes during a session', () => {
  const DATE = '2020-01-06';
  const MORNING = { activityId: 'activity', date: DATE, start: '9:00', end: '10:00' };
  const EVENING = { activityId: 'activity', date: DATE, start: '18:00', end: '19:00' };

  function launchApp() {
    return createTestApp({ services: { databaseFile: sqliteDatabaseFile } });
  }

  /** Android's default error handler closes the database and deletes its files. */
  function deleteDatabaseFiles() {
    closeConnections();
    fs.rmSync(DATABASE_PATH);
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('is recovered with the records of earlier sessions and of that session', async () => {
    await createDatabase();
    await insertPlan(await launchApp(), MORNING);

    deleteDatabaseFiles();

    expect(await openAndCountRecords()).toBe(PLAN_COUNT + 1);
  });

  it('is recovered after the first session', async () => {
    await insertPlan(await launchApp(), MORNING);

    deleteDatabaseFiles();

    expect(await openAndCountRecords()).toBe(1);
  });

  it('is recovered with the latest edit of a record', async () => {
    const app = await launchApp();
    const plan = await insertPlan(app, MORNING);
    await deletePlan(app, plan.id);

    deleteDatabaseFiles();

    expect(await getPlanTimes(await launchApp(), DATE)).toEqual([]);
  });

  it('is recovered without a batch that failed', async () => {
    const app = await launchApp();
    jest.spyOn(NativeModules.WMDatabaseBridge, 'batch').mockRejectedValueOnce(new Error('SQLITE_CORRUPT'));
    await expect(insertPlan(app, MORNING)).rejects.toThrow('SQLITE_CORRUPT');

    deleteDatabaseFiles();

    expect(await openAndCountRecords()).toBe(0);
  });

  it('is recovered a second time with the edits of both sessions', async () => {
    await insertPlan(await launchApp(), MORNING);
    deleteDatabaseFiles();
    await insertPlan(await launchApp(), EVENING);

    deleteDatabaseFiles();

    expect(await openAndCountRecords()).toBe(2);
  });

  it('is recovered by a retry after the replay failed', async () => {
    await insertPlan(await launchApp(), MORNING);
    deleteDatabaseFiles();
    jest.spyOn(NativeModules.WMDatabaseBridge, 'batch').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    expect(await openTestDatabase()).toEqual(OPEN_FAILED);
    closeConnections();

    expect(await openAndCountRecords()).toBe(1);
  });

  it('is recovered when the safety copy already contains a logged batch', async () => {
    await insertPlan(await launchApp(), MORNING);
    closeConnections();
    fs.copyFileSync(DATABASE_PATH, `${Dirs.CacheDir}/colorblocks-safety-copy.db`);

    deleteDatabaseFiles();

    expect(await openAndCountRecords()).toBe(1);
  });

  it('is refused but keeps the edits when the corruption predates the session', async () => {
    await createDatabase();
    corruptPlanPage(-2);
    const plan = await insertPlan(await launchApp(), MORNING);

    deleteDatabaseFiles();

    expect(await openTestDatabase()).toEqual(OPEN_FAILED);
    const sql = 'select id from plans where id = ?';
    expect(runSql((connection) => connection.prepare(sql).pluck().get(plan.id))).toBe(plan.id);
  });

  describe('with the safety copy of an earlier session', () => {
    /** Holds each copy until `finishCopies` is called. */
    function holdCopies() {
      const { cp } = FileSystem;
      let finishCopies;
      const release = new Promise((resolve) => (finishCopies = resolve));
      jest.spyOn(FileSystem, 'cp').mockImplementation((...args) => release.then(() => cp(...args)));
      return finishCopies;
    }

    beforeEach(async () => {
      await insertPlan(await launchApp(), MORNING);
      closeConnections();
    });

    it('is readable before the new copy is complete', async () => {
      const finishCopies = holdCopies();

      expect(await getPlanTimes(await launchApp(), DATE)).toEqual(['9:00-10:00']);
      finishCopies();
    });

    it('is not written before the new copy is complete', async () => {
      const finishCopies = holdCopies();
      const app = await launchApp();

      const insertion = insertPlan(app, EVENING);
      await setTimeout(50);
      const timesDuringCopy = await getPlanTimes(app, DATE);
      finishCopies();
      await insertion;

      expect(timesDuringCopy).toEqual(['9:00-10:00']);
    });

    it('is recovered when it is deleted before the new copy is complete', async () => {
      const finishCopies = holdCopies();
      await launchApp();

      deleteDatabaseFiles();
      finishCopies();

      expect(await openAndCountRecords()).toBe(1);
    });

    it('is recovered with both sessions when the new copy failed', async () => {
      jest.spyOn(FileSystem, 'cp').mockRejectedValueOnce(new Error('ENOSPC'));
      await insertPlan(await launchApp(), EVENING);

      deleteDatabaseFiles();

      expect(await openAndCountRecords()).toBe(2);
    });

    it('is recovered by a retry after an open that deletes and recreates it', async () => {
      const { initialize } = NativeModules.WMDatabaseBridge;
      jest.spyOn(NativeModules.WMDatabaseBridge, 'initialize').mockImplementationOnce((...args) => {
        fs.rmSync(DATABASE_PATH);
        return initialize(...args);
      });
      expect(await openTestDatabase()).toEqual(OPEN_FAILED);
      closeConnections();

      expect(await openAndCountRecords()).toBe(1);
    });

    it('is recovered from a new copy whose rows are in the write-ahead log', async () => {
      writeToWalOnly('update plans set end_min = 660');
      await insertPlan(await launchApp(), EVENING);

      deleteDatabaseFiles();

      expect(await getPlanTimes(await launchApp(), DATE)).toEqual(['9:00-11:00', '18:00-19:00']);
    });
  });

  it('is not recovered after it was archived', async () => {
    await insertPlan(await launchApp(), MORNING);
    deleteDatabaseFiles();

    await sqliteDatabaseFile.archive('first');

    expect(await openAndCountRecords()).toBe(0);
  });
});

describe('archive', () => {
  const garbage = Buffer.from('not a database');

  it('keeps the bytes of the file', async () => {
    fs.writeFileSync(DATABASE_PATH, garbage);

    await sqliteDatabaseFile.archive('first');

    expect(fs.readFileSync(`${Dirs.LibraryDir}/Application Support/unreadable/first.db`)).toEqual(garbage);
  });

  it('makes the next open create an empty database', async () => {
    await createDatabase();
    corruptPlanPage(0);
    await openTestDatabase();

    await sqliteDatabaseFile.archive('first');

    expect(await openAndCountRecords()).toBe(0);
  });

  it('leaves the file when the copy fails', async () => {
    fs.writeFileSync(DATABASE_PATH, garbage);
    jest.spyOn(FileSystem, 'cp').mockRejectedValue(new Error('ENOSPC'));

    await expect(sqliteDatabaseFile.archive('first')).rejects.toThrow('ENOSPC');
    expect(fs.readFileSync(DATABASE_PATH)).toEqual(garbage);
  });
});
