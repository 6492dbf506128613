import { openScreen, tapButton } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

async function highlightActivity(page, name) {
  await page.getByRole('checkbox', { name: new RegExp(`^${name},`) }).tap();
}

for (const title of ['Week', 'Month', 'Year']) {
  const period = title.toLowerCase();

  async function openView(page) {
    await openScreen(page, title);
    await page.getByTestId(`${period}-grid`).waitFor();
  }

  defineScene(period, { fixture: 'sample' }, openView);
  defineScene(`${period}-empty`, {}, openView);
  defineScene(`${period}-stress`, { fixture: 'stress' }, openView);

  defineScene(`${period}-highlight`, { fixture: 'sample' }, async (page) => {
    await openView(page);
    await highlightActivity(page, 'Deep work');
  });

  defineScene(`${period}-menu`, { fixture: 'sample' }, async (page) => {
    await openView(page);
    await tapButton(page, 'More');
  });
}

const SHORT_DAY = { visibleStartHour: 8, visibleEndHour: 20 };

defineScene('week-hidden-hours', { fixture: 'sample', settings: SHORT_DAY }, (page) =>
  openScreen(page, 'Week'),
);

defineScene('week-breakdown-stress', { fixture: 'stress' }, async (page) => {
  await openScreen(page, 'Week');
  await highlightActivity(page, '17 Weekly planning with the working team');
});

defineScene('month-six-rows', { fixture: 'sample', now: '2027-05-12T10:25' }, (page) =>
  openScreen(page, 'Month'),
);
