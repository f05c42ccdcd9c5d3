import type { MotionSample } from '../services';
import type { Vector } from './vector';

/** Far beyond any phone sensor's range, in g and in rad/s. A larger value is corrupt. */
const MAX_SENSOR_VALUE = 1000;

/** False when a field is NaN, infinite or no possible sensor value. */
export function isSampleValid({ t, ax, ay, az, gx, gy, gz }: MotionSample): boolean {
  const squareSum = ax * ax + ay * ay + az * az + gx * gx + gy * gy + gz * gz;
  return Number.isFinite(t) && squareSum < MAX_SENSOR_VALUE * MAX_SENSOR_VALUE;
}

export function getAcceleration({ ax, ay, az }: MotionSample): Vector {
  return { x: ax, y: ay, z: az };
}

export function getRotationRate({ gx, gy, gz }: MotionSample): Vector {
  return { x: gx, y: gy, z: gz };
}
