import fs from 'node:fs';

import { WriteLog } from '../../src/platform/files/WriteLog';
import { createDirectories, deleteDirectories, Dirs, FileSystem } from '../support/nodeFileAccess';

jest.mock('react-native-file-access', () => require('../support/nodeFileAccess'));

const LOG_PATH = `${Dirs.CacheDir}/writes.jsonl`;
const FIRST_BATCH = [['create', 'plans', { id: 'first', note: 'Two\nlines' }]];
const SECOND_BATCH = [['create', 'plans', { id: 'second', note: '' }]];

let writeLog;

beforeEach(() => {
  createDirectories();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  writeLog = new WriteLog(LOG_PATH);
});

afterEach(() => {
  jest.restoreAllMocks();
  deleteDirectories();
});

it('returns the batches in order', async () => {
  writeLog.appendBatch(FIRST_BATCH);
  writeLog.appendBatch(SECOND_BATCH);

  expect(await writeLog.readBatches()).toEqual([FIRST_BATCH, SECOND_BATCH]);
});

it('omits a batch whose append was interrupted', async () => {
  fs.writeFileSync(LOG_PATH, `${JSON.stringify(FIRST_BATCH)}\n${JSON.stringify(SECOND_BATCH).slice(0, -1)}`);

  expect(await writeLog.readBatches()).toEqual([FIRST_BATCH]);
});

it('appends nothing after a failed append', async () => {
  jest.spyOn(FileSystem, 'appendFile').mockRejectedValueOnce(new Error('ENOSPC'));

  writeLog.appendBatch(FIRST_BATCH);
  writeLog.appendBatch(SECOND_BATCH);

  expect(await writeLog.readBatches()).toEqual([]);
});

it('resumes appending after clear', async () => {
  jest.spyOn(FileSystem, 'appendFile').mockRejectedValueOnce(new Error('ENOSPC'));
  writeLog.appendBatch(FIRST_BATCH);

  await writeLog.clear();
  writeLog.appendBatch(SECOND_BATCH);

  expect(await writeLog.readBatches()).toEqual([SECOND_BATCH]);
});

it('clears a batch whose append is still queued', async () => {
  writeLog.appendBatch(FIRST_BATCH);

  await writeLog.clear();

  expect(await writeLog.readBatches()).toEqual([]);
});
