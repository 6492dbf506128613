import { createTestApp } from './createTestApp';
import { layOutGrid } from './gridGestures';
import { insertActivity, insertPlan } from './records';
import { renderApp } from './renderApp';

/** Renders the Day view with the activity "Deep work" and one plan of it per `[start, end]` pair. */
export async function renderDay({ plans: times = [], isActivitySelected = false, settings } = {}) {
  const app = await createTestApp({ settings });
  const activity = await insertActivity(app);
  const plans = [];
  for (const [start, end] of times) {
    plans.push(await insertPlan(app, { start, end, activityId: activity.id }));
  }
  app.stores.view.setState({ selectedActivityId: isActivitySelected ? activity.id : null });
  const view = await renderApp(app);
  layOutGrid();
  return { app, activity, plans, view };
}
