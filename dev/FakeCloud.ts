import { fail, succeed } from '../src/domain/result';
import type { ChangePage, SaveOutcome, SyncRecord, SyncResult } from '../src/services/SyncStore';
import { Emitter } from './Emitter';

type StoredRecord = SyncRecord & { changeTag: string };

/** The in-memory storage of one account. Each device reaches it through its own `FakeSyncStore`. */
export class FakeCloud {
  readonly recordById = new Map<string, StoredRecord>();
  readonly changeNotices = new Emitter();

  /** Null while the storage exists; otherwise the error of every request until `prepare`. */
  private absenceError: 'storeReset' | 'erasedByUser' | null = 'storeReset';
  /** Every saved version in save order. A token is a generation and an index into this log. */
  private readonly changeLog: StoredRecord[] = [];
  private tokenGeneration = 0;

  constructor(readonly accountId = 'account1') {}

  prepare(): void {
    this.absenceError = null;
  }

  /** Saves `record` whatever its change tag, as a writer outside the app would. */
  putRecord(record: Omit<SyncRecord, 'changeTag'>): StoredRecord {
    const storedRecord = { ...record, changeTag: `tag${this.changeLog.length}` };
    this.recordById.set(record.id, storedRecord);
    this.changeLog.push(storedRecord);
    return storedRecord;
  }

  saveRecords(records: readonly SyncRecord[]): SyncResult<SaveOutcome[]> {
    if (this.absenceError) {
      return fail(this.absenceError);
    }
    const outcomes = records.map((record) => this.saveRecord(record));
    if (outcomes.some((outcome) => outcome.status === 'saved')) {
      this.changeNotices.emit();
    }
    return succeed(outcomes);
  }

  fetchChanges(token: string | null, pageSize: number): SyncResult<ChangePage> {
    if (this.absenceError) {
      return fail(this.absenceError);
    }
    const tokenPrefix = `${this.accountId}:${this.tokenGeneration}:`;
    if (token !== null && !token.startsWith(tokenPrefix)) {
      return fail('tokenExpired');
    }
    const records: SyncRecord[] = [];
    let logIndex = token === null ? 0 : Number(token.slice(tokenPrefix.length));
    for (; logIndex < this.changeLog.length && records.length < pageSize; logIndex++) {
      const version = this.changeLog[logIndex]!;
      if (this.recordById.get(version.id) === version) {
        records.push(version);
      }
    }
    return succeed({ records, token: tokenPrefix + logIndex, hasMore: logIndex < this.changeLog.length });
  }

  expireTokens(): void {
    this.tokenGeneration++;
  }

  /** Removes every record, as the user does in the system settings or as an encryption key reset does. */
  removeStorage(cause: 'storeReset' | 'erasedByUser'): void {
    this.absenceError = cause;
    this.recordById.clear();
    this.expireTokens();
    this.changeNotices.emit();
  }

  private saveRecord(record: SyncRecord): SaveOutcome {
    const { id } = record;
    const serverRecord = this.recordById.get(id);
    if (serverRecord && serverRecord.changeTag !== record.changeTag) {
      return { id, status: 'conflict', serverRecord };
    }
    if (!serverRecord && record.changeTag !== null) {
      return { id, status: 'missing' };
    }
    return { id, status: 'saved', changeTag: this.putRecord(record).changeTag };
  }
}
