export type PurchaseService = object;
