import { clamp } from '../clamp';
import type { UnitSystem } from '../settings/settingsSchema';
import type { Range } from './vehicleSchema';

export type Quantity = 'length' | 'mass' | 'percentage';
export type UnitSymbol = 'mm' | 'in' | 'kg' | 'lb' | '%';

/** A unit that the driver reads and types. Values are stored in mm, kg and percent. */
export interface Unit {
  symbol: UnitSymbol;
  /** The stored value of one unit. */
  scale: number;
  /** Decimal digits shown. */
  fractionDigits: number;
}

const PERCENT: Unit = { symbol: '%', scale: 1, fractionDigits: 1 };

const UNITS: Record<UnitSystem, Record<Quantity, Unit>> = {
  metric: {
    length: { symbol: 'mm', scale: 1, fractionDigits: 0 },
    mass: { symbol: 'kg', scale: 1, fractionDigits: 0 },
    percentage: PERCENT,
  },
  imperial: {
    length: { symbol: 'in', scale: 25.4, fractionDigits: 1 },
    mass: { symbol: 'lb', scale: 0.45359237, fractionDigits: 0 },
    percentage: PERCENT,
  },
};

export const UNIT_NAMES: Record<UnitSymbol, string> = {
  mm: 'millimetres',
  in: 'inches',
  kg: 'kilograms',
  lb: 'pounds',
  '%': 'percent',
};

export function getUnit(quantity: Quantity, units: UnitSystem): Unit {
  return UNITS[units][quantity];
}

export function toDisplayValue(storedValue: number, unit: Unit): number {
  return Number((storedValue / unit.scale).toFixed(unit.fractionDigits));
}

export function toDisplayRange(storedRange: Range, unit: Unit): Range {
  return { min: toDisplayValue(storedRange.min, unit), max: toDisplayValue(storedRange.max, unit) };
}

function convertToStoredUnit(displayValue: number, unit: Unit): number {
  return Number((displayValue * unit.scale).toFixed(3));
}

/**
 * A rounded bound can convert to just outside `storedRange` (11.8 in is 299.7 mm), so the result is
 * clamped to it.
 */
export function toStoredValue(displayValue: number, unit: Unit, storedRange: Range): number {
  return clamp(convertToStoredUnit(displayValue, unit), storedRange.min, storedRange.max);
}

/** The text of an input field. A value typed with two decimals, such as 2.25 in, keeps them. */
export function formatFieldText(storedValue: number, unit: Unit): string {
  const preciseValue = Number((storedValue / unit.scale).toFixed(2));
  const isExact = convertToStoredUnit(preciseValue, unit) === storedValue;
  return String(isExact ? preciseValue : toDisplayValue(storedValue, unit));
}

export function formatMeasurement(storedValue: number, unit: Unit): string {
  return `${toDisplayValue(storedValue, unit)} ${unit.symbol}`;
}

export function formatLength(lengthMm: number, units: UnitSystem): string {
  return formatMeasurement(lengthMm, getUnit('length', units));
}

export function formatMass(massKg: number, units: UnitSystem): string {
  return formatMeasurement(massKg, getUnit('mass', units));
}
