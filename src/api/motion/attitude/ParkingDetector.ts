import { SteadinessDetector } from '../SteadinessDetector';
import { GRAVITY_MPS2 } from '../types';
import { getLength, type Vector } from '../vector';
import type { VehicleSample } from '../VehicleSampler';
import type { DrivingFilter } from './DrivingFilter';

/** Steady force this close to the estimated gravity, plus the estimate's error, is gravity. */
const AGREEMENT_G = 0.015;
const AGREEMENT_DEVIATION_COUNT = 2.5;
/** At highway speed, a curve gentle enough to pass as gyroscope drift still exceeds this. */
const MAX_CORNERING_G = 0.01;
/** A change of vertical force counts as evidence when it is this many times its noise. */
const MIN_SIGNAL_TO_NOISE_RATIO = 2.5;
/** No vehicle holds one acceleration for longer than this, or through a larger change of speed. */
const MAX_EVEN_ACCELERATION_S = 15;
const MAX_EVEN_SPEED_CHANGE_MPS = 25;

/** `parkedElsewhere` is reported once, on parking at an attitude that the filter did not expect. */
export type ParkingState = 'moving' | 'parked' | 'parkedElsewhere';

/** Tells a standstill from even acceleration, which is just as steady. */
export class ParkingDetector {
  private readonly steadiness = new SteadinessDetector();
  private isParked = false;
  /** What this accelerometer reads for 1 g; phones are off by up to 2%. */
  private gravityG = 1;

  update(sample: VehicleSample, filter: DrivingFilter): ParkingState {
    this.steadiness.update(sample);
    const state = this.classify(filter);
    this.isParked = state !== 'moving';
    if (this.isParked) {
      this.gravityG = getLength(this.steadiness.meanForce);
    }
    return state;
  }

  getMeanForce(): Vector {
    return this.steadiness.meanForce;
  }

  private classify(filter: DrivingFilter): ParkingState {
    if (!this.steadiness.isSteady()) {
      return 'moving';
    }
    if (this.isParked) {
      return 'parked';
    }
    const { meanForce, meanRate, durationS } = this.steadiness;
    const { up } = filter;
    const accelerationG = Math.hypot(meanForce.x - up.x, meanForce.y - up.y);
    const speedChangeMps = accelerationG * GRAVITY_MPS2 * durationS;
    if (durationS > MAX_EVEN_ACCELERATION_S || speedChangeMps > MAX_EVEN_SPEED_CHANGE_MPS) {
      return 'parkedElsewhere';
    }
    if (accelerationG > AGREEMENT_G + AGREEMENT_DEVIATION_COUNT * filter.getPitchDeviation()) {
      return this.isTiltLikelierThanAcceleration(up) ? 'parkedElsewhere' : 'moving';
    }
    const corneringG = (filter.getSpeedMps() * (meanRate.z - filter.gyroBias.z)) / GRAVITY_MPS2;
    return Math.abs(corneringG) < MAX_CORNERING_G ? 'parked' : 'moving';
  }

  /** Tilting keeps the force's length. Accelerating along the ground keeps its z component. */
  private isTiltLikelierThanAcceleration(up: Vector): boolean {
    const { meanForce, verticalNoiseG } = this.steadiness;
    const lengthG = getLength(meanForce);
    const acceleratingLengthG = Math.hypot(meanForce.x, meanForce.y, this.gravityG * up.z);
    return (
      Math.abs(acceleratingLengthG - this.gravityG) > MIN_SIGNAL_TO_NOISE_RATIO * verticalNoiseG &&
      Math.abs(lengthG - this.gravityG) < Math.abs(lengthG - acceleratingLengthG)
    );
  }
}
