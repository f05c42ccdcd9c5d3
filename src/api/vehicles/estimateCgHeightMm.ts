import type { BodyType, Range } from './vehicleSchema';

/** Both ratios err high, which lowers the tip limit. See docs/vehicle-data.md. */
const CG_TO_ROOF_HEIGHT_RATIOS: Record<BodyType, number> = {
  suv: 0.4,
  pickup: 0.4,
  highRoofVan: 0.37,
};

/** The stock roof heights that the editor accepts as input to `estimateCgHeightMm`. */
export const ROOF_HEIGHT_RANGE_MM: Range = { min: 1200, max: 3500 };

/** `roofHeightMm` is the stock height, without rack or lift. The result is in whole mm. */
export function estimateCgHeightMm(bodyType: BodyType, roofHeightMm: number): number {
  return Math.round(CG_TO_ROOF_HEIGHT_RATIOS[bodyType] * roofHeightMm);
}
