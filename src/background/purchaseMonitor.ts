import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppContext } from '../actions/AppContext';
import type { PurchaseResult, RestoreResult } from '../services/PurchaseService';
import type { BackgroundTask } from './BackgroundTask';

export interface PurchaseMonitor extends BackgroundTask {
  /** `isPending` is true while a purchase awaits approval or payment. */
  status: StoreApi<{ isPending: boolean }>;
  buyPro(): Promise<PurchaseResult>;
  restorePro(): Promise<RestoreResult>;
}

/** The only writer of `settings.proUnlocked`. It checks the entitlement on start and on foreground. */
export function createPurchaseMonitor({ services, stores }: AppContext): PurchaseMonitor {
  const { purchases, device } = services;
  const status = createStore(() => ({ isPending: false }));
  let unlockCount = 0;
  let unsubscribers: (() => void)[] = [];

  function unlockPro() {
    unlockCount++;
    stores.settings.setState({ proUnlocked: true });
    status.setState({ isPending: false });
  }

  /**
   * Closing the payment sheet triggers a foreground check, whose response can predate the purchase.
   * A response therefore locks Pro only if nothing unlocked it while the request was in flight.
   */
  async function applyEntitlement<Response extends RestoreResult>(request: Promise<Response>) {
    const initialUnlockCount = unlockCount;
    const response = await request;
    if (response === 'owned') {
      unlockPro();
    } else if ((response === 'notOwned' || response === 'pending') && unlockCount === initialUnlockCount) {
      stores.settings.setState({ proUnlocked: false });
      // The App Store reports a pending purchase as `notOwned`, so that response does not clear `isPending`.
      if (response === 'pending') {
        status.setState({ isPending: true });
      }
    }
    return response;
  }

  async function checkEntitlement() {
    await applyEntitlement(purchases.getEntitlement());
  }

  async function buyPro() {
    const result = await purchases.purchase();
    if (result === 'success') {
      unlockPro();
    } else if (result === 'pending' || result === 'refused') {
      status.setState({ isPending: result === 'pending' });
    }
    return result;
  }

  return {
    status,
    buyPro,
    restorePro: () => applyEntitlement(purchases.restore()),
    start() {
      unsubscribers = [
        purchases.subscribeToPurchases(unlockPro),
        device.subscribeToForeground(checkEntitlement),
      ];
      checkEntitlement();
    },
    // Does not wait for the store, which can take minutes to respond.
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
    },
  };
}
