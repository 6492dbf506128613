import { screen } from '@testing-library/react-native';

import { createEditorApp } from '../support/planEditor';
import { getPlanTimes, insertActivity, insertPlan } from '../support/records';
import { openScreen, pressButton, renderApp } from '../support/renderApp';
import { renderDay } from '../support/renderDay';
import { insertTemplate } from '../support/templates';

const PLAN_LABEL = 'Deep work, 9:00 to 10:00';
const CONTROL_ROLES = ['adjustable', 'button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

/** Every Pressable passes `onClick` to its host view. One that is not `accessible` has an equivalent elsewhere. */
function isControl({ type, props }) {
  const isInteractive = type === 'TextInput' || props.onClick || props.onPress || props.onAccessibilityAction;
  return typeof type === 'string' && Boolean(isInteractive) && props.accessible !== false;
}

function listControls() {
  return screen.UNSAFE_root.findAll(isControl).map((node) => ({
    // The platform gives a text input its role.
    hasRole:
      node.type === 'TextInput' || CONTROL_ROLES.includes(node.props.role ?? node.props.accessibilityRole),
    label: node.props.accessibilityLabel ?? node.props['aria-label'] ?? getText(node),
  }));
}

async function renderFilledApp({ isPro = true, title, buttons = [] }) {
  const app = await createEditorApp({ isPro });
  await insertActivity(app, { name: 'Reading' });
  await insertActivity(app, { name: 'Piano', archived: true });
  await insertPlan(app);
  await insertPlan(app, { start: '2:00', end: '3:00' });
  await insertTemplate(app, { name: 'Week A', kind: 'week', blocks: [{ dayOffset: 1 }] });
  await renderApp(app);
  await openScreen(title);
  for (const name of buttons) {
    await pressButton(name);
  }
}

describe('every control has a role and a label', () => {
  it.each([
    { title: 'Day', buttons: [] },
    { title: 'Day', buttons: ['More'] },
    { title: 'Day', buttons: [/choose date/] },
    { title: 'Day', buttons: ['More', 'Clear day'] },
    { title: 'Day', buttons: ['More', 'Running late'] },
    { title: 'Day', buttons: ['More', 'Save as template'] },
    { title: 'Day', buttons: [PLAN_LABEL] },
    { title: 'Day', buttons: [PLAN_LABEL, /^Repeat/] },
    { title: 'Day', buttons: [PLAN_LABEL, 'Split'] },
    { title: 'Week', buttons: [] },
    { title: 'Week', buttons: ['More', 'Apply template'] },
    { title: 'Month', buttons: [] },
    { title: 'Year', buttons: [] },
    { title: 'Activities', buttons: ['Reorder'] },
    { title: 'Activities', buttons: ['Reading', /^Custom color/] },
    { title: 'Templates', buttons: [/^Apply/] },
    { title: 'Templates', buttons: [/^Week A,/, PLAN_LABEL] },
    { title: 'Templates', buttons: [], isPro: false },
    { title: 'Settings', buttons: [/^Visible hours/] },
    { title: 'Settings', buttons: [/^Automatic backups/] },
    { title: 'Settings', buttons: [/^Buy Pro/], isPro: false },
  ])('in $title after pressing $buttons', async (scenario) => {
    await renderFilledApp(scenario);

    const controls = listControls();

    expect(controls).not.toHaveLength(0);
    expect(controls.filter(({ hasRole, label }) => !hasRole || label === '')).toEqual([]);
  });
});

it('resizes a plan without a drag', async () => {
  const { app } = await renderDay({ plans: [['9:00', '10:00']] });

  await pressButton(PLAN_LABEL);
  await pressButton('End later');
  await pressButton('Save');

  expect(await getPlanTimes(app)).toEqual(['9:00-10:15']);
});
