export const LOADED_SUV = {
  name: 'Weekend rig',
  bodyType: 'suv',
  tyreClass: 'allTerrain',
  trackMm: 1600,
  wheelbaseMm: 2790,
  cgHeightMm: 714,
  cgHeightSource: 'derived',
  cgRearPct: 54,
  massKg: 2111,
  roofLoadKg: 85,
  roofLoadHeightMm: 2000,
  liftMm: 50,
} as const;
