import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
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
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
  };
}
