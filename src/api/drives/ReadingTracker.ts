import {
  calculateGripPct,
  calculateTipLimits,
  calculateTipPct,
  type TipLimits,
} from '../limits/limits';
import type { SurfaceCondition } from '../limits/surfaces';
import { getFrictionCoefficient, type TyreClass } from '../limits/tyreFriction';
import type { MotionEstimate } from '../motion/types';
import type { VehicleDetails } from '../vehicles/vehicleSchema';
import type { NoReadingCause, Reading, ReadingStatus, ReadingValues } from './reading';

const MIN_VERTICAL_FORCE_G = 0.3;
const MAX_SETTLING_MS = 2000;

/** Turns motion estimates into readings, and decides when a reading is held or withdrawn. */
export class ReadingTracker {
  private readonly tyreClass: TyreClass;
  private readonly tipLimits: TipLimits;
  private mu: number;
  private status: ReadingStatus = 'settling';
  private settlingCause: NoReadingCause = 'stalled';
  private settlingSince: number | null = null;
  private lastValidEstimate: MotionEstimate | null = null;

  constructor(vehicle: VehicleDetails, condition: SurfaceCondition) {
    this.tyreClass = vehicle.tyreClass;
    this.tipLimits = calculateTipLimits(vehicle);
    this.mu = getFrictionCoefficient(vehicle.tyreClass, condition);
  }

  setCondition(condition: SurfaceCondition): void {
    this.mu = getFrictionCoefficient(this.tyreClass, condition);
  }

  /** Forgets the held reading, which says nothing about the vehicle after a pause. */
  reset(): void {
    this.status = 'settling';
    this.settlingSince = null;
    this.lastValidEstimate = null;
  }

  addEstimate(estimate: MotionEstimate, t: number): void {
    if (estimate.phoneMovedAt !== null) {
      this.reset();
      this.status = 'phoneMoved';
    } else if (estimate.fz < MIN_VERTICAL_FORCE_G) {
      this.holdReading('lowVerticalForce', t, t);
    } else {
      this.status = 'valid';
      this.settlingSince = null;
      this.lastValidEstimate = estimate;
    }
  }

  /** Samples have been stalled for `stallMs` at drive time `t`. */
  reportStall(stallMs: number, t: number): void {
    this.holdReading('stalled', t - stallMs, t);
  }

  getReading(t: number): Reading {
    const estimate = this.lastValidEstimate;
    return { t, status: this.status, values: estimate && this.calculateValues(estimate) };
  }

  getNoReadingCause(): NoReadingCause | null {
    return this.status === 'noReading' ? this.settlingCause : null;
  }

  private holdReading(cause: NoReadingCause, since: number, t: number): void {
    this.settlingCause = cause;
    this.settlingSince = Math.min(this.settlingSince ?? since, since);
    if (t - this.settlingSince > MAX_SETTLING_MS) {
      this.status = 'noReading';
      this.lastValidEstimate = null;
    } else if (this.status !== 'noReading') {
      this.status = 'settling';
    }
  }

  private calculateValues(estimate: MotionEstimate): ReadingValues {
    return {
      gripPct: calculateGripPct(estimate, this.mu),
      tipPct: calculateTipPct(estimate, this.tipLimits),
      rollDeg: estimate.rollDeg,
      pitchDeg: estimate.pitchDeg,
      lateralRatio: estimate.fy / estimate.fz,
      longitudinalRatio: estimate.fx / estimate.fz,
    };
  }
}
