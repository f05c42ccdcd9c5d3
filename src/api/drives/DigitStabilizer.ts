import { getAlertLevel, MAX_DISPLAY_PCT } from '../limits/advisory';
import { getNearerLimit, type LimitKind, type LimitUsage } from '../limits/limits';
import { HysteresisRounder } from './HysteresisRounder';
import { NO_DIGITS, type LiveDigits } from './liveDisplay';
import type { Reading } from './reading';

const MIN_UPDATE_INTERVAL_MS = 200;

/** Furthest that a digit may be from its value. An idling car moves grip on mud by about ±0.7. */
const MAX_ERROR_PCT = 1.5;
const MAX_ERROR_DEG = 0.9;

/** With equal digits, the nearer limit changes only if the values differ by more than this. */
const NEARER_HYSTERESIS_PCT = 1;

/** Hysteresis may hold a higher alert level than that of `pct`, but never a lower one. */
function roundPct(rounder: HysteresisRounder, pct: number, t: number): number {
  const cappedPct = Math.min(pct, MAX_DISPLAY_PCT);
  const roundedPct = rounder.round(cappedPct, t);
  const isLevelTooLow = roundedPct < cappedPct && getAlertLevel(roundedPct) !== getAlertLevel(pct);
  return isLevelTooLow ? rounder.roundExactly(cappedPct) : roundedPct;
}

function isLevelDifferent(shownPct: number | null, pct: number): boolean {
  return shownPct === null || getAlertLevel(shownPct) !== getAlertLevel(pct);
}

/** Turns per-sample readings into digits that a driver can read at a glance. */
export class DigitStabilizer {
  private readonly grip = new HysteresisRounder(MAX_ERROR_PCT);
  private readonly tip = new HysteresisRounder(MAX_ERROR_PCT);
  private readonly roll = new HysteresisRounder(MAX_ERROR_DEG);
  private readonly pitch = new HysteresisRounder(MAX_ERROR_DEG);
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
    const isUpdateDue = t - this.updatedAt >= MIN_UPDATE_INTERVAL_MS;
    if (!isUpdateDue && !this.hasLevelChanged(values)) {
      return this.digits;
    }
    const gripPct = roundPct(this.grip, values.gripPct, t);
    const tipPct = roundPct(this.tip, values.tipPct, t);
    if (isUpdateDue || this.hasLevelChanged({ gripPct, tipPct })) {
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

  private hasLevelChanged({ gripPct, tipPct }: LimitUsage): boolean {
    return (
      isLevelDifferent(this.digits.gripPct, gripPct) || isLevelDifferent(this.digits.tipPct, tipPct)
    );
  }

  private selectNearer(rounded: LimitUsage, exact: LimitUsage): LimitKind {
    if (rounded.gripPct !== rounded.tipPct) {
      return getNearerLimit(rounded);
    }
    const isTie = Math.abs(exact.gripPct - exact.tipPct) <= NEARER_HYSTERESIS_PCT;
    return (isTie ? this.digits.nearer : null) ?? getNearerLimit(exact);
  }
}
