/** The median of the values of the latest `windowMs`. It starts empty, not filled with zeros. */
export class MedianFilter {
  private readonly timesMs: number[] = [];
  private readonly values: number[] = [];
  private readonly sortedValues: number[] = [];

  constructor(private readonly windowMs: number) {}

  /** `value` must be finite, and `timeMs` must increase from call to call. */
  update(value: number, timeMs: number): number {
    const { timesMs, values, sortedValues } = this;
    timesMs.push(timeMs);
    values.push(value);
    sortedValues.splice(this.findInsertionIndex(value), 0, value);
    while (timeMs - timesMs[0]! >= this.windowMs) {
      timesMs.shift();
      sortedValues.splice(sortedValues.indexOf(values.shift()!), 1);
    }

    const count = sortedValues.length;
    return count % 2 === 1
      ? sortedValues[(count - 1) / 2]!
      : (sortedValues[count / 2 - 1]! + sortedValues[count / 2]!) / 2;
  }

  private findInsertionIndex(value: number): number {
    const { sortedValues } = this;
    let lowIndex = 0;
    let highIndex = sortedValues.length;
    while (lowIndex < highIndex) {
      // eslint-disable-next-line no-bitwise -- without a JIT, Math.floor is a costly call
      const index = (lowIndex + highIndex) >> 1;
      if (sortedValues[index]! < value) {
        lowIndex = index + 1;
      } else {
        highIndex = index;
      }
    }
    return lowIndex;
  }
}
