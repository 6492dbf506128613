import { setImmediate as flushPromises } from 'node:timers/promises';

import { FakePurchaseService } from '../../dev/FakePurchaseService';
import { createTestApp, restartApp } from '../support/createTestApp';

async function startMonitor(storeOptions, settings) {
  const purchases = new FakePurchaseService(storeOptions);
  const app = await createTestApp({ services: { purchases }, settings });
  const monitor = app.tasks.purchaseMonitor;
  monitor.start();
  await flushPromises();
  return { app, monitor, purchases };
}

async function enterForeground(app) {
  app.services.device.emitForeground();
  await flushPromises();
}

function isProUnlocked(app) {
  return app.stores.settings.getState().proUnlocked;
}

it('unlocks an owned product on launch', async () => {
  const { app } = await startMonitor({ isOwned: true });

  expect(isProUnlocked(app)).toBe(true);
});

it('locks Pro on launch after a refund', async () => {
  const { app } = await startMonitor({ isOwned: false }, { proUnlocked: true });

  expect(isProUnlocked(app)).toBe(false);
});

it('locks Pro on foreground after a refund', async () => {
  const { app, purchases } = await startMonitor({ isOwned: true });

  purchases.refundPurchase();
  await enterForeground(app);

  expect(isProUnlocked(app)).toBe(false);
});

it('keeps Pro while the store is unreachable', async () => {
  const { app, monitor } = await startMonitor({ purchaseResult: 'unavailable' }, { proUnlocked: true });

  await enterForeground(app);
  await monitor.restorePro();

  expect(isProUnlocked(app)).toBe(true);
});

it('keeps a purchase across a restart', async () => {
  const { app, monitor } = await startMonitor();

  await monitor.buyPro();

  expect(isProUnlocked(await restartApp(app))).toBe(true);
});

it.each(['cancelled', 'pending', 'refused', 'unavailable'])(
  'does not unlock if the purchase is %s',
  async (purchaseResult) => {
    const { app, monitor } = await startMonitor({ purchaseResult });

    expect(await monitor.buyPro()).toBe(purchaseResult);
    expect(isProUnlocked(app)).toBe(false);
  },
);

it('unlocks when a pending purchase is approved', async () => {
  const { app, monitor, purchases } = await startMonitor({ purchaseResult: 'pending' });
  await monitor.buyPro();

  purchases.approvePurchase();

  expect(isProUnlocked(app)).toBe(true);
  expect(monitor.status.getState().isPending).toBe(false);
});

it('detects a pending purchase on launch', async () => {
  const { app, monitor } = await startMonitor({ purchaseResult: 'pending' });
  await monitor.buyPro();

  const { purchaseMonitor } = (await restartApp(app)).tasks;
  purchaseMonitor.start();
  await flushPromises();

  expect(purchaseMonitor.status.getState().isPending).toBe(true);
});

it('ignores an entitlement response that predates a purchase', async () => {
  const { app, purchases } = await startMonitor();
  const releaseResponses = purchases.holdResponses();
  await enterForeground(app);

  purchases.approvePurchase();
  releaseResponses();
  await flushPromises();

  expect(isProUnlocked(app)).toBe(true);
});

it('does not check the entitlement after stop', async () => {
  const { app, monitor, purchases } = await startMonitor({ isOwned: true });
  await monitor.stop();

  purchases.refundPurchase();
  await enterForeground(app);

  expect(isProUnlocked(app)).toBe(true);
});
