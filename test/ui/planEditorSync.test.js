import { act, screen } from '@testing-library/react-native';

import { movePlan } from '../../src/actions/gridActions';
import { getDatePlans } from '../../src/database/planQueries';
import { TODAY } from '../support/createTestApp';
import { getFieldText, openEditor, typeText } from '../support/planEditor';
import { deletePlan, insertActivity, insertPlan, toMinutes, toRange } from '../support/records';
import { flushUpdates, pressButton } from '../support/renderApp';
import { createSyncedPair, syncApps } from '../support/syncDevices';

/** Opens a plan on the phone, types a note, then delivers `changeOnTablet(tablet, planId)`. Returns the phone. */
async function editDuringRemoteChange(changeOnTablet) {
  const { phone, tablet } = await createSyncedPair();
  await insertActivity(phone, { id: 'activity' });
  const plan = await insertPlan(phone);
  await syncApps(phone, tablet);
  await openEditor(phone);
  await typeText('Note', 'Draft');

  await changeOnTablet(tablet, plan.id);
  await act(() => syncApps(tablet, phone));
  await flushUpdates();
  return phone;
}

const moveToAfternoon = (app, planId) => movePlan(app, planId, toMinutes('13:00'));

it('shows a remote change in the fields that the user has not edited', async () => {
  await editDuringRemoteChange(moveToAfternoon);

  expect(screen.getByText('Changed on another device')).toBeTruthy();
  expect(getFieldText('Start')).toBe('13:00');
});

it('saves the input on top of a remote change', async () => {
  const phone = await editDuringRemoteChange(moveToAfternoon);

  await pressButton('Save');

  expect(await getDatePlans(phone.database, TODAY)).toMatchObject([
    { ...toRange('13:00', '14:00'), note: 'Draft' },
  ]);
});

it('shows no notice for a change to another plan', async () => {
  await editDuringRemoteChange((tablet) => insertPlan(tablet, { start: '15:00', end: '16:00' }));

  expect(screen.queryByText(/on another device/)).toBeNull();
});

it('reports a remote deletion', async () => {
  await editDuringRemoteChange(deletePlan);

  expect(screen.getByText('Deleted on another device')).toBeTruthy();
});

it('saves the input as a new plan after a remote deletion', async () => {
  const phone = await editDuringRemoteChange(deletePlan);

  await pressButton('Save');

  expect(await getDatePlans(phone.database, TODAY)).toMatchObject([
    { ...toRange('9:00', '10:00'), note: 'Draft' },
  ]);
});
