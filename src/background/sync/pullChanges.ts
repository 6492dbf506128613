import { mergeServerRecords } from '../../database/syncMerge';
import { getSyncMetadata } from '../../database/syncMetadata';
import { yieldToEventLoop } from '../../domain/eventLoop';
import { fail, succeed } from '../../domain/result';
import { type CycleResult, type SyncSession } from './SyncSession';

/** Fetches and merges one page at a time. Each page commits with its token, so a restart resumes after it. */
export async function pullChanges(session: SyncSession): Promise<CycleResult> {
  let { token } = await getSyncMetadata(session.database);
  let doneCount = 0;
  while (!session.isCancelled()) {
    const page = await session.store.fetchChanges(token);
    if (!page.ok) {
      return page;
    }
    token = page.value.token;
    await mergeServerRecords(session.database, page.value.records, { token });
    if (!page.value.hasMore) {
      return succeed(undefined);
    }
    doneCount += page.value.records.length;
    session.reportProgress({ direction: 'download', doneCount });
    await yieldToEventLoop();
  }
  return fail('cancelled');
}
