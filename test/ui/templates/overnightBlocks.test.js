import { screen } from '@testing-library/react-native';

import { getTemplates } from '../../../src/database/templateQueries';
import { createBlockRecords } from '../../../src/domain/templateBlocks';
import { createEditorApp, typeText } from '../../support/planEditor';
import { insertPlan, insertRecords } from '../../support/records';
import { openScreen, pressButton, pressControl, renderApp, selectMenuItem } from '../../support/renderApp';
import { getDate } from '../../support/series';
import { createBlockFields, insertTemplate } from '../../support/templates';

const MONDAY = 1;
const CAPTION = 'Deep work continues until 6:00 the next day';

let app;

beforeEach(async () => {
  app = await createEditorApp({ isPro: true });
});

async function saveOvernightBlock() {
  await insertTemplate(app, { blocks: [{ start: '22:00', end: '23:00' }] });
  await renderApp(app);
  await openScreen('Templates');
  await pressButton(/^Focus day,/);
  await pressButton('Deep work, 22:00 to 23:00');
  await typeText('End', '6');
  await pressButton('Save');
  await pressButton('Ends next day');
}

async function getStoredBlock() {
  const [template] = await getTemplates(app.database);
  return template.blocks[0];
}

it('stores a block that ends the next day', async () => {
  await saveOvernightBlock();

  expect(await getStoredBlock()).toMatchObject({ endMin: 1440, continuation: { startMin: 0, endMin: 360 } });
});

it('names the continuation above the grid', async () => {
  await saveOvernightBlock();

  expect(await screen.findByText(CAPTION)).toBeOnTheScreen();
});

it('saves a new end of an overnight block without the error', async () => {
  await saveOvernightBlock();
  await pressButton('Deep work, 22:00 to 24:00');

  await typeText('End', '7');
  await pressButton('Save');

  expect((await getStoredBlock()).continuation.endMin).toBe(420);
});

it('removes the continuation from the sheet of its block', async () => {
  await saveOvernightBlock();
  await pressButton('Deep work, 22:00 to 24:00');

  await pressButton('Remove the part after midnight');

  expect((await getStoredBlock()).continuation).toBeUndefined();
});

it('names the continuation before a day is saved as a template', async () => {
  await insertPlan(app, { start: '22:00', end: '24:00' });
  await insertPlan(app, { date: getDate(1), start: '0:00', end: '6:00' });
  await renderApp(app);

  await selectMenuItem('Save as template');

  expect(await screen.findByText(CAPTION)).toBeOnTheScreen();
});

it("opens an overnight block from its continuation in the next weekday's grid", async () => {
  const continuation = createBlockFields({ start: '0:00', end: '7:00' });
  const { id: templateId } = await insertTemplate(app, { kind: 'week', blocks: [] });
  const block = { ...createBlockFields({ start: '22:00', end: '24:00' }), dayOffset: MONDAY, continuation };
  await insertRecords(app, createBlockRecords('night', templateId, block));
  await renderApp(app);
  await openScreen('Templates');
  await pressButton(/^Focus day,/);
  await pressControl('radio', /^Tuesday/);

  await pressButton('Deep work, 0:00 to 7:00');

  expect(screen.getByText('Continues until 7:00')).toBeOnTheScreen();
});
