import type { KeyValueStore } from '../src/services/KeyValueStore';
import type { Entitlement, Product, PurchaseResult, PurchaseService } from '../src/services/PurchaseService';
import { Emitter } from './Emitter';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';

const OWNERSHIP_KEY = 'fakeStore.isOwned';

interface FakePurchaseOptions {
  /** Defaults to the ownership recorded in `keyValueStore`. */
  isOwned?: boolean;
  /** The account owns the product, but this device detects that only from `restore`. */
  isRestorable?: boolean;
  purchaseResult?: PurchaseResult;
  /** Records purchases and refunds, so that they survive a reload as they do in a real store. */
  keyValueStore?: KeyValueStore;
}

export class FakePurchaseService implements PurchaseService {
  /** The outcome of `purchase`. With `unavailable`, every other request fails too. */
  purchaseResult: PurchaseResult;
  isRestorable: boolean;

  private isOwned: boolean;
  private isPending = false;
  private responseGate = Promise.resolve();
  private readonly keyValueStore: KeyValueStore;
  private readonly purchases = new Emitter();

  subscribeToPurchases = this.purchases.subscribe;

  constructor(options: FakePurchaseOptions = {}) {
    this.keyValueStore = options.keyValueStore ?? new MemoryKeyValueStore();
    this.isOwned = options.isOwned ?? this.keyValueStore.getString(OWNERSHIP_KEY) === 'true';
    this.isRestorable = options.isRestorable ?? false;
    this.purchaseResult = options.purchaseResult ?? 'success';
  }

  loadProduct(): Promise<Product | null> {
    return this.respond(this.purchaseResult === 'unavailable' ? null : { displayPrice: '$9.99' });
  }

  async purchase(): Promise<PurchaseResult> {
    const result = await this.respond(this.purchaseResult);
    this.isPending = result === 'pending';
    if (result === 'success') {
      this.approvePurchase();
    }
    return result;
  }

  getEntitlement(): Promise<Entitlement> {
    if (this.purchaseResult === 'unavailable') {
      return this.respond('unavailable');
    }
    if (this.isOwned) {
      return this.respond('owned');
    }
    return this.respond(this.isPending ? 'pending' : 'notOwned');
  }

  restore(): Promise<Entitlement> {
    if (this.isRestorable && this.purchaseResult !== 'unavailable') {
      this.setOwned(true);
    }
    return this.getEntitlement();
  }

  approvePurchase(): void {
    this.setOwned(true);
    this.purchases.emit();
  }

  /** Emits no event, like the real stores. */
  refundPurchase(): void {
    this.setOwned(false);
    this.isRestorable = false;
  }

  /** Delays the response to each request made from now until the returned function is called. */
  holdResponses(): () => void {
    let releaseResponses = () => {};
    this.responseGate = new Promise((resolve) => {
      releaseResponses = resolve;
    });
    return releaseResponses;
  }

  private async respond<const Response>(response: Response): Promise<Response> {
    await this.responseGate;
    return response;
  }

  private setOwned(isOwned: boolean): void {
    this.isOwned = isOwned;
    this.isPending = false;
    this.keyValueStore.setString(OWNERSHIP_KEY, String(isOwned));
  }
}
