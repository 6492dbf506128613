import * as v from 'valibot';

import type { ChangePage } from '../../services/SyncStore';
import { downloadBatches, isBatchFile, mergeBatches, takeWithinReadLimit, type Batch } from './batchFiles';
import type { DriveClient, DriveFile } from './DriveClient';
import { DriveError } from './DriveError';

/** Drive has no conditional write, so every version has the same change tag. */
export const CHANGE_TAG = 'drive';

/**
 * The app never deletes a marker file. Its absence therefore distinguishes an erasure of the app's data from
 * a compaction, which also removes known files.
 */
const MARKER_FILE_NAME = 'marker.json';

const tokenSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ markerId: v.string(), appliedFileIds: v.array(v.string()) }),
);

type Cursor = v.InferOutput<typeof tokenSchema>;

async function createCursor(client: DriveClient, files: readonly DriveFile[]): Promise<Cursor> {
  const marker = files.find((file) => file.name === MARKER_FILE_NAME);
  return { markerId: marker?.id ?? (await client.createFile(MARKER_FILE_NAME, {})), appliedFileIds: [] };
}

async function restoreCursor(
  client: DriveClient,
  files: readonly DriveFile[],
  token: string,
): Promise<Cursor> {
  const cursor = v.safeParse(tokenSchema, token);
  if (!cursor.success) {
    throw new DriveError('tokenExpired');
  }
  const { markerId } = cursor.output;
  // A listing can omit a new file, so only a 404 proves that the marker is absent.
  if (!files.some((file) => file.id === markerId) && !(await client.hasFile(markerId))) {
    throw new DriveError('storeReset');
  }
  return cursor.output;
}

/** Reads the oldest batch files that `token` does not list. With no such file, this is one request. */
export async function fetchChangePage(client: DriveClient, token: string | null): Promise<ChangePage> {
  let files = await client.listFiles();
  const cursor =
    token === null ? await createCursor(client, files) : await restoreCursor(client, files, token);
  const appliedFileIds = new Set(cursor.appliedFileIds);
  const missingFileIds = new Set<string>();
  const listUnreadFiles = () =>
    files.filter((file) => isBatchFile(file) && !appliedFileIds.has(file.id) && !missingFileIds.has(file.id));

  let batches: Batch[] = [];
  while (batches.length === 0 && listUnreadFiles().length > 0) {
    const pageFiles = takeWithinReadLimit(listUnreadFiles());
    batches = await downloadBatches(client, pageFiles);
    batches.forEach(({ file }) => appliedFileIds.add(file.id));
    if (batches.length < pageFiles.length) {
      // Another device compacted a listed file. A new listing has its replacement, but may still name the file.
      pageFiles.filter(({ id }) => !appliedFileIds.has(id)).forEach(({ id }) => missingFileIds.add(id));
      files = await client.listFiles();
    }
  }

  const entries = [...mergeBatches(batches), ...batches.flatMap((batch) => batch.unreadableEntries)];
  const nextCursor: Cursor = {
    markerId: cursor.markerId,
    // Dropping the ids of deleted files bounds the token by the file count.
    appliedFileIds: files.map((file) => file.id).filter((fileId) => appliedFileIds.has(fileId)),
  };
  return {
    records: entries.map((entry) => ({ ...entry, changeTag: CHANGE_TAG })),
    token: JSON.stringify(nextCursor),
    hasMore: listUnreadFiles().length > 0,
  };
}
