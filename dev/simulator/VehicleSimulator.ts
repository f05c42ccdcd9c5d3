import type { MotionSample } from '../../src/api/services';
import { getMountOrientation, UPRIGHT_MOUNT, type SimulatedMount } from './mount';
import {
  calculateBodyRate,
  composeRotations,
  createRotation,
  RADIANS_PER_DEGREE,
  sumTriples,
  toChildAxes,
  type Quaternion,
  type Triple,
} from './quaternion';
import { Random } from './random';
import { sampleVibration, type VibrationInput } from './vibration';

export { FLAT_MOUNT, getLevelCalibration, UPRIGHT_MOUNT, type SimulatedMount } from './mount';

export interface VehicleInput extends VibrationInput {
  /** Positive when the right side is low. */
  rollDeg: number;
  /** Positive when the nose is up. */
  pitchDeg: number;
  /** Cornering acceleration, positive to the vehicle's left: a left turn. */
  lateralG: number;
  /** Positive when speeding up forward. */
  longitudinalG: number;
  /** Negative in reverse. With null, the vehicle corners at 10 m/s and has no speed otherwise. */
  speedMps: number | null;
  /** Acceleration along the vehicle's vertical axis; -1 is free fall on level ground. */
  verticalG: number;
  mount: SimulatedMount;
  /** Rotation of the phone out of `mount`, in the sense of the vehicle's roll and pitch. */
  phoneRollDeg: number;
  phonePitchDeg: number;
  /** Counter-clockwise, seen from above. */
  phoneYawDeg: number;
}

const DEFAULT_VEHICLE_INPUT: VehicleInput = {
  rollDeg: 0,
  pitchDeg: 0,
  lateralG: 0,
  longitudinalG: 0,
  speedMps: null,
  verticalG: 0,
  washboardG: 0,
  shakeG: 0,
  engineG: 0,
  roadNoiseG: 0,
  tremorDegPerS: 0,
  mount: UPRIGHT_MOUNT,
  phoneRollDeg: 0,
  phonePitchDeg: 0,
  phoneYawDeg: 0,
};

export interface SimulatorOptions {
  seed: number;
  /** Standard deviations of the sensors' white noise. */
  accelerometerNoiseG: number;
  gyroNoiseDegPerS: number;
  /** In phone axes. */
  gyroBiasDegPerS: Triple;
  /** Roll and pitch follow the input no faster than this, so a slider's jump stays drivable. */
  maxTiltRateDegPerS: number;
  /** The phone's position from the centre of the rear axle, in vehicle axes. */
  phonePositionM: Triple;
}

const DEFAULT_OPTIONS: SimulatorOptions = {
  seed: 1,
  accelerometerNoiseG: 0.002,
  gyroNoiseDegPerS: 0.05,
  gyroBiasDegPerS: [0, 0, 0],
  maxTiltRateDegPerS: 40,
  phonePositionM: [0, 0, 0],
};

/** The vehicle's true state, without vibration or sensor error. */
export interface VehicleTruth {
  rollDeg: number;
  pitchDeg: number;
  /** Specific force at the centre of the rear axle, in g, in vehicle axes. */
  fx: number;
  fy: number;
  fz: number;
}

export const GRAVITY_MPS2 = 9.80665;
const DEFAULT_CORNERING_SPEED_MPS = 10;
const ZERO: Triple = [0, 0, 0];

