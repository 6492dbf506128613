import type { FileStore, PickedFile } from '../src/services/FileStore';
import { FakeFileStore } from './FakeFileStore';

const BACKUP_KEY_PREFIX = 'backup:';
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

type BackupDirectory = Omit<FileStore, 'exportFile' | 'pickFile'>;

const localStorageDirectory: BackupDirectory = {
  listBackups: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(BACKUP_KEY_PREFIX))
      .map((key) => key.slice(BACKUP_KEY_PREFIX.length)),
  readBackup: async (fileName) => localStorage.getItem(BACKUP_KEY_PREFIX + fileName) ?? '',
  writeBackup: async (fileName, chunks) =>
    localStorage.setItem(BACKUP_KEY_PREFIX + fileName, [...chunks].join('')),
  deleteBackup: async (fileName) => localStorage.removeItem(BACKUP_KEY_PREFIX + fileName),
};

async function downloadFile(fileName: string, chunks: Iterable<string>): Promise<boolean> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([...chunks], { type: 'application/json' }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  return true;
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** Exports by download and picks with a file input. Daily backups are in localStorage, or in memory. */
export function createPreviewFileStore({ isPersistent }: { isPersistent: boolean }): FileStore {
  const directory: BackupDirectory = isPersistent ? localStorageDirectory : new FakeFileStore();
  return {
    listBackups: () => directory.listBackups(),
    readBackup: (fileName) => directory.readBackup(fileName),
    writeBackup: (fileName, chunks) => directory.writeBackup(fileName, chunks),
    deleteBackup: (fileName) => directory.deleteBackup(fileName),
    exportFile: downloadFile,
    pickFile,
  };
}
