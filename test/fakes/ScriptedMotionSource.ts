import type { MotionListener, MotionSample, MotionSource } from '../../src/api/services';

/** Delivers the samples that a test emits, while it is started. */
export class ScriptedMotionSource implements MotionSource {
  isAvailable = true;
  private listener: MotionListener | null = null;

  get isRunning() {
    return this.listener !== null;
  }

  start(_hz: number, listener: MotionListener) {
    this.listener = this.isAvailable ? listener : null;
    if (!this.isAvailable) {
      setTimeout(() => listener.onUnavailable(), 0);
    }
  }

  stop() {
    this.listener = null;
  }

  emit(sample: MotionSample) {
    this.listener?.onSample(sample);
  }
}
