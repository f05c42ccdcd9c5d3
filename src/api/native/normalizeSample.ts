import { GRAVITY_MPS2 } from '../motion/types';
import type { MotionSample } from '../services';

export type SensorPlatform = 'ios' | 'android';

/** One sensor event in the platform's units. `timestamp` is monotonic, in ms. */
export interface SensorEvent {
  x: number;
  y: number;
  z: number;
  timestamp: number;
}

/** The accelerometer's z value while the phone lies face up at rest, where specific force is +1 g. */
const FACE_UP_ACCELERATION: Record<SensorPlatform, number> = {
  ios: -1,
  android: GRAVITY_MPS2,
};

/** Both platforms share the phone axes and the gyroscope's units; only acceleration differs. */
export function normalizeSample(
  platform: SensorPlatform,
  acceleration: SensorEvent,
  angularVelocity: SensorEvent,
): MotionSample {
  const unitsPerG = FACE_UP_ACCELERATION[platform];
  return {
    t: acceleration.timestamp,
    ax: acceleration.x / unitsPerG,
    ay: acceleration.y / unitsPerG,
    az: acceleration.z / unitsPerG,
    gx: angularVelocity.x,
    gy: angularVelocity.y,
    gz: angularVelocity.z,
  };
}
