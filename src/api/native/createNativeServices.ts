import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '../services';
import { createAppLifecycle } from './appLifecycle';
import { createCardImageStore } from './cardImageStore';
import { createImageSharer } from './imageSharer';
import { createMotionSource } from './motionSource';
import { createTonePlayer } from './tonePlayer';
import { vibrateCue } from './vibrateCue';
import { createViewCapturer } from './viewCapturer';

/** Names the database file. A different name would hide the data of every existing install. */
const DATABASE_NAME = 'sidehill';

const COLOR_SCHEMES = { system: 'unspecified', day: 'light', night: 'dark' } as const;

export function createNativeServices(): Services {
  return {
    motionSource: createMotionSource(),
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    cardImageStore: createCardImageStore(),
    viewCapturer: createViewCapturer(),
    imageSharer: createImageSharer(),
    alertPlayer: { playTone: createTonePlayer().playTone, vibrate: vibrateCue },
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    appLifecycle: createAppLifecycle(),
    systemSettings: { open: () => Linking.openSettings() },
    systemAppearance: { setTheme: theme => Appearance.setColorScheme(COLOR_SCHEMES[theme]) },
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
  };
}
