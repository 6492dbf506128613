import { runWriter } from '../../src/database/database';
import { yieldToEventLoop } from '../../src/domain/eventLoop';
import { createTestApp } from '../support/createTestApp';

let database;

beforeEach(async () => {
  ({ database } = await createTestApp());
});

afterEach(() => jest.restoreAllMocks());

it('starts a writer after the previous one has finished', async () => {
  const events = [];

  await Promise.all([
    runWriter(database, () => yieldToEventLoop().then(() => events.push('first'))),
    runWriter(database, async () => events.push('second')),
  ]);

  expect(events).toEqual(['first', 'second']);
});

it('runs the next writer after a rejection', async () => {
  const results = await Promise.allSettled([
    runWriter(database, () => Promise.reject(new Error('Disk full'))),
    runWriter(database, async () => 'stored'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'stored' }]);
});

it('sets no timer for a queued writer', async () => {
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout');

  await Promise.all([runWriter(database, async () => {}), runWriter(database, async () => {})]);

  expect(setTimeoutSpy).not.toHaveBeenCalled();
});
