import { useEffect, useRef, useState } from 'react';
import { MotionEstimator } from '../../api/motion/MotionEstimator';
import type { Mount } from '../../api/motion/types';
import type { MotionSample } from '../../api/services';
import { useNativeValue, type NativeValue } from '../../components/useNativeValue';

/** About a second. A new estimator replays them, so that turning the dial does not unsettle it. */
const RECENT_SAMPLE_COUNT = 50;
const DIGIT_INTERVAL_MS = 200;

export interface Attitude {
  rollDeg: number;
  pitchDeg: number;
}

export interface MountAttitude {
  /** Rounded; null before the first sample. */
  attitude: Attitude | null;
  animatedRollDeg: NativeValue['node'];
  animatedPitchDeg: NativeValue['node'];
  addSample: (sample: MotionSample) => void;
}

/** The vehicle's attitude as seen through a mount that changes while the dial turns. */
export function useMountAttitude({ calibration, mountYawDeg }: Mount): MountAttitude {
  const [attitude, setAttitude] = useState<Attitude | null>(null);
  const roll = useNativeValue();
  const pitch = useNativeValue();
  const estimator = useRef<MotionEstimator | null>(null);
  const recentSamples = useRef<MotionSample[]>([]);
  const digitTime = useRef(-Infinity);

  useEffect(() => {
    const next = new MotionEstimator({ calibration, mountYawDeg });
    recentSamples.current.forEach(sample => next.addSample(sample));
    estimator.current = next;
  }, [calibration, mountYawDeg]);

  function addSample(sample: MotionSample): void {
    recentSamples.current = [...recentSamples.current.slice(1 - RECENT_SAMPLE_COUNT), sample];
    const estimate = estimator.current?.addSample(sample);
    if (!estimate) {
      return;
    }
    roll.setValue(estimate.rollDeg);
    pitch.setValue(estimate.pitchDeg);
    if (Math.abs(estimate.t - digitTime.current) >= DIGIT_INTERVAL_MS) {
      digitTime.current = estimate.t;
      const rollDeg = Math.round(estimate.rollDeg);
      const pitchDeg = Math.round(estimate.pitchDeg);
      setAttitude(last =>
        last?.rollDeg === rollDeg && last.pitchDeg === pitchDeg ? last : { rollDeg, pitchDeg },
      );
    }
  }

  return { attitude, animatedRollDeg: roll.node, animatedPitchDeg: pitch.node, addSample };
}
