import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleDrive } from '../../dev/sampleData/history';
import { interpolateKeyframes } from '../../dev/simulator/keyframes';
import { advanceTime, pressControl, renderApp } from './renderApp';

/** 14 s of driving with one corner that peaks at `gripPct` on dry tarmac (μ = 0.85). */
export function createCorner(gripPct: number) {
  const peakG = (0.85 * gripPct) / 100;
  // prettier-ignore
  const keyframes: [number, number][] = [[2, 0], [4, peakG], [7, peakG], [9, 0]];
  return (elapsedMs: number) => ({ lateralG: interpolateKeyframes(keyframes, elapsedMs / 1000) });
}

export const CORNER_DURATION_MS = 14_000;

/** Launches with one vehicle, one past drive, and cards for its first `cardCount` moments. */
export function renderAppWithHistory(cardCount = 0) {
  return renderApp({
    vehicles: [{}],
    async prepare(app, [vehicle]) {
      const drive = createSampleDrive(vehicle);
      await app.saveDrive(drive);
      for (const moment of drive.moments.slice(0, cardCount)) {
        await app.saveCard(drive.id, moment.id, async () => 'file:///tmp/card.png');
      }
    },
  });
}

export async function pressByTestId(testId: string, index = 0) {
  fireEvent.press(screen.getAllByTestId(testId)[index]);
  await advanceTime();
}

export async function openPastDrive() {
  await pressControl('Options for Trail rig');
  await pressControl('Past drives');
  await pressByTestId('drive-row');
}
