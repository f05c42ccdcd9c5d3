import type { Mount } from '../motion/types';
import type { Vehicle } from './vehicleSchema';

export function getMount({ id, calibration, mountYawDeg }: Vehicle): Mount {
  if (calibration === null) {
    throw new Error(`vehicle.calibration is null for vehicle ${id}`);
  }
  return { calibration, mountYawDeg };
}
