import { DriveProcessor } from '../../src/api/drives/DriveProcessor';
import type { Drive } from '../../src/api/drives/driveSchema';
import type { Reading } from '../../src/api/drives/reading';
import { isSampleValid } from '../../src/api/motion/sample';
import type { MotionSample } from '../../src/api/services';
import type { Setup } from './parseSetup';

const READINGS_HEADER = 't_ms,status,grip_pct,tip_pct,roll_deg,pitch_deg';

export type ReplaySummary = Pick<Drive, 'peakGripPct' | 'peakTipPct' | 'moments'>;

function replayDrive(
  samples: MotionSample[],
  { vehicle, surface, wet }: Setup,
  onReading?: (sample: MotionSample, reading: Reading) => void,
): Drive {
  if (vehicle.calibration === null) {
    throw new Error('vehicle.calibration is null; --output calibration computes one');
  }
  const processor = new DriveProcessor({
    driveId: 'replay',
    vehicle,
    condition: { surface, wet },
    // This makes the `at` of a moment the t_ms of its row.
    startedAt: samples.find(isSampleValid)?.t ?? 0,
  });
  let lastAcceptedT = samples[0]?.t ?? 0;
  for (const sample of samples) {
    if (processor.addSample(sample)) {
      lastAcceptedT = sample.t;
    } else {
      processor.reportSilence(sample.t - lastAcceptedT);
    }
    onReading?.(sample, processor.getReading());
  }
  return processor.buildDrive('ended');
}

function formatValue(value: number): string {
  const text = value.toFixed(2);
  return text === '-0.00' ? '0.00' : text;
}

function formatRow(t: number, { status, values }: Reading): string {
  const cells = values
    ? [values.gripPct, values.tipPct, values.rollDeg, values.pitchDeg].map(formatValue)
    : ['', '', '', ''];
  return [t, status === 'phoneMoved' ? 'noReading' : status, ...cells].join(',');
}

/** Returns CSV with one row for each sample. */
export function replayReadings(samples: MotionSample[], setup: Setup): string {
  const rows = [READINGS_HEADER];
  replayDrive(samples, setup, (sample, reading) => rows.push(formatRow(sample.t, reading)));
  return rows.join('\n');
}

export function replaySummary(samples: MotionSample[], setup: Setup): ReplaySummary {
  const { peakGripPct, peakTipPct, moments } = replayDrive(samples, setup);
  return { peakGripPct, peakTipPct, moments };
}
