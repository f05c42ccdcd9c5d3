import { getNearerLimit, type LimitKind, type LimitUsage } from './limits';
import type { Surface } from './surfaces';

export type AlertLevel = 'normal' | 'warning' | 'danger';

export const WARNING_THRESHOLD_PCT = 80;
export const DANGER_THRESHOLD_PCT = 95;
export const MAX_DISPLAY_PCT = 150;
const FAR_THRESHOLD_PCT = 20;

export interface Advisory {
  sentence: string;
  /** Present when grip is nearer and tip is above the warning threshold. */
  secondSentence: string | null;
  /** The level of the nearer limit. */
  level: AlertLevel;
}

export function toDisplayPct(pct: number): number {
  return Math.min(Math.round(pct), MAX_DISPLAY_PCT);
}

/** Follows the rounded number that the driver sees: 80 is normal, 81 warning, 96 danger. */
export function getAlertLevel(pct: number): AlertLevel {
  const displayPct = toDisplayPct(pct);
  if (displayPct > DANGER_THRESHOLD_PCT) {
    return 'danger';
  }
  return displayPct > WARNING_THRESHOLD_PCT ? 'warning' : 'normal';
}

export function areBothLimitsFar({ gripPct, tipPct }: LimitUsage): boolean {
  return toDisplayPct(Math.max(gripPct, tipPct)) < FAR_THRESHOLD_PCT;
}

/** Pass `nearer` when `usage` is rounded or capped, since that can make the two values equal. */
export function getAdvisory(
  usage: LimitUsage,
  surface: Surface,
  nearer: LimitKind = getNearerLimit(usage),
): Advisory {
  const level = getAlertLevel(Math.max(usage.gripPct, usage.tipPct));
  if (areBothLimitsFar(usage)) {
    return { sentence: 'Both limits far off.', secondSentence: null, level };
  }
  if (nearer === 'tip') {
    return { sentence: 'Tip is your nearer limit — watch the lean.', secondSentence: null, level };
  }
  const isTipClose = getAlertLevel(usage.tipPct) !== 'normal';
  return {
    sentence: `Slide comes first on ${surface}.`,
    secondSentence: isTipClose ? 'Tip is close too — a slide can end in a roll.' : null,
    level,
  };
}
