import type { VehicleGeometry } from '../limits/limits';
import type { TyreClass } from '../limits/tyreFriction';
import type { UnitSystem } from '../settings/settingsSchema';
import { GEOMETRY_FIELD_LABELS } from './labels';
import { parseMeasurement, type ParsedMeasurement } from './parseMeasurement';
import type { VehiclePreset } from './presets';
import {
  formatFieldText,
  getUnit,
  toDisplayRange,
  toStoredValue,
  type Quantity,
  type Unit,
} from './units';
import { getNameError, normalizeName } from './vehicleName';
import {
  GEOMETRY_RANGES,
  type BodyType,
  type CgHeightSource,
  type GeometryField,
  type Range,
  type VehicleDetails,
} from './vehicleSchema';

/** In the editor's order. `roofLoadHeightMm` follows the fields that its range depends on. */
export const GEOMETRY_FIELDS = [
  'trackMm',
  'wheelbaseMm',
  'massKg',
  'liftMm',
  'cgHeightMm',
  'cgRearPct',
  'roofLoadKg',
  'roofLoadHeightMm',
] as const satisfies readonly GeometryField[];

const FIELD_QUANTITIES: Record<GeometryField, Quantity> = {
  trackMm: 'length',
  wheelbaseMm: 'length',
  massKg: 'mass',
  cgRearPct: 'percentage',
  cgHeightMm: 'length',
  liftMm: 'length',
  roofLoadKg: 'mass',
  roofLoadHeightMm: 'length',
};

/** A preset assumes that the middle of a roof load is this far above the stock roof. */
const ROOF_LOAD_OFFSET_MM = 200;

const DEFAULT_DETAILS = {
  name: '',
  bodyType: 'suv',
  tyreClass: 'allTerrain',
  cgHeightSource: 'entered',
  cgRearPct: 50,
  liftMm: 0,
  roofLoadKg: 0,
} satisfies Partial<VehicleDetails>;

/** The geometry fields hold text in the driver's units. */
export interface VehicleForm extends Record<GeometryField, string> {
  name: string;
  bodyType: BodyType;
  tyreClass: TyreClass;
  /**
   * The unrounded values that the texts were printed from. A field that still shows that text keeps
   * its value, so saving in other units changes nothing.
   */
  exactValues: Partial<VehicleGeometry>;
  /** The source of `exactValues.cgHeightMm`. */
  exactCgHeightSource: CgHeightSource;
}

export type TextFieldName = 'name' | GeometryField;
export const TEXT_FIELDS: readonly TextFieldName[] = ['name', ...GEOMETRY_FIELDS];

export type FormErrors = Partial<Record<TextFieldName, string>>;

export function getFieldUnit(field: GeometryField, units: UnitSystem): Unit {
  return getUnit(FIELD_QUANTITIES[field], units);
}

export function getPresetDetails(preset: VehiclePreset): VehicleDetails {
  const { roofHeightMm, ...details } = preset;
  return { ...DEFAULT_DETAILS, ...details, roofLoadHeightMm: roofHeightMm + ROOF_LOAD_OFFSET_MM };
}

/** Zero, which stands for no lift, no load or an unknown load height, prints as an empty field. */
function getFieldText(field: GeometryField, value: number | undefined, units: UnitSystem): string {
  return value === undefined || value === 0
    ? ''
    : formatFieldText(value, getFieldUnit(field, units));
}

/** `details` is undefined for a vehicle entered from scratch. */
export function createVehicleForm(
  details: VehicleDetails | undefined,
  units: UnitSystem,
): VehicleForm {
  const values = { ...DEFAULT_DETAILS, ...details };
  const exactValues: Partial<VehicleGeometry> = {};
  const texts = {} as Record<GeometryField, string>;
  for (const field of GEOMETRY_FIELDS) {
    exactValues[field] = values[field];
    texts[field] = getFieldText(field, values[field], units);
  }
  return {
    ...texts,
    name: values.name,
    bodyType: values.bodyType,
    tyreClass: values.tyreClass,
    exactValues,
    exactCgHeightSource: values.cgHeightSource,
  };
}

/** Returns the value that `field` was printed from, or undefined once its text differs. */
function getUneditedValue(
  form: VehicleForm,
  field: GeometryField,
  units: UnitSystem,
): number | undefined {
  const value = form.exactValues[field];
  return form[field].trim() === getFieldText(field, value, units) ? value : undefined;
}

export function getCgHeightSource(form: VehicleForm, units: UnitSystem): CgHeightSource {
  const isEdited = getUneditedValue(form, 'cgHeightMm', units) === undefined;
  return isEdited ? 'entered' : form.exactCgHeightSource;
}

/** With a load, the height must be above the lifted centre of gravity: see `isRoofLoadHeightValid`. */
function getRoofLoadHeightRange(geometry: Partial<VehicleGeometry>): Range {
  const { roofLoadKg = 0, cgHeightMm = 0, liftMm = 0 } = geometry;
  const { min, max } = GEOMETRY_RANGES.roofLoadHeightMm;
  return { min: roofLoadKg > 0 ? Math.max(min, Math.floor(cgHeightMm + liftMm) + 1) : 0, max };
}

/** Parses `text` in `unit` and returns the stored value. Empty text is 0 where `range` allows it. */
export function parseFieldText(
  text: string,
  { label, unit, range }: { label: string; unit: Unit; range: Range },
): ParsedMeasurement {
  if (text.trim() === '' && range.min === 0) {
    return { value: 0 };
  }
  const result = parseMeasurement(text, {
    ...toDisplayRange(range, unit),
    unit: unit.symbol,
    label,
  });
  return result.error === undefined ? { value: toStoredValue(result.value, unit, range) } : result;
}

export interface ParsedGeometry {
  /** The fields that are valid. */
  values: Partial<VehicleGeometry>;
  /** Null unless every field is valid. */
  geometry: VehicleGeometry | null;
  errors: FormErrors;
}

export function parseGeometry(form: VehicleForm, units: UnitSystem): ParsedGeometry {
  const values: Partial<VehicleGeometry> = {};
  const errors: FormErrors = {};
  for (const field of GEOMETRY_FIELDS) {
    const range =
      field === 'roofLoadHeightMm' ? getRoofLoadHeightRange(values) : GEOMETRY_RANGES[field];
    const uneditedValue = getUneditedValue(form, field, units);
    const { value, error } =
      uneditedValue !== undefined && uneditedValue >= range.min
        ? { value: uneditedValue }
        : parseFieldText(form[field], {
            label: GEOMETRY_FIELD_LABELS[field],
            unit: getFieldUnit(field, units),
            range,
          });
    if (error === undefined) {
      values[field] = value;
    } else {
      errors[field] = error;
    }
  }
  const isValid = Object.keys(errors).length === 0;
  return { values, geometry: isValid ? (values as VehicleGeometry) : null, errors };
}

export interface ParsedVehicleForm {
  /** Null unless every field is valid. */
  details: VehicleDetails | null;
  errors: FormErrors;
}

export function parseVehicleForm(form: VehicleForm, units: UnitSystem): ParsedVehicleForm {
  const { geometry, errors } = parseGeometry(form, units);
  const name = normalizeName(form.name);
  const nameError = getNameError(name);
  if (nameError !== null) {
    return { details: null, errors: { name: nameError, ...errors } };
  }
  const { bodyType, tyreClass } = form;
  const cgHeightSource = getCgHeightSource(form, units);
  return {
    details: geometry && { ...geometry, name, bodyType, tyreClass, cgHeightSource },
    errors,
  };
}
