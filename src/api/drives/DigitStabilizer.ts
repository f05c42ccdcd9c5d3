import { getAlertLevel, MAX_DISPLAY_PCT } from '../limits/advisory';
import { getNearerLimit, type LimitKind, type LimitUsage } from '../limits/limits';
import { HysteresisRounder } from './HysteresisRounder';
import { NO_DIGITS, type LiveDigits } from './liveDisplay';
import type { Reading } from './reading';

const MIN_UPDATE_INTERVAL_MS = 200;

/** With equal digits, the nearer limit changes only if the values differ by more than this. */
const NEARER_HYSTERESIS_PCT = 1;

/** Hysteresis may hold a higher alert level than that of `pct`, but never a lower one. */
function roundPct(rounder: HysteresisRounder, pct: number, t: number): number {
  const cappedPct = Math.min(pct, MAX_DISPLAY_PCT);
  const roundedPct = rounder.round(cappedPct, t);
  const isLevelTooLow = roundedPct < cappedPct && getAlertLevel(roundedPct) !== getAlertLevel(pct);
  return isLevelTooLow ? rounder.roundExactly(cappedPct) : roundedPct;
}

function hasLevelChanged(shownPct: number | null, pct: number): boolean {
  return shownPct === null || (shownPct !== pct && getAlertLevel(shownPct) !== getAlertLevel(pct));
}

/** Turns per-sample readings into digits that a driver can read at a glance. */
export class DigitStabilizer {
  private readonly grip = new HysteresisRounder();
  private readonly tip = new HysteresisRounder();
  private readonly roll = new HysteresisRounder();
  private readonly pitch = new HysteresisRounder();
  private digits = NO_DIGITS;
  private updatedAt = -Infinity;

  /** Makes the next `getDigits` immediate and exact. */
  reset(): void {
    [this.grip, this.tip, this.roll, this.pitch].forEach(rounder => rounder.reset());
    this.digits = NO_DIGITS;
  }

  /** Returns the previous object until the update interval has passed or an alert level changes. */
  getDigits({ t, values }: Reading): LiveDigits {
    if (values === null) {
      return NO_DIGITS;
    }
    const gripPct = roundPct(this.grip, values.gripPct, t);
    const tipPct = roundPct(this.tip, values.tipPct, t);
    if (
      t - this.updatedAt >= MIN_UPDATE_INTERVAL_MS ||
      hasLevelChanged(this.digits.gripPct, gripPct) ||
      hasLevelChanged(this.digits.tipPct, tipPct)
    ) {
      this.updatedAt = t;
      this.digits = {
        gripPct,
        tipPct,
        rollDeg: this.roll.round(values.rollDeg, t),
        pitchDeg: this.pitch.round(values.pitchDeg, t),
        nearer: this.selectNearer({ gripPct, tipPct }, values),
      };
    }
    return this.digits;
  }

  private selectNearer(rounded: LimitUsage, exact: LimitUsage): LimitKind {
    if (rounded.gripPct !== rounded.tipPct) {
      return getNearerLimit(rounded);
    }
    const isTie = Math.abs(exact.gripPct - exact.tipPct) <= NEARER_HYSTERESIS_PCT;
    return (isTie ? this.digits.nearer : null) ?? getNearerLimit(exact);
  }
}
