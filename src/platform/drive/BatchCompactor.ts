import {
  downloadBatches,
  isBatchFile,
  MAX_READ_BYTES,
  mergeBatches,
  takeWithinReadLimit,
  uploadBatch,
} from './batchFiles';
import type { DriveClient } from './DriveClient';

/** A file of this size is never rewritten, so the cost of a compaction does not grow with the history. */
const FULL_FILE_BYTES = MAX_READ_BYTES / 2;

/**
 * Merges small batch files into one. A file is deleted only after a new file holds an equal or greater
 * version of each of its records, so concurrent or interrupted compactions leave duplicates and lose nothing.
 */
export class BatchCompactor {
  /** Files with an entry that this release cannot order. They are never compacted. */
  private readonly unreadableFileIds = new Set<string>();

  constructor(
    private readonly client: DriveClient,
    private readonly maxSmallFileCount: number,
  ) {}

  async compactIfNeeded(): Promise<void> {
    const files = await this.client.listFiles();
    const smallFiles = files
      .filter((file) => isBatchFile(file) && file.sizeBytes < FULL_FILE_BYTES)
      .filter((file) => !this.unreadableFileIds.has(file.id))
      .sort((first, second) => first.sizeBytes - second.sizeBytes);
    if (smallFiles.length <= this.maxSmallFileCount) {
      return;
    }

    const batches = await downloadBatches(this.client, takeWithinReadLimit(smallFiles));
    for (const { file, unreadableEntries } of batches) {
      if (unreadableEntries.length > 0) {
        this.unreadableFileIds.add(file.id);
      }
    }
    const readableBatches = batches.filter(({ file }) => !this.unreadableFileIds.has(file.id));
    if (readableBatches.length > 1) {
      await uploadBatch(this.client, mergeBatches(readableBatches));
      await this.client.deleteFiles(readableBatches.map(({ file }) => file));
    }
  }
}
