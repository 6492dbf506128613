import assert from 'node:assert/strict';

import { getPlans } from '../../../src/database/planQueries';
import { getRecords } from '../../../src/database/reads';
import { getPendingCount, getSyncStates } from '../../../src/database/syncStates';
import { indexById } from '../../../src/domain/collections';
import { RECORD_TYPES, toCanonicalJson } from '../../../src/domain/records';
import { decodePayload } from '../../../src/domain/syncPayload';
import { CHECKED_RANGE } from './randomActions';

async function getAllRecords(app) {
  return (await Promise.all(RECORD_TYPES.map((type) => getRecords(app.database, type)))).flat();
}

function toSortedJson(records) {
  return records.map(toCanonicalJson).sort();
}

/** If a version is neither pending nor sent, it is lost with its device. */
export async function assertUnsentVersionsArePending(app, history) {
  const unsent = (await getAllRecords(app)).filter(
    (record) => !history.sentVersions.has(toCanonicalJson(record)),
  );
  const stateById = await getSyncStates(
    app.database,
    unsent.map(({ id }) => id),
  );
  for (const { id } of unsent) {
    assert.ok(stateById.get(id).pending, `Record ${id} is neither sent nor pending`);
  }
}

/** Reads the server through a new `store`. Checks nothing if a request fails. */
export async function assertServerKeepsSavedVersions(store, history) {
  const updatedAtById = new Map();
  await store.getAccountId({ isInteractive: false });
  let page = { token: null, hasMore: true };
  while (page.hasMore) {
    const result = await store.fetchChanges(page.token);
    if (!result.ok) {
      return;
    }
    page = result.value;
    for (const { id, payload } of page.records) {
      updatedAtById.set(id, Math.max(updatedAtById.get(id) ?? 0, decodePayload(payload).value.updatedAt));
    }
  }
  for (const [id, savedAt] of history.savedAtById) {
    assert.ok(updatedAtById.get(id) >= savedAt, `The server lost version ${savedAt} of record ${id}`);
  }
}

export async function assertConvergence([firstApp, ...otherApps]) {
  const expectedRecords = toSortedJson(await getAllRecords(firstApp));
  const expectedPlans = await getPlans(firstApp.database, CHECKED_RANGE);
  assert.equal(await getPendingCount(firstApp.database), 0, 'Records are still pending');
  for (const app of otherApps) {
    assert.equal(await getPendingCount(app.database), 0, 'Records are still pending');
    assert.deepEqual(toSortedJson(await getAllRecords(app)), expectedRecords, 'The records diverge');
    assert.deepEqual(
      await getPlans(app.database, CHECKED_RANGE),
      expectedPlans,
      'The displayed plans diverge',
    );
  }
}

/** A write may lose only to a later or a concurrent write, never to a version that some action replaced. */
function assertNoLostWrite(recordById, history) {
  for (const [id, versions] of history.versionsById) {
    const record = recordById.get(id);
    assert.ok(record, `Record ${id} is lost`);
    const json = toCanonicalJson(record);
    assert.ok(versions.map(toCanonicalJson).includes(json), `No action wrote ${json}`);
    assert.ok(!history.replacedVersions.has(json), `A replaced version returned: ${json}`);
    const latestMs = Math.max(...versions.map(({ updatedAt }) => updatedAt));
    assert.equal(record.updatedAt, latestMs, `The older of two concurrent writes to ${id} won`);
  }
}

function assertStoredPlansAreDisplayed(recordById, planById) {
  for (const record of recordById.values()) {
    if (record.type === 'plan' && !record.deleted && (record.seriesId === null || record.isException)) {
      assert.ok(planById.has(record.id), `Plan ${record.id} is stored but not displayed`);
    }
  }
}

/** While a deletion's records stand, its plans stay deleted, except an occurrence that another action edited. */
function assertNoRevivedPlan(recordById, planById, history) {
  const isFinal = (record) => toCanonicalJson(record) === toCanonicalJson(recordById.get(record.id));
  for (const { planIds, records } of history.deletions.filter((deletion) =>
    deletion.records.every(isFinal),
  )) {
    for (const planId of planIds.filter((id) => planById.has(id))) {
      const isEditedElsewhere = planById.get(planId).isException && !records.some(({ id }) => id === planId);
      assert.ok(isEditedElsewhere, `Deleted plan ${planId} is displayed`);
    }
  }
}

function assertNoDuplicateOccurrence(plans) {
  assert.equal(indexById(plans).size, plans.length, 'A plan id is displayed twice');
  const keys = plans
    .filter((plan) => plan.seriesId && !plan.isException)
    .map((plan) => `${plan.seriesId} ${plan.date}`);
  assert.equal(new Set(keys).size, keys.length, 'A series has two occurrences on one date');
}

export async function assertFinalState(app, history) {
  const recordById = indexById(await getAllRecords(app));
  const plans = await getPlans(app.database, CHECKED_RANGE);
  assertNoLostWrite(recordById, history);
  assertStoredPlansAreDisplayed(recordById, indexById(plans));
  assertNoRevivedPlan(recordById, indexById(plans), history);
  assertNoDuplicateOccurrence(plans);
}
