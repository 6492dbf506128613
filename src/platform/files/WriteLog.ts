import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { FileSystem } from 'react-native-file-access';

import { deleteIfExists } from './fileSystem';

/**
 * The batches committed since the latest `clear`, one JSON line each. The file always holds a prefix of
 * them, so a replay yields a state that the database once had.
 */
export class WriteLog {
  private lastAppend = Promise.resolve();
  private hasFailed = false;

  constructor(private readonly path: string) {}

  /** Appends in the background. After a failure it appends nothing more, because the log would have a gap. */
  appendBatch(operations: BatchOperation[]): void {
    this.lastAppend = this.lastAppend.then(async () => {
      if (this.hasFailed) {
        return;
      }
      try {
        await FileSystem.appendFile(this.path, `${JSON.stringify(operations)}\n`);
      } catch (error) {
        this.hasFailed = true;
        console.warn(`appendBatch failed for ${this.path}`, error);
      }
    });
  }

  /** Returns the batches before the first invalid line, such as that of an interrupted append. */
  async readBatches(): Promise<BatchOperation[][]> {
    await this.lastAppend;
    const text = (await FileSystem.exists(this.path)) ? await FileSystem.readFile(this.path) : '';
    const batches: BatchOperation[][] = [];
    for (const line of text.split('\n')) {
      try {
        batches.push(JSON.parse(line));
      } catch {
        break;
      }
    }
    return batches;
  }

  async clear(): Promise<void> {
    await this.lastAppend;
    await deleteIfExists(this.path);
    this.hasFailed = false;
  }
}
