export class FakePurchaseService {}
