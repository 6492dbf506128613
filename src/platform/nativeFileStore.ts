import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';

import type { FileStore } from '../services/FileStore';
import { deleteIfExists, ensureDirectory, PRIVATE_DIRECTORY, writeChunks } from './files/fileSystem';

const BACKUP_DIRECTORY = `${PRIVATE_DIRECTORY}/backups`;
/** On the volume of `BACKUP_DIRECTORY`, so that the move is an atomic rename. */
const PARTIAL_BACKUP_PATH = `${PRIVATE_DIRECTORY}/backup.partial`;

/** Resolves with null if the user cancels `dialog`. */
async function catchCancellation<Value>(dialog: Promise<Value>): Promise<Value | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const nativeFileStore: FileStore = {
  async listBackups() {
    return (await FileSystem.exists(BACKUP_DIRECTORY)) ? FileSystem.ls(BACKUP_DIRECTORY) : [];
  },

  readBackup: (fileName) => FileSystem.readFile(`${BACKUP_DIRECTORY}/${fileName}`),

  async writeBackup(fileName, chunks) {
    await ensureDirectory(BACKUP_DIRECTORY);
    try {
      await writeChunks(PARTIAL_BACKUP_PATH, chunks);
      await FileSystem.mv(PARTIAL_BACKUP_PATH, `${BACKUP_DIRECTORY}/${fileName}`);
    } finally {
      await deleteIfExists(PARTIAL_BACKUP_PATH);
    }
  },

  deleteBackup: (fileName) => FileSystem.unlink(`${BACKUP_DIRECTORY}/${fileName}`),

  async exportFile(fileName, chunks) {
    // iOS takes the suggested name from the source path; Android takes it from `fileName`.
    const path = `${Dirs.CacheDir}/${fileName}`;
    try {
      await writeChunks(path, chunks);
      const documents = await catchCancellation(
        saveDocuments({
          sourceUris: [encodeURI(`file://${path}`)],
          fileName,
          mimeType: 'application/json',
          copy: true,
        }),
      );
      if (documents?.[0].error) {
        throw new Error(`saveDocuments failed for ${fileName}: ${documents[0].error}`);
      }
      return documents !== null;
    } finally {
      await deleteIfExists(path);
    }
  },

  async pickFile() {
    // There is no type filter, because Android document providers report JSON under several MIME types.
    const documents = await catchCancellation(pick({ mode: 'import' }));
    if (!documents) {
      return null;
    }
    const [{ uri, name, size }] = documents;
    return {
      name: name ?? '',
      sizeBytes: size ?? (await FileSystem.stat(uri)).size,
      readText: () => FileSystem.readFile(uri),
    };
  },
};
