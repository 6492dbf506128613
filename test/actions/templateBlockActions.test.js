import { deleteTemplate } from '../../src/actions/templateActions';
import {
  addTemplateBlock,
  copyTemplateDay,
  deleteTemplateBlock,
  moveTemplateBlock,
  paintTemplateBlock,
  resizeTemplateBlock,
  updateTemplateBlock,
} from '../../src/actions/templateBlockActions';
import { undo } from '../../src/actions/undo';
import { createTestApp } from '../support/createTestApp';
import { toMinutes } from '../support/records';
import { createBlockFields, getBlockTimes, insertTemplate } from '../support/templates';

const MONDAY = 1;
const TUESDAY = 2;
const WEDNESDAY = 3;

let app;
let monday;
let morningBlock;

beforeEach(async () => {
  app = await createTestApp({ isPro: true });
  const template = await insertTemplate(app, {
    kind: 'week',
    blocks: [
      { dayOffset: MONDAY, start: '9:00', end: '10:00' },
      { dayOffset: MONDAY, start: '12:10', end: '13:00' },
      { dayOffset: TUESDAY, start: '12:30', end: '15:00' },
    ],
  });
  monday = { templateId: template.id, dayOffset: MONDAY };
  [morningBlock] = template.blocks;
});

function paintMonday(anchorTime, pointerTime) {
  return paintTemplateBlock(app, monday, 'activity', {
    anchorMin: toMinutes(anchorTime),
    pointerMin: toMinutes(pointerTime),
  });
}

it('snaps a painted block and trims it at its neighbor', async () => {
  await paintMonday('11:05', '14:00');

  expect(await getBlockTimes(app, MONDAY)).toEqual(['9:00-10:00', '11:00-12:10', '12:10-13:00']);
});

it('ignores the blocks of other weekdays', async () => {
  expect(await paintMonday('14:00', '15:00')).toMatchObject({ ok: true });
});

it('rejects painting on a block', async () => {
  expect(await paintMonday('9:30', '11:00')).toEqual({ ok: false, error: 'overlap' });
});

it('moves a block and keeps its id and duration', async () => {
  const result = await moveTemplateBlock(app, morningBlock.id, toMinutes('14:05'));

  expect(result.value.id).toBe(morningBlock.id);
  expect(await getBlockTimes(app, MONDAY)).toEqual(['12:10-13:00', '14:00-15:00']);
});

it('rejects a move onto another block', async () => {
  expect(await moveTemplateBlock(app, morningBlock.id, toMinutes('11:30'))).toEqual({
    ok: false,
    error: 'overlap',
  });
});

it('stops a resize at the neighbor', async () => {
  await resizeTemplateBlock(app, morningBlock.id, 'end', toMinutes('14:00'));

  expect(await getBlockTimes(app, MONDAY)).toEqual(['9:00-12:10', '12:10-13:00']);
});

it('stores exact times', async () => {
  await updateTemplateBlock(app, morningBlock.id, createBlockFields({ start: '8:07', end: '8:08' }));

  expect(await getBlockTimes(app, MONDAY)).toEqual(['8:07-8:08', '12:10-13:00']);
});

it.each([
  ['endNotAfterStart', { start: '16:00', end: '16:00' }],
  ['noteTooLong', { start: '16:00', end: '17:00', note: 'x'.repeat(501) }],
  ['overlap', { start: '9:59', end: '11:00' }],
])('rejects a new block with %s', async (error, fields) => {
  expect(await addTemplateBlock(app, monday, createBlockFields(fields))).toEqual({ ok: false, error });
});

it('restores a deleted block on undo', async () => {
  await deleteTemplateBlock(app, morningBlock.id);
  expect(await getBlockTimes(app, MONDAY)).toEqual(['12:10-13:00']);

  await undo(app);
  expect(await getBlockTimes(app, MONDAY)).toEqual(['9:00-10:00', '12:10-13:00']);
});

it('does not revive a deleted block by editing it', async () => {
  await deleteTemplateBlock(app, morningBlock.id);

  expect(await updateTemplateBlock(app, morningBlock.id, createBlockFields())).toEqual({
    ok: false,
    error: 'blockNotFound',
  });
});

it('rejects a new block in a deleted template', async () => {
  await deleteTemplate(app, monday.templateId);

  expect(await paintMonday('16:00', '17:00')).toEqual({ ok: false, error: 'templateNotFound' });
});

it('copies a day into the free time of other weekdays', async () => {
  const result = await copyTemplateDay(app, monday, [TUESDAY, WEDNESDAY]);

  expect(result.value).toEqual({ addedCount: 3, skippedCount: 1 });
  expect(await getBlockTimes(app, TUESDAY)).toEqual(['9:00-10:00', '12:30-15:00']);
});

it.each([
  ['painting', () => paintMonday('16:00', '17:00')],
  ['adding', () => addTemplateBlock(app, monday, createBlockFields({ start: '16:00', end: '17:00' }))],
  ['updating', () => updateTemplateBlock(app, morningBlock.id, createBlockFields({ note: 'Other' }))],
  ['moving', () => moveTemplateBlock(app, morningBlock.id, 0)],
  ['resizing', () => resizeTemplateBlock(app, morningBlock.id, 'start', 0)],
  ['deleting', () => deleteTemplateBlock(app, morningBlock.id)],
  ['copying', () => copyTemplateDay(app, monday, [WEDNESDAY])],
])('rejects %s without Pro', async (_, runAction) => {
  app.stores.settings.setState({ proUnlocked: false });

  expect(await runAction()).toEqual({ ok: false, error: 'proRequired' });
});
