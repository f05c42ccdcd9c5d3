/**
 * The simulator's own rotation code. It shares nothing with src/, which uses basis vectors, so
 * that a sign error in one cannot cancel the same error in the other.
 */
export type Triple = [x: number, y: number, z: number];
export type Quaternion = [w: number, x: number, y: number, z: number];

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function createRotation(axis: 'x' | 'y' | 'z', angleDeg: number): Quaternion {
  const halfAngle = (angleDeg * RADIANS_PER_DEGREE) / 2;
  const sine = Math.sin(halfAngle);
  return [
    Math.cos(halfAngle),
    axis === 'x' ? sine : 0,
    axis === 'y' ? sine : 0,
    axis === 'z' ? sine : 0,
  ];
}

function multiplyPair([aw, ax, ay, az]: Quaternion, [bw, bx, by, bz]: Quaternion): Quaternion {
  return [
    aw * bw - ax * bx - ay * by - az * bz,
    aw * bx + ax * bw + ay * bz - az * by,
    aw * by - ax * bz + ay * bw + az * bx,
    aw * bz + ax * by - ay * bx + az * bw,
  ];
}

/** Each rotation is about the axes that the rotations before it produced. */
export function composeRotations(...rotations: Quaternion[]): Quaternion {
  return rotations.reduce(multiplyPair);
}

function invertRotation([w, x, y, z]: Quaternion): Quaternion {
  return [w, -x, -y, -z];
}

/** Expresses `vector`, given in a parent's axes, in the axes of a child at `orientation`. */
export function toChildAxes(orientation: Quaternion, vector: Triple): Triple {
  const [, x, y, z] = composeRotations(invertRotation(orientation), [0, ...vector], orientation);
  return [x, y, z];
}

/** The constant body-axis rate, in rad/s, that turns `from` into `to` in `durationS`. */
export function calculateBodyRate(from: Quaternion, to: Quaternion, durationS: number): Triple {
  const [w, x, y, z] = multiplyPair(invertRotation(from), to);
  const sine = Math.hypot(x, y, z);
  if (sine === 0 || durationS <= 0) {
    return [0, 0, 0];
  }
  const shortestAngle = 2 * Math.atan2(sine, Math.abs(w)) * (w < 0 ? -1 : 1);
  const factor = shortestAngle / sine / durationS;
  return [x * factor, y * factor, z * factor];
}

export function sumTriples(...triples: Triple[]): Triple {
  return triples.reduce((sum, [x, y, z]) => [sum[0] + x, sum[1] + y, sum[2] + z]);
}
