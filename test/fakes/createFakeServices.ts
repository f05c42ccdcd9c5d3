import { MemoryCardImageStore } from './MemoryCardImageStore';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { ScriptedMotionSource } from './ScriptedMotionSource';

class FakeAppLifecycle {
  private readonly listeners = new Set<(isForeground: boolean) => void>();

  subscribe(listener: (isForeground: boolean) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setForeground(isForeground: boolean) {
    this.listeners.forEach(listener => listener(isForeground));
  }
}

class FakeKeepAwake {
  isActive = false;

  activate() {
    this.isActive = true;
  }

  deactivate() {
    this.isActive = false;
  }
}

export function createFakeServices() {
  return {
    motionSource: new ScriptedMotionSource(),
    keyValueStore: new MemoryKeyValueStore(),
    cardImageStore: new MemoryCardImageStore(),
    viewCapturer: { capturePng: jest.fn(async () => 'file:///tmp/capture.png') },
    imageSharer: { sharePng: jest.fn(async () => {}) },
    alertPlayer: { playTone: jest.fn(), vibrate: jest.fn() },
    keepAwake: new FakeKeepAwake(),
    appLifecycle: new FakeAppLifecycle(),
    systemSettings: { open: jest.fn(async () => {}) },
    systemAppearance: { setTheme: jest.fn() },
    splashScreen: { hide: jest.fn(async () => {}) },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
