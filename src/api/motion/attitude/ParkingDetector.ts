import { SteadinessDetector } from '../SteadinessDetector';
import { GRAVITY_MPS2 } from '../types';
import { getLength, type Vector } from '../vector';
import type { VehicleSample } from '../VehicleSampler';
import type { DrivingFilter } from './DrivingFilter';

/** Below 2 Hz an idling car deviates by 0.0015 g, and a gentle start leaves this band. */
const MAX_FORCE_CHANGE_G = 0.02;
/** Steady force this close to the estimated gravity, plus the estimate's error, is gravity. */
const AGREEMENT_G = 0.015;
const AGREEMENT_DEVIATION_COUNT = 2.5;
/** At highway speed, a curve gentle enough to pass as gyroscope drift still exceeds this. */
const MAX_CORNERING_G = 0.01;
/** A change of vertical force counts as evidence when it is this many times its noise. */
const MIN_SIGNAL_TO_NOISE_RATIO = 2.5;
/** No real road is steady for this long, so doubtful cases then count as parked. */
const MAX_UNDECIDED_S = 3.5;
/** No vehicle holds one acceleration for longer than this, or through a larger change of speed. */
const MAX_EVEN_ACCELERATION_S = 15;
const MAX_EVEN_SPEED_CHANGE_MPS = 25;

/** `parkedElsewhere` is reported once, on parking at an attitude that the filter did not expect. */
export type ParkingState = 'moving' | 'parked' | 'parkedElsewhere';

/** Tells a standstill from even acceleration, which is just as steady. */
export class ParkingDetector {
  private readonly steadiness = new SteadinessDetector(MAX_FORCE_CHANGE_G);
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
      // The learned value is wrong if it was learned during even acceleration, so 1 g counts too.
      const isTilt =
        this.isTiltLikelierThanAcceleration(up, this.gravityG) ||
        (durationS > MAX_UNDECIDED_S && this.isTiltLikelierThanAcceleration(up, 1));
      return isTilt ? 'parkedElsewhere' : 'moving';
    }
    const corneringG = (filter.getSpeedMps() * (meanRate.z - filter.gyroBias.z)) / GRAVITY_MPS2;
    return Math.abs(corneringG) < MAX_CORNERING_G ? 'parked' : 'moving';
  }

  /** Tilting keeps the force's length. Accelerating along the ground keeps its z component. */
  private isTiltLikelierThanAcceleration(up: Vector, gravityG: number): boolean {
    const { meanForce, verticalNoiseG, durationS } = this.steadiness;
    const lengthG = getLength(meanForce);
    const acceleratingLengthG = Math.hypot(meanForce.x, meanForce.y, gravityG * up.z);
    const isDistinguishable =
      Math.abs(acceleratingLengthG - gravityG) > MIN_SIGNAL_TO_NOISE_RATIO * verticalNoiseG;
    if (!isDistinguishable) {
      return durationS > MAX_UNDECIDED_S;
    }
    return Math.abs(lengthG - gravityG) < Math.abs(lengthG - acceleratingLengthG);
  }
}
