import type { ThemePreference } from './settings/settingsSchema';

/**
 * Everything the app needs from the device. An entry point hands one `Services` object to `App`:
 * index.js the adapters of src/api/native, the preview and the tests their stand-ins.
 */
export interface Services {
  motionSource: MotionSource;
  keyValueStore: KeyValueStore;
  cardImageStore: CardImageStore;
  viewCapturer: ViewCapturer;
  imageSharer: ImageSharer;
  alertPlayer: AlertPlayer;
  keepAwake: KeepAwake;
  appLifecycle: AppLifecycle;
  systemSettings: SystemSettings;
  systemAppearance: SystemAppearance;
  splashScreen: SplashScreen;
}

/** One sensor sample in phone axes: x right, y top edge, z out of the screen. */
export interface MotionSample {
  /** Monotonic time in ms, with an arbitrary origin. */
  t: number;
  /** Specific force in g: +1 on the axis that points up at rest. */
  ax: number;
  ay: number;
  az: number;
  /** Angular velocity in rad/s, right-handed. */
  gx: number;
  gy: number;
  gz: number;
}

export interface MotionListener {
  onSample(sample: MotionSample): void;
  /** A sensor is missing, access is denied, or no first sample arrived. The source has stopped. */
  onUnavailable(): void;
}

/** Has one listener at a time: `start` replaces the previous one, and `stop` is idempotent. */
export interface MotionSource {
  start(hz: number, listener: MotionListener): void;
  stop(): void;
}

/** Each call is one transaction. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Card images by file name. The directory's absolute path can change between launches. */
export interface CardImageStore {
  /** Moves the file at `temporaryUri` into the store, replacing any file named `fileName`. */
  save(temporaryUri: string, fileName: string): Promise<void>;
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Resolves when the file does not exist. */
  remove(fileName: string): Promise<void>;
}

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapturer {
  /** Renders `view`, a mounted React Native view instance, and returns a temporary file's URI. */
  capturePng(view: object, size: PixelSize): Promise<string>;
}

export interface ImageSharer {
  /** Opens the system share sheet. Resolves when the user cancels. */
  sharePng(uri: string): Promise<void>;
}

export const ALERT_CUES = [
  'tipDanger',
  'tipWarning',
  'gripDanger',
  'gripWarning',
  'readingLost',
] as const;
export type AlertCue = (typeof ALERT_CUES)[number];

export interface AlertPlayer {
  playTone(cue: AlertCue): void;
  vibrate(cue: AlertCue): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the background. Returns the unsubscriber. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export interface SystemSettings {
  open(): Promise<void>;
}

export interface SystemAppearance {
  /** Applies the theme to the keyboard, the share sheet and the system bars. */
  setTheme(theme: ThemePreference): void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}
