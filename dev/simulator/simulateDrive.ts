import type { Mount } from '../../src/api/motion/types';
import type { MotionSample } from '../../src/api/services';
import { getLevelCalibration, UPRIGHT_MOUNT, type SimulatedMount } from './mount';
import { Random } from './random';
import {
  VehicleSimulator,
  type SimulatorOptions,
  type VehicleInput,
  type VehicleTruth,
} from './VehicleSimulator';

export interface DriveScript extends Partial<SimulatorOptions> {
  durationS: number;
  /** Called once per sample, in ascending time. */
  getInput(timeS: number): Partial<VehicleInput>;
  mount?: SimulatedMount;
  /** Defaults to 50. */
  sampleRateHz?: number;
  /** Each time step varies by up to this fraction of its nominal length. */
  jitter?: number;
}

export interface SimulatedDrive {
  /** The exact calibration and dial value. It knows nothing of the script's gyroscope bias. */
  mount: Mount;
  /** The first sample is at t = 0. */
  frames: { sample: MotionSample; truth: VehicleTruth }[];
}

/** Runs a whole script. Unlike the simulator's default, it does not limit the tilt rate. */
export function simulateDrive(script: DriveScript): SimulatedDrive {
  const { durationS, getInput, mount = UPRIGHT_MOUNT, sampleRateHz = 50, jitter = 0 } = script;
  const simulator = new VehicleSimulator({ maxTiltRateDegPerS: Infinity, ...script });
  const random = new Random(-(script.seed ?? 1));
  const frames: SimulatedDrive['frames'] = [];
  let dtMs = 0;
  for (let timeMs = 0; timeMs <= durationS * 1000; timeMs += dtMs) {
    const sample = simulator.step(dtMs, { mount, ...getInput(timeMs / 1000) });
    frames.push({ sample, truth: simulator.getTruth() });
    dtMs = (1000 / sampleRateHz) * (1 + random.nextUniform(-jitter, jitter));
  }
  return { mount: { calibration: getLevelCalibration(mount), mountYawDeg: mount.yawDeg }, frames };
}
