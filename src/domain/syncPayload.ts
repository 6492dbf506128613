import * as v from 'valibot';

import { version as appVersion } from '../../package.json';
import { compareStrings } from './collections';
import { toCanonicalJson, type AnyRecord } from './records';
import { recordSchema } from './recordSchema';
import { fail, succeed, type Result } from './result';

/** Increase it with every change to a record's fields: an older app would drop unknown fields. */
const PAYLOAD_VERSION = 1;

/** Changes with each app update, after which a payload that failed to decode may succeed. */
export const DECODER_VERSION = `${appVersion}/${PAYLOAD_VERSION}`;

export type DecodeError = 'invalid' | 'newerFormat';

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), record: v.optional(v.unknown()) }),
);

export function encodePayload(record: AnyRecord): string {
  return `{"version":${PAYLOAD_VERSION},"record":${toCanonicalJson(record)}}`;
}

export function decodePayload(payload: string): Result<AnyRecord, DecodeError> {
  const envelope = v.safeParse(envelopeSchema, payload);
  if (!envelope.success) {
    return fail('invalid');
  }
  if (envelope.output.version > PAYLOAD_VERSION) {
    return fail('newerFormat');
  }
  const record = v.safeParse(recordSchema, envelope.output.record);
  return record.success ? succeed(record.output) : fail('invalid');
}

/** The total order of a record's versions: `updatedAt`, then `deleted`, then canonical JSON. The greatest is kept. */
export function compareVersions(first: AnyRecord, second: AnyRecord): number {
  return (
    first.updatedAt - second.updatedAt ||
    Number(first.deleted) - Number(second.deleted) ||
    compareStrings(toCanonicalJson(first), toCanonicalJson(second))
  );
}
