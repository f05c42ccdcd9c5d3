import type { DriveSession } from '../../api/drives/DriveSession';
import type { Reading, ReadingValues } from '../../api/drives/reading';

/** Below a point on the plot and a point at a silhouette's roof, and above a parked sensor's noise. */
const MIN_RATIO_CHANGE = 0.005;
const MIN_ANGLE_CHANGE_DEG = 0.3;

function isVisiblyDifferent(a: ReadingValues, b: ReadingValues): boolean {
  return (
    Math.abs(a.lateralRatio - b.lateralRatio) >= MIN_RATIO_CHANGE ||
    Math.abs(a.longitudinalRatio - b.longitudinalRatio) >= MIN_RATIO_CHANGE ||
    Math.abs(a.rollDeg - b.rollDeg) >= MIN_ANGLE_CHANGE_DEG ||
    Math.abs(a.pitchDeg - b.pitchDeg) >= MIN_ANGLE_CHANGE_DEG
  );
}

/**
 * Calls `listener` for the current reading and each later one that has values,
 * and repeats the previous values until they
 * differ visibly, so that nothing is redrawn while the vehicle is parked.
 */
export function subscribeToSteadyValues(
  session: DriveSession,
  listener: (values: ReadingValues, t: number) => void,
): () => void {
  let shown: ReadingValues | undefined;
  function handleReading({ t, values }: Reading): void {
    if (values !== null) {
      shown = shown === undefined || isVisiblyDifferent(shown, values) ? values : shown;
      listener(shown, t);
    }
  }
  handleReading(session.getReading());
  return session.subscribeToReadings(handleReading);
}
