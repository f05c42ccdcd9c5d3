import { toDisplayPct } from '../api/limits/advisory';
import type { LimitKind } from '../api/limits/limits';
import type { Surface, SurfaceCondition } from '../api/limits/surfaces';
import { hasWetFriction } from '../api/limits/tyreFriction';

export const LIMIT_LABELS: Record<LimitKind, string> = { grip: 'Grip', tip: 'Tip' };

export const SURFACE_LABELS: Record<Surface, string> = {
  tarmac: 'Tarmac',
  gravel: 'Gravel',
  rock: 'Rock',
  sand: 'Sand',
  mud: 'Mud',
  snow: 'Snow',
};

/** Null for a surface that ignores the wet toggle. */
export function formatWetness({ surface, wet }: SurfaceCondition): string | null {
  if (!hasWetFriction(surface)) {
    return null;
  }
  return wet ? 'Wet' : 'Dry';
}

/** "Wet mud", "Dry rock" or "Sand". */
export function formatCondition(condition: SurfaceCondition): string {
  const wetness = formatWetness(condition);
  return wetness === null ? SURFACE_LABELS[condition.surface] : `${wetness} ${condition.surface}`;
}

export function formatPct(pct: number): string {
  return `~${toDisplayPct(pct)}%`;
}

export function formatAngle(angleDeg: number): string {
  return `~${Math.round(Math.abs(angleDeg))}°`;
}

const DIRECTIONS = {
  roll: { positive: 'right low', negative: 'left low' },
  pitch: { positive: 'nose up', negative: 'nose down' },
};

export type AttitudeAxis = keyof typeof DIRECTIONS;

export const AXIS_LABELS: Record<AttitudeAxis, string> = { roll: 'Roll', pitch: 'Pitch' };

export function formatDirection(axis: AttitudeAxis, angleDeg: number): string {
  if (Math.round(Math.abs(angleDeg)) === 0) {
    return 'level';
  }
  return DIRECTIONS[axis][angleDeg > 0 ? 'positive' : 'negative'];
}

/** "0:07", "42:18" or "1:02:45". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatDate(timestamp: number): string {
  return dateFormat.format(timestamp);
}

export function formatDateTime(timestamp: number): string {
  return `${formatDate(timestamp)} · ${timeFormat.format(timestamp)}`;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
