/** A value at a time. Keyframes are listed in ascending time. */
export type Keyframe = [timeS: number, value: number];

/** Eases from one keyframe to the next along a half cosine, and holds outside their range. */
export function interpolateKeyframes(keyframes: readonly Keyframe[], timeS: number): number {
  const nextIndex = keyframes.findIndex(([keyframeTimeS]) => keyframeTimeS > timeS);
  const next = keyframes[nextIndex];
  const previous = keyframes[(next ? nextIndex : keyframes.length) - 1];
  if (!previous || !next) {
    return (previous ?? next)?.[1] ?? 0;
  }
  const fraction = (timeS - previous[0]) / (next[0] - previous[0]);
  return previous[1] + ((next[1] - previous[1]) * (1 - Math.cos(Math.PI * fraction))) / 2;
}
