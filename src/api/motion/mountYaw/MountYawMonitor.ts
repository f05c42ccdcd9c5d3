import { toDegrees } from '../../angles';
import { add, getAngleBetweenDeg } from '../vector';
import { toDialDeg } from '../vehicleFrame';
import type { VehicleSample } from '../VehicleSampler';
import { TurnDetector, type Turn } from './TurnDetector';

/** Turns last seconds, so 10 Hz is enough. */
const MIN_STEP_S = 0.095;
const MAX_DIAL_ERROR_DEG = 35;
const MIN_TURN_COUNT = 3;
const MAX_TURN_COUNT = 12;
/** A few turns can agree by chance, so their scatter is taken to be at least this. */
const MIN_SCATTER_DEG = 15;
const STANDARD_ERROR_COUNT = 2.5;
/** The error that must remain after allowing for scatter: more than real drives show by habit. */
const MIN_CERTAIN_ERROR_DEG = 20;
/** A habit such as accelerating through every turn cancels only between left and right turns. */
const MIN_CERTAIN_ONE_SIDED_ERROR_DEG = 50;

/** The dial error that `turns` prove, or null. */
function findDialErrorDeg(turns: readonly Turn[]): number | null {
  if (turns.length < MIN_TURN_COUNT) {
    return null;
  }
  const leftAxis = turns.map(turn => turn.leftImpulse).reduce(add);
  const errorDeg = toDegrees(Math.atan2(-leftAxis.x, leftAxis.y));

  const squareSum = turns.reduce(
    (sum, turn) => sum + getAngleBetweenDeg(turn.leftImpulse, leftAxis) ** 2,
    0,
  );
  const scatterDeg = Math.max(MIN_SCATTER_DEG, Math.sqrt(squareSum / (turns.length - 1)));
  // Two turns fewer than there are, since the scatter of a small sample is itself uncertain.
  const standardErrorDeg = scatterDeg / Math.sqrt(turns.length - 2);
  const certainErrorDeg = Math.abs(errorDeg) - STANDARD_ERROR_COUNT * standardErrorDeg;
  const hasBothDirections = turns.some(turn => turn.isLeft) && turns.some(turn => !turn.isLeft);
  const minCertainErrorDeg = hasBothDirections
    ? MIN_CERTAIN_ERROR_DEG
    : MIN_CERTAIN_ONE_SIDED_ERROR_DEG;
  const isProven = Math.abs(errorDeg) > MAX_DIAL_ERROR_DEG && certainErrorDeg > minCertainErrorDeg;
  return isProven ? errorDeg : null;
}

/** Checks the dial while driving: cornering force shows where the vehicle's left really is. */
export class MountYawMonitor {
  /** Null unless the recent turns agree that the dial is more than 35° off. */
  suggestedMountYawDeg: number | null = null;

  private readonly turnDetector = new TurnDetector();
  private turns: Turn[] = [];
  private stepS = 0;

  constructor(private readonly mountYawDeg: number) {}

  update(sample: VehicleSample, isDriving: boolean): void {
    if (sample.dtS === 0 || !isDriving) {
      this.turnDetector.restart(sample.smoothForce);
      this.stepS = 0;
      return;
    }
    this.stepS += sample.dtS;
    if (this.stepS < MIN_STEP_S) {
      return;
    }
    const turn = this.turnDetector.update(sample, this.stepS);
    this.stepS = 0;
    if (turn) {
      this.turns = [...this.turns, turn].slice(-MAX_TURN_COUNT);
      const errorDeg = findDialErrorDeg(this.turns);
      this.suggestedMountYawDeg = errorDeg === null ? null : toDialDeg(this.mountYawDeg + errorDeg);
    }
  }
}
