import { MAX_HANDLING_DETECTION_DELAY_MS } from '../motion/types';
import type { DrivePoint } from './drivePoint';
import { DriveStatistics, type DriveSummary } from './DriveStatistics';

/** Points leave the queue in batches, since removing one from the front moves all the others. */
const COMMIT_INTERVAL_MS = 200;

/**
 * Holds points back until it is too late for them to turn out to be phone handling, which is
 * detected some time after it begins.
 */
export class DriveRecorder {
  private readonly statistics = new DriveStatistics();
  private pendingPoints: DrivePoint[] = [];

  addPoint(point: DrivePoint): void {
    this.pendingPoints.push(point);
    const cutoffMs = point.elapsedMs - MAX_HANDLING_DETECTION_DELAY_MS;
    const oldestPoint = this.pendingPoints[0] ?? point;
    if (oldestPoint.elapsedMs < cutoffMs - COMMIT_INTERVAL_MS) {
      this.commitPoints(this.pendingPoints.findIndex(({ elapsedMs }) => elapsedMs >= cutoffMs));
    }
  }

  /** Makes every pending point final. */
  commitPendingPoints(): void {
    this.commitPoints(this.pendingPoints.length);
  }

  dropPointsFrom(elapsedMs: number): void {
    this.pendingPoints = this.pendingPoints.filter(point => point.elapsedMs < elapsedMs);
    this.commitPendingPoints();
  }

  /** Includes the pending points without making them final. */
  buildSummary(driveId: string, durationMs: number): DriveSummary {
    const statistics = this.statistics.clone();
    this.pendingPoints.forEach(point => statistics.addPoint(point));
    return statistics.buildSummary(driveId, durationMs);
  }

  private commitPoints(pointCount: number): void {
    for (const point of this.pendingPoints.splice(0, pointCount)) {
      this.statistics.addPoint(point);
    }
  }
}
