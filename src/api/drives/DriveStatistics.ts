import type { DrivePoint } from './drivePoint';
import type { Drive } from './driveSchema';
import { MomentSelector } from './MomentSelector';
import { TimelineBuilder } from './TimelineBuilder';

export type DriveSummary = Pick<Drive, 'peakGripPct' | 'peakTipPct' | 'moments' | 'timeline'>;

/** Accumulates peaks, moments and the timeline in constant memory. */
export class DriveStatistics {
  private peakGripPct = 0;
  private peakTipPct = 0;
  private momentSelector = new MomentSelector();
  private timelineBuilder = new TimelineBuilder();

  addPoint(point: DrivePoint): void {
    this.peakGripPct = Math.max(this.peakGripPct, point.values.gripPct);
    this.peakTipPct = Math.max(this.peakTipPct, point.values.tipPct);
    this.momentSelector.addPoint(point);
    this.timelineBuilder.addUsage(point.elapsedMs, point.values);
  }

  buildSummary(driveId: string, durationMs: number): DriveSummary {
    return {
      peakGripPct: this.peakGripPct,
      peakTipPct: this.peakTipPct,
      moments: this.momentSelector.getMoments(driveId),
      timeline: this.timelineBuilder.buildTimeline(durationMs),
    };
  }

  clone(): DriveStatistics {
    const copy = new DriveStatistics();
    copy.peakGripPct = this.peakGripPct;
    copy.peakTipPct = this.peakTipPct;
    copy.momentSelector = this.momentSelector.clone();
    copy.timelineBuilder = this.timelineBuilder.clone();
    return copy;
  }
}
