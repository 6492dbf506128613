import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

import type { DatabaseFile, OpenOptions } from '../services/DatabaseFile';
import { deleteIfExists, ensureDirectory, getFileSize, PRIVATE_DIRECTORY } from './files/fileSystem';
import { copyDatabase, deleteDatabase, moveDatabase, readUserVersion } from './files/sqliteFiles';
import { WriteLog } from './files/WriteLog';
import {
  DATABASE_NAME,
  DatabaseResetError,
  openAdapter,
  replayBatch,
  type WriteHooks,
} from './sqliteAdapter';

/** The directory that WatermelonDB's native code derives. `DatabaseDir` is defined on Android only. */
const DATABASE_DIRECTORY = Dirs.DatabaseDir?.replace('/databases', '') ?? Dirs.DocumentDir;
const DATABASE_PATH = `${DATABASE_DIRECTORY}/${DATABASE_NAME}.db`;

/** Outside device backups. Android needs these files until the next launch, and can clear its cache at any time. */
const SAFETY_DIRECTORY = Dirs.DatabaseDir ? PRIVATE_DIRECTORY : Dirs.CacheDir;

/**
 * The database as it was at the latest launch. Android deletes a database when the open or any later
 * query finds corruption, and WatermelonDB on iOS erases one whose version it fails to read.
 */
const SAFETY_COPY_PATH = `${SAFETY_DIRECTORY}/${DATABASE_NAME}-safety-copy.db`;

const NEXT_COPY_PATH = `${SAFETY_DIRECTORY}/${DATABASE_NAME}-next-copy.db`;

/** Exists while the file at `DATABASE_PATH` is an unfinished recovery. */
const RECOVERY_MARKER_PATH = `${SAFETY_DIRECTORY}/${DATABASE_NAME}-recovering`;

/** The writes that the safety copy lacks. Empty on iOS, which never deletes an open database. */
const writeLog = new WriteLog(`${SAFETY_DIRECTORY}/${DATABASE_NAME}-writes.jsonl`);

/** Resolves when the latest `renewSafetyCopy` has finished. Until then the database must not change. */
let copyRenewal = Promise.resolve();

const androidWriteHooks: WriteHooks = {
  waitUntilWritable: () => copyRenewal,
  onCommit: (operations) => writeLog.appendBatch(operations),
};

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

/** Replaces the safety copy and the write log, which remain valid until the new copy is complete. */
async function renewSafetyCopy(): Promise<void> {
  try {
    await copyDatabase(DATABASE_PATH, NEXT_COPY_PATH);
    await deleteDatabase(SAFETY_COPY_PATH);
    await writeLog.clear();
    await moveDatabase(NEXT_COPY_PATH, SAFETY_COPY_PATH);
  } catch (error) {
    console.warn('renewSafetyCopy failed', error);
  }
}

async function isRecoveryNeeded(): Promise<boolean> {
  await copyRenewal;
  const isIncomplete =
    (await getFileSize(DATABASE_PATH)) === 0 || (await FileSystem.exists(RECOVERY_MARKER_PATH));
  return isIncomplete && FileSystem.exists(SAFETY_COPY_PATH);
}

/** Rebuilds a deleted database from the safety copy and the write log, and changes neither. */
async function recoverDatabase(options: OpenOptions): Promise<void> {
  await FileSystem.writeFile(RECOVERY_MARKER_PATH, '');
  await copyDatabase(SAFETY_COPY_PATH, DATABASE_PATH);
  const storedVersion = await readUserVersion(DATABASE_PATH);
  const adapter = await openAdapter({ ...options, shouldCheckIntegrity: false, storedVersion });
  for (const operations of await writeLog.readBatches()) {
    await replayBatch(adapter, operations);
  }
}

async function copyThenOpen(options: OpenOptions, storedVersion: number) {
  await deleteIfExists(RECOVERY_MARKER_PATH);
  await writeLog.clear();
  const hasSafetyCopy = storedVersion > 0 && (await createSafetyCopy());
  try {
    const adapter = await openAdapter({
      ...options,
      storedVersion,
      writeHooks: Platform.OS === 'android' ? androidWriteHooks : undefined,
    });
    if (storedVersion === 0) {
      // The write log of a new database needs a base too.
      await createSafetyCopy();
    }
    return adapter;
  } catch (error) {
    if (hasSafetyCopy) {
      await copyDatabase(SAFETY_COPY_PATH, DATABASE_PATH);
    }
    throw error;
  }
}

/** The previous session's copy and write log protect this open, so the launch does not wait for a new copy. */
async function openThenCopy(options: OpenOptions, storedVersion: number) {
  try {
    const adapter = await openAdapter({ ...options, storedVersion, writeHooks: androidWriteHooks });
    copyRenewal = renewSafetyCopy();
    return adapter;
  } catch (error) {
    if (error instanceof DatabaseResetError) {
      await FileSystem.writeFile(RECOVERY_MARKER_PATH, '');
    }
    throw error;
  }
}

/** Only Android keeps a write log. A migration, or a file that is suspected to be corrupt, gets an exact copy first. */
async function canDeferCopy(options: OpenOptions, storedVersion: number): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    storedVersion === options.schema.version &&
    !options.shouldCheckIntegrity &&
    FileSystem.exists(SAFETY_COPY_PATH)
  );
}

async function getCurrentPath(): Promise<string> {
  return (await isRecoveryNeeded()) ? SAFETY_COPY_PATH : DATABASE_PATH;
}

export const sqliteDatabaseFile: DatabaseFile = {
  readVersion: async () => readUserVersion(await getCurrentPath()),

  async open(options) {
    if (await isRecoveryNeeded()) {
      await recoverDatabase(options);
      return copyThenOpen({ ...options, shouldCheckIntegrity: true }, await readUserVersion(DATABASE_PATH));
    }
    const storedVersion = await readUserVersion(DATABASE_PATH);
    return (await canDeferCopy(options, storedVersion))
      ? openThenCopy(options, storedVersion)
      : copyThenOpen(options, storedVersion);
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
