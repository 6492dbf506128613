/**
 * Stands in for the native half of react-native-iap, so that the library's own JavaScript runs in tests.
 * Like the native code, it reports a purchase's outcome by event and queues an error that has no listener.
 */
export class NativeStore {
  constructor() {
    this.reset();
  }

  reset() {
    this.products = [];
    this.purchases = [];
    this.requests = [];
    this.finishedTransactions = [];
    /** Maps a method name to the error code with which it rejects. */
    this.errorCodeByMethod = {};
    this.onRequest = () => {};
    this.syncCount = 0;
    this.updateListener = null;
    this.errorListener = null;
    this.queuedErrors = [];
  }

  emitPurchase(purchase) {
    this.updateListener?.(purchase);
  }

  emitError(code) {
    const error = { code, message: `Native error ${code}`, responseCode: -1 };
    if (this.errorListener) {
      this.errorListener(error);
    } else {
      this.queuedErrors.push(error);
    }
  }

  addPurchaseUpdatedListener(listener) {
    this.updateListener = listener;
    return 1;
  }

  addPurchaseErrorListener(listener) {
    this.errorListener = listener;
    this.queuedErrors.splice(0).forEach(listener);
  }

  /** Native rejections are errors whose message is JSON. */
  throwIfScripted(methodName) {
    const code = this.errorCodeByMethod[methodName];
    if (code) {
      throw new Error(JSON.stringify({ code, message: `${methodName} failed` }));
    }
  }

  async initConnection() {
    this.throwIfScripted('initConnection');
    return true;
  }

  async fetchProducts(skus) {
    this.throwIfScripted('fetchProducts');
    return this.products.filter((product) => skus.includes(product.id));
  }

  async requestPurchase(request) {
    this.throwIfScripted('requestPurchase');
    this.requests.push(request);
    setTimeout(this.onRequest, 0);
    return [];
  }

  async getAvailablePurchases(options) {
    this.throwIfScripted('getAvailablePurchases');
    return options.android?.type === 'subs' ? [] : this.purchases;
  }

  async finishTransaction(parameters) {
    this.throwIfScripted('finishTransaction');
    this.finishedTransactions.push(parameters);
    return true;
  }

  async syncIOS() {
    this.throwIfScripted('syncIOS');
    this.syncCount++;
    return true;
  }
}
