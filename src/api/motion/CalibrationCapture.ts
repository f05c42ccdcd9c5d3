import type { MotionSample } from '../services';
import {
  findStillnessFault,
  isSlowlyTilting,
  type CalibrationRetryReason,
} from './calibrationChecks';
import { getAcceleration, getRotationRate, isSampleValid } from './sample';
import { SAMPLE_RATE_HZ } from './types';
import { calculateMean, normalize, type Vector } from './vector';

export type { CalibrationRetryReason };

const CALIBRATION_DURATION_MS = 2000;

/** A capture is checked while it runs, so that a disturbed one starts again without delay. */
const CHECK_INTERVAL_MS = 500;
const MAX_GAP_MS = 500;

export type CalibrationProgress =
  | {
      status: 'capturing';
      /** Of the current attempt, from 0 to 1. */
      fraction: number;
      /** Rises at most once per `CALIBRATION_DURATION_MS`, however early the attempts fail. */
      retryCount: number;
      /** Why the latest attempt failed; null during the first one. */
      retryReason: CalibrationRetryReason | null;
    }
  | {
      status: 'succeeded';
      gravityRef: Vector;
      gyroBias: Vector;
      retryCount: number;
      /** From the first sample to success, retries included. */
      durationMs: number;
    };

/** Captures 2 s of a still phone, and retries until it has them. */
export class CalibrationCapture {
  private samples: MotionSample[] = [];
  private previousTimeMs: number | null = null;
  private totalMs = 0;
  private attemptMs = 0;
  private nextCheckMs = CHECK_INTERVAL_MS;
  private retryCount = 0;
  private retryReason: CalibrationRetryReason | null = null;
  private lastCountedRetryMs = -Infinity;
  private result: CalibrationProgress | null = null;

  /** After success, ignores `sample` and returns the same result. */
  addSample(sample: MotionSample): CalibrationProgress {
    if (!this.result) {
      this.collectSample(sample);
      if (this.attemptMs >= this.nextCheckMs) {
        this.checkAttempt();
      }
    }
    return (
      this.result ?? {
        status: 'capturing',
        fraction: this.attemptMs / CALIBRATION_DURATION_MS,
        retryCount: this.retryCount,
        retryReason: this.retryReason,
      }
    );
  }

  private collectSample(sample: MotionSample): void {
    const isFirst = this.previousTimeMs === null && Number.isFinite(sample.t);
    const measuredStepMs = sample.t - (this.previousTimeMs ?? sample.t);
    const hasUsableTime = isFirst || (Number.isFinite(measuredStepMs) && measuredStepMs > 0);
    // A sample without a usable time still takes time, so a broken clock leads to retries.
    const stepMs = hasUsableTime ? measuredStepMs : 1000 / SAMPLE_RATE_HZ;
    if (Number.isFinite(sample.t)) {
      this.previousTimeMs = sample.t;
    }
    this.totalMs += stepMs;
    this.attemptMs += stepMs;
    if (stepMs > MAX_GAP_MS || measuredStepMs < -MAX_GAP_MS) {
      this.startRetry('tooFewSamples');
    }
    if (hasUsableTime && isSampleValid(sample)) {
      this.samples.push(sample);
    }
  }

  private checkAttempt(): void {
    const fault = findStillnessFault(this.samples, this.attemptMs);
    if (fault) {
      this.startRetry(fault);
    } else if (this.attemptMs < CALIBRATION_DURATION_MS) {
      this.nextCheckMs += CHECK_INTERVAL_MS;
    } else if (isSlowlyTilting(this.samples, this.attemptMs)) {
      this.startRetry('rotating');
    } else {
      this.result = {
        status: 'succeeded',
        gravityRef: normalize(calculateMean(this.samples.map(getAcceleration))),
        gyroBias: calculateMean(this.samples.map(getRotationRate)),
        retryCount: this.retryCount,
        durationMs: this.totalMs,
      };
    }
  }

  private startRetry(reason: CalibrationRetryReason): void {
    if (this.totalMs - this.lastCountedRetryMs >= CALIBRATION_DURATION_MS) {
      this.retryCount += 1;
      this.lastCountedRetryMs = this.totalMs;
    }
    this.retryReason = reason;
    this.samples = [];
    this.attemptMs = 0;
    this.nextCheckMs = CHECK_INTERVAL_MS;
  }
}
