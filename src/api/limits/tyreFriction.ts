import type { Surface, SurfaceCondition } from './surfaces';

export const TYRE_CLASSES = [
  'summer',
  'allSeason',
  'highwayTerrain',
  'allTerrain',
  'ruggedTerrain',
  'mudTerrain',
  'winter',
  'studdedWinter',
] as const;
export type TyreClass = (typeof TYRE_CLASSES)[number];

interface Friction {
  dry: number;
  wet?: number;
}

/** Peak friction coefficients. docs/vehicle-data.md gives their sources and reliability. */
const TYRE_FRICTION: Record<TyreClass, Record<Surface, Friction>> = {
  summer: {
    tarmac: { dry: 1.0, wet: 0.76 },
    gravel: { dry: 0.53, wet: 0.49 },
    rock: { dry: 0.63, wet: 0.45 },
    sand: { dry: 0.45 },
    mud: { dry: 0.18, wet: 0.15 },
    snow: { dry: 0.16 },
  },
  allSeason: {
    tarmac: { dry: 0.9, wet: 0.76 },
    gravel: { dry: 0.53, wet: 0.49 },
    rock: { dry: 0.63, wet: 0.45 },
    sand: { dry: 0.45 },
    mud: { dry: 0.23, wet: 0.19 },
    snow: { dry: 0.3 },
  },
  highwayTerrain: {
    tarmac: { dry: 0.88, wet: 0.75 },
    gravel: { dry: 0.53, wet: 0.49 },
    rock: { dry: 0.63, wet: 0.45 },
    sand: { dry: 0.45 },
    mud: { dry: 0.21, wet: 0.18 },
    snow: { dry: 0.26 },
  },
  allTerrain: {
    tarmac: { dry: 0.85, wet: 0.65 },
    gravel: { dry: 0.6, wet: 0.55 },
    rock: { dry: 0.7, wet: 0.5 },
    sand: { dry: 0.45 },
    mud: { dry: 0.3, wet: 0.25 },
    snow: { dry: 0.25 },
  },
  ruggedTerrain: {
    tarmac: { dry: 0.78, wet: 0.65 },
    gravel: { dry: 0.6, wet: 0.55 },
    rock: { dry: 0.7, wet: 0.5 },
    sand: { dry: 0.45 },
    mud: { dry: 0.35, wet: 0.29 },
    snow: { dry: 0.25 },
  },
  mudTerrain: {
    tarmac: { dry: 0.75, wet: 0.57 },
    gravel: { dry: 0.63, wet: 0.58 },
    rock: { dry: 0.74, wet: 0.5 },
    sand: { dry: 0.43 },
    mud: { dry: 0.39, wet: 0.33 },
    snow: { dry: 0.21 },
  },
  winter: {
    tarmac: { dry: 0.82, wet: 0.62 },
    gravel: { dry: 0.53, wet: 0.49 },
    rock: { dry: 0.63, wet: 0.45 },
    sand: { dry: 0.45 },
    mud: { dry: 0.26, wet: 0.21 },
    snow: { dry: 0.35 },
  },
  studdedWinter: {
    tarmac: { dry: 0.78, wet: 0.59 },
    gravel: { dry: 0.53, wet: 0.49 },
    rock: { dry: 0.56, wet: 0.4 },
    sand: { dry: 0.45 },
    mud: { dry: 0.26, wet: 0.21 },
    snow: { dry: 0.35 },
  },
};

export function getFrictionCoefficient(
  tyreClass: TyreClass,
  { surface, wet }: SurfaceCondition,
): number {
  const friction = TYRE_FRICTION[tyreClass][surface];
  return wet ? (friction.wet ?? friction.dry) : friction.dry;
}

/** False for sand and snow, which have one coefficient in every tyre class. */
export function hasWetFriction(surface: Surface): boolean {
  return TYRE_FRICTION.allTerrain[surface].wet !== undefined;
}
