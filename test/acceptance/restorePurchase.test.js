import { screen } from '@testing-library/react-native';

import { FakePurchaseService } from '../../dev/FakePurchaseService';
import { createTestApp } from '../support/createTestApp';
import { openScreen, pressButton, renderApp } from '../support/renderApp';

it('check 9: Restore unlocks Pro after a reinstall', async () => {
  const app = await createTestApp({
    services: { purchases: new FakePurchaseService({ isRestorable: true }) },
  });
  app.tasks.purchaseMonitor.start();
  await renderApp(app);
  await openScreen('Settings');
  expect(screen.getByText('Buy Pro')).toBeOnTheScreen();

  await pressButton('Restore purchases');

  expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
  expect(app.stores.settings.getState().proUnlocked).toBe(true);
});
