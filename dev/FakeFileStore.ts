import type { FileStore, PickedFile } from '../src/services/FileStore';

/** Keeps files in memory. The dialogs answer from `fileToPick` and `isExportCancelled`. */
export class FakeFileStore implements FileStore {
  readonly backupTextByName = new Map<string, string>();
  readonly exportedFiles: { name: string; text: string }[] = [];
  /** Null cancels the picker. */
  fileToPick: { name: string; text: string; sizeBytes?: number } | null = null;
  isExportCancelled = false;
  isDiskFull = false;

  async listBackups(): Promise<string[]> {
    return [...this.backupTextByName.keys()];
  }

  async readBackup(fileName: string): Promise<string> {
    const text = this.backupTextByName.get(fileName);
    if (text === undefined) {
      throw new Error(`No backup with fileName ${fileName}`);
    }
    return text;
  }

  async writeBackup(fileName: string, chunks: Iterable<string>): Promise<void> {
    this.backupTextByName.set(fileName, this.joinChunks(fileName, chunks));
  }

  async deleteBackup(fileName: string): Promise<void> {
    this.backupTextByName.delete(fileName);
  }

  async exportFile(fileName: string, chunks: Iterable<string>): Promise<boolean> {
    const text = this.joinChunks(fileName, chunks);
    if (!this.isExportCancelled) {
      this.exportedFiles.push({ name: fileName, text });
    }
    return !this.isExportCancelled;
  }

  async pickFile(): Promise<PickedFile | null> {
    if (!this.fileToPick) {
      return null;
    }
    const { name, text, sizeBytes = text.length } = this.fileToPick;
    return { name, sizeBytes, readText: async () => text };
  }

  private joinChunks(fileName: string, chunks: Iterable<string>): string {
    if (this.isDiskFull) {
      throw new Error(`Simulated failure to write ${fileName}: isDiskFull is true`);
    }
    return [...chunks].join('');
  }
}
