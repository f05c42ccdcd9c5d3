import { toDegrees } from '../angles';

export const LIMIT_KINDS = ['grip', 'tip'] as const;
export type LimitKind = (typeof LIMIT_KINDS)[number];

/** Specific force in g, in vehicle axes: x forward, y left, z up. Level and parked is (0, 0, 1). */
export interface SpecificForce {
  fx: number;
  fy: number;
  fz: number;
}

export interface VehicleGeometry {
  trackMm: number;
  wheelbaseMm: number;
  /** Stock height of the centre of gravity, without `liftMm`. */
  cgHeightMm: number;
  /** Distance of the centre of gravity from the rear axle, in percent of `wheelbaseMm`. */
  cgRearPct: number;
  massKg: number;
  roofLoadKg: number;
  /** Measured from the ground, as the vehicle stands. */
  roofLoadHeightMm: number;
  liftMm: number;
}

/** Ratios of horizontal to vertical force at which wheels lift. */
export interface TipLimits {
  /** The static stability factor. */
  lateral: number;
  /** Applies while fx > 0: climbing or accelerating. */
  uphill: number;
  /** Applies while fx <= 0: descending or braking. */
  downhill: number;
}

export interface LimitUsage {
  gripPct: number;
  tipPct: number;
}

export function calculateEffectiveCgHeightMm(geometry: VehicleGeometry): number {
  const { massKg, cgHeightMm, liftMm, roofLoadKg, roofLoadHeightMm } = geometry;
  return (massKg * (cgHeightMm + liftMm) + roofLoadKg * roofLoadHeightMm) / (massKg + roofLoadKg);
}

export function calculateTipLimits(geometry: VehicleGeometry): TipLimits {
  const heightMm = calculateEffectiveCgHeightMm(geometry);
  const rearAxleDistanceMm = (geometry.cgRearPct / 100) * geometry.wheelbaseMm;
  return {
    lateral: geometry.trackMm / (2 * heightMm),
    uphill: rearAxleDistanceMm / heightMm,
    downhill: (geometry.wheelbaseMm - rearAxleDistanceMm) / heightMm,
  };
}

export function calculateGripPct({ fx, fy, fz }: SpecificForce, mu: number): number {
  return (100 * Math.sqrt(fx * fx + fy * fy)) / (Math.abs(fz) * mu);
}

export function calculateTipPct({ fx, fy, fz }: SpecificForce, limits: TipLimits): number {
  const longitudinalLimit = fx > 0 ? limits.uphill : limits.downhill;
  return 100 * Math.max(Math.abs(fy / fz) / limits.lateral, Math.abs(fx / fz) / longitudinalLimit);
}

export function getNearerLimit({ gripPct, tipPct }: LimitUsage): LimitKind {
  return tipPct > gripPct ? 'tip' : 'grip';
}

/** The slope on which a parked vehicle reaches `forceRatio`, a friction coefficient or tip limit. */
export function calculateLimitAngleDeg(forceRatio: number): number {
  return toDegrees(Math.atan(forceRatio));
}

/** The side slope on which the parked vehicle lifts its uphill wheels. */
export function calculateTipAngleDeg(geometry: VehicleGeometry): number {
  return calculateLimitAngleDeg(calculateTipLimits(geometry).lateral);
}
