import html2canvas from 'html2canvas-pro';
import type { Services } from '../../src/api/services';
import type { DeviceStore } from '../deviceState';
import { createMotionSource } from './createMotionSource';
import { createCardImageStore, createKeyValueStore } from './createStorage';

const TONE_URLS = import.meta.glob<string>('../../assets/sounds/*.wav', {
  eager: true,
  import: 'default',
});

export async function createStandInServices(store: DeviceStore): Promise<Services> {
  const audio = new Audio();

  function reportEvent(lastEvent: string): void {
    store.setState({ lastEvent });
  }

  return {
    motionSource: createMotionSource(store),
    keyValueStore: createKeyValueStore(store),
    cardImageStore: await createCardImageStore(store),
    viewCapturer: {
      async capturePng(view, { width }) {
        const element = view as HTMLElement;
        const canvas = await html2canvas(element, {
          logging: false,
          scale: width / element.offsetWidth,
        });
        return canvas.toDataURL('image/png');
      },
    },
    imageSharer: {
      async sharePng(uri) {
        Object.assign(document.createElement('a'), { href: uri, download: 'Sidehill.png' }).click();
        reportEvent('Share sheet (downloaded instead)');
      },
    },
    alertPlayer: {
      playTone(cue) {
        reportEvent(`Tone: ${cue}`);
        audio.src = TONE_URLS[`../../assets/sounds/${cue}.wav`] ?? '';
        // Rejects when the next tone interrupts it, or before the first click on the page.
        audio.play().catch(() => {});
      },
      vibrate: cue => reportEvent(`Alert: ${cue}`),
    },
    keepAwake: {
      activate: () => reportEvent('Screen kept awake'),
      deactivate: () => reportEvent('Screen may sleep'),
    },
    appLifecycle: {
      subscribe: listener =>
        store.subscribe((state, previous) => {
          if (state.isForeground !== previous.isForeground) {
            listener(state.isForeground);
          }
        }),
    },
    systemSettings: { open: async () => reportEvent('System settings opened') },
    systemAppearance: { setTheme: theme => reportEvent(`Theme: ${theme}`) },
    splashScreen: { hide: async () => reportEvent('App launched') },
  };
}
