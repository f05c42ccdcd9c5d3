import { toRadians } from '../../angles';
import { getAngleBetweenDeg, getLength, subtract, UNIT_Z, type Vector } from '../vector';
import { getRollDeg } from '../vehicleFrame';
import type { VehicleSample } from '../VehicleSampler';
import { Displacement } from './Displacement';
import { MotionHistory, type HistoryEntry } from './MotionHistory';
import { TremorDetector } from './TremorDetector';
import { classifyRotation, isAttitudeImpossible, SWING_WINDOW_MS } from './vehicleEnvelope';

/** In rad/s. A fast movement began when the rate was last below this. */
const MAX_CALM_RATE = toRadians(10);
/** In rad/s. Half the lowest rate that `classifyRotation` rejects; below it, that is not run. */
const MIN_FAST_RATE = toRadians(25);
/** A hand pulls at the phone for up to this long before the phone turns. */
const GRASP_MS = 500;
/** About how long `TremorDetector` takes to recognize a hand. */
const TREMOR_DELAY_MS = 400;
/** Tilt that counts as handling while the phone trembles as in a hand. */
const MIN_GENTLE_TILT_DEG = 15;
const MIN_IMPOSSIBLE_ATTITUDE_MS = 300;
/** cos 45°. Below it, even a slow roll can be a rollover. */
const MIN_UPRIGHT_Z = 0.7;
/** A vehicle that tips past this has rolled over. */
const MIN_ROLLOVER_DEG = 50;
/** Longer than a tumbling vehicle stays upright. */
const ROLLOVER_RECOVERY_MS = 2000;

/** Detects that the phone, and not the vehicle, has moved. */
export class HandlingDetector {
  /** See `MotionEstimate.phoneMovedAt`. */
  phoneMovedAt: number | null = null;

  private history = new MotionHistory();
  private tremorDetector = new TremorDetector();
  private displacement: Displacement | null = null;
  /** The attitude when last parked with the phone in position, and its value when this run began. */
  private mountedUp = UNIT_Z;
  private upBeforeRun = UNIT_Z;
  private runStartedAt = 0;
  private lastCalmAt = 0;
  private lastWithoutTremorAt = 0;
  private lastFastAt = -Infinity;
  private lastPossibleAttitudeAt = -Infinity;
  /** Runs down while a vehicle that rolled over is upright again. */
  private rolloverRemainingMs = 0;

  /** `force` is the filtered force, and `up` the estimated attitude. */
  update(sample: VehicleSample, force: Vector, up: Vector, isParked: boolean): void {
    if (sample.dtS === 0) {
      this.startRun(sample.t);
    }
    const latest = this.history.addSample(sample, force, up);
    const isInHand = this.tremorDetector.update(sample);
    const rate = getLength(sample.smoothRate);
    if (rate < MAX_CALM_RATE) {
      this.lastCalmAt = sample.t;
    } else if (rate > MIN_FAST_RATE) {
      this.lastFastAt = sample.t;
    }
    if (!isInHand) {
      this.lastWithoutTremorAt = sample.t;
    }
    if (!isAttitudeImpossible(force)) {
      this.lastPossibleAttitudeAt = sample.t;
    }

    if (this.displacement) {
      this.displacement.update(sample, force, isInHand);
      if (this.displacement.isUndone(force, isParked)) {
        this.displacement = null;
        // The movement that has just ended must not be detected again.
        this.history = new MotionHistory();
      }
    } else {
      const start = this.findMovementStart(latest, sample.dtS, isInHand);
      this.displacement = start && new Displacement(start, latest, this.upBeforeRun);
    }
    this.phoneMovedAt = this.displacement?.startedAt ?? this.getProvisionalMovedAt();
    if (this.phoneMovedAt === null && !isInHand && isParked) {
      this.mountedUp = up;
    }
  }

  private startRun(timeMs: number): void {
    this.history = new MotionHistory();
    this.tremorDetector = new TremorDetector();
    this.upBeforeRun = this.mountedUp;
    this.runStartedAt = timeMs;
    this.lastCalmAt = timeMs;
    this.lastFastAt = -Infinity;
    this.lastPossibleAttitudeAt = -Infinity;
  }

  private findMovementStart(
    latest: HistoryEntry,
    dtS: number,
    isInHand: boolean,
  ): HistoryEntry | null {
    const isSlowAndUpright =
      latest.t - this.lastFastAt > SWING_WINDOW_MS && latest.up.z > MIN_UPRIGHT_Z;
    const rotationKind = isSlowAndUpright ? 'drivable' : classifyRotation(this.history, latest);
    this.trackRollover(latest, dtS, rotationKind === 'tipping');
    const isRolledOver = this.rolloverRemainingMs > 0;
    if (rotationKind === 'tooFast' && !isRolledOver) {
      return this.history.findEntryFrom(this.lastCalmAt - GRASP_MS);
    }
    const impossibleMs = latest.t - Math.max(this.lastPossibleAttitudeAt, this.runStartedAt);
    if (impossibleMs >= MIN_IMPOSSIBLE_ATTITUDE_MS && !isRolledOver) {
      // The way there may have been slow, so all of the history counts.
      return this.history.findEntryFrom(-Infinity);
    }
    return isInHand ? this.findGentleMovementStart(latest) : null;
  }

  private findGentleMovementStart(latest: HistoryEntry): HistoryEntry | null {
    const start = this.history.findEntryFrom(this.lastWithoutTremorAt - TREMOR_DELAY_MS - GRASP_MS);
    const { x, y } = subtract(latest.rotationDeg, start.rotationDeg);
    // A phone that was in a hand when the run began was tilted before the gyroscope could see it.
    const unseenTiltDeg =
      start.t === this.runStartedAt ? getAngleBetweenDeg(latest.force, this.upBeforeRun) : 0;
    return Math.max(Math.hypot(x, y), unseenTiltDeg) > MIN_GENTLE_TILT_DEG ? start : null;
  }

  /** The tumbling that follows a rollover is the vehicle's, and its peak must stay on record. */
  private trackRollover({ up }: HistoryEntry, dtS: number, isTipping: boolean): void {
    if (!isTipping && this.rolloverRemainingMs <= 0) {
      return;
    }
    if (Math.abs(getRollDeg(up)) > MIN_ROLLOVER_DEG) {
      this.rolloverRemainingMs = ROLLOVER_RECOVERY_MS;
    } else {
      this.rolloverRemainingMs -= dtS * 1000;
    }
  }

  /** A run that starts at an impossible attitude shows no number while that is being confirmed. */
  private getProvisionalMovedAt(): number | null {
    const wasEverPossible = this.lastPossibleAttitudeAt >= this.runStartedAt;
    return wasEverPossible || this.rolloverRemainingMs > 0 ? null : this.runStartedAt;
  }
}
