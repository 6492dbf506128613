import { toCanonicalJson } from '../../../src/domain/records';
import { decodePayload } from '../../../src/domain/syncPayload';

/** What the devices wrote and sent. The invariants compare the databases with it. */
export class History {
  /** Every version that an action wrote, by record id. */
  versionsById = new Map();
  /** Canonical JSON of each version that an action replaced, and therefore had seen. */
  replacedVersions = new Set();
  /** Canonical JSON of each version that was sent to the server. */
  sentVersions = new Set();
  /** The greatest `updatedAt` that the server has saved since it last lost its data, by record id. */
  savedAtById = new Map();
  /** For each action that deleted plans: `planIds` that it removed from the schedule, and the `records` it wrote. */
  deletions = [];

  recordChanges(changes) {
    for (const { before, after } of changes) {
      this.versionsById.set(after.id, [...(this.versionsById.get(after.id) ?? []), after]);
      if (before) {
        this.replacedVersions.add(toCanonicalJson(before));
      }
    }
  }

  recordSent(syncRecords) {
    syncRecords.forEach(({ payload }) =>
      this.sentVersions.add(toCanonicalJson(decodePayload(payload).value)),
    );
  }

  recordSaved(syncRecords, outcomes) {
    const savedIds = outcomes.filter(({ status }) => status === 'saved').map(({ id }) => id);
    for (const { id, payload } of syncRecords.filter((record) => savedIds.includes(record.id))) {
      this.savedAtById.set(
        id,
        Math.max(this.savedAtById.get(id) ?? 0, decodePayload(payload).value.updatedAt),
      );
    }
  }
}
