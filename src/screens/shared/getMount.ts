import type { Mount } from '../../api/motion/types';
import type { Vehicle } from '../../api/vehicles/vehicleSchema';

export function getMount({ id, calibration, mountYawDeg }: Vehicle): Mount {
  if (calibration === null) {
    throw new Error(`Vehicle ${id} has no calibration`);
  }
  return { calibration, mountYawDeg };
}
