import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from './createTestApp';
import { insertActivity, insertPlan, insertSeries } from './records';
import { flushUpdates, pressButton, renderApp } from './renderApp';

const BLOCK_LABEL = 'Deep work, 9:00 to 10:00';

/** Renders `app` and opens the editor of the block named `BLOCK_LABEL`. */
export async function openEditor(app) {
  await renderApp(app);
  await pressButton(BLOCK_LABEL);
}

/** Creates an app with the activity "Deep work", whose id is the default of `insertPlan` and `insertSeries`. */
export async function createEditorApp(options) {
  const app = await createTestApp(options);
  await insertActivity(app, { id: 'activity' });
  return app;
}

/** Opens the editor of a plan from 9:00 to 10:00 today. */
export async function openPlanEditor(options) {
  const app = await createEditorApp(options);
  await insertPlan(app);
  await openEditor(app);
  return app;
}

/** Opens the editor of today's occurrence of a daily series from 9:00 to 10:00. */
export async function openOccurrenceEditor(options = { isPro: true }) {
  const app = await createEditorApp(options);
  await insertSeries(app);
  await openEditor(app);
  return app;
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function getFieldText(label) {
  return screen.getByLabelText(label).props.value;
}

export function isEditorOpen() {
  return screen.queryByRole('heading', { name: /^(Edit|New) plan$/ }) !== null;
}
