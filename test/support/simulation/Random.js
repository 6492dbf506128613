import { createHash } from 'node:crypto';

/** A deterministic random source: its nth value is a hash of the seed and n. */
export class Random {
  #seed;
  #drawCount = 0;

  constructor(seed) {
    this.#seed = seed;
  }

  /** Returns 32 hexadecimal digits, the format of a record id. */
  createId() {
    return createHash('sha256').update(`${this.#seed}:${this.#drawCount++}`).digest('hex').slice(0, 32);
  }

  /** Both bounds are inclusive. */
  getInteger(minValue, maxValue) {
    return minValue + (parseInt(this.createId().slice(0, 12), 16) % (maxValue - minValue + 1));
  }

  getBoolean(truePercent = 50) {
    return this.getInteger(1, 100) <= truePercent;
  }

  /** Returns undefined if `items` is empty. */
  pickItem(items) {
    return items[this.getInteger(0, Math.max(0, items.length - 1))];
  }

  /** `entries` is a list of `[weight, item]` with integer weights. */
  pickWeighted(entries) {
    return this.pickItem(entries.flatMap(([weight, item]) => Array(weight).fill(item)));
  }
}
