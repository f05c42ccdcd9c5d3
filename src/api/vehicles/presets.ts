import { estimateCgHeightMm } from './estimateCgHeightMm';
import type { BodyType, CgHeightSource } from './vehicleSchema';

/** A stock vehicle. docs/vehicle-data.md gives the sources of the figures. */
export interface VehiclePreset {
  name: string;
  bodyType: BodyType;
  trackMm: number;
  wheelbaseMm: number;
  roofHeightMm: number;
  massKg: number;
  cgRearPct: number;
  cgHeightMm: number;
  cgHeightSource: Exclude<CgHeightSource, 'entered'>;
}

type PresetRow = [
  name: string,
  bodyType: BodyType,
  trackMm: number,
  wheelbaseMm: number,
  roofHeightMm: number,
  massKg: number,
  cgRearPct: number,
  cgHeightMm?: number,
];

/** `cgHeightMm` is from NHTSA's inertial parameter database. */
const MEASURED_ROWS: Required<PresetRow>[] = [
  ['Jeep Cherokee 1997', 'suv', 1467, 2578, 1660, 1663, 56, 682],
  ['Suzuki Samurai 1988', 'suv', 1306, 2032, 1660, 1008, 50, 600],
  ['Toyota 4Runner 1998', 'suv', 1504, 2670, 1730, 1906, 54, 707],
  ['Toyota Land Cruiser 1991', 'suv', 1588, 2858, 1870, 2320, 52, 757],
];

/** `cgHeightMm` is `trackMm` / (2 × NHTSA's static stability factor). */
const DERIVED_ROWS: Required<PresetRow>[] = [
  ['Chevrolet Colorado 2022', 'pickup', 1580, 3260, 1790, 2001, 57, 681],
  ['Chevrolet Silverado 1500 2022', 'pickup', 1730, 3740, 1920, 2184, 50, 733],
  ['Chevrolet Tahoe 2022', 'suv', 1735, 3070, 1920, 2515, 52, 754],
  ['Ford Bronco 2-door', 'suv', 1700, 2550, 2000, 1945, 54, 766],
  ['Ford Bronco 4-door', 'suv', 1700, 2950, 2000, 2026, 55, 766],
  ['Ford Bronco Sport', 'suv', 1605, 2670, 1810, 1684, 57, 658],
  ['Ford F-150 SuperCrew 2022', 'pickup', 1725, 3690, 1960, 2134, 58, 725],
  ['Ford F-250 Crew Cab 2022', 'pickup', 1725, 4060, 2070, 2938, 50, 799],
  ['Ford Ranger 2022 (North America)', 'pickup', 1560, 3220, 1810, 2014, 57, 703],
  ['Ford Transit high roof (passenger)', 'highRoofVan', 1735, 3750, 2760, 2857, 56, 885],
  ['Jeep Gladiator', 'pickup', 1630, 3490, 1870, 2124, 54, 741],
  ['Jeep Grand Cherokee 2017', 'suv', 1625, 2920, 1760, 2121, 51, 661],
  ['Jeep Wrangler 4xe', 'suv', 1600, 3010, 1870, 2268, 52, 690],
  ['Jeep Wrangler JK 2-door', 'suv', 1590, 2420, 1840, 1717, 50, 729],
  ['Jeep Wrangler JK 4-door', 'suv', 1565, 2950, 1800, 1860, 50, 718],
  ['Jeep Wrangler JL 2-door', 'suv', 1600, 2460, 1870, 1778, 51, 734],
  ['Jeep Wrangler JL 4-door', 'suv', 1600, 3010, 1870, 1890, 52, 727],
  ['Lexus GX 460', 'suv', 1585, 2790, 1890, 2349, 52, 714],
  ['Mercedes Sprinter 144 4x4 (passenger)', 'highRoofVan', 1720, 3660, 2990, 2799, 50, 989],
  ['Nissan Frontier 2022', 'pickup', 1570, 3200, 1830, 2141, 57, 671],
  ['Nissan Xterra 2012', 'suv', 1560, 2700, 1900, 1982, 56, 703],
  ['Ram 1500 Crew Cab 2022', 'pickup', 1735, 3670, 1970, 2327, 57, 735],
  ['Subaru Crosstrek 2022', 'suv', 1555, 2670, 1620, 1467, 54, 618],
  ['Subaru Forester 2022', 'suv', 1570, 2670, 1730, 1569, 58, 639],
  ['Subaru Outback 2017', 'suv', 1575, 2750, 1680, 1614, 57, 646],
  ['Subaru Outback 2022', 'suv', 1585, 2750, 1690, 1655, 56, 660],
  ['Toyota 4Runner 2022', 'suv', 1600, 2790, 1780, 2111, 54, 714],
  ['Toyota FJ Cruiser', 'suv', 1575, 2690, 1830, 1963, 53, 716],
  ['Toyota RAV4 2022', 'suv', 1610, 2690, 1700, 1639, 57, 639],
  ['Toyota Tacoma 2012', 'pickup', 1605, 3250, 1780, 1873, 58, 674],
  ['Toyota Tacoma 2022', 'pickup', 1605, 3240, 1790, 2007, 58, 674],
  ['Toyota Tundra 2017', 'pickup', 1730, 3700, 1930, 2555, 58, 733],
  ['Toyota Tundra 2022', 'pickup', 1750, 3700, 1980, 2445, 50, 729],
];

