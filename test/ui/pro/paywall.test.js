import { act, screen } from '@testing-library/react-native';

import { FakePurchaseService } from '../../../dev/FakePurchaseService';
import { createTestApp } from '../../support/createTestApp';
import { flushUpdates, openScreen, pressButton, renderApp } from '../../support/renderApp';

const BUY_LABEL = 'Buy Pro for $9.99';
const PAYWALL_TITLE = 'Plan it once with Pro';
const UNLOCKED_MESSAGE = 'Pro is unlocked. Thank you!';

async function openSettings(storeOptions) {
  const purchases = new FakePurchaseService(storeOptions);
  const app = await createTestApp({ services: { purchases } });
  app.tasks.purchaseMonitor.start();
  await renderApp(app);
  await openScreen('Settings');
  return purchases;
}

async function openPaywall(storeOptions) {
  const purchases = await openSettings(storeOptions);
  await pressButton(/^Buy Pro,/);
  return purchases;
}

async function approvePurchase(purchases) {
  act(() => purchases.approvePurchase());
  await flushUpdates();
}

describe('paywall', () => {
  it('offers no purchase until the price has loaded', async () => {
    const purchases = await openSettings();
    purchases.holdResponses();

    await pressButton(/^Buy Pro,/);

    expect(screen.getByRole('button', { name: 'Getting price…' })).toBeDisabled();
  });

  it('disables both store buttons while buying', async () => {
    const purchases = await openPaywall();
    purchases.holdResponses();

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('button', { name: 'Buying…' })).toBeDisabled();
    expect(screen.getAllByRole('button', { name: 'Restore purchases' }).at(-1)).toBeDisabled();
  });

  it('closes and confirms after a purchase', async () => {
    await openPaywall();

    await pressButton(BUY_LABEL);

    expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
    expect(screen.getByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  it('stays open without a message after a cancelled purchase', async () => {
    await openPaywall({ purchaseResult: 'cancelled' });

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['pending', 'Purchase pending'],
    ['refused', 'Purchase refused'],
    ['unavailable', 'Store unavailable, try later'],
  ])('explains a purchase that is %s', async (purchaseResult, message) => {
    const purchases = await openPaywall();
    purchases.purchaseResult = purchaseResult;

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  });

  it('closes when a pending purchase is approved', async () => {
    const purchases = await openPaywall({ purchaseResult: 'pending' });
    await pressButton(BUY_LABEL);

    await approvePurchase(purchases);

    expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
  });

  it('confirms an approval that arrives after it was closed', async () => {
    const purchases = await openPaywall({ purchaseResult: 'pending' });
    await pressButton(BUY_LABEL);
    await pressButton('Not now');

    await approvePurchase(purchases);

    expect(screen.getByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  it('loads the price on retry once the store is back', async () => {
    const purchases = await openPaywall({ purchaseResult: 'unavailable' });
    expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
    purchases.purchaseResult = 'success';

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('closes after a restore', async () => {
    await openPaywall({ isRestorable: true });

    await pressButton('Restore purchases');

    expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
  });
});

describe('Settings', () => {
  it('shows a pending purchase on the Buy Pro row', async () => {
    await openPaywall({ purchaseResult: 'pending' });

    await pressButton(BUY_LABEL);
    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Buy Pro, Purchase pending' })).toBeOnTheScreen();
  });

  it.each([
    ['success', 'Nothing to restore'],
    ['unavailable', 'Store unavailable, try later'],
  ])('reports a restore from a store that answers %s as "%s"', async (purchaseResult, message) => {
    await openSettings({ purchaseResult });

    await pressButton('Restore purchases');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