function calculateCrossProduct([ax, ay, az]: Triple, [bx, by, bz]: Triple): Triple {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

function scaleTriple([x, y, z]: Triple, factor: number): Triple {
  return [x * factor, y * factor, z * factor];
}

function createOrientation(yawDeg: number, pitchDeg: number, rollDeg: number): Quaternion {
  return composeRotations(
    createRotation('z', yawDeg),
    // y points left, so a positive rotation about it lowers the nose.
    createRotation('y', -pitchDeg),
    createRotation('x', rollDeg),
  );
}

/** A rigid vehicle that carries a phone. The same seed and inputs give the same samples. */
export class VehicleSimulator {
  private readonly options: SimulatorOptions;
  private readonly random: Random;
  private timeMs = 0;
  private headingDeg = 0;
  private truth: VehicleTruth = { rollDeg: 0, pitchDeg: 0, fx: 0, fy: 0, fz: 1 };
  private previous: { vehicle: Quaternion; phone: Quaternion } | null = null;
  private previousVehicleRate: Triple | null = null;

  constructor(options: Partial<SimulatorOptions> = {}) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.random = new Random(this.options.seed);
  }

  /**
   * Advances by `dtMs`. Fields missing from `partialInput` take their defaults, not their previous
   * values. The first step starts at the input's attitude and mount, without rotating there.
   */
  step(dtMs: number, partialInput: Partial<VehicleInput> = {}): MotionSample {
    const input = { ...DEFAULT_VEHICLE_INPUT, ...partialInput };
    const dtS = dtMs / 1000;
    this.timeMs += dtMs;

    const { rollDeg, pitchDeg } = this.limitTiltRate(input, dtS);
    this.headingDeg += this.calculateTurnRateDegPerS(input) * dtS;
    const vehicle = createOrientation(this.headingDeg, pitchDeg, rollDeg);
    const phoneInVehicle = composeRotations(
      createOrientation(input.phoneYawDeg, input.phonePitchDeg, input.phoneRollDeg),
      getMountOrientation(input.mount),
    );
    const phone = composeRotations(vehicle, phoneInVehicle);
    const vehicleRate = this.previous && calculateBodyRate(this.previous.vehicle, vehicle, dtS);
    const phoneRate = calculateBodyRate(this.previous?.phone ?? phone, phone, dtS);
    this.previous = { vehicle, phone };

    const axleForce = this.calculateAxleForce(input, vehicle, vehicleRate ?? ZERO);
    this.truth = { rollDeg, pitchDeg, fx: axleForce[0], fy: axleForce[1], fz: axleForce[2] };

    const vibration = sampleVibration(input, this.timeMs / 1000, dtS, this.random);
    const [wobbleXDeg, wobbleYDeg, wobbleZDeg] = vibration.wobbleDeg;
    const wobble = createOrientation(wobbleZDeg, -wobbleYDeg, wobbleXDeg);
    const force = sumTriples(axleForce, this.advanceLeverArm(vehicleRate, dtS), vibration.forceG);
    return this.readSensors(
      toChildAxes(composeRotations(wobble, phoneInVehicle), force),
      sumTriples(phoneRate, toChildAxes(phoneInVehicle, vibration.rate)),
    );
  }

  /** The state after the latest step. */
  getTruth(): VehicleTruth {
    return this.truth;
  }

  private limitTiltRate(input: VehicleInput, dtS: number): { rollDeg: number; pitchDeg: number } {
    const rollStepDeg = input.rollDeg - this.truth.rollDeg;
    const pitchStepDeg = input.pitchDeg - this.truth.pitchDeg;
    const fraction =
      (this.options.maxTiltRateDegPerS * dtS) / Math.hypot(rollStepDeg, pitchStepDeg);
    if (this.previous && fraction < 1) {
      return {
        rollDeg: this.truth.rollDeg + fraction * rollStepDeg,
        pitchDeg: this.truth.pitchDeg + fraction * pitchStepDeg,
      };
    }
    return input;
  }

  private calculateTurnRateDegPerS({ lateralG, speedMps }: VehicleInput): number {
    if (speedMps === 0) {
      return 0;
    }
    const turnRate = (lateralG * GRAVITY_MPS2) / (speedMps ?? DEFAULT_CORNERING_SPEED_MPS);
    return turnRate / RADIANS_PER_DEGREE;
  }

  /** With a speed, the axle moves along the vehicle's x axis, so every rotation bends its path. */
  private calculateAxleForce(input: VehicleInput, vehicle: Quaternion, rate: Triple): Triple {
    const centripetalG: Triple =
      input.speedMps === null
        ? [0, input.lateralG, 0]
        : calculateCrossProduct(rate, [input.speedMps / GRAVITY_MPS2, 0, 0]);
    const up = toChildAxes(vehicle, [0, 0, 1]);
    return sumTriples(up, centripetalG, [input.longitudinalG, 0, input.verticalG]);
  }

  /** Returns the phone's acceleration relative to the axle, in g. */
  private advanceLeverArm(rate: Triple | null, dtS: number): Triple {
    const previousRate = this.previousVehicleRate;
    this.previousVehicleRate = rate;
    if (!rate || !previousRate || dtS <= 0) {
      return ZERO;
    }
    const position = this.options.phonePositionM;
    const angularAcceleration = scaleTriple(
      sumTriples(rate, scaleTriple(previousRate, -1)),
      1 / dtS,
    );
    const accelerationMps2 = sumTriples(
      calculateCrossProduct(angularAcceleration, position),
      calculateCrossProduct(rate, calculateCrossProduct(rate, position)),
    );
    return scaleTriple(accelerationMps2, 1 / GRAVITY_MPS2);
  }

  private readSensors(force: Triple, rate: Triple): MotionSample {
    const { accelerometerNoiseG, gyroNoiseDegPerS, gyroBiasDegPerS } = this.options;
    const [ax, ay, az] = sumTriples(force, this.sampleNoise(accelerometerNoiseG));
    const gyroErrorDegPerS = sumTriples(gyroBiasDegPerS, this.sampleNoise(gyroNoiseDegPerS));
    const [gx, gy, gz] = sumTriples(rate, scaleTriple(gyroErrorDegPerS, RADIANS_PER_DEGREE));
    return { t: this.timeMs, ax, ay, az, gx, gy, gz };
  }

  private sampleNoise(deviation: number): Triple {
    return [
      this.random.nextGaussian(deviation),
      this.random.nextGaussian(deviation),
      this.random.nextGaussian(deviation),
    ];
  }
}
