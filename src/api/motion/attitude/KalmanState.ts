/* Indices are below `size` by construction, hence the non-null assertions. */

/** One term of a linear measurement: `coefficient` times the state at `index`. */
export type Term = [index: number, coefficient: number];

/**
 * The mean and covariance of a Kalman filter. A sparse model applies its transition one coupling
 * at a time and its measurements one scalar at a time, which needs no matrix product or inverse.
 */
export class KalmanState {
  private readonly size: number;
  private readonly mean: Float64Array;
  private readonly covariance: Float64Array;
  /** Scratch space of `observe`: the covariance of each state with the measurement. */
  private readonly crossCovariance: Float64Array;

  constructor(size: number) {
    this.size = size;
    this.mean = new Float64Array(size);
    this.covariance = new Float64Array(size * size);
    this.crossCovariance = new Float64Array(size);
  }

  getMean(index: number): number {
    return this.mean[index]!;
  }

  setMean(index: number, value: number): void {
    this.mean[index] = value;
  }

  getVariance(index: number): number {
    return this.covariance[index * this.size + index]!;
  }

  addVariance(index: number, variance: number): void {
    this.covariance[index * this.size + index]! += variance;
  }

  /** Gives one state a new value that is independent of all others. */
  reset(index: number, value: number, deviation: number): void {
    const { size, covariance } = this;
    for (let other = 0; other < size; other++) {
      covariance[index * size + other] = 0;
      covariance[other * size + index] = 0;
    }
    this.addVariance(index, deviation * deviation);
    this.setMean(index, value);
  }

  /** Propagates the covariance through `error[target] += gain × error[source]`. */
  couple(target: number, source: number, gain: number): void {
    const { size, covariance } = this;
    for (let column = 0; column < size; column++) {
      covariance[target * size + column]! += gain * covariance[source * size + column]!;
    }
    for (let row = 0; row < size; row++) {
      covariance[row * size + target]! += gain * covariance[row * size + source]!;
    }
  }

  /**
   * Corrects the state by a measurement: the sum of `terms` is `value`, with `variance`. Returns
   * how far the measurement was from the prediction, in standard deviations.
   */
  observe(terms: readonly Term[], value: number, variance: number): number {
    const { size, mean, covariance, crossCovariance } = this;
    let innovation = value;
    crossCovariance.fill(0);
    for (const [index, coefficient] of terms) {
      innovation -= coefficient * mean[index]!;
      for (let row = 0; row < size; row++) {
        crossCovariance[row]! += coefficient * covariance[row * size + index]!;
      }
    }
    let innovationVariance = variance;
    for (const [index, coefficient] of terms) {
      innovationVariance += coefficient * crossCovariance[index]!;
    }
    for (let row = 0; row < size; row++) {
      const gain = crossCovariance[row]! / innovationVariance;
      mean[row]! += gain * innovation;
      // Writing both triangles from one keeps rounding from making the matrix asymmetric.
      for (let column = 0; column <= row; column++) {
        const updated = covariance[row * size + column]! - gain * crossCovariance[column]!;
        covariance[row * size + column] = updated;
        covariance[column * size + row] = updated;
      }
    }
    return Math.abs(innovation) / Math.sqrt(innovationVariance);
  }
}
