import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { SurfaceCondition } from '../limits/surfaces';
import { SAMPLE_RATE_HZ, type Mount } from '../motion/types';
import type { AlertCue, MotionSample, MotionSource } from '../services';
import type { Vehicle } from '../vehicles/vehicleSchema';
import { DigitStabilizer } from './DigitStabilizer';
import { DriveProcessor } from './DriveProcessor';
import type { Drive } from './driveSchema';
import { NO_DIGITS, type LiveDigits, type LiveDisplay, type LiveStatus } from './liveDisplay';
import type { Reading } from './reading';

/** A kill may lose 5 s of the drive, which includes the time that a write takes. */
const SAVE_INTERVAL_MS = 4800;
const WATCHDOG_INTERVAL_MS = 100;
const PAUSE_NOTICE_MS = 6000;

export interface DriveSessionOptions {
  /** Must have a calibration. */
  vehicle: Vehicle;
  condition: SurfaceCondition;
  motionSource: MotionSource;
  saveDrive: (drive: Drive) => Promise<void>;
}

export type ReadingListener = (reading: Reading) => void;

type Phase = 'created' | 'running' | 'paused' | 'unavailable' | 'ended';

/** One drive. Owns the sensors while it runs, the stall timeout and the periodic save. */
export class DriveSession {
  /** Rounded values for React. Per-sample values come from `subscribeToReadings`. */
  readonly display: StoreApi<LiveDisplay>;

  private readonly motionSource: MotionSource;
  private readonly saveDrive: DriveSessionOptions['saveDrive'];
  private readonly processor: DriveProcessor;
  private readonly digitStabilizer = new DigitStabilizer();
  private readonly readingListeners = new Set<ReadingListener>();
  private phase: Phase = 'created';
  private publishedDigits: LiveDigits = NO_DIGITS;
  private isAwaitingFirstSample = true;
  /** Counted in watchdog ticks, so that a blocked JS thread is not taken for a stalled sensor. */
  private silenceMs = 0;
  private pausedAt = 0;
  private pendingSaveCount = 0;
  private isYawSuggestionDismissed = false;
  private watchdogTimer?: ReturnType<typeof setInterval>;
  private saveTimer?: ReturnType<typeof setInterval>;
  private pauseNoticeTimer?: ReturnType<typeof setTimeout>;
  private endResult: Promise<Drive> | null = null;

  constructor({ vehicle, condition, motionSource, saveDrive }: DriveSessionOptions) {
    this.motionSource = motionSource;
    this.saveDrive = saveDrive;
    const startedAt = Date.now();
    this.processor = new DriveProcessor({ driveId: nanoid(), vehicle, condition, startedAt });
    this.display = createStore<LiveDisplay>(() => ({
      status: 'starting',
      noReadingCause: null,
      ...NO_DIGITS,
      condition,
      elapsedSeconds: 0,
      isSaveFailing: false,
      lastPauseMs: null,
      suggestedMountYawDeg: null,
    }));
  }

  /** Calls `listener` for each sample and each change of status or surface, after `display`. */
  subscribeToReadings(listener: ReadingListener): () => void {
    this.readingListeners.add(listener);
    return () => {
      this.readingListeners.delete(listener);
    };
  }

  getReading(): Reading {
    return this.processor.getReading();
  }

  /** False for the first moments after the sensors start, when a bump can pass for a lean. */
  isFilterWarm(): boolean {
    return this.processor.isFilterWarm();
  }

  /** Keeps the vibration of `cue`, which starts now, out of the readings. */
  expectVibration(cue: AlertCue): void {
    this.processor.expectVibration(cue);
  }

  start(): void {
    if (this.phase === 'created') {
      this.startSensors();
    }
  }

  /** Stops the sensors and saves. Does nothing unless the drive is running. */
  pause(): void {
    this.suspend('paused');
  }

  /** Continues after `pause`, or retries after the sensors were unavailable. */
  resume(): void {
    if (this.phase === 'paused') {
      this.showPauseNotice();
    }
    if (this.phase === 'paused' || this.phase === 'unavailable') {
      this.startSensors();
    }
  }

  setCondition(condition: SurfaceCondition): void {
    if (this.phase === 'ended') {
      return;
    }
    this.processor.setCondition(condition);
    this.digitStabilizer.reset();
    this.publishReading({ condition });
  }

  setMount(mount: Mount): void {
    this.processor.setMount(mount);
    this.isYawSuggestionDismissed = false;
    this.updateDisplay({ suggestedMountYawDeg: null });
  }

  /** Hides the suggestion until the mount changes. */
  dismissMountYawSuggestion(): void {
    this.isYawSuggestionDismissed = true;
    this.updateDisplay({ suggestedMountYawDeg: null });
  }

  /** Resolves with the ended drive even if it could not be saved. Idempotent. */
  end(): Promise<Drive> {
    if (this.endResult === null) {
      this.stopSensors();
      this.phase = 'ended';
      const drive = this.processor.buildDrive('ended');
      this.endResult = this.save(drive).then(() => drive);
      this.publishReading();
    }
    return this.endResult;
  }

