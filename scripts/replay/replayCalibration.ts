import { CalibrationCapture } from '../../src/api/motion/CalibrationCapture';
import type { Calibration } from '../../src/api/motion/calibrationSchema';
import type { MotionSample } from '../../src/api/services';

export interface CalibrationResult {
  calibration: Calibration | null;
  retryCount: number;
  /** From the first sample to success; null without success. */
  durationMs: number | null;
}

export function replayCalibration(samples: MotionSample[]): CalibrationResult {
  const capture = new CalibrationCapture();
  let retryCount = 0;
  for (const sample of samples) {
    const progress = capture.addSample(sample);
    retryCount = progress.retryCount;
    if (progress.status === 'succeeded') {
      const { gravityRef, gyroBias, durationMs } = progress;
      const calibration = { gravityRef, gyroBias, capturedAt: sample.t };
      return { calibration, retryCount, durationMs };
    }
  }
  return { calibration: null, retryCount, durationMs: null };
}
