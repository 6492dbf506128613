import { savePlan } from '../../src/actions/planActions';
import { applyLayout, createTemplate, deleteTemplate } from '../../src/actions/templateActions';
import {
  addTemplateBlock,
  copyTemplateDay,
  deleteBlockContinuation,
  deleteTemplateBlock,
  moveTemplateBlock,
  paintTemplateBlock,
  resizeTemplateBlock,
  updateTemplateBlock,
} from '../../src/actions/templateBlockActions';
import { undo } from '../../src/actions/undo';
import { getDatePlans } from '../../src/database/planQueries';
import { getTemplates } from '../../src/database/templateQueries';
import { exportText, getStoredRecords, restoreText } from '../support/backups';
import { createTestApp, TODAY } from '../support/createTestApp';
import { getPlanTimes, insertRecords, toMinutes } from '../support/records';
import { buildInput, getDate } from '../support/series';
import { createBlockFields, getBlockTimes, insertTemplate } from '../support/templates';

const TARGET_DAY_INDEX = 14;
const WHOLE_SHIFT = [['22:00-24:00'], ['0:00-6:00']];

let app;

function saveNightShift(dayIndex) {
  const input = buildInput({ date: getDate(dayIndex), start: '22:00', end: '6:00', endsNextDay: true });
  return savePlan(app, null, input);
}

function saveTemplate(kind) {
  return createTemplate(app, 'Nights', { type: 'period', kind, date: TODAY });
}

async function getFirstTemplate() {
  return (await getTemplates(app.database))[0];
}

/** Applies the first template two weeks from today, and returns the plan times of two dates from `dayIndex`. */
async function applyFirstTemplate(dayIndex = TARGET_DAY_INDEX) {
  const source = { type: 'template', templateId: (await getFirstTemplate()).id };
  await applyLayout(app, source, { type: 'dates', dates: [getDate(TARGET_DAY_INDEX)] });
  return Promise.all([getPlanTimes(app, getDate(dayIndex)), getPlanTimes(app, getDate(dayIndex + 1))]);
}

async function listLiveBlockRecords() {
  return (await getStoredRecords(app)).filter(({ type, deleted }) => type === 'templateBlock' && !deleted);
}

beforeEach(async () => {
  app = await createTestApp({ isPro: true });
});

it('omits the continuation of the previous night from a day template', async () => {
  await saveNightShift(-1);
  await saveNightShift(0);
  await saveTemplate('day');

  expect(await applyFirstTemplate()).toEqual(WHOLE_SHIFT);
});

it('places unlinked blocks at 0:00 and until 24:00 on one date', async () => {
  await insertTemplate(app, {
    blocks: [
      { start: '0:00', end: '6:00' },
      { start: '22:00', end: '24:00' },
    ],
  });

  expect(await applyFirstTemplate()).toEqual([['0:00-6:00', '22:00-24:00'], []]);
});

it('adds a block that ends the next day', async () => {
  const { id: templateId } = await insertTemplate(app, { blocks: [] });
  const input = createBlockFields({ start: '22:00', end: '6:00', endsNextDay: true });

  await addTemplateBlock(app, { templateId, dayOffset: 0 }, input);

  expect(await applyFirstTemplate()).toEqual(WHOLE_SHIFT);
});

