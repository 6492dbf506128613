import { createActivity, deleteActivity, updateActivity } from '../../../src/actions/activityActions';
import { clearPlans, deletePlan, movePlan, paintPlan, resizePlan } from '../../../src/actions/gridActions';
import { undo } from '../../../src/actions/undo';
import { getActivities } from '../../../src/database/activityQueries';
import { getPlans } from '../../../src/database/planQueries';
import { addDays, toSingleDateRange } from '../../../src/domain/dates';
import { TODAY } from '../createTestApp';

/** The actions use few dates and hours, so that the devices often edit the same record or time range. */
const EDITED_DAY_COUNT = 5;
const EDITED_RANGE = { startDate: TODAY, endDate: addDays(TODAY, EDITED_DAY_COUNT - 1) };
export const CHECKED_RANGE = { startDate: addDays(TODAY, -7), endDate: addDays(TODAY, 35) };

/** Each action receives random arguments. One that needs a missing record is refused like any stale request. */
const WEIGHTED_ACTIONS = [
  [1, { run: ({ app, name }) => createActivity(app, { name, color: '#88A8FF', icon: null }) }],
  [
    1,
    {
      run: ({ app, activityId, name }) =>
        updateActivity(app, activityId, { name, color: '#FF8888', icon: null }),
    },
  ],
  [1, { run: ({ app, activityId }) => deleteActivity(app, activityId) }],
  [
    6,
    {
      run: ({ app, date, activityId, startMin }) =>
        paintPlan(app, date, activityId, { anchorMin: startMin, pointerMin: startMin + 45 }),
    },
  ],
  [6, { run: ({ app, planId, startMin }) => movePlan(app, planId, startMin) }],
  [2, { run: ({ app, planId, startMin }) => resizePlan(app, planId, 'end', startMin + 60) }],
  [3, { isDeletion: true, run: ({ app, planId }) => deletePlan(app, planId) }],
  [1, { isDeletion: true, run: ({ app, date }) => clearPlans(app, toSingleDateRange(date)) }],
  [4, { run: ({ app }) => undo(app) }],
];

async function createArguments(app, random) {
  const plan = random.pickItem(await getPlans(app.database, EDITED_RANGE));
  const activityIds = [...(await getActivities(app.database)).keys()].sort();
  return {
    app,
    planId: plan?.id ?? 'missing',
    activityId: random.pickItem(activityIds) ?? 'missing',
    date: addDays(TODAY, random.getInteger(0, EDITED_DAY_COUNT - 1)),
    startMin: random.getInteger(16, 28) * 30,
    name: random.createId().slice(0, 6),
  };
}

async function getDisplayedIds(app) {
  return (await getPlans(app.database, CHECKED_RANGE)).map(({ id }) => id);
}

/** Runs one of the app's own actions, and adds a deletion to `history`. */
export async function runRandomAction(app, random, history) {
  const { run, isDeletion } = random.pickWeighted(WEIGHTED_ACTIONS);
  const previousIds = isDeletion ? await getDisplayedIds(app) : [];
  const result = await run(await createArguments(app, random));
  if (result.error === 'writeFailed') {
    throw new Error(`An action threw an exception: ${run}`);
  }
  if (isDeletion && result.ok) {
    const remainingIds = await getDisplayedIds(app);
    const planIds = previousIds.filter((id) => !remainingIds.includes(id));
    const undoEntry = app.stores.undo.getState().entries.at(-1) ?? [];
    history.deletions.push({ planIds, records: undoEntry.map(({ after }) => after) });
  }
}
