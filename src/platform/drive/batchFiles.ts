import * as v from 'valibot';

import { RECORD_TYPES, type AnyRecord } from '../../domain/records';
import { compareVersions, decodePayload } from '../../domain/syncPayload';
import type { SyncRecord } from '../../services/SyncStore';
import type { DriveClient, DriveFile } from './DriveClient';

/** A batch file is an immutable JSON array of these. */
export type BatchEntry = Omit<SyncRecord, 'changeTag'>;

interface Version {
  entry: BatchEntry;
  record: AnyRecord;
}

export interface Batch {
  file: DriveFile;
  versions: Version[];
  /** The entries that are invalid or have a newer format. */
  unreadableEntries: BatchEntry[];
}

const BATCH_FILE_NAME = 'batch.json';

/** Bounds the memory of one fetched page or one compaction. */
export const MAX_READ_BYTES = 512 * 1024;

const batchSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      id: v.string(),
      // A record type from a newer release must not hide the other entries. Its payload fails to decode.
      recordType: v.fallback(v.picklist(RECORD_TYPES), 'plan'),
      payload: v.string(),
    }),
  ),
);

function decodeBatch(file: DriveFile, text: string): Batch {
  const content = v.safeParse(batchSchema, text);
  // A malformed file becomes one invalid entry, so that the sync status reports it.
  const entries: BatchEntry[] = content.success
    ? content.output
    : [{ id: file.id, recordType: 'plan', payload: '' }];

  const batch: Batch = { file, versions: [], unreadableEntries: [] };
  for (const entry of entries) {
    const record = decodePayload(entry.payload);
    if (record.ok && record.value.id === entry.id && record.value.type === entry.recordType) {
      batch.versions.push({ entry, record: record.value });
    } else {
      batch.unreadableEntries.push(entry);
    }
  }
  return batch;
}

export function isBatchFile(file: DriveFile): boolean {
  return file.name === BATCH_FILE_NAME;
}

/** Returns the longest prefix of `files` within `MAX_READ_BYTES`, and at least the first file. */
export function takeWithinReadLimit(files: readonly DriveFile[]): DriveFile[] {
  const selectedFiles: DriveFile[] = [];
  let totalBytes = 0;
  for (const file of files) {
    totalBytes += file.sizeBytes;
    if (totalBytes > MAX_READ_BYTES && selectedFiles.length > 0) {
      break;
    }
    selectedFiles.push(file);
  }
  return selectedFiles;
}

export async function uploadBatch(client: DriveClient, entries: readonly BatchEntry[]): Promise<void> {
  await client.createFile(
    BATCH_FILE_NAME,
    entries.map(({ id, recordType, payload }) => ({ id, recordType, payload })),
  );
}

/** Omits each file that another device has compacted since it was listed. */
export async function downloadBatches(client: DriveClient, files: readonly DriveFile[]): Promise<Batch[]> {
  const downloads = await client.downloadFiles(files);
  return downloads.map(({ file, text }) => decodeBatch(file, text));
}

/** Returns the greatest readable version of each record in `batches`. */
export function mergeBatches(batches: readonly Batch[]): BatchEntry[] {
  const versionById = new Map<string, Version>();
  for (const version of batches.flatMap((batch) => batch.versions)) {
    const greatestVersion = versionById.get(version.record.id);
    if (!greatestVersion || compareVersions(version.record, greatestVersion.record) > 0) {
      versionById.set(version.record.id, version);
    }
  }
  return [...versionById.values()].map((version) => version.entry);
}
