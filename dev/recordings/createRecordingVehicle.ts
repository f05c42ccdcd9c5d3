import { parseSetup } from '../../scripts/replay/parseSetup';
import type { Mount } from '../../src/api/motion/types';
import { normalize } from '../../src/api/motion/vector';
import type { MotionSample } from '../../src/api/services';
import type { VehicleDetails } from '../../src/api/vehicles/vehicleSchema';
import { createPresetVehicle } from '../sampleData/addSampleVehicles';

/** Takes the mean acceleration as level, and the phone as pointing forward. */
function estimateMount(samples: MotionSample[]): Mount {
  const sum = samples
    .filter(({ ax, ay, az }) => Number.isFinite(ax + ay + az))
    .reduce(({ x, y, z }, { ax, ay, az }) => ({ x: x + ax, y: y + ay, z: z + az }), {
      x: 0,
      y: 0,
      z: 0,
    });
  return {
    calibration: { gravityRef: normalize(sum), gyroBias: { x: 0, y: 0, z: 0 }, capturedAt: 0 },
    mountYawDeg: 0,
  };
}

/** A vehicle whose mount matches a recording: from its replay setup if given, else estimated. */
export function createRecordingVehicle(
  samples: MotionSample[],
  setupText: string | undefined,
): { details: VehicleDetails; mount: Mount } {
  if (setupText === undefined) {
    return {
      details: createPresetVehicle('Toyota 4Runner 2022', {}),
      mount: estimateMount(samples),
    };
  }
  const { vehicle } = parseSetup(setupText);
  const calibration = vehicle.calibration ?? estimateMount(samples).calibration;
  return { details: vehicle, mount: { calibration, mountYawDeg: vehicle.mountYawDeg } };
}
