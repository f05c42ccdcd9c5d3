import type { MotionSample } from '../services';
import { AttitudeFilter } from './attitude/AttitudeFilter';
import { ForceFilter } from './filters/ForceFilter';
import { MountYawMonitor } from './MountYawMonitor';
import type { MotionEstimate, Mount } from './types';
import { UNIT_Z } from './vector';
import { getPitchDeg, getRollDeg } from './vehicleFrame';
import { VehicleSampler } from './VehicleSampler';

/** Turns sensor samples into the vehicle's filtered force and attitude, for one mount. */
export class MotionEstimator {
  private readonly sampler: VehicleSampler;
  private readonly mountYawMonitor: MountYawMonitor;
  private attitude = new AttitudeFilter(UNIT_Z);
  private forceFilter = new ForceFilter();

  constructor(mount: Mount) {
    this.sampler = new VehicleSampler(mount);
    this.mountYawMonitor = new MountYawMonitor(mount.mountYawDeg);
  }

  /** Returns null for a dropped sample: one that is not finite, or whose time does not advance. */
  addSample(motionSample: MotionSample): MotionEstimate | null {
    const sample = this.sampler.convertSample(motionSample);
    if (!sample) {
      return null;
    }
    if (sample.dtS === 0) {
      this.attitude = new AttitudeFilter(sample.force);
      this.forceFilter = new ForceFilter();
    }
    this.attitude.update(sample);
    this.mountYawMonitor.update(sample, false);
    const force = this.forceFilter.update(sample, this.attitude.gravityChange);
    return {
      t: sample.t,
      fx: force.x,
      fy: force.y,
      fz: force.z,
      rollDeg: getRollDeg(this.attitude.up),
      pitchDeg: getPitchDeg(this.attitude.up),
      phoneMovedAt: null,
    };
  }

  /** Call after a pause or a stall. A long gap or a clock reset has the same effect by itself. */
  restart(): void {
    this.sampler.restart();
  }

  /** A whole-degree dial value when the turns so far show the dial over 35° off; otherwise null. */
  getSuggestedMountYawDeg(): number | null {
    return this.mountYawMonitor.suggestedMountYawDeg;
  }
}
