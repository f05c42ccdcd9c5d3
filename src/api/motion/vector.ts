import { toDegrees } from '../angles';

export interface Vector {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export const ZERO_VECTOR: Vector = { x: 0, y: 0, z: 0 };
export const UNIT_Z: Vector = { x: 0, y: 0, z: 1 };

export function add(a: Vector, b: Vector): Vector {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtract(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scale(a: Vector, factor: number): Vector {
  return { x: a.x * factor, y: a.y * factor, z: a.z * factor };
}

/** Returns `a + b × factor`. */
export function addScaled(a: Vector, b: Vector, factor: number): Vector {
  return { x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor };
}

/** Returns `a` at `fraction` 0 and `b` at `fraction` 1. */
export function interpolate(a: Vector, b: Vector, fraction: number): Vector {
  return {
    x: a.x + (b.x - a.x) * fraction,
    y: a.y + (b.y - a.y) * fraction,
    z: a.z + (b.z - a.z) * fraction,
  };
}

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getLength(a: Vector): number {
  return Math.sqrt(a.x * a.x + a.y * a.y + a.z * a.z);
}

export function getDistance(a: Vector, b: Vector): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns `UNIT_Z` for the zero vector, so that free fall produces no NaN. */
export function normalize(a: Vector): Vector {
  const length = getLength(a);
  return length > 0 ? scale(a, 1 / length) : UNIT_Z;
}

export function getAngleBetweenDeg(a: Vector, b: Vector): number {
  return toDegrees(Math.atan2(getLength(cross(a, b)), dot(a, b)));
}

/** `vectors` must not be empty. */
export function calculateMean(vectors: readonly Vector[]): Vector {
  return scale(vectors.reduce(add), 1 / vectors.length);
}

/** The root mean square distance of `vectors` from their mean. */
export function calculateDeviation(vectors: readonly Vector[]): number {
  const mean = calculateMean(vectors);
  const squareSum = vectors.reduce((sum, vector) => sum + getDistance(vector, mean) ** 2, 0);
  return Math.sqrt(squareSum / vectors.length);
}

/**
 * The coordinates of a world-fixed vector after the axes have turned at `rate` (rad/s) for `dtS`.
 * The Cayley form needs no trigonometry, keeps the length, and is accurate to second order.
 */
export function applyAxesRotation(fixed: Vector, rate: Vector, dtS: number): Vector {
  // Written out, since it runs several times a sample: first = fixed × rate, then first × rate.
  const { x, y, z } = rate;
  const firstX = fixed.y * z - fixed.z * y;
  const firstY = fixed.z * x - fixed.x * z;
  const firstZ = fixed.x * y - fixed.y * x;
  const halfStepS = dtS / 2;
  const factor = dtS / (1 + (x * x + y * y + z * z) * halfStepS * halfStepS);
  return {
    x: fixed.x + factor * (firstX + halfStepS * (firstY * z - firstZ * y)),
    y: fixed.y + factor * (firstY + halfStepS * (firstZ * x - firstX * z)),
    z: fixed.z + factor * (firstZ + halfStepS * (firstX * y - firstY * x)),
  };
}
