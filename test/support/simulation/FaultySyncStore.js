import { fail, succeed } from '../../../src/domain/result';

/** Wraps any `SyncStore`, injects faults into its requests and records its saves in `history`. */
export class FaultySyncStore {
  /** Smaller than a real batch, so that a few records need several requests. */
  maxBatchSize = 4;
  isConnected = false;
  hasFaults = true;
  /** Runs before a save reaches the server, and again before its response reaches the engine. */
  runConcurrentStep = async () => {};

  constructor(store, random, history) {
    this.store = store;
    this.random = random;
    this.history = history;
    this.displayName = store.displayName;
  }

  async getAccountId(options) {
    return this.#getRequestFailure() ?? this.store.getAccountId(options);
  }

  async prepare() {
    return this.#getRequestFailure() ?? this.store.prepare();
  }

  async fetchChanges(token) {
    const failure =
      this.#getRequestFailure() ?? (token !== null && this.#shouldInject(4) ? fail('tokenExpired') : null);
    return failure ?? this.store.fetchChanges(token);
  }

  async saveRecords(records) {
    const failure = this.#getRequestFailure() ?? (this.#shouldInject(4) ? fail('limitExceeded') : null);
    if (failure) {
      return failure;
    }
    const sentCount = this.#shouldInject(10) ? this.random.getInteger(1, records.length) : records.length;
    const sentRecords = records.slice(0, sentCount);
    const unsentOutcomes = records.slice(sentCount).map(({ id }) => ({
      id,
      status: 'failed',
      failure: fail(this.random.pickItem(['unknown', 'storageFull'])),
    }));

    await this.#maybeRunConcurrentStep();
    this.history.recordSent(sentRecords);
    const result = await this.store.saveRecords(sentRecords);
    if (!result.ok) {
      return result;
    }
    this.history.recordSaved(sentRecords, result.value);
    await this.#maybeRunConcurrentStep();

    const isAcknowledgementLost = this.#shouldInject(10);
    return isAcknowledgementLost ? fail('offline') : succeed([...result.value, ...unsentOutcomes]);
  }

  subscribeToChanges(listener) {
    return this.store.subscribeToChanges(listener);
  }

  #shouldInject(percent) {
    return this.hasFaults && this.random.getBoolean(percent);
  }

  #getRequestFailure() {
    if (!this.isConnected) {
      return fail('offline');
    }
    return this.#shouldInject(3) ? fail(this.random.pickItem(['offline', 'signedOut', 'unknown'])) : null;
  }

  async #maybeRunConcurrentStep() {
    if (this.#shouldInject(30)) {
      await this.runConcurrentStep();
    }
  }
}
