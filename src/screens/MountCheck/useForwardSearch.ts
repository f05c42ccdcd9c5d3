import { useRef, useState } from 'react';
import type { Calibration } from '../../api/motion/calibrationSchema';
import { ForwardFinder, type ForwardProgress } from '../../api/motion/ForwardFinder';
import type { MotionSample } from '../../api/services';

const PROGRESS_STEP_COUNT = 20;

export interface ForwardSearch {
  /** Null while no search is open. */
  progress: ForwardProgress | null;
  start: () => void;
  close: () => void;
  addSample: (sample: MotionSample) => void;
}

function getProgressStep(progress: ForwardProgress | null): number | string | undefined {
  return progress?.status === 'measuring'
    ? Math.floor(progress.fraction * PROGRESS_STEP_COUNT)
    : progress?.status;
}

export function useForwardSearch(
  calibration: Calibration,
  onFound: (mountYawDeg: number) => void,
): ForwardSearch {
  const finder = useRef<ForwardFinder | null>(null);
  const [progress, setProgress] = useState<ForwardProgress | null>(null);
  return {
    progress,
    start() {
      finder.current = new ForwardFinder(calibration);
      setProgress({ status: 'waitingForStandstill' });
    },
    close() {
      finder.current = null;
      setProgress(null);
    },
    addSample(sample) {
      const next = finder.current?.addSample(sample);
      if (!next) {
        return;
      }
      setProgress(last => (getProgressStep(last) === getProgressStep(next) ? last : next));
      if (next.status === 'found' || next.status === 'refused') {
        finder.current = null;
      }
      if (next.status === 'found') {
        onFound(next.mountYawDeg);
      }
    },
  };
}