  private startSensors(): void {
    this.phase = 'running';
    this.isAwaitingFirstSample = true;
    this.silenceMs = 0;
    this.processor.resume(Date.now());
    this.watchdogTimer = setInterval(() => this.handleWatchdogTick(), WATCHDOG_INTERVAL_MS);
    this.saveTimer = setInterval(() => this.handleSaveTick(), SAVE_INTERVAL_MS);
    this.publishReading();
    this.motionSource.start(SAMPLE_RATE_HZ, {
      onSample: sample => this.handleSample(sample),
      onUnavailable: () => this.suspend('unavailable'),
    });
  }

  /** Leaves the source alone unless the drive is running, since another screen may own it. */
  private stopSensors(): void {
    if (this.phase !== 'running') {
      return;
    }
    this.motionSource.stop();
    clearInterval(this.watchdogTimer);
    clearInterval(this.saveTimer);
    clearTimeout(this.pauseNoticeTimer);
    this.processor.pause();
  }

  private suspend(phase: 'paused' | 'unavailable'): void {
    if (this.phase !== 'running') {
      return;
    }
    this.stopSensors();
    this.phase = phase;
    this.pausedAt = Date.now();
    this.saveProgress();
    this.publishReading({ lastPauseMs: null });
  }

  private showPauseNotice(): void {
    // The wall clock, because monotonic clocks stop while the phone sleeps.
    this.updateDisplay({ lastPauseMs: Math.max(0, Date.now() - this.pausedAt) });
    this.pauseNoticeTimer = setTimeout(
      () => this.updateDisplay({ lastPauseMs: null }),
      PAUSE_NOTICE_MS,
    );
  }

  private handleSample(sample: MotionSample): void {
    const previousStatus = this.processor.getReading().status;
    if (this.phase !== 'running' || !this.processor.addSample(sample)) {
      return;
    }
    this.silenceMs = 0;
    this.isAwaitingFirstSample = false;
    if (this.processor.getReading().status === 'phoneMoved' && previousStatus !== 'phoneMoved') {
      // The last save may hold the start of the movement.
      this.saveProgress();
    }
    this.publishReading();
  }

  private handleWatchdogTick(): void {
    const previousReading = this.processor.getReading();
    this.silenceMs += WATCHDOG_INTERVAL_MS;
    this.processor.reportSilence(this.silenceMs);
    if (this.processor.getReading() !== previousReading) {
      this.publishReading();
    }
    if (!this.isYawSuggestionDismissed) {
      const yawDeg = this.processor.getSuggestedMountYawDeg();
      this.updateDisplay({ suggestedMountYawDeg: yawDeg === null ? null : Math.round(yawDeg) });
    }
  }

  private handleSaveTick(): void {
    // A slow store must not collect a backlog of saves.
    if (this.pendingSaveCount === 0) {
      this.saveProgress();
    }
  }

  private saveProgress(): void {
    this.save(this.processor.buildDrive('active'));
  }

  /** Never rejects: a failure sets `isSaveFailing`, and the drive goes on. */
  private async save(drive: Drive): Promise<void> {
    if (drive.durationMs === 0) {
      // The sensors never ran, so there is no drive to keep.
      return;
    }
    let isSaveFailing = false;
    this.pendingSaveCount += 1;
    try {
      await this.saveDrive(drive);
    } catch {
      isSaveFailing = true;
    }
    this.pendingSaveCount -= 1;
    this.updateDisplay({ isSaveFailing });
  }

  private getStatus(reading: Reading): LiveStatus {
    if (this.phase === 'unavailable') {
      return 'unavailable';
    }
    if (this.phase === 'paused' || this.phase === 'ended') {
      return 'paused';
    }
    return this.isAwaitingFirstSample && reading.status === 'settling'
      ? 'starting'
      : reading.status;
  }

  private publishReading(changes?: Partial<LiveDisplay>): void {
    const reading = this.processor.getReading();
    const shown = this.display.getState();
    const status = this.getStatus(reading);
    const hasStatusChanged = status !== shown.status;
    if (hasStatusChanged) {
      this.digitStabilizer.reset();
    }
    const digits = this.digitStabilizer.getDigits(reading);
    const noReadingCause = this.processor.getNoReadingCause();
    const elapsedSeconds = Math.max(shown.elapsedSeconds, Math.floor(reading.t / 1000));
    if (
      changes !== undefined ||
      hasStatusChanged ||
      digits !== this.publishedDigits ||
      noReadingCause !== shown.noReadingCause ||
      elapsedSeconds !== shown.elapsedSeconds
    ) {
      this.publishedDigits = digits;
      this.updateDisplay({ ...changes, ...digits, status, noReadingCause, elapsedSeconds });
    }
    this.readingListeners.forEach(listener => listener(reading));
  }

  /** Notifies subscribers only if a value differs. */
  private updateDisplay(changes: Partial<LiveDisplay>): void {
    const shown = this.display.getState();
    const next = { ...shown, ...changes };
    if (!shallow(shown, next)) {
      this.display.setState(next, true);
    }
  }
}
