import { getAlertLevel, type AlertLevel } from '../limits/advisory';
import type { LimitUsage } from '../limits/limits';
import type { AlertCue } from '../services';

/** A level sounds again only after the value has been this far below its threshold. */
const REARM_HYSTERESIS_PCT = 5;
const TIP_DANGER_REPEAT_MS = 1500;

/** No grip cue starts for this long after a tip cue, which it would mask. */
const TIP_PRIORITY_MS = 1000;

const SEVERITY: Record<AlertLevel, number> = { normal: 0, warning: 1, danger: 2 };

function rearmLevel(announcedLevel: AlertLevel, pct: number): AlertLevel {
  const level = getAlertLevel(pct + REARM_HYSTERESIS_PCT);
  return SEVERITY[level] < SEVERITY[announcedLevel] ? level : announcedLevel;
}

/** Decides which cue, if any, each reading gives. */
export class AlertRules {
  private announcedTipLevel: AlertLevel = 'normal';
  private announcedGripLevel: AlertLevel = 'normal';
  private lastTipCueAt = -Infinity;
  private hasReading = false;

  /** `t` is monotonic, in ms. */
  evaluateUsage({ gripPct, tipPct }: LimitUsage, t: number): AlertCue | null {
    this.hasReading = true;
    const tipLevel = getAlertLevel(tipPct);
    const tipCue = this.evaluateTip(tipPct, tipLevel, t);
    const gripCue = this.evaluateGrip(gripPct, tipLevel, t);
    return tipCue ?? gripCue;
  }

  /** Gives one cue for each loss. The levels sound again when the reading returns. */
  evaluateReadingLoss(): AlertCue | null {
    if (!this.hasReading) {
      return null;
    }
    this.hasReading = false;
    this.announcedTipLevel = 'normal';
    this.announcedGripLevel = 'normal';
    return 'readingLost';
  }

  private evaluateTip(tipPct: number, level: AlertLevel, t: number): AlertCue | null {
    this.announcedTipLevel = rearmLevel(this.announcedTipLevel, tipPct);
    const isEntry = SEVERITY[level] > SEVERITY[this.announcedTipLevel];
    const isRepeatDue = level === 'danger' && t - this.lastTipCueAt >= TIP_DANGER_REPEAT_MS;
    if (!isEntry && !isRepeatDue) {
      return null;
    }
    this.announcedTipLevel = level;
    this.lastTipCueAt = t;
    return level === 'danger' ? 'tipDanger' : 'tipWarning';
  }

  private evaluateGrip(gripPct: number, tipLevel: AlertLevel, t: number): AlertCue | null {
    this.announcedGripLevel = rearmLevel(this.announcedGripLevel, gripPct);
    const level = getAlertLevel(gripPct);
    if (SEVERITY[level] <= SEVERITY[this.announcedGripLevel]) {
      return null;
    }
    if (tipLevel === 'danger' || t - this.lastTipCueAt < TIP_PRIORITY_MS) {
      // The tip cue covers a grip level that is no higher. A higher one sounds after it.
      if (SEVERITY[level] <= SEVERITY[tipLevel]) {
        this.announcedGripLevel = level;
      }
      return null;
    }
    this.announcedGripLevel = level;
    return level === 'danger' ? 'gripDanger' : 'gripWarning';
  }
}
