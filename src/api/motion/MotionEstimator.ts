import type { MotionSample } from '../services';
import { AttitudeFilter } from './attitude/AttitudeFilter';
import { ForceFilter } from './filters/ForceFilter';
import { HandlingDetector } from './handling/HandlingDetector';
import { MountYawMonitor } from './mountYaw/MountYawMonitor';
import type { MotionEstimate, Mount } from './types';
import { getPitchDeg, getRollDeg } from './vehicleFrame';
import { VehicleSampler } from './VehicleSampler';

/** Turns sensor samples into the vehicle's filtered force and attitude, for one mount. */
export class MotionEstimator {
  private readonly sampler: VehicleSampler;
  private readonly attitude = new AttitudeFilter();
  private readonly handling = new HandlingDetector();
  private readonly mountYawMonitor: MountYawMonitor;
  private forceFilter = new ForceFilter();

  constructor(mount: Mount) {
    this.sampler = new VehicleSampler(mount);
    this.mountYawMonitor = new MountYawMonitor(mount.mountYawDeg);
  }

  /**
   * Returns null for a dropped sample: one that is not finite, or whose time does not advance.
   * `isMotorRunning` marks a sample that the phone's own vibration may have disturbed.
   */
  addSample(motionSample: MotionSample, isMotorRunning = false): MotionEstimate | null {
    const sample = this.sampler.convertSample(motionSample, isMotorRunning);
    if (!sample) {
      return null;
    }
    const { attitude, handling } = this;
    if (sample.dtS === 0) {
      attitude.restart(sample.force);
      this.forceFilter = new ForceFilter();
    }
    attitude.update(sample);
    const force = this.forceFilter.update(sample, attitude.gravityChange);

    const wasPhoneMoved = handling.phoneMovedAt !== null;
    handling.update(sample, force, attitude.up, attitude.isParked);
    const isPhoneMoved = handling.phoneMovedAt !== null;
    if (wasPhoneMoved && !isPhoneMoved) {
      // The attitude filter has been taking a hand's motion for a vehicle's.
      attitude.restart(force);
    }
    this.mountYawMonitor.update(sample, !attitude.isParked && !isPhoneMoved);

    return {
      t: sample.t,
      fx: force.x,
      fy: force.y,
      fz: force.z,
      rollDeg: getRollDeg(attitude.up),
      pitchDeg: getPitchDeg(attitude.up),
      phoneMovedAt: handling.phoneMovedAt,
    };
  }

  /**
   * Call after a pause or a stall; a long gap or a clock reset has the same effect by itself.
   * The learned gyroscope drift, the evidence on the dial and a moved phone are remembered.
   */
  restart(): void {
    this.sampler.restart();
  }

  /** A whole-degree dial value when the turns so far show the dial over 35° off; otherwise null. */
  getSuggestedMountYawDeg(): number | null {
    return this.mountYawMonitor.suggestedMountYawDeg;
  }
}
