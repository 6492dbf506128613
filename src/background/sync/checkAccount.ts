import { getSyncMetadata, updateSyncMetadata } from '../../database/syncMetadata';
import { fail, succeed } from '../../domain/result';
import type { CycleResult, SyncSession } from './SyncSession';

/** Succeeds if the device's account is the one that this database syncs with. The first account is adopted. */
export async function checkAccount(session: SyncSession, isInteractive = false): Promise<CycleResult> {
  const { accountId } = await getSyncMetadata(session.database);
  if (session.isCancelled()) {
    return fail('cancelled');
  }
  const current = await session.store.getAccountId({ isInteractive });
  if (!current.ok) {
    return current;
  }
  if (accountId === null) {
    await updateSyncMetadata(session.database, { accountId: current.value });
  } else if (accountId !== current.value) {
    return { ok: false, error: 'accountChanged', accountId: current.value };
  }
  return succeed(undefined);
}
