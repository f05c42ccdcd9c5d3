import { triggerPattern } from 'react-native-haptic-feedback';
import type { AlertCue } from '../services';

interface PulsePattern {
  startTimesMs: number[];
  /** From 0 (dull) to 1 (crisp). Only iOS applies it. */
  sharpness: number;
}

/** Pulses fill less than half of any 0.5 s, so the force filter's median rejects them. */
const PULSE_DURATION_MS = 60;

const PULSE_PATTERNS: Record<AlertCue, PulsePattern> = {
  tipDanger: { startTimesMs: [0, 180, 360, 540], sharpness: 1 },
  tipWarning: { startTimesMs: [0, 180], sharpness: 1 },
  gripDanger: { startTimesMs: [0, 300, 600], sharpness: 0.4 },
  gripWarning: { startTimesMs: [0], sharpness: 0.4 },
  readingLost: { startTimesMs: [0, 500], sharpness: 0.7 },
};

export function vibrateCue(cue: AlertCue): void {
  const { startTimesMs, sharpness } = PULSE_PATTERNS[cue];
  triggerPattern(
    startTimesMs.map(time => ({
      time,
      type: 'continuous',
      duration: PULSE_DURATION_MS,
      intensity: 1,
      sharpness,
    })),
    {
      // The app's vibration switch decides, not Android's ringer mode.
      ignoreAndroidSystemSettings: true,
      // The iOS fallback vibrates for about 400 ms, which the median would not reject.
      enableVibrateFallback: false,
    },
  );
}
