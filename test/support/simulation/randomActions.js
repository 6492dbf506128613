import { createActivity, deleteActivity, updateActivity } from '../../../src/actions/activityActions';
import { deletePlans } from '../../../src/actions/deletePlans';
import { clearPlans, movePlan, paintPlan, resizePlan } from '../../../src/actions/gridActions';
import { savePlan, splitPlan } from '../../../src/actions/planActions';
import { editSeries, startRepeat, stopRepeat } from '../../../src/actions/seriesActions';
import {
  applyLayout,
  createTemplate,
  deleteTemplate,
  renameTemplate,
} from '../../../src/actions/templateActions';
import {
  deleteTemplateBlock,
  moveTemplateBlock,
  paintTemplateBlock,
} from '../../../src/actions/templateBlockActions';
import { undo } from '../../../src/actions/undo';
import { getActivities } from '../../../src/database/activityQueries';
import { getPlans, getSchedule } from '../../../src/database/planQueries';
import { getTemplates } from '../../../src/database/templateQueries';
import { addDays, toSingleDateRange } from '../../../src/domain/dates';
import { pickBlockFields } from '../../../src/domain/records';
import { TODAY } from '../createTestApp';
import { deletePlan } from '../records';

/** The actions use few dates and hours, so that the devices often edit the same record or time range. */
const EDITED_DAY_COUNT = 5;
const EDITED_RANGE = { startDate: TODAY, endDate: addDays(TODAY, EDITED_DAY_COUNT - 1) };
export const CHECKED_RANGE = { startDate: addDays(TODAY, -7), endDate: addDays(TODAY, 21) };

/** An action that receives this id is refused, like a request for a record that sync has deleted. */
const MISSING_ID = 'missing';

const WEIGHTED_EDITS = [
  [1, (app, { name }) => createActivity(app, { name, color: '#88A8FF', icon: null })],
  [1, (app, { activityId, name }) => updateActivity(app, activityId, { name, color: '#FF8888', icon: null })],
  [1, (app, { activityId }) => deleteActivity(app, activityId)],
  [6, (app, { date, activityId, stroke }) => paintPlan(app, date, activityId, stroke)],
  [6, (app, { planId, startMin }) => movePlan(app, planId, startMin)],
  [2, (app, { planId, startMin }) => resizePlan(app, planId, 'end', startMin + 60)],
  [3, (app, { planId, input, date }) => savePlan(app, planId, { ...input, date })],
  [1, (app, { planId, input }) => splitPlan(app, planId, input.startMin + 15)],
  [
    2,
    (app, { input, startMin, repeat }) =>
      startRepeat(app, null, { ...input, startMin, endMin: startMin + 30 }, repeat),
  ],
  [2, (app, { planId, input, repeat }) => startRepeat(app, planId, input, repeat)],
  [
    6,
    (app, { planId, input, repeat, scope, confirmations }) =>
      editSeries(app, planId, { scope, input, repeat, ...confirmations }),
  ],
  [1, (app, { planId, input, confirmations }) => stopRepeat(app, planId, input, confirmations)],
  [2, (app, { name, date }) => createTemplate(app, name, { type: 'period', kind: 'day', date })],
  [1, (app, { templateId, name }) => renameTemplate(app, templateId, name)],
  [1, (app, { templateId }) => deleteTemplate(app, templateId)],
  [
    2,
    (app, { templateId, date }) =>
      applyLayout(app, { type: 'template', templateId }, { type: 'dates', dates: [date] }),
  ],
  [
    1,
    (app, { templateId, activityId, stroke }) =>
      paintTemplateBlock(app, { templateId, dayOffset: 0 }, activityId, stroke),
  ],
  [1, (app, { blockId, startMin }) => moveTemplateBlock(app, blockId, startMin)],
  [1, (app, { blockId }) => deleteTemplateBlock(app, blockId)],
  [6, (app) => undo(app)],
];

