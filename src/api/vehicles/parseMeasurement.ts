import { UNIT_NAMES, type UnitSymbol } from './units';
import type { Range } from './vehicleSchema';

export interface MeasurementOptions extends Range {
  /** Printed in errors, and accepted as a suffix of the text. */
  unit?: UnitSymbol;
  /** The subject of error messages, such as "Wheelbase". */
  label?: string;
}

/** `error` is a message for the driver. */
export type ParsedMeasurement =
  { value: number; error?: undefined } | { value?: undefined; error: string };

const UNIT_SUFFIXES: Record<UnitSymbol, RegExp> = {
  mm: /^(mm|millimet(re|er)s?)\.?$/,
  in: /^(in|inch|inches|["”″])\.?$/,
  kg: /^(kgs?|kilos?|kilograms?)\.?$/,
  lb: /^(lbs?|pounds?)\.?$/,
  '%': /^(%|٪|percent)$/,
};

/** The code point of zero in the Arabic-Indic, Persian and Devanagari digit blocks. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966];

/** "1600", or "1,600" with any one group separator. The first group cannot start with 0. */
const INTEGER_PATTERN = /^(?:\d+|[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*)$/;

/**
 * A grouped value up to this multiple of `max` is taken as meant, and so as too large: "1,200" lb
 * on a roof that takes 1102 must not pass as 1.2 lb.
 */
const MAX_OVERSHOOT_FACTOR = 10;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function normalizeText(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, character => character.normalize('NFKC')) // Full-width forms
    .replace(/[\u0660-\u096f]/g, toAsciiDigit)
    .replace(/[\u061c\u200e\u200f]/g, '') // Text direction marks
    .replace(/[\u066b\u3002]/g, '.') // Arabic decimal separator, ideographic full stop
    .replace(/\u060c/g, ',') // Arabic comma
    .replace(/[\u066c\u2019]/g, "'") // Arabic thousands separator, typographic apostrophe
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function parseInteger(text: string): number | null {
  return INTEGER_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

/** Reads the last comma or dot of `text` as the decimal separator. */
function parseDecimal(text: string): number | null {
  const [, integerText = '', separator, fractionText] = /^(.*)([.,])(\d+)$/.exec(text) ?? [];
  if (separator === undefined || integerText.includes(separator)) {
    return null;
  }
  const integer = integerText === '' ? 0 : parseInteger(integerText);
  return integer === null ? null : Number(`${integer}.${fractionText}`);
}

/** Reads a typed number in any common notation. docs/vehicle-data.md lists the rules. */
export function parseMeasurement(
  text: string,
  { min, max, unit, label = 'The value' }: MeasurementOptions,
): ParsedMeasurement {
  const unitText = unit === undefined ? '' : ` ${unit}`;
  const rangeText = `between ${min} and ${max}${unitText}`;
  const syntaxError = { error: `${label} must be a number ${rangeText}.` };

  const [, digits = '', suffix = ''] = /^([\d., ']*)(.*)$/.exec(normalizeText(text)) ?? [];
  const numberText = digits.trim().replace(/[.,]$/, '');
  const integer = parseInteger(numberText);
  const decimal = parseDecimal(numberText);
  if ((integer === null && decimal === null) || /\d/.test(suffix)) {
    return syntaxError;
  }
  if (suffix !== '' && (unit === undefined || !UNIT_SUFFIXES[unit].test(suffix))) {
    return unit === undefined
      ? syntaxError
      : { error: `${label} must be in ${UNIT_NAMES[unit]}, ${rangeText}.` };
  }

  const isInRange = (value: number | null): value is number =>
    value !== null && value >= min && value <= max;
  if (isInRange(integer) && isInRange(decimal)) {
    const shortDecimal = Number(decimal.toFixed(2));
    return { error: `Is that ${integer} or ${shortDecimal}${unitText}? Type the one you mean.` };
  }
  if (isInRange(integer)) {
    return { value: integer };
  }
  const isOvershoot = integer !== null && integer <= max * MAX_OVERSHOOT_FACTOR;
  if (isInRange(decimal) && !isOvershoot) {
    return { value: decimal };
  }
  return { error: `${label} must be ${rangeText}.` };
}
