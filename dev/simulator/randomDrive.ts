import { interpolateKeyframes, type Keyframe } from './keyframes';
import { Random } from './random';
import type { DriveScript } from './simulateDrive';
import { GRAVITY_MPS2, type VehicleInput } from './VehicleSimulator';

type Interval = [min: number, max: number];

export interface RouteProfile {
  speedMps: Interval;
  /** Peak acceleration of each change of speed. */
  accelerationG: Interval;
  stopProbability: number;
  maxLateralG: number;
  /** Of a turn, and of the straight after it. */
  turnDurationS: Interval;
  maxSlopeDeg: number;
  slopeWavelengthM: Interval;
  /** Body motion over bumps, on top of the slope. */
  maxBumpDeg: number;
  roadNoiseG: number;
}

export const ROUTE_PROFILES = {
  slowTrail: {
    speedMps: [0.7, 3],
    accelerationG: [0.03, 0.15],
    stopProbability: 0,
    maxLateralG: 0.1,
    turnDurationS: [2, 8],
    maxSlopeDeg: 25,
    slopeWavelengthM: [25, 70],
    maxBumpDeg: 1.5,
    roadNoiseG: 0.12,
  },
  town: {
    speedMps: [5, 16],
    accelerationG: [0.08, 0.35],
    stopProbability: 0.25,
    maxLateralG: 0.4,
    turnDurationS: [3, 10],
    maxSlopeDeg: 5,
    slopeWavelengthM: [120, 500],
    maxBumpDeg: 0.4,
    roadNoiseG: 0.06,
  },
  highway: {
    speedMps: [18, 35],
    accelerationG: [0.03, 0.15],
    stopProbability: 0,
    maxLateralG: 0.2,
    turnDurationS: [12, 40],
    maxSlopeDeg: 3,
    slopeWavelengthM: [800, 2500],
    maxBumpDeg: 0.15,
    roadNoiseG: 0.03,
  },
  // So smooth that cruising and even acceleration look like a standstill.
  smoothRoad: {
    speedMps: [8, 30],
    accelerationG: [0.05, 0.2],
    stopProbability: 0.15,
    maxLateralG: 0.25,
    turnDurationS: [8, 25],
    maxSlopeDeg: 2,
    slopeWavelengthM: [1000, 3000],
    maxBumpDeg: 0,
    roadNoiseG: 0.005,
  },
  reversing: {
    speedMps: [-3, 4],
    accelerationG: [0.05, 0.2],
    stopProbability: 0.2,
    maxLateralG: 0.2,
    turnDurationS: [3, 8],
    maxSlopeDeg: 10,
    slopeWavelengthM: [30, 90],
    maxBumpDeg: 0.5,
    roadNoiseG: 0.04,
  },
} satisfies Record<string, RouteProfile>;

export type RouteKind = keyof typeof ROUTE_PROFILES;

export interface RandomDriveOptions {
  kind: RouteKind;
  seed: number;
  durationS: number;
  /** Otherwise the drive begins with 3 s parked. */
  startsMoving: boolean;
  /** Bias on each axis that the calibration does not know. */
  gyroDriftDegPerS: number;
  /** The first change of speed after this time is a final stop. */
  parkAfterS?: number;
}

export interface RandomDrive extends DriveScript {
  /** When the last change of speed ends: with `parkAfterS`, the moment of the final stop. */
  lastSpeedChangeEndS: number;
}

const MIN_TURN_RADIUS_M = 6;
const BODY_ROLL_DEG_PER_G = 5;
const SQUAT_DEG_PER_G = 2;
const IDLE_VIBRATION_G = 0.03;
const SAMPLE_RATES_HZ = [30, 50, 50, 104];
const DIFFERENTIATION_STEP_S = 0.01;

function createSpeedKeyframes(options: RandomDriveOptions, random: Random): Keyframe[] {
  const profile: RouteProfile = ROUTE_PROFILES[options.kind];
  let speedMps = options.startsMoving ? random.nextUniform(...profile.speedMps) : 0;
  // A moving start falls at a random point of a change of speed.
  let timeS = options.startsMoving ? random.nextUniform(-4, 2) : 3;
  const keyframes: Keyframe[] = [];
  let isFinalStop = false;
  while (timeS < options.durationS && !isFinalStop) {
    isFinalStop = timeS > (options.parkAfterS ?? Infinity);
    const isStop =
      isFinalStop || (speedMps !== 0 && random.nextUniform() < profile.stopProbability);
    const nextSpeedMps = isStop ? 0 : random.nextUniform(...profile.speedMps);
    const peakMps2 = random.nextUniform(...profile.accelerationG) * GRAVITY_MPS2;
    const changeS = Math.max(1, ((Math.PI / 2) * Math.abs(nextSpeedMps - speedMps)) / peakMps2);
    keyframes.push([timeS, speedMps], [timeS + changeS, nextSpeedMps]);
    speedMps = nextSpeedMps;
    timeS += changeS + random.nextUniform(1, 12);
  }
  return keyframes;
}

