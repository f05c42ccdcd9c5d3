import { clamp } from '../../src/api/clamp';
import type { MotionSample } from '../../src/api/services';
import type { DeviceState, DeviceStore } from '../deviceState';
import { interpolateKeyframes, type Keyframe } from '../simulator/keyframes';
import { getTrailInput } from '../simulator/trail';
import { VehicleSimulator, type VehicleInput } from '../simulator/VehicleSimulator';

const SHAKE_G = 0.6;
const PICK_UP_DURATION_MS = 500;
// prettier-ignore
const PULL_AWAY_G: Keyframe[] = [[0, 0], [0.6, 0.2], [4, 0.2], [5, -0.2], [8.4, -0.2], [9, 0]];

/** Returns the next sample, about `intervalMs` after the previous one. */
export type SampleStream = (intervalMs: number) => MotionSample;

function getProgramInput(state: DeviceState, programMs: number): Partial<VehicleInput> {
  const { program, rollDeg, pitchDeg, lateralG, longitudinalG, washboardG } = state;
  if (program === 'trail') {
    return getTrailInput(programMs);
  }
  return program === 'pullAway'
    ? { rollDeg, pitchDeg, longitudinalG: interpolateKeyframes(PULL_AWAY_G, programMs / 1000) }
    : { rollDeg, pitchDeg, lateralG, longitudinalG, washboardG };
}

/** Follows the simulator controls. A trail or a recording starts from its beginning. */
export function createSampleStream(store: DeviceStore, startMs: number): SampleStream {
  const simulator = new VehicleSimulator();
  let timeMs = startMs;
  let program = store.getState().program;
  let programMs = 0;
  let recordingIndex = 0;
  let pickUpFraction = store.getState().isPickedUp ? 1 : 0;

  function readRecording(samples: MotionSample[], intervalMs: number): MotionSample {
    const index = recordingIndex++ % samples.length;
    const sample = samples[index] as MotionSample;
    const recordedIntervalMs = sample.t - (samples[index - 1]?.t ?? NaN);
    timeMs += recordedIntervalMs > 0 ? recordedIntervalMs : intervalMs;
    return { ...sample, t: timeMs };
  }

  return intervalMs => {
    const state = store.getState();
    if (state.program !== program) {
      program = state.program;
      programMs = 0;
      recordingIndex = 0;
    }
    if (program === 'recording' && state.recording) {
      return readRecording(state.recording.samples, intervalMs);
    }
    timeMs += intervalMs;
    programMs += intervalMs;
    pickUpFraction = clamp(
      pickUpFraction + (state.isPickedUp ? intervalMs : -intervalMs) / PICK_UP_DURATION_MS,
      0,
      1,
    );
    const sample = simulator.step(intervalMs, {
      ...getProgramInput(state, programMs),
      mount: state.mount,
      shakeG: state.isShaking ? SHAKE_G : 0,
      phoneRollDeg: 25 * pickUpFraction,
      phonePitchDeg: -45 * pickUpFraction,
      phoneYawDeg: 40 * pickUpFraction,
    });
    return { ...sample, t: timeMs };
  };
}
