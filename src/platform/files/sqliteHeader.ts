// Offsets follow https://www.sqlite.org/fileformat2.html. Bytes are binary strings: one code unit per byte.

export const HEADER_SIZE_BYTES = 100;

const MAGIC = 'SQLite format 3\0';
const PAYLOAD_FRACTIONS = '\x40\x20\x20';
const PAGE_SIZES = [512, 1024, 2048, 4096, 8192, 16384, 32768, 65536];
const MAX_READ_VERSION = 2;

const WAL_MAGIC_NUMBERS = [0x377f0682, 0x377f0683];
const WAL_HEADER_SIZE_BYTES = 32;
const FRAME_HEADER_SIZE_BYTES = 24;

export interface SqliteHeader {
  pageSizeBytes: number;
  pageCount: number;
  userVersion: number;
}

/** Reads a big-endian unsigned integer. */
function readInteger(bytes: string, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = offset; index < offset + byteCount; index++) {
    value = value * 256 + bytes.charCodeAt(index);
  }
  return value;
}

/** Throws if SQLite would reject the header. */
export function parseHeader(bytes: string): SqliteHeader {
  const encodedPageSize = readInteger(bytes, 16, 2);
  const pageSizeBytes = encodedPageSize === 1 ? 65536 : encodedPageSize;
  const isValid =
    bytes.length >= HEADER_SIZE_BYTES &&
    bytes.startsWith(MAGIC) &&
    PAGE_SIZES.includes(pageSizeBytes) &&
    readInteger(bytes, 19, 1) <= MAX_READ_VERSION &&
    bytes.slice(21, 24) === PAYLOAD_FRACTIONS;
  if (!isValid) {
    throw new Error(`Invalid SQLite header: ${JSON.stringify(bytes.slice(0, 24))}`);
  }
  return { pageSizeBytes, pageCount: readInteger(bytes, 28, 4), userVersion: readInteger(bytes, 60, 4) };
}

/**
 * Returns the database header in the last committed version of page 1 in a write-ahead log, or null if
 * there is none. Until a checkpoint, that version supersedes the one in the database file.
 */
export function findHeaderInWal(wal: string): string | null {
  if (!WAL_MAGIC_NUMBERS.includes(readInteger(wal, 0, 4))) {
    return null;
  }
  const frameSizeBytes = FRAME_HEADER_SIZE_BYTES + readInteger(wal, 8, 4);
  const salt = wal.slice(16, 24);
  let latestHeader: string | null = null;
  let committedHeader: string | null = null;
  for (let offset = WAL_HEADER_SIZE_BYTES; offset + frameSizeBytes <= wal.length; offset += frameSizeBytes) {
    // A frame with another salt predates the last reset of the log.
    if (wal.slice(offset + 8, offset + 16) !== salt) {
      break;
    }
    const pageNumber = readInteger(wal, offset, 4);
    const isCommitFrame = readInteger(wal, offset + 4, 4) !== 0;
    if (pageNumber === 1) {
      const pageOffset = offset + FRAME_HEADER_SIZE_BYTES;
      latestHeader = wal.slice(pageOffset, pageOffset + HEADER_SIZE_BYTES);
    }
    if (isCommitFrame) {
      committedHeader = latestHeader;
    }
  }
  return committedHeader;
}
