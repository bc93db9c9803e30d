import {createHash} from 'node:crypto';

/** A stream of pseudo-random choices that depends only on its name. */
export class Random {
  #name;
  #drawCount = 0;

  constructor(name) {
    this.#name = String(name);
  }

  /** Creates an independent stream, so that one actor's timing does not change another's choices. */
  fork(name) {
    return new Random(`${this.#name}/${name}`);
  }

  nextFraction() {
    const input = `${this.#name}:${this.#drawCount++}`;
    return createHash('sha256').update(input).digest().readUInt32BE() / 2 ** 32;
  }

  nextInteger(minimum, maximum) {
    return minimum + Math.floor(this.nextFraction() * (maximum - minimum + 1));
  }

  nextBoolean(probability) {
    return this.nextFraction() < probability;
  }

  pickItem(items) {
    return items[this.nextInteger(0, items.length - 1)];
  }

  /** @type {(weights: Record<string, number>) => string} */
  pickKey(weights) {
    const entries = Object.entries(weights);
    const totalWeight = entries.reduce((sum, [, weight]) => sum + weight, 0);
    let remainder = this.nextFraction() * totalWeight;
    return entries.find(([, weight]) => (remainder -= weight) < 0)[0];
  }
}
