import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { ALERT_CUES, type AlertCue, type AlertPlayer } from '../services';

/** Both native projects bundle assets/sounds as a directory named sounds. */
function loadTone(cue: AlertCue): Sound {
  const basePath = Platform.OS === 'ios' ? Sound.MAIN_BUNDLE : 'asset:';
  const fileName = `sounds/${cue}.wav`;
  return new Sound(fileName, basePath, error => {
    if (error) {
      console.error(`Failed to load the tone ${basePath}/${fileName}`, error);
    }
  });
}

/** Loads every tone at once, so that no alert waits for a file. */
export function createTonePlayer(): Pick<AlertPlayer, 'playTone'> {
  // Playback ignores the silent switch. It is set first because loading a tone activates the iOS
  // audio session, which would stop other apps' music under the default category.
  const mixWithOthers = true;
  Sound.setCategory('Playback', mixWithOthers);

  const tones = new Map(ALERT_CUES.map(cue => [cue, loadTone(cue)]));
  let currentTone: Sound | undefined;

  return {
    playTone(cue) {
      currentTone?.stop();
      currentTone = tones.get(cue);
      currentTone?.play();
    },
  };
}
