import { deleteActivity } from '../../../src/actions/activityActions';
import { movePlan } from '../../../src/actions/gridActions';
import { undo } from '../../../src/actions/undo';
import { getRecord } from '../../../src/database/reads';
import { mergeServerRecords } from '../../../src/database/syncMerge';
import { encodePayload } from '../../../src/domain/syncPayload';
import {
  deletePlan,
  getPlanTimes,
  insertActivity,
  insertPlan,
  insertRecords,
  toMinutes,
} from '../../support/records';
import { createSyncedPair, getCloudRecord, putCloudRecord, syncApps } from '../../support/syncDevices';

const MS_PER_YEAR = 365 * 86_400_000;

async function createSharedPlan() {
  const pair = await createSyncedPair();
  const plan = await insertPlan(pair.phone, { start: '9:00', end: '10:00' });
  await syncApps(pair.phone, pair.tablet);
  return { ...pair, plan };
}

function getAllPlanTimes(...apps) {
  return Promise.all(apps.map((app) => getPlanTimes(app)));
}

describe('concurrent edits of one plan', () => {
  it.each(['phone', 'tablet'])('keeps the later edit when the %s syncs first', async (firstName) => {
    const { phone, tablet, plan } = await createSharedPlan();
    tablet.services.clock.nowMs += 60_000;
    await movePlan(phone, plan.id, toMinutes('11:00'));
    await movePlan(tablet, plan.id, toMinutes('13:00'));

    await syncApps(firstName === 'phone' ? phone : tablet, phone, tablet, phone);

    expect(await getAllPlanTimes(phone, tablet)).toEqual([['13:00-14:00'], ['13:00-14:00']]);
  });

  it('keeps the deletion if the timestamps are equal', async () => {
    const { phone, tablet, plan } = await createSharedPlan();
    await deletePlan(phone, plan.id);
    await movePlan(tablet, plan.id, toMinutes('13:00'));

    await syncApps(tablet, phone, tablet);

    expect(await getAllPlanTimes(phone, tablet)).toEqual([[], []]);
  });

  it('keeps the same edit on both devices if the timestamps are equal', async () => {
    const { phone, tablet, plan } = await createSharedPlan();
    await movePlan(phone, plan.id, toMinutes('11:00'));
    await movePlan(tablet, plan.id, toMinutes('13:00'));

    await syncApps(phone, tablet, phone);

    expect(await getAllPlanTimes(phone, tablet)).toEqual([['13:00-14:00'], ['13:00-14:00']]);
  });
});

it('lets an edit replace a version from a clock that is 100 years ahead', async () => {
  const { phone, tablet, plan } = await createSharedPlan();
  phone.services.clock.nowMs += 100 * MS_PER_YEAR;
  await movePlan(phone, plan.id, toMinutes('11:00'));
  await syncApps(phone, tablet);

  await movePlan(tablet, plan.id, toMinutes('13:00'));
  await syncApps(tablet, phone);

  expect(await getPlanTimes(phone)).toEqual(['13:00-14:00']);
});

it('uploads the stored version again after fetching an older one', async () => {
  const { cloud, phone, plan } = await createSharedPlan();
  await movePlan(phone, plan.id, toMinutes('11:00'));
  await syncApps(phone);
  putCloudRecord(cloud, plan);

  await syncApps(phone);

  expect(getCloudRecord(cloud, plan.id).startMin).toBe(toMinutes('11:00'));
});

it('keeps the greatest of several versions in one page', async () => {
  const { phone, plan } = await createSharedPlan();
  const serverRecords = [2, 3, 1].map((offsetMs) => ({
    id: plan.id,
    recordType: 'plan',
    payload: encodePayload({ ...plan, note: `version ${offsetMs}`, updatedAt: plan.updatedAt + offsetMs }),
    changeTag: 'tag',
  }));

  await mergeServerRecords(phone.database, serverRecords);

  expect((await getRecord(phone.database, 'plan', plan.id)).note).toBe('version 3');
});

it('keeps both of two overlapping plans', async () => {
  const { phone, tablet } = await createSyncedPair();
  await insertPlan(phone, { start: '9:00', end: '10:00' });
  await insertPlan(tablet, { start: '9:30', end: '11:00' });

  await syncApps(phone, tablet, phone);

  const expected = ['9:00-10:00', '9:30-11:00'];
  expect(await getAllPlanTimes(phone, tablet)).toEqual([expected, expected]);
});

it('keeps a plan whose activity was deleted concurrently', async () => {
  const { phone, tablet } = await createSyncedPair();
  const activity = await insertActivity(phone);
  await syncApps(phone, tablet);
  await deleteActivity(phone, activity.id);
  await insertPlan(tablet, { activityId: activity.id });

  await syncApps(phone, tablet, phone);

  expect(await getPlanTimes(phone)).toEqual(['9:00-10:00']);
});

it('transfers a note with quotes, line breaks and emoji unchanged', async () => {
  const { phone, tablet, plan } = await createSharedPlan();
  const note = `"a" 'b' \\ \n 👩‍👩‍👧 日本語`;
  await insertRecords(phone, [{ ...plan, note }]);

  await syncApps(phone, tablet);

  expect((await getRecord(tablet.database, 'plan', plan.id)).note).toBe(note);
});

describe('undo', () => {
  it('restores a deleted plan on the other device', async () => {
    const { phone, tablet, plan } = await createSharedPlan();
    await deletePlan(phone, plan.id);
    await syncApps(phone, tablet, phone);

    await undo(phone);
    await syncApps(phone, tablet);

    expect(await getPlanTimes(tablet)).toEqual(['9:00-10:00']);
  });

  it('is refused after a pull has changed the record', async () => {
    const { phone, tablet, plan } = await createSharedPlan();
    await movePlan(phone, plan.id, toMinutes('11:00'));
    await syncApps(phone, tablet);
    await movePlan(tablet, plan.id, toMinutes('13:00'));
    await syncApps(tablet, phone);

    expect(await undo(phone)).toEqual({ ok: false, error: 'undoChangedRemotely' });
  });
});
