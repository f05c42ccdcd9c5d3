/** The weight of a new sample in an exponential average with the time constant `timeConstantS`. */
export function getSmoothingGain(timeConstantS: number, dtS: number): number {
  return dtS / (timeConstantS + dtS);
}
