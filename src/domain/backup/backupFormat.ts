import * as v from 'valibot';

import { yieldToEventLoop } from '../eventLoop';
import type { AnyRecord } from '../records';
import { recordSchema } from '../recordSchema';
import { fail, succeed, type Failure, type Success } from '../result';
import { PAGE_SIZE, type ProgressListener } from './progress';

const FORMAT_NAME = 'color-blocks-backup';
/** Increase it with every change to a record's fields: an older app would drop unknown fields. */
const FORMAT_VERSION = 1;
const FILE_PREFIX = `{"format":"${FORMAT_NAME}"`;
/** The brackets that close `records` and the document. A complete file has them in its last `TAIL_LENGTH` characters. */
const CLOSING_BRACKETS_PATTERN = /\][\s,]*\}/;
const TAIL_LENGTH = 100;

export const MAX_BACKUP_SIZE_MB = 100;

export interface Backup {
  createdAtMs: number;
  /** Includes tombstones. Ids are unique. */
  records: readonly AnyRecord[];
}

interface InvalidRecordFailure extends Failure<'invalidRecord'> {
  /** One-based index in `records`. */
  recordNumber: number;
  /** Null if the error is not in a single field. */
  fieldName: string | null;
}

export type DecodeFailure =
  Failure<'emptyFile' | 'notBackup' | 'truncated' | 'malformed' | 'newerFormat'> | InvalidRecordFailure;

const formatSchema = v.object({ format: v.literal(FORMAT_NAME) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });
const contentSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  createdAt: v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.finite()),
  records: v.array(v.unknown()),
});

/** Serializes `backup` lazily, one page of records per chunk and one record per line. */
export function* encodeBackup(
  { createdAtMs, records }: Backup,
  onProgress?: ProgressListener,
): Iterable<string> {
  const createdAt = new Date(createdAtMs).toISOString();
  yield `${FILE_PREFIX},"version":${FORMAT_VERSION},"createdAt":"${createdAt}","records":[`;
  for (let index = 0; index < records.length; index += PAGE_SIZE) {
    onProgress?.(index / records.length);
    const lines = records.slice(index, index + PAGE_SIZE).map((record) => JSON.stringify(record));
    yield `${index === 0 ? '' : ','}\n${lines.join(',\n')}`;
  }
  onProgress?.(1);
  yield '\n]}\n';
}

/** Returns the cause for `json`, which is trimmed and has failed to parse. */
function classifySyntaxError(json: string) {
  if (json === '') {
    return 'emptyFile';
  }
  if (!json.includes(`"${FORMAT_NAME}"`) && !FILE_PREFIX.startsWith(json)) {
    return 'notBackup';
  }
  return CLOSING_BRACKETS_PATTERN.test(json.slice(-TAIL_LENGTH)) ? 'malformed' : 'truncated';
}

async function decodeRecords(
  values: readonly unknown[],
  onProgress?: ProgressListener,
): Promise<Success<AnyRecord[]> | InvalidRecordFailure> {
  const recordById = new Map<string, AnyRecord>();
  for (const [index, value] of values.entries()) {
    const parsed = v.safeParse(recordSchema, value, { abortEarly: true });
    if (!parsed.success || recordById.has(parsed.output.id)) {
      const fieldName = parsed.success ? 'id' : v.getDotPath(parsed.issues[0]);
      return { ...fail('invalidRecord'), recordNumber: index + 1, fieldName };
    }
    recordById.set(parsed.output.id, parsed.output);
    if (recordById.size % PAGE_SIZE === 0) {
      onProgress?.(index / values.length);
      await yieldToEventLoop();
    }
  }
  return succeed([...recordById.values()]);
}

/** Validates the whole file. Unknown properties are dropped. */
export async function decodeBackup(
  text: string,
  onProgress?: ProgressListener,
): Promise<Success<Backup> | DecodeFailure> {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson()), json);
  if (!parsed.success) {
    return fail(classifySyntaxError(json));
  }
  if (!v.is(formatSchema, parsed.output)) {
    return fail('notBackup');
  }
  if (v.is(newerVersionSchema, parsed.output)) {
    return fail('newerFormat');
  }
  const content = v.safeParse(contentSchema, parsed.output);
  if (!content.success) {
    return fail('malformed');
  }
  const records = await decodeRecords(content.output.records, onProgress);
  return records.ok ? succeed({ createdAtMs: content.output.createdAt, records: records.value }) : records;
}
