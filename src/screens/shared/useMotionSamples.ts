import { useEffect, useEffectEvent, useState } from 'react';
import { SAMPLE_RATE_HZ } from '../../api/motion/types';
import type { MotionSample } from '../../api/services';
import { useServices } from '../AppContext';
import { useSensorOwnership } from './useSensorOwnership';

const STALL_CHECK_INTERVAL_MS = 1000;

interface MotionSamples {
  status: 'running' | 'stalled' | 'unavailable';
  restart: () => void;
}

/** Calls `onSample` for each sample while the screen owns the sensors. */
export function useMotionSamples(onSample: (sample: MotionSample) => void): MotionSamples {
  const { motionSource } = useServices();
  const ownsSensors = useSensorOwnership();
  const [status, setStatus] = useState<MotionSamples['status']>('running');
  const [restartCount, setRestartCount] = useState(0);
  const handleSample = useEffectEvent(onSample);

  useEffect(() => {
    if (!ownsSensors) {
      return undefined;
    }
    let sampleCount = 0;
    const stallTimer = setInterval(() => {
      setStatus(sampleCount === 0 ? 'stalled' : 'running');
      sampleCount = 0;
    }, STALL_CHECK_INTERVAL_MS);
    setStatus('running');
    motionSource.start(SAMPLE_RATE_HZ, {
      onSample(sample) {
        sampleCount += 1;
        handleSample(sample);
      },
      onUnavailable() {
        clearInterval(stallTimer);
        setStatus('unavailable');
      },
    });
    return () => {
      clearInterval(stallTimer);
      motionSource.stop();
    };
  }, [motionSource, ownsSensors, restartCount]);

  return { status, restart: () => setRestartCount(count => count + 1) };
}
