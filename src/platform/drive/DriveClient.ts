import * as v from 'valibot';

import { splitIntoChunks } from '../../domain/collections';
import { DriveError } from './DriveError';
import { sendRequest, type DriveConnection } from './driveRequest';

export interface DriveFile {
  id: string;
  /** Not unique. */
  name: string;
  sizeBytes: number;
}

const FILES_PATH = '/drive/v3/files';
const MAX_CONCURRENT_REQUESTS = 5;
/** A delimiter follows a line break, and `JSON.stringify` emits none, so user text cannot end a part. */
const MULTIPART_BOUNDARY = 'color_blocks_part';

const aboutSchema = v.object({ user: v.object({ permissionId: v.string() }) });
const createdFileSchema = v.object({ id: v.string() });
const fileListSchema = v.object({
  nextPageToken: v.optional(v.string()),
  // Drive encodes 64-bit integers as strings.
  files: v.array(v.object({ id: v.string(), name: v.string(), size: v.optional(v.string(), '0') })),
});

function parseBody<Body>(schema: v.GenericSchema<unknown, Body>, text: string | null): Body {
  const body = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  if (!body.success) {
    throw new DriveError('unknown');
  }
  return body.output;
}

function getFilePath(fileId: string): string {
  return `${FILES_PATH}/${encodeURIComponent(fileId)}`;
}

function encodeMultipartBody(jsonParts: readonly unknown[]): string {
  const parts = jsonParts.map(
    (part) =>
      `--${MULTIPART_BOUNDARY}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n${JSON.stringify(part)}\r\n`,
  );
  return `${parts.join('')}--${MULTIPART_BOUNDARY}--`;
}

async function mapConcurrently<Value>(
  files: readonly DriveFile[],
  sendFileRequest: (file: DriveFile) => Promise<Value>,
): Promise<Value[]> {
  const values: Value[] = [];
  for (const chunk of splitIntoChunks(files, MAX_CONCURRENT_REQUESTS)) {
    values.push(...(await Promise.all(chunk.map(sendFileRequest))));
  }
  return values;
}

/** The Drive v3 calls that the store needs, all within `appDataFolder`. A failure throws a `DriveError`. */
export class DriveClient {
  constructor(private readonly connection: DriveConnection) {}

  async getAccountId(isInteractive: boolean): Promise<string> {
    const text = await sendRequest(this.connection, {
      method: 'GET',
      path: '/drive/v3/about',
      query: { fields: 'user(permissionId)' },
      isInteractive,
    });
    return parseBody(aboutSchema, text).user.permissionId;
  }

  /** Returns every file, oldest first. */
  async listFiles(): Promise<DriveFile[]> {
    const files: DriveFile[] = [];
    let pageToken: string | undefined;
    do {
      const text = await sendRequest(this.connection, {
        method: 'GET',
        path: FILES_PATH,
        query: {
          spaces: 'appDataFolder',
          fields: 'nextPageToken,files(id,name,size)',
          orderBy: 'createdTime',
          pageSize: '1000',
          ...(pageToken ? { pageToken } : {}),
        },
      });
      const page = parseBody(fileListSchema, text);
      files.push(...page.files.map(({ id, name, size }) => ({ id, name, sizeBytes: Number(size) })));
      pageToken = page.nextPageToken;
    } while (pageToken);
    return files;
  }

  async hasFile(fileId: string): Promise<boolean> {
    const text = await sendRequest(this.connection, {
      method: 'GET',
      path: getFilePath(fileId),
      query: { fields: 'id' },
    });
    return text !== null;
  }

  /** Uploads `content` as JSON and returns the id of the new file. */
  async createFile(name: string, content: unknown): Promise<string> {
    const text = await sendRequest(this.connection, {
      method: 'POST',
      path: `/upload${FILES_PATH}`,
      query: { uploadType: 'multipart', fields: 'id' },
      headers: { 'Content-Type': `multipart/related; boundary=${MULTIPART_BOUNDARY}` },
      body: encodeMultipartBody([{ name, parents: ['appDataFolder'] }, content]),
    });
    return parseBody(createdFileSchema, text).id;
  }

  /** Omits each file that no longer exists. */
  async downloadFiles(files: readonly DriveFile[]): Promise<{ file: DriveFile; text: string }[]> {
    const downloads = await mapConcurrently(files, async (file) => {
      const text = await sendRequest(this.connection, {
        method: 'GET',
        path: getFilePath(file.id),
        query: { alt: 'media' },
      });
      return text === null ? [] : [{ file, text }];
    });
    return downloads.flat();
  }

  /** A file that no longer exists counts as deleted. */
  async deleteFiles(files: readonly DriveFile[]): Promise<void> {
    await mapConcurrently(files, (file) =>
      sendRequest(this.connection, { method: 'DELETE', path: getFilePath(file.id) }),
    );
  }
}
