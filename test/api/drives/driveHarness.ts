import {
  FLAT_MOUNT,
  VehicleSimulator,
  type VehicleInput,
} from '../../../dev/simulator/VehicleSimulator';
import type { Drive } from '../../../src/api/drives/driveSchema';
import { DriveSession, type DriveSessionOptions } from '../../../src/api/drives/DriveSession';
import type { Reading } from '../../../src/api/drives/reading';
import type { MotionListener, MotionSample } from '../../../src/api/services';
import { CALIBRATED_VEHICLE } from '../../fixtures/vehicle';

const STEP_MS = 20;

type InputScript = Partial<VehicleInput> | ((elapsedMs: number) => Partial<VehicleInput>);

/** The side slope on which the test vehicle uses `tipPct` of its tip limit. */
export function getRollForTipPct(tipPct: number) {
  return (Math.atan(tipPct / 100) * 180) / Math.PI;
}

/** A started `DriveSession` on a simulated vehicle. Needs Jest's fake timers. */
export class DriveHarness {
  readonly session: DriveSession;
  readonly savedDrives: Drive[] = [];
  readonly readings: Reading[] = [];
  listener: MotionListener | null = null;
  /** Changes each sample before the session receives it. */
  transformSample = (sample: MotionSample) => sample;

  private readonly simulator = new VehicleSimulator();

  constructor(options: Partial<DriveSessionOptions> = {}) {
    this.session = new DriveSession({
      vehicle: CALIBRATED_VEHICLE,
      condition: { surface: 'tarmac', wet: false },
      motionSource: {
        start: (_hz, listener) => (this.listener = listener),
        stop: () => (this.listener = null),
      },
      saveDrive: async drive => {
        this.savedDrives.push(drive);
      },
      ...options,
    });
    this.session.subscribeToReadings(reading => this.readings.push(reading));
    this.session.start();
  }

  get display() {
    return this.session.display.getState();
  }

  async drive(durationMs: number, script: InputScript = {}) {
    await this.runSimulator(durationMs, script, sample =>
      this.listener?.onSample(this.transformSample(sample)),
    );
  }

  /** Lets time pass without delivering samples. */
  async withholdSamples(durationMs: number, script: InputScript = {}) {
    await this.runSimulator(durationMs, script, () => {});
  }

  private async runSimulator(
    durationMs: number,
    script: InputScript,
    onSample: (sample: MotionSample) => void,
  ) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      const input = typeof script === 'function' ? script(elapsedMs) : script;
      jest.advanceTimersByTime(STEP_MS);
      onSample(this.simulator.step(STEP_MS, { mount: FLAT_MOUNT, ...input }));
      await Promise.resolve();
    }
  }
}
