export interface Product {
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
}

export type PurchaseResult = 'success' | 'cancelled' | 'pending' | 'refused' | 'unavailable';

/** `unavailable` means that the store did not answer, so ownership is unknown. */
export type Entitlement = 'owned' | 'pending' | 'notOwned' | 'unavailable';

export type RestoreResult = Entitlement | 'cancelled';

/** Sells the one non-consumable product. No method rejects: a store failure is a returned value. */
export interface PurchaseService {
  /** Returns null if the store is unreachable or does not offer the product. */
  loadProduct(): Promise<Product | null>;
  /** Presents the store's payment sheet and resolves with its outcome. */
  purchase(): Promise<PurchaseResult>;
  /** Never prompts. A refunded purchase is `notOwned`. */
  getEntitlement(): Promise<Entitlement>;
  /** May prompt for the store account's credentials, so only a user action may call it. */
  restore(): Promise<RestoreResult>;
  /**
   * Calls `listener` for each completed purchase, including a pending one that is approved later.
   * Returns the function that unsubscribes.
   */
  subscribeToPurchases(listener: () => void): () => void;
}
