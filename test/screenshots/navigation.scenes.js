import { tapButton } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

defineScene('drawer', { fixture: 'sample' }, async (page) => {
  const drawerButton = page.getByRole('button', { name: 'Open navigation' });
  if (await drawerButton.isVisible()) {
    await drawerButton.tap();
  }
});

defineScene('date-picker', { fixture: 'sample' }, (page) => tapButton(page, /choose date/));

defineScene('day-menu', { fixture: 'sample' }, (page) => tapButton(page, 'More'));
