import { FileSystem } from 'react-native-file-access';

import { deleteIfExists, getFileSize } from './fileSystem';
import { findHeaderInWal, HEADER_SIZE_BYTES, parseHeader } from './sqliteHeader';

/** Built into Hermes, but absent from React Native's type declarations. */
declare function atob(base64: string): string;

/** iOS uses a rollback journal and Android a write-ahead log. Either is part of the database's content. */
const LOG_SUFFIXES = ['-journal', '-wal'];

/** Before the schema is created, Android's locale table and pointer map bring the file to 3 pages. */
const MAX_EMPTY_PAGE_COUNT = 3;

/** Returns the `user_version` of the database at `path`, or 0 if it is absent or empty. Throws if it is corrupt. */
export async function readUserVersion(path: string): Promise<number> {
  const sizeBytes = await getFileSize(path);
  if (sizeBytes === 0) {
    return 0;
  }
  const fileHeader = parseHeader(atob(await FileSystem.readFileChunk(path, 0, HEADER_SIZE_BYTES, 'base64')));
  const hasWal = (await getFileSize(`${path}-wal`)) > 0;
  const walHeader = hasWal ? findHeaderInWal(atob(await FileSystem.readFile(`${path}-wal`, 'base64'))) : null;
  const { pageCount, pageSizeBytes, userVersion } = walHeader === null ? fileHeader : parseHeader(walHeader);

  // After an interrupted commit or checkpoint the file can be short, and SQLite repairs it from the log.
  const hasLog = hasWal || (await getFileSize(`${path}-journal`)) > 0;
  if (!hasLog && sizeBytes < pageCount * pageSizeBytes) {
    throw new Error(`Truncated database ${path}: ${sizeBytes} bytes; expected ${pageCount * pageSizeBytes}`);
  }
  if (userVersion === 0 && pageCount > MAX_EMPTY_PAGE_COUNT) {
    throw new Error(`Database ${path} has ${pageCount} pages but user_version 0`);
  }
  return userVersion;
}

export async function deleteDatabase(path: string): Promise<void> {
  for (const suffix of ['', ...LOG_SUFFIXES, '-shm']) {
    await deleteIfExists(path + suffix);
  }
}

/** `targetPath` must not exist. Its main file appears last, so it exists only if the move is complete. */
export async function moveDatabase(sourcePath: string, targetPath: string): Promise<void> {
  for (const suffix of [...LOG_SUFFIXES, '']) {
    if (await FileSystem.exists(sourcePath + suffix)) {
      await FileSystem.mv(sourcePath + suffix, targetPath + suffix);
    }
  }
}

/** Replaces the database at `targetPath`. Its main file appears last, so it exists only if the copy is complete. */
export async function copyDatabase(sourcePath: string, targetPath: string): Promise<void> {
  const partialPath = `${targetPath}.partial`;
  await deleteDatabase(targetPath);
  for (const suffix of LOG_SUFFIXES) {
    if (await FileSystem.exists(sourcePath + suffix)) {
      await FileSystem.cp(sourcePath + suffix, targetPath + suffix);
    }
  }
  await deleteIfExists(partialPath);
  try {
    await FileSystem.cp(sourcePath, partialPath);
    await FileSystem.mv(partialPath, targetPath);
  } finally {
    await deleteIfExists(partialPath);
  }
}
