import type { TipLimits } from '../../api/limits/limits';
import type { Size } from '../useLayoutSize';

const HEADROOM = 1.14;

/** Maps force ratios to points. The origin is the centre of the plot. */
export interface PlotScale extends Size {
  pointsPerLateralG: number;
  pointsPerLongitudinalG: number;
}

/** `maxMu` is the tyres' highest coefficient, so the scale does not change with the surface. */
export function calculatePlotScale(size: Size, tipLimits: TipLimits, maxMu: number): PlotScale {
  const lateralRangeG = HEADROOM * Math.max(tipLimits.lateral, maxMu);
  const longitudinalRangeG = HEADROOM * Math.max(tipLimits.uphill, tipLimits.downhill, maxMu);
  return {
    ...size,
    pointsPerLateralG: size.width / 2 / lateralRangeG,
    pointsPerLongitudinalG: size.height / 2 / longitudinalRangeG,
  };
}
