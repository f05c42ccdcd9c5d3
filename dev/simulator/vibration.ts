import { RADIANS_PER_DEGREE, sumTriples, type Triple } from './quaternion';
import type { Random } from './random';

export interface VibrationInput {
  /** Amplitude of the vertical vibration at 9–17 Hz. It brings spikes and mount wobble with it. */
  washboardG: number;
  /** Amplitude of shaking by hand, at 1.3–4.3 Hz on all axes. */
  shakeG: number;
  /** Amplitude of engine vibration at 23 Hz. */
  engineG: number;
  /** Standard deviation of broadband road vibration on the vertical axis. */
  roadNoiseG: number;
  /** Amplitude of the rotation rate of a hand that holds the phone, at 3–9 Hz on all axes. */
  tremorDegPerS: number;
}

/** What vibration adds to a sample, in vehicle axes. */
export interface Vibration {
  forceG: Triple;
  /** Deflection of the mount about x, y and z. */
  wobbleDeg: Triple;
  /** In rad/s. */
  rate: Triple;
}

const WASHBOARD_CENTRE_HZ = 13;
const WASHBOARD_SWEEP_HZ = 4;
const WASHBOARD_SWEEP_PERIOD_S = 11;
const WOBBLE_DEG_PER_G = 1.25;
const SPIKES_PER_S = 1;
/** A spike's height in units of `washboardG`. */
const SPIKE_RATIO = 2.5;
const HORIZONTAL_RATIO = 0.4;
const ENGINE_HZ = 23;
/** Rotation rate per g of road noise or shaking, in rad/s. */
const ROAD_RATE_PER_G = 0.15;
const SHAKE_RATE_PER_G = 1.5;

function sampleSines(timeS: number, amplitude: number, [xHz, yHz, zHz]: Triple): Triple {
  const phase = 2 * Math.PI * timeS;
  return [
    amplitude * Math.sin(phase * xHz),
    amplitude * Math.sin(phase * yHz),
    amplitude * Math.sin(phase * zHz),
  ];
}

function sampleWashboard(timeS: number, amplitudeG: number): Vibration {
  const sweepPhase = (2 * Math.PI * timeS) / WASHBOARD_SWEEP_PERIOD_S;
  const frequencyHz = WASHBOARD_CENTRE_HZ + WASHBOARD_SWEEP_HZ * Math.cos(sweepPhase);
  const phase =
    2 * Math.PI * WASHBOARD_CENTRE_HZ * timeS +
    WASHBOARD_SWEEP_HZ * WASHBOARD_SWEEP_PERIOD_S * Math.sin(sweepPhase);
  const horizontalG = HORIZONTAL_RATIO * amplitudeG;
  const wobbleDeg = WOBBLE_DEG_PER_G * amplitudeG;
  const wobbleRate = wobbleDeg * RADIANS_PER_DEGREE * 2 * Math.PI * frequencyHz;
  return {
    forceG: [
      horizontalG * Math.sin(phase + 1),
      horizontalG * Math.sin(phase + 2),
      amplitudeG * Math.sin(phase),
    ],
    wobbleDeg: [wobbleDeg * Math.sin(phase + 0.7), wobbleDeg * Math.sin(phase + 1.9), 0],
    rate: [wobbleRate * Math.cos(phase + 0.7), wobbleRate * Math.cos(phase + 1.9), 0],
  };
}

/** Gaussian noise with the standard deviation `deviation` on z and less on x and y. */
function sampleMostlyVerticalNoise(random: Random, deviation: number): Triple {
  return [
    random.nextGaussian(HORIZONTAL_RATIO * deviation),
    random.nextGaussian(HORIZONTAL_RATIO * deviation),
    random.nextGaussian(deviation),
  ];
}

export function sampleVibration(
  input: VibrationInput,
  timeS: number,
  dtS: number,
  random: Random,
): Vibration {
  const washboard = sampleWashboard(timeS, input.washboardG);
  const hasSpike = random.nextUniform() < SPIKES_PER_S * dtS;
  const roadRate = ROAD_RATE_PER_G * input.roadNoiseG;
  return {
    forceG: sumTriples(
      washboard.forceG,
      sampleMostlyVerticalNoise(random, hasSpike ? SPIKE_RATIO * input.washboardG : 0),
      sampleMostlyVerticalNoise(random, input.roadNoiseG),
      sampleSines(timeS, input.shakeG, [3.1, 1.3, 4.3]),
      sampleSines(timeS, input.engineG, [ENGINE_HZ - 0.3, ENGINE_HZ + 0.3, ENGINE_HZ]),
    ),
    wobbleDeg: washboard.wobbleDeg,
    rate: sumTriples(
      washboard.rate,
      [random.nextGaussian(roadRate), random.nextGaussian(roadRate), 0],
      sampleSines(timeS, SHAKE_RATE_PER_G * input.shakeG, [3.7, 2.9, 4.1]),
      sampleSines(timeS, input.tremorDegPerS * RADIANS_PER_DEGREE, [8.7, 5.3, 3.4]),
    ),
  };
}
