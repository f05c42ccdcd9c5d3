import { getNearerLimit } from '../limits/limits';
import type { DrivePoint } from './drivePoint';
import { MAX_MOMENT_COUNT, type Moment } from './driveSchema';

const MIN_MOMENT_PCT = 50;
const MIN_MOMENT_SPACING_MS = 10_000;

/** Two maxima are separate peaks only with a dip this deep between them: a plateau is one peak. */
const MIN_PROMINENCE_PCT = 5;

/** Bounds memory. Four moments can suppress 80 s of peaks, and 500 allows six peaks a second. */
const MAX_PEAK_COUNT = 500;

function getHigherPct({ values }: DrivePoint): number {
  return Math.max(values.gripPct, values.tipPct);
}

/** Returns `peaks`, which is sorted highest first, with `peak` inserted if it qualifies. */
function insertPeak(peaks: readonly DrivePoint[], peak: DrivePoint): readonly DrivePoint[] {
  const peakPct = getHigherPct(peak);
  const lowestPeak = peaks[MAX_PEAK_COUNT - 1];
  if (peakPct < MIN_MOMENT_PCT || (lowestPeak && peakPct <= getHigherPct(lowestPeak))) {
    return peaks;
  }
  const lowerIndex = peaks.findIndex(other => getHigherPct(other) < peakPct);
  const index = lowerIndex === -1 ? peaks.length : lowerIndex;
  return [...peaks.slice(0, index), peak, ...peaks.slice(index, MAX_PEAK_COUNT - 1)];
}

function createMoment({ at, elapsedMs, values, condition }: DrivePoint, driveId: string): Moment {
  return {
    // Derived, so that a moment has the same id in every save of its drive.
    id: `${driveId}-${Math.round(elapsedMs)}`,
    driveId,
    at,
    elapsedMs,
    gripPct: values.gripPct,
    tipPct: values.tipPct,
    pitchDeg: values.pitchDeg,
    rollDeg: values.rollDeg,
    surface: condition.surface,
    wet: condition.wet,
    nearer: getNearerLimit(values),
  };
}

/** Finds the local peaks of the higher of grip and tip, and picks the moments among them. */
export class MomentSelector {
  private peaks: readonly DrivePoint[] = [];
  /** The highest point of the peak in progress; null between peaks. */
  private currentPeak: DrivePoint | null = null;
  /** The lowest value since the last peak. */
  private troughPct = 0;

  addPoint(point: DrivePoint): void {
    const pct = getHigherPct(point);
    if (this.currentPeak === null) {
      this.troughPct = Math.min(this.troughPct, pct);
      if (pct >= this.troughPct + MIN_PROMINENCE_PCT) {
        this.currentPeak = point;
      }
      return;
    }
    const peakPct = getHigherPct(this.currentPeak);
    if (pct > peakPct) {
      this.currentPeak = point;
    } else if (pct <= peakPct - MIN_PROMINENCE_PCT) {
      this.peaks = insertPeak(this.peaks, this.currentPeak);
      this.currentPeak = null;
      this.troughPct = pct;
    }
  }

  /** Highest first, including a peak in progress. */
  getMoments(driveId: string): Moment[] {
    const peaks = this.currentPeak ? insertPeak(this.peaks, this.currentPeak) : this.peaks;
    const moments: Moment[] = [];
    for (const peak of peaks) {
      if (moments.length === MAX_MOMENT_COUNT) {
        break;
      }
      if (moments.every(m => Math.abs(m.elapsedMs - peak.elapsedMs) >= MIN_MOMENT_SPACING_MS)) {
        moments.push(createMoment(peak, driveId));
      }
    }
    return moments;
  }

  clone(): MomentSelector {
    return Object.assign(new MomentSelector(), this);
  }
}
