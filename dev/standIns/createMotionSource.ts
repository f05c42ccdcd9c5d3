import type { MotionSource } from '../../src/api/services';
import type { DeviceStore } from '../deviceState';
import { createSampleStream } from './createSampleStream';

/** Browsers slow the timers of a hidden tab, so each tick emits every sample that is due. */
export function createMotionSource(store: DeviceStore): MotionSource {
  let timer: ReturnType<typeof setInterval> | undefined;

  function stop(): void {
    clearInterval(timer);
    timer = undefined;
  }

  return {
    stop,
    start(hz, listener) {
      stop();
      const intervalMs = 1000 / hz;
      let sampleTimeMs = performance.now();
      const readSample = createSampleStream(store, sampleTimeMs);
      const ownTimer = setInterval(() => {
        const { sensors } = store.getState();
        if (sensors === 'missing') {
          stop();
          listener.onUnavailable();
        }
        while (timer === ownTimer && sampleTimeMs < performance.now()) {
          const sample = readSample(intervalMs);
          sampleTimeMs = sample.t;
          if (sensors === 'running') {
            listener.onSample(sample);
          }
        }
      }, intervalMs);
      timer = ownTimer;
    },
  };
}