/** `cgHeightMm` comes from `estimateCgHeightMm`. */
const ESTIMATED_ROWS: PresetRow[] = [
  ['Ford F-150 Raptor 2022', 'pickup', 1875, 3700, 2030, 2584, 58],
  ['Land Rover Defender 110 2022', 'suv', 1705, 3020, 1970, 2186, 49],
  ['Land Rover Defender 90 2022', 'suv', 1705, 2590, 1970, 2193, 50],
  ['Lexus LX 570', 'suv', 1640, 2850, 1910, 2680, 52],
  ['Mercedes G 550 2022', 'suv', 1640, 2890, 1930, 2570, 53],
  ['Mercedes Sprinter 144 4x4 (cargo)', 'highRoofVan', 1720, 3660, 2830, 2415, 50],
  ['Mitsubishi Pajero 5-door 2010', 'suv', 1570, 2780, 1900, 2270, 50],
  ['Nissan Patrol Y61', 'suv', 1615, 2970, 1855, 2478, 50],
  ['Suzuki Jimny JB74 3-door', 'suv', 1400, 2250, 1725, 1095, 50],
  ['Toyota Hilux Double Cab 2021', 'pickup', 1545, 3085, 1815, 2120, 50],
  ['Toyota Land Cruiser 79 Double Cab', 'pickup', 1508, 3180, 1945, 2225, 50],
];

function createPreset(
  [name, bodyType, trackMm, wheelbaseMm, roofHeightMm, massKg, cgRearPct, cgHeightMm]: PresetRow,
  cgHeightSource: VehiclePreset['cgHeightSource'],
): VehiclePreset {
  return {
    name,
    bodyType,
    trackMm,
    wheelbaseMm,
    roofHeightMm,
    massKg,
    cgRearPct,
    cgHeightMm: cgHeightMm ?? estimateCgHeightMm(bodyType, roofHeightMm),
    cgHeightSource,
  };
}

/** Sorted by name. */
export const VEHICLE_PRESETS: readonly VehiclePreset[] = [
  ...MEASURED_ROWS.map(row => createPreset(row, 'measured')),
  ...DERIVED_ROWS.map(row => createPreset(row, 'derived')),
  ...ESTIMATED_ROWS.map(row => createPreset(row, 'estimated')),
].sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1));

export function findPreset(name: string | undefined): VehiclePreset | undefined {
  return VEHICLE_PRESETS.find(preset => preset.name === name);
}
