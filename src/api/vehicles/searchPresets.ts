import { BODY_TYPE_LABELS } from './labels';
import { VEHICLE_PRESETS, type VehiclePreset } from './presets';

/** Other names for the presets whose name matches the pattern. */
const ALIASES: [namePattern: RegExp, aliases: string][] = [
  [/Chevrolet/, 'Chevy'],
  [/Mercedes/, 'Mercedes-Benz'],
  [/G 550/, 'G-Class G-Wagen G-Wagon'],
  [/Ram 1500/, 'Dodge'],
  [/F-250/, 'Super Duty'],
  [/JK 4-door/, 'JKU Unlimited'],
  [/JL 4-door/, 'JLU Unlimited'],
  [/Gladiator/, 'JT'],
  [/Cherokee 1997/, 'XJ'],
  [/Land Cruiser 1991/, 'LC80 FJ80 80 Series'],
  [/Land Cruiser 79/, 'LC79 70 Series'],
  [/Pajero/, 'Shogun Montero'],
  [/Patrol/, 'GU'],
];

const YEAR_PATTERN = /^(19|20)\d\d$/;

/** Lower-case words without accents, split at punctuation and between letters and digits. */
function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .match(/\d+|[^\d\s.,/()'’–-]+/g) ?? []
  );
}

/** The preset's words joined from each word on, so that "landcruiser" is a prefix of one key. */
function createSearchKeys({ name, bodyType }: VehiclePreset): string[] {
  const aliases = ALIASES.filter(([pattern]) => pattern.test(name)).map(([, alias]) => alias);
  return [name, BODY_TYPE_LABELS[bodyType], ...aliases]
    .map(splitWords)
    .flatMap(words => words.map((_, index) => words.slice(index).join('')));
}

const SEARCH_INDEX = VEHICLE_PRESETS.map(preset => ({ preset, keys: createSearchKeys(preset) }));

function filterPresets(terms: string[]): VehiclePreset[] {
  return SEARCH_INDEX.filter(({ keys }) =>
    terms.every(term => keys.some(key => key.startsWith(term))),
  ).map(({ preset }) => preset);
}

/**
 * Returns the presets that match every term of `query`, in any order. A model year that no match
 * has is ignored, so "tacoma 2019" finds the other Tacomas.
 */
export function searchPresets(query: string): VehiclePreset[] {
  const terms = query
    .split(/\s+/)
    .map(term => splitWords(term).join(''))
    .filter(term => term !== '');
  const matches = filterPresets(terms);
  const termsWithoutYear = terms.filter(term => !YEAR_PATTERN.test(term));
  return matches.length > 0 || termsWithoutYear.length === 0
    ? matches
    : filterPresets(termsWithoutYear);
}
