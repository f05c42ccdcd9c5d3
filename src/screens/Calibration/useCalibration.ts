import { useRef, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { CalibrationCapture, type CalibrationProgress } from '../../api/motion/CalibrationCapture';
import type { Calibration } from '../../api/motion/calibrationSchema';
import { useMotionSamples } from '../shared/useMotionSamples';

/** The ring advances in this many steps, which bounds the renders at any sample rate. */
const PROGRESS_STEP_COUNT = 50;

type CaptureProgress = Extract<CalibrationProgress, { status: 'capturing' }>;

const INITIAL_PROGRESS: CaptureProgress = {
  status: 'capturing',
  fraction: 0,
  retryCount: 0,
  retryReason: null,
};

interface CalibrationState extends ReturnType<typeof useMotionSamples> {
  progress: CaptureProgress;
}

/** Captures until it succeeds, then calls `onCaptured` once. `restart` captures again. */
export function useCalibration(onCaptured: (calibration: Calibration) => void): CalibrationState {
  const capture = useRef<CalibrationCapture | null>(new CalibrationCapture());
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  const sensors = useMotionSamples(sample => {
    const result = capture.current?.addSample(sample);
    if (result?.status === 'succeeded') {
      capture.current = null;
      setProgress({ ...INITIAL_PROGRESS, fraction: 1 });
      onCaptured({
        gravityRef: result.gravityRef,
        gyroBias: result.gyroBias,
        capturedAt: Date.now(),
      });
    } else if (result) {
      const fraction = Math.floor(result.fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      const next = { ...result, fraction };
      setProgress(last => (shallow(last, next) ? last : next));
    }
  });

  function restart(): void {
    capture.current = new CalibrationCapture();
    setProgress(INITIAL_PROGRESS);
    sensors.restart();
  }

  return { progress, status: sensors.status, restart };
}
