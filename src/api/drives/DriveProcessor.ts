import * as v from 'valibot';
import type { SurfaceCondition } from '../limits/surfaces';
import { MotionEstimator } from '../motion/MotionEstimator';
import { isSampleValid } from '../motion/sample';
import type { Mount } from '../motion/types';
import type { AlertCue, MotionSample } from '../services';
import { getMount } from '../vehicles/getMount';
import type { Vehicle } from '../vehicles/vehicleSchema';
import { DriveClock, STALL_TIMEOUT_MS } from './DriveClock';
import { DriveRecorder } from './DriveRecorder';
import { vehicleSnapshotSchema, type Drive, type SurfaceLogEntry } from './driveSchema';
import type { NoReadingCause, Reading } from './reading';
import { ReadingTracker } from './ReadingTracker';
import { isPulseActive } from './vibrationPulses';

/** A restarted force filter passes its first samples through, bumps included. */
const FILTER_WARM_UP_MS = 500;

export interface DriveProcessorOptions {
  driveId: string;
  /** Must have a calibration. */
  vehicle: Vehicle;
  condition: SurfaceCondition;
  startedAt: number;
}

/**
 * The path from samples to readings and to the stored drive. It has no timer and reads no clock,
 * so `DriveSession` and the replay script get the same result from the same samples.
 */
export class DriveProcessor {
  private readonly identity: Pick<Drive, 'id' | 'vehicleId' | 'vehicle' | 'startedAt'>;
  private readonly clock: DriveClock;
  private readonly tracker: ReadingTracker;
  private readonly recorder = new DriveRecorder();
  private readonly surfaceLog: SurfaceLogEntry[];
  private estimator: MotionEstimator;
  private condition: SurfaceCondition;
  private reading: Reading;
  /** Drive time of the first sample since the estimator was created or restarted. */
  private filterStartMs: number | null = null;
  private lastSampleTime = 0;
  /** The latest vibration, with the sample time at which it was requested. */
  private vibration: { cue: AlertCue; t: number } | null = null;

  constructor({ driveId, vehicle, condition, startedAt }: DriveProcessorOptions) {
    this.estimator = new MotionEstimator(getMount(vehicle));
    this.identity = {
      id: driveId,
      vehicleId: vehicle.id,
      vehicle: v.parse(vehicleSnapshotSchema, vehicle),
      startedAt,
    };
    this.clock = new DriveClock(startedAt);
    this.tracker = new ReadingTracker(vehicle, condition);
    this.condition = condition;
    this.surfaceLog = [this.createSurfaceLogEntry()];
    this.reading = this.tracker.getReading(0);
  }

  /** Returns false if `sample` was dropped: it is not finite, or not later than the last one. */
  addSample(sample: MotionSample): boolean {
    if (!isSampleValid(sample)) {
      return false;
    }
    const intervalMs = this.clock.getIntervalMs(sample.t);
    if (intervalMs !== null && Math.abs(intervalMs) > STALL_TIMEOUT_MS) {
      if (intervalMs > 0) {
        this.reportSilence(intervalMs);
      }
      this.restartEstimator();
    }
    const { vibration } = this;
    const isMotorRunning =
      vibration !== null && isPulseActive(vibration.cue, sample.t - vibration.t);
    const estimate = this.estimator.addSample(sample, isMotorRunning);
    if (estimate === null) {
      return false;
    }
    this.lastSampleTime = sample.t;
    this.clock.advanceToSample(sample.t);
    const elapsedMs = this.clock.getElapsedMs();
    this.filterStartMs ??= elapsedMs;
    if (estimate.phoneMovedAt !== null && this.reading.status !== 'phoneMoved') {
      this.recorder.dropPointsFrom(this.clock.toElapsedMs(estimate.phoneMovedAt));
    }
    this.tracker.addEstimate(estimate, elapsedMs);
    this.updateReading();
    return true;
  }

  /** No sample has been accepted for `silenceMs`. */
  reportSilence(silenceMs: number): void {
    this.clock.setSilence(silenceMs);
    if (silenceMs > STALL_TIMEOUT_MS) {
      this.tracker.reportStall(silenceMs - STALL_TIMEOUT_MS, this.clock.getElapsedMs());
      this.updateReading();
    }
  }

  /** Withdraws the reading. What has been recorded so far becomes final. */
  pause(): void {
    this.recorder.commitPendingPoints();
    this.tracker.reset();
    this.updateReading();
  }

  resume(at: number): void {
    this.clock.resume(at);
    this.restartEstimator();
  }

  setCondition(condition: SurfaceCondition): void {
    if (condition.surface === this.condition.surface && condition.wet === this.condition.wet) {
      return;
    }
    this.condition = condition;
    this.surfaceLog.push(this.createSurfaceLogEntry());
    this.tracker.setCondition(condition);
    this.updateReading();
  }

  setMount(mount: Mount): void {
    this.estimator = new MotionEstimator(mount);
    this.filterStartMs = null;
  }

  /** The phone is about to vibrate for `cue`. */
  expectVibration(cue: AlertCue): void {
    this.vibration = { cue, t: this.lastSampleTime };
  }

  /** Until then, readings set no peak and raise no alert. */
  isFilterWarm(): boolean {
    return (
      this.filterStartMs !== null &&
      this.clock.getElapsedMs() - this.filterStartMs >= FILTER_WARM_UP_MS
    );
  }

  getReading(): Reading {
    return this.reading;
  }

  getNoReadingCause(): NoReadingCause | null {
    return this.tracker.getNoReadingCause();
  }

  getSuggestedMountYawDeg(): number | null {
    return this.estimator.getSuggestedMountYawDeg();
  }

  buildDrive(status: Drive['status']): Drive {
    const durationMs = this.clock.getElapsedMs();
    return {
      ...this.identity,
      status,
      endedAt: this.clock.getTimestamp(),
      durationMs,
      surfaceLog: [...this.surfaceLog],
      ...this.recorder.buildSummary(this.identity.id, durationMs),
    };
  }

  private restartEstimator(): void {
    this.estimator.restart();
    this.filterStartMs = null;
  }

  private updateReading(): void {
    this.reading = this.tracker.getReading(this.clock.getElapsedMs());
    const { t, status, values } = this.reading;

    if (status === 'valid' && values !== null && this.isFilterWarm()) {
      const at = this.clock.getTimestamp();
      this.recorder.addPoint({ at, elapsedMs: t, values, condition: this.condition });
    }
  }

  private createSurfaceLogEntry(): SurfaceLogEntry {
    const { surface, wet } = this.condition;
    return { at: this.clock.getTimestamp(), elapsedMs: this.clock.getElapsedMs(), surface, wet };
  }
}
