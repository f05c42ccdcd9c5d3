import { toDegrees } from '../../angles';
import { MAX_HANDLING_DETECTION_DELAY_MS } from '../types';
import { addScaled, ZERO_VECTOR, type Vector } from '../vector';
import type { VehicleSample } from '../VehicleSampler';

export interface HistoryEntry {
  t: number;
  /** The running sum of the rotation rate about each vehicle axis. */
  rotationDeg: Vector;
  /** The same sum of the rate below 2 Hz, which lags it. */
  smoothRotationDeg: Vector;
  /** The filtered force. */
  force: Vector;
  /** The estimated attitude. */
  up: Vector;
}

/** The motion of the latest `MAX_HANDLING_DETECTION_DELAY_MS` of one run. */
export class MotionHistory {
  private readonly entries: HistoryEntry[] = [];
  private rotationDeg = ZERO_VECTOR;
  private smoothRotationDeg = ZERO_VECTOR;

  addSample({ t, dtS, rate, smoothRate }: VehicleSample, force: Vector, up: Vector): HistoryEntry {
    this.rotationDeg = addScaled(this.rotationDeg, rate, toDegrees(dtS));
    this.smoothRotationDeg = addScaled(this.smoothRotationDeg, smoothRate, toDegrees(dtS));
    const { rotationDeg, smoothRotationDeg } = this;
    const entry = { t, rotationDeg, smoothRotationDeg, force, up };
    this.entries.push(entry);
    while (t - this.entries[0]!.t > MAX_HANDLING_DETECTION_DELAY_MS) {
      this.entries.shift();
    }
    return entry;
  }

  /** The oldest entry that is not before `timeMs`, or else the latest. Needs at least one entry. */
  findEntryFrom(timeMs: number): HistoryEntry {
    let lowIndex = 0;
    let highIndex = this.entries.length - 1;
    while (lowIndex < highIndex) {
      const index = Math.floor((lowIndex + highIndex) / 2);
      if (this.entries[index]!.t < timeMs) {
        lowIndex = index + 1;
      } else {
        highIndex = index;
      }
    }
    return this.entries[lowIndex]!;
  }
}
