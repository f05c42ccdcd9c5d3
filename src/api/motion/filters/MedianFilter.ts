/** The median of the values of the latest `windowMs`. It starts empty, not filled with zeros. */
export class MedianFilter {
  private readonly entries: { timeMs: number; value: number }[] = [];
  private readonly sortedValues: number[] = [];

  constructor(private readonly windowMs: number) {}

  /** `value` must be finite, and `timeMs` must increase from call to call. */
  update(value: number, timeMs: number): number {
    const { entries, sortedValues } = this;
    while (entries[0] && timeMs - entries[0].timeMs >= this.windowMs) {
      sortedValues.splice(sortedValues.indexOf(entries[0].value), 1);
      entries.shift();
    }
    entries.push({ timeMs, value });
    sortedValues.splice(this.findInsertionIndex(value), 0, value);

    const middleIndex = (sortedValues.length - 1) / 2;
    return (sortedValues[Math.floor(middleIndex)]! + sortedValues[Math.ceil(middleIndex)]!) / 2;
  }

  private findInsertionIndex(value: number): number {
    let lowIndex = 0;
    let highIndex = this.sortedValues.length;
    while (lowIndex < highIndex) {
      const index = Math.floor((lowIndex + highIndex) / 2);
      if (this.sortedValues[index]! < value) {
        lowIndex = index + 1;
      } else {
        highIndex = index;
      }
    }
    return lowIndex;
  }
}
