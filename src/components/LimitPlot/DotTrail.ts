import { Animated } from 'react-native';

export const TRAIL_LENGTH = 14;
const TRAIL_INTERVAL_MS = 50;

export interface DotPosition {
  /** Sample time in ms. */
  t: number;
  lateralRatio: number;
  longitudinalRatio: number;
}

/**
 * A ring buffer of past dot positions. Each step moves only the oldest marker and advances
 * `headIndex`, from which the markers derive their age, so the cost does not depend on the length.
 */
export class DotTrail {
  readonly markers = Array.from({ length: TRAIL_LENGTH }, () => new Animated.ValueXY());
  private readonly setHeadIndex: (index: number) => void;
  private headIndex = 0;
  private headTime = -Infinity;
  private headPosition = { x: 0, y: 0 };
  private repeatCount = TRAIL_LENGTH;

  constructor(setHeadIndex: (index: number) => void) {
    this.setHeadIndex = setHeadIndex;
  }

  addPosition({ t, lateralRatio: x, longitudinalRatio: y }: DotPosition): void {
    if (this.headTime === -Infinity) {
      this.markers.forEach(marker => marker.setValue({ x, y }));
    }
    if (Math.abs(t - this.headTime) < TRAIL_INTERVAL_MS) {
      return;
    }
    const isRepeat = x === this.headPosition.x && y === this.headPosition.y;
    this.repeatCount = isRepeat ? this.repeatCount + 1 : 0;
    this.headTime = t;
    if (this.repeatCount >= TRAIL_LENGTH) {
      // Every marker is already under the dot.
      return;
    }
    this.headPosition = { x, y };
    this.headIndex = (this.headIndex + 1) % TRAIL_LENGTH;
    this.markers[this.headIndex]?.setValue(this.headPosition);
    this.setHeadIndex(this.headIndex);
  }
}
