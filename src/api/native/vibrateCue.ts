import { triggerPattern } from 'react-native-haptic-feedback';
import { PULSE_DURATION_MS, PULSE_START_TIMES_MS } from '../drives/vibrationPulses';
import type { AlertCue } from '../services';

/** From 0 (dull) to 1 (crisp). Only iOS applies it. */
const SHARPNESS: Record<AlertCue, number> = {
  tipDanger: 1,
  tipWarning: 1,
  gripDanger: 0.4,
  gripWarning: 0.4,
  readingLost: 0.7,
};

export function vibrateCue(cue: AlertCue): void {
  triggerPattern(
    PULSE_START_TIMES_MS[cue].map(time => ({
      time,
      type: 'continuous',
      duration: PULSE_DURATION_MS,
      intensity: 1,
      sharpness: SHARPNESS[cue],
    })),
    {
      // The app's vibration switch decides, not Android's ringer mode.
      ignoreAndroidSystemSettings: true,
      // The iOS fallback vibrates for about 400 ms, beyond the pulses that the force filter expects.
      enableVibrateFallback: false,
    },
  );
}
