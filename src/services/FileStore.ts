export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Text is UTF-8. `chunks` is consumed lazily, one element per write. Each method rejects on an I/O error. */
export interface FileStore {
  /** Returns the file names in the app's private backup directory, in any order. */
  listBackups(): Promise<string[]>;
  readBackup(fileName: string): Promise<string>;
  /** Atomic: the file is listed only after its last chunk is stored. */
  writeBackup(fileName: string, chunks: Iterable<string>): Promise<void>;
  deleteBackup(fileName: string): Promise<void>;
  /** Presents the system's save dialog. Resolves with false if the user cancels it. */
  exportFile(fileName: string, chunks: Iterable<string>): Promise<boolean>;
  /** Presents the system's document picker. Resolves with null if the user cancels it. */
  pickFile(): Promise<PickedFile | null>;
}
