import { interpolateKeyframes, type Keyframe } from './keyframes';
import { GRAVITY_MPS2, type VehicleInput } from './VehicleSimulator';

export const TRAIL_DURATION_MS = 60_000;

const DIFFERENTIATION_STEP_S = 0.01;
const ROAD_NOISE_G_PER_MPS = 0.012;

// A side slope, a climb and a descent at a crawl; two corners and washboard at speed; the steepest
// side slope; then a stop on level ground, where the loop closes.
// prettier-ignore
const SPEED_MPS: Keyframe[] = [[0, 0], [2.5, 2], [22, 2], [27, 9], [41, 9], [46, 1.5], [56, 1.5], [58.5, 0]];
// prettier-ignore
const ROLL_DEG: Keyframe[] = [
  [0.3, 0], [3, 14], [6, 22], [9, 4], [13, -7], [17, 5], [22, 0], [37, 0], [39, 5], [44, 0],
  [48, -24], [51, -33], [53, -31], [57.5, 0],
];
// prettier-ignore
const PITCH_DEG: Keyframe[] = [
  [0.3, 0], [3, 4], [7, 2], [11, 24], [13, 22], [18, -19], [22, 0], [45, 0], [50, 6], [57.5, 0],
];
// prettier-ignore
const LATERAL_G: Keyframe[] = [[26.5, 0], [28, 0.38], [30, 0.38], [33, -0.3], [35, -0.3], [36.5, 0]];
// prettier-ignore
const WASHBOARD_G: Keyframe[] = [[36, 0], [37, 0.7], [41, 0.7], [43, 0]];

/** A scripted trail that starts parked on level ground and loops. It leaves the mount unset. */
export function getTrailInput(elapsedMs: number): Partial<VehicleInput> {
  const timeS = (elapsedMs % TRAIL_DURATION_MS) / 1000;
  const speedMps = interpolateKeyframes(SPEED_MPS, timeS);
  const nextSpeedMps = interpolateKeyframes(SPEED_MPS, timeS + DIFFERENTIATION_STEP_S);
  return {
    speedMps,
    longitudinalG: (nextSpeedMps - speedMps) / DIFFERENTIATION_STEP_S / GRAVITY_MPS2,
    lateralG: interpolateKeyframes(LATERAL_G, timeS),
    rollDeg: interpolateKeyframes(ROLL_DEG, timeS),
    pitchDeg: interpolateKeyframes(PITCH_DEG, timeS),
    washboardG: interpolateKeyframes(WASHBOARD_G, timeS),
    roadNoiseG: ROAD_NOISE_G_PER_MPS * speedMps,
  };
}
