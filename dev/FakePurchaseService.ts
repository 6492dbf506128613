export class FakePurchaseService {
  constructor(
    _options: {
      isOwned?: boolean;
      purchaseResult?: 'success' | 'cancelled' | 'pending' | 'refused' | 'unavailable';
    } = {},
  ) {}
}