describe('a day template of a night shift', () => {
  let block;

  beforeEach(async () => {
    await saveNightShift(0);
    await saveTemplate('day');
    [block] = (await getFirstTemplate()).blocks;
  });

  it('keeps the shift whole', async () => {
    expect(await applyFirstTemplate()).toEqual(WHOLE_SHIFT);
  });

  it('keeps it whole in a duplicate', async () => {
    await createTemplate(app, 'Copy', { type: 'template', templateId: block.templateId });
    await deleteTemplate(app, block.templateId);

    expect(await applyFirstTemplate()).toEqual(WHOLE_SHIFT);
  });

  it('keeps it whole through a backup', async () => {
    const text = await exportText(app);
    app = await createTestApp({ isPro: true });

    await restoreText(app, text);

    expect(await applyFirstTemplate()).toEqual(WHOLE_SHIFT);
  });

  it.each([
    [
      'a move by an hour',
      () => moveTemplateBlock(app, block.id, toMinutes('21:00')),
      [['21:00-24:00'], ['0:00-5:00']],
    ],
    ['a move into the day', () => moveTemplateBlock(app, block.id, toMinutes('8:00')), [['8:00-16:00'], []]],
    [
      'an earlier start',
      () => resizeTemplateBlock(app, block.id, 'start', toMinutes('21:00')),
      [['21:00-24:00'], ['0:00-6:00']],
    ],
    [
      'an end before midnight',
      () => resizeTemplateBlock(app, block.id, 'end', toMinutes('23:00')),
      [['22:00-23:00'], []],
    ],
    [
      'another end on the next day',
      () => updateTemplateBlock(app, block.id, { ...block, endMin: toMinutes('7:00'), endsNextDay: true }),
      [['22:00-24:00'], ['0:00-7:00']],
    ],
    ['the deletion of the continuation', () => deleteBlockContinuation(app, block.id), [['22:00-24:00'], []]],
  ])('applies after %s', async (_description, editBlock, expectedTimes) => {
    await editBlock();

    expect(await applyFirstTemplate()).toEqual(expectedTimes);
  });

  it("gives the continuation its block's new activity", async () => {
    await updateTemplateBlock(app, block.id, { ...block, activityId: 'onCall' });

    await applyFirstTemplate();

    expect(await getDatePlans(app.database, getDate(TARGET_DAY_INDEX + 1))).toMatchObject([
      { activityId: 'onCall' },
    ]);
  });

  it.each([
    ['block', () => deleteTemplateBlock(app, block.id)],
    ['template', () => deleteTemplate(app, block.templateId)],
  ])('deletes the continuation with its %s', async (_description, deleteRecord) => {
    await deleteRecord();

    expect(await listLiveBlockRecords()).toEqual([]);
  });

  it('restores both parts on undo', async () => {
    await deleteTemplateBlock(app, block.id);

    await undo(app);

    expect(await applyFirstTemplate()).toEqual(WHOLE_SHIFT);
  });

  it('omits a continuation whose block another device deleted', async () => {
    const [record] = await listLiveBlockRecords();

    await insertRecords(app, [{ ...record, deleted: true }]);

    expect((await getFirstTemplate()).blocks).toEqual([]);
  });
});

describe('a week template with a shift on Tuesday night', () => {
  const [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = [2, 3, 4, 5];
  let block;

  function addBlock(dayOffset, fields) {
    return addTemplateBlock(app, { templateId: block.templateId, dayOffset }, createBlockFields(fields));
  }

  beforeEach(async () => {
    await saveNightShift(0);
    await saveTemplate('week');
    block = (await getFirstTemplate()).blocks.find(({ dayOffset }) => dayOffset === TUESDAY);
  });

  it('moves both parts', async () => {
    await moveTemplateBlock(app, block.id, toMinutes('21:00'));

    expect(await applyFirstTemplate()).toEqual([['21:00-24:00'], ['0:00-5:00']]);
  });

  it('refuses a move of the continuation alone', async () => {
    const result = await moveTemplateBlock(app, block.continuation.id, toMinutes('1:00'));

    expect(result.error).toBe('blockIsContinuation');
  });

  it('refuses a block that overlaps the continuation', async () => {
    expect((await addBlock(WEDNESDAY, { start: '5:00', end: '7:00' })).error).toBe('overlap');
  });

  it('stops a painted block at the continuation', async () => {
    const stroke = { anchorMin: toMinutes('7:50'), pointerMin: toMinutes('4:00') };

    await paintTemplateBlock(app, { templateId: block.templateId, dayOffset: WEDNESDAY }, 'sleep', stroke);

    expect(await getBlockTimes(app, WEDNESDAY)).toEqual(['6:00-8:00']);
  });

  it('refuses an end that overlaps a block of the next weekday', async () => {
    await addBlock(WEDNESDAY, { start: '7:00', end: '9:00' });

    const result = await updateTemplateBlock(app, block.id, {
      ...block,
      endMin: toMinutes('8:00'),
      endsNextDay: true,
    });

    expect(result.error).toBe('overlap');
  });

  it('skips a copy whose continuation overlaps a block', async () => {
    await addBlock(FRIDAY, { start: '5:00', end: '7:00' });

    const result = await copyTemplateDay(app, block, [THURSDAY]);

    expect(result.value).toEqual({ addedCount: 0, skippedCount: 1 });
  });
});

describe('a week template with a shift on Sunday night', () => {
  const SUNDAY_INDEX = 5;

  beforeEach(async () => {
    await saveNightShift(SUNDAY_INDEX);
    await saveTemplate('week');
  });

  it('continues on the Monday after the week', async () => {
    expect(await applyFirstTemplate(TARGET_DAY_INDEX + SUNDAY_INDEX)).toEqual(WHOLE_SHIFT);
  });

  it('keeps the shift whole after the week start changes to Sunday', async () => {
    app.stores.settings.setState({ weekStart: 0 });

    expect(await applyFirstTemplate(TARGET_DAY_INDEX + SUNDAY_INDEX - 7)).toEqual(WHOLE_SHIFT);
  });

  it('copies the whole shift to another weekday', async () => {
    await copyTemplateDay(app, { templateId: (await getFirstTemplate()).id, dayOffset: 0 }, [2]);

    expect(await applyFirstTemplate()).toEqual(WHOLE_SHIFT);
  });
});