const WEIGHTED_DELETIONS = [
  [3, (app, { planId }) => deletePlan(app, planId)],
  [3, (app, { planId, scope }) => deletePlans(app, planId, { scope })],
  [1, (app, { date }) => clearPlans(app, toSingleDateRange(date))],
];
const DELETION_PERCENT = 15;

/** Mostly the same daily rule, so that a series edit often keeps the rule. */
function createRepeat(random) {
  const rule = random.pickWeighted([
    [4, { freq: 'daily', interval: 1, weekdays: [] }],
    [1, { freq: 'daily', interval: 2, weekdays: [] }],
    [1, { freq: 'weekly', interval: 1, weekdays: [2, 4, 5] }],
  ]);
  return { ...rule, untilDate: random.getBoolean(20) ? addDays(TODAY, random.getInteger(3, 14)) : null };
}

async function createArguments(app, random) {
  const plan = random.pickItem(await getPlans(app.database, EDITED_RANGE));
  const template = random.pickItem(await getTemplates(app.database));
  const activityId = random.pickItem([...(await getActivities(app.database)).keys()].sort()) ?? MISSING_ID;
  const date = addDays(TODAY, random.getInteger(0, EDITED_DAY_COUNT - 1));
  const startMin = random.getInteger(16, 28) * 30;
  const name = random.createId().slice(0, 6);
  const newFields = { activityId, startMin, endMin: startMin + 45, note: name, notify: false };
  const inheritedFields = plan && random.getBoolean() ? pickBlockFields(plan) : {};
  return {
    planId: plan?.id ?? MISSING_ID,
    templateId: template?.id ?? MISSING_ID,
    blockId: random.pickItem(template?.blocks ?? [])?.id ?? MISSING_ID,
    activityId,
    date,
    startMin,
    name,
    stroke: { anchorMin: startMin, pointerMin: startMin + 45 },
    input: { ...newFields, ...inheritedFields, note: name, date: plan?.date ?? date },
    repeat: createRepeat(random),
    scope: random.pickItem(['following', 'following', 'all']),
    confirmations: { acceptsSkippedDates: true, unmatchedExceptions: random.pickItem(['keep', 'delete']) },
  };
}

/** Stores two series, a plan and a template of them, so that the first random actions have records to edit. */
export async function createInitialRecords(app) {
  const { value: activity } = await createActivity(app, { name: 'Deep work', color: '#88A8FF', icon: null });
  const createInput = (hour) => ({
    activityId: activity.id,
    date: TODAY,
    startMin: hour * 60,
    endMin: hour * 60 + 30,
    note: '',
    notify: false,
  });
  const repeat = { freq: 'daily', interval: 1, weekdays: [], untilDate: null };
  await startRepeat(app, null, createInput(9), repeat);
  await startRepeat(app, null, createInput(11), repeat);
  await savePlan(app, null, createInput(13));
  await createTemplate(app, 'Workday', { type: 'period', kind: 'day', date: TODAY });
}

/** Includes skipped occurrences: a deletion can reveal one occurrence that then displaces, but does not delete, another. */
async function getScheduledIds(app) {
  const { plans, skippedOccurrences } = await getSchedule(app.database, CHECKED_RANGE);
  return [...plans, ...skippedOccurrences].map(({ id }) => id);
}

/** Runs one of the app's own actions with random arguments, and adds a deletion of plans to `history`. */
export async function runRandomAction(app, random, history) {
  const isDeletion = random.getBoolean(DELETION_PERCENT);
  const runAction = random.pickWeighted(isDeletion ? WEIGHTED_DELETIONS : WEIGHTED_EDITS);
  const previousIds = isDeletion ? await getScheduledIds(app) : [];
  const result = await runAction(app, await createArguments(app, random));
  if (result.error === 'writeFailed') {
    throw new Error(`An action threw an exception: ${runAction}`);
  }
  if (isDeletion && result.ok) {
    const remainingIds = await getScheduledIds(app);
    const planIds = previousIds.filter((id) => !remainingIds.includes(id));
    const undoEntry = app.stores.undo.getState().entries.at(-1) ?? [];
    history.deletions.push({ planIds, records: undoEntry.map(({ after }) => after) });
  }
}
