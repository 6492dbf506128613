import { Dirs, FileSystem } from 'react-native-file-access';

/** Persistent and hidden from the user. `LibraryDir` is defined on iOS only. */
export const PRIVATE_DIRECTORY = Dirs.LibraryDir
  ? `${Dirs.LibraryDir}/Application Support`
  : Dirs.DocumentDir;

/** On Android, `mkdir` rejects if the directory exists. */
export async function ensureDirectory(path: string): Promise<void> {
  if (!(await FileSystem.exists(path))) {
    await FileSystem.mkdir(path);
  }
}

export async function deleteIfExists(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** Returns 0 if there is no file at `path`. */
export async function getFileSize(path: string): Promise<number> {
  return (await FileSystem.exists(path)) ? (await FileSystem.stat(path)).size : 0;
}

/**
 * Replaces the file at `path`. With a full disk on iOS, `appendFile` raises an uncaught exception and
 * `concatFiles` resolves without writing, so chunks go through `concatFiles` and the size is verified.
 */
export async function writeChunks(path: string, chunks: Iterable<string>): Promise<void> {
  const chunkPath = `${path}.chunk`;
  let expectedSizeBytes = 0;
  try {
    await FileSystem.writeFile(path, '');
    for (const chunk of chunks) {
      await FileSystem.writeFile(chunkPath, chunk);
      expectedSizeBytes += await FileSystem.concatFiles(chunkPath, path);
    }
  } finally {
    await deleteIfExists(chunkPath);
  }
  const sizeBytes = await getFileSize(path);
  if (sizeBytes !== expectedSizeBytes) {
    throw new Error(`Incomplete write to ${path}: ${sizeBytes} bytes; expected ${expectedSizeBytes}`);
  }
}
