import type { AlertCue, AlertPlayer } from '../services';
import type { Settings } from '../settings/settingsSchema';
import { AlertRules } from './AlertRules';
import type { DriveSession } from './DriveSession';
import type { Reading } from './reading';

/** Plays the cues for the readings of `session`. Returns the function that disconnects them. */
export function connectAlerts(
  session: DriveSession,
  alertPlayer: AlertPlayer,
  getSettings: () => Settings,
): () => void {
  const rules = new AlertRules();

  function selectCue({ t, values }: Reading): AlertCue | null {
    if (values !== null) {
      return session.isFilterWarm() ? rules.evaluateUsage(values, t) : null;
    }
    const { status } = session.display.getState();
    const isLost = status === 'noReading' || status === 'phoneMoved' || status === 'unavailable';
    return isLost ? rules.evaluateReadingLoss() : null;
  }

  return session.subscribeToReadings(reading => {
    const cue = selectCue(reading);
    if (cue === null) {
      return;
    }
    const { soundEnabled, vibrationEnabled } = getSettings();
    if (soundEnabled) {
      alertPlayer.playTone(cue);
    }
    if (vibrationEnabled) {
      session.expectVibration(cue);
      alertPlayer.vibrate(cue);
    }
  });
}