/** Steering from -1 (the hardest right turn) to 1. */
function createSteeringKeyframes(options: RandomDriveOptions, random: Random): Keyframe[] {
  const { turnDurationS }: RouteProfile = ROUTE_PROFILES[options.kind];
  const keyframes: Keyframe[] = [];
  let timeS = random.nextUniform(-turnDurationS[0], turnDurationS[1]);
  while (timeS < options.durationS) {
    const steering = random.nextUniform(-1, 1);
    const entryS = random.nextUniform(1, 2.5);
    const holdEndS = timeS + entryS + random.nextUniform(...turnDurationS);
    keyframes.push(
      [timeS, 0],
      [timeS + entryS, steering],
      [holdEndS, steering],
      [holdEndS + entryS, 0],
    );
    timeS = holdEndS + entryS + random.nextUniform(...turnDurationS);
  }
  return keyframes;
}

/** A sum of two sines over distance, so that the vehicle stops tilting when it stops. */
function createTerrain(maxDeg: number, wavelengthM: Interval, random: Random) {
  const waves = [0.7, 0.3].map(share => ({
    amplitudeDeg: share * maxDeg,
    radiansPerM: (2 * Math.PI) / random.nextUniform(...wavelengthM),
    phase: random.nextUniform(0, 2 * Math.PI),
  }));
  return (distanceM: number): number =>
    waves.reduce(
      (sum, wave) => sum + wave.amplitudeDeg * Math.sin(wave.radiansPerM * distanceM + wave.phase),
      0,
    );
}

function createRoute(options: RandomDriveOptions, speeds: Keyframe[], random: Random) {
  const profile: RouteProfile = ROUTE_PROFILES[options.kind];
  const steerings = createSteeringKeyframes(options, random);
  const bumpWavelengthM: Interval = [profile.speedMps[1], 2 * profile.speedMps[1]];
  const getCamberDeg = createTerrain(profile.maxSlopeDeg, profile.slopeWavelengthM, random);
  const getGradeDeg = createTerrain(profile.maxSlopeDeg, profile.slopeWavelengthM, random);
  const getRollBumpDeg = createTerrain(profile.maxBumpDeg, bumpWavelengthM, random);
  const getPitchBumpDeg = createTerrain(profile.maxBumpDeg, bumpWavelengthM, random);
  let distanceM = 0;
  let previousTimeS = 0;

  return (timeS: number): Partial<VehicleInput> => {
    const speedMps = interpolateKeyframes(speeds, timeS);
    const nextSpeedMps = interpolateKeyframes(speeds, timeS + DIFFERENTIATION_STEP_S);
    const longitudinalG = (nextSpeedMps - speedMps) / DIFFERENTIATION_STEP_S / GRAVITY_MPS2;
    const fullLockG = speedMps ** 2 / MIN_TURN_RADIUS_M / GRAVITY_MPS2;
    const lateralG =
      interpolateKeyframes(steerings, timeS) *
      profile.maxLateralG *
      Math.tanh(fullLockG / profile.maxLateralG);
    distanceM += speedMps * (timeS - previousTimeS);
    previousTimeS = timeS;
    return {
      speedMps,
      longitudinalG,
      lateralG,
      rollDeg: getCamberDeg(distanceM) + getRollBumpDeg(distanceM) + BODY_ROLL_DEG_PER_G * lateralG,
      pitchDeg:
        getGradeDeg(distanceM) + getPitchBumpDeg(distanceM) + SQUAT_DEG_PER_G * longitudinalG,
      roadNoiseG: profile.roadNoiseG * Math.min(1, Math.abs(speedMps)),
      engineG: IDLE_VIBRATION_G,
    };
  };
}

/** A drive with a random route, mount, phone position and sample rate. It can be run once. */
export function createRandomDrive(options: RandomDriveOptions): RandomDrive {
  const random = new Random(options.seed);
  const speeds = createSpeedKeyframes(options, random);
  const pickDrift = (): number => Math.sign(random.nextUniform(-1, 1)) * options.gyroDriftDegPerS;
  return {
    seed: options.seed,
    durationS: options.durationS,
    lastSpeedChangeEndS: speeds[speeds.length - 1]?.[0] ?? 0,
    getInput: createRoute(options, speeds, random),
    sampleRateHz: SAMPLE_RATES_HZ[options.seed % SAMPLE_RATES_HZ.length],
    jitter: 0.2,
    gyroBiasDegPerS: [pickDrift(), pickDrift(), pickDrift()],
    phonePositionM: [
      random.nextUniform(0.5, 2.2),
      random.nextUniform(-0.4, 0.4),
      random.nextUniform(0.2, 0.8),
    ],
    mount: {
      yawDeg: Math.round(random.nextUniform(-60, 60)),
      leanBackDeg: random.nextUniform(-10, 90),
      rotationDeg: 90 * Math.floor(random.nextUniform(0, 4)),
    },
  };
}
