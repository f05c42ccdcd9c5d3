/* eslint-disable no-bitwise */

/** A seeded generator: a 32-bit counter passed through an integer hash. */
export class Random {
  private counter: number;

  constructor(seed: number) {
    this.counter = Math.imul(seed, 0x2545f491);
  }

  /** Uniform between `min` and `max`. */
  nextUniform(min = 0, max = 1): number {
    this.counter = (this.counter + 0x9e3779b9) | 0;
    let hash = Math.imul(this.counter ^ (this.counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    const fraction = ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
    return min + (max - min) * fraction;
  }

  /** Normal with mean 0, by the Box-Muller transform. */
  nextGaussian(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.nextUniform()));
    return standardDeviation * radius * Math.cos(2 * Math.PI * this.nextUniform());
  }
}
