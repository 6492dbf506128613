import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  parseErrorStringToJsonObj,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'react-native-iap';

import type {
  Entitlement,
  Product,
  PurchaseResult,
  PurchaseService,
  RestoreResult,
} from '../services/PurchaseService';

/** The product id in App Store Connect, the Play Console and Products.storekit. */
const PRODUCT_ID = 'pro_unlock';

const UNAVAILABLE_CODES: readonly string[] = [
  ErrorCode.ActivityUnavailable,
  ErrorCode.BillingUnavailable,
  ErrorCode.ConnectionClosed,
  ErrorCode.FeatureNotSupported,
  ErrorCode.IapNotAvailable,
  ErrorCode.InitConnection,
  ErrorCode.ItemUnavailable,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.QueryProduct,
  ErrorCode.RemoteError,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
  ErrorCode.SkuNotFound,
];

const PURCHASE_RESULT_BY_ENTITLEMENT: Record<Entitlement, PurchaseResult> = {
  owned: 'success',
  pending: 'pending',
  notOwned: 'refused',
  unavailable: 'unavailable',
};

function getErrorCode(error: unknown): string {
  return parseErrorStringToJsonObj(error).code;
}

/** Called before each request: Android can drop the billing connection without an event. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error('initConnection returned false');
  }
}

/** A failure is only logged: iOS replays the transaction, and `getEntitlement` retries on Android. */
async function finishPurchase(purchase: Purchase): Promise<void> {
  try {
    await finishTransaction({ purchase, isConsumable: false });
  } catch (error) {
    console.warn(`finishTransaction failed for productId ${purchase.productId}`, error);
  }
}

function isCompletedPurchase(purchase: Purchase): boolean {
  return purchase.productId === PRODUCT_ID && purchase.purchaseState === 'purchased';
}

function isPendingPurchase(purchase: Purchase): boolean {
  return purchase.productId === PRODUCT_ID && purchase.purchaseState === 'pending';
}

/** Google Play refunds a purchase that is not acknowledged within three days. */
function isUnacknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
}

/** The App Store and Google Play, through react-native-iap. */
export class IapPurchaseService implements PurchaseService {
  private readonly listeners = new Set<() => void>();
  private resolvePurchase: ((result: PurchaseResult | Promise<PurchaseResult>) => void) | null = null;

  /**
   * The library's listeners stay attached for the life of the process. It queues an error that has no
   * listener, and would deliver that stale error as the outcome of the next purchase.
   */
  constructor() {
    purchaseUpdatedListener((purchase) => this.handlePurchaseUpdate(purchase));
    purchaseErrorListener((error) => this.handlePurchaseError(error));
  }

  async loadProduct(): Promise<Product | null> {
    try {
      await connectToStore();
      const products = await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
      const product = products?.find(({ id }) => id === PRODUCT_ID);
      return product ? { displayPrice: product.displayPrice } : null;
    } catch {
      return null;
    }
  }

  async purchase(): Promise<PurchaseResult> {
    try {
      await connectToStore();
    } catch {
      return 'unavailable';
    }
    // The outcome arrives as an event. `requestPurchase` rejects only if the request was not sent.
    return new Promise((resolve) => {
      this.resolvePurchase = resolve;
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
      }).catch((error: unknown) => this.handlePurchaseError(error));
    });
  }

  async getEntitlement(): Promise<Entitlement> {
    try {
      await connectToStore();
      const purchases = await getAvailablePurchases();
      const completedPurchases = purchases.filter(isCompletedPurchase);
      await Promise.all(completedPurchases.filter(isUnacknowledged).map(finishPurchase));
      if (completedPurchases.length > 0) {
        return 'owned';
      }
      return purchases.some(isPendingPurchase) ? 'pending' : 'notOwned';
    } catch {
      return 'unavailable';
    }
  }

  async restore(): Promise<RestoreResult> {
    try {
      await connectToStore();
      await restorePurchases();
    } catch (error) {
      return getErrorCode(error) === ErrorCode.UserCancelled ? 'cancelled' : 'unavailable';
    }
    return this.getEntitlement();
  }

  subscribeToPurchases(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  private settlePurchase(result: PurchaseResult | Promise<PurchaseResult>): void {
    this.resolvePurchase?.(result);
    this.resolvePurchase = null;
  }

  private handlePurchaseUpdate(purchase: Purchase): void {
    if (isCompletedPurchase(purchase)) {
      // The listeners store the unlock first, so that a crash leaves the transaction to be replayed.
      this.listeners.forEach((listener) => listener());
      this.settlePurchase('success');
      finishPurchase(purchase);
    } else if (purchase.productId === PRODUCT_ID) {
      this.settlePurchase(isPendingPurchase(purchase) ? 'pending' : 'refused');
    }
  }

  private handlePurchaseError(error: unknown): void {
    if (this.resolvePurchase) {
      this.settlePurchase(this.getFailureResult(getErrorCode(error)));
    }
  }

  private async getFailureResult(errorCode: string): Promise<PurchaseResult> {
    switch (errorCode) {
      case ErrorCode.UserCancelled:
        return 'cancelled';
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return 'pending';
      case ErrorCode.AlreadyOwned:
      case ErrorCode.DuplicatePurchase:
        return PURCHASE_RESULT_BY_ENTITLEMENT[await this.getEntitlement()];
      default:
        return UNAVAILABLE_CODES.includes(errorCode) ? 'unavailable' : 'refused';
    }
  }
}
