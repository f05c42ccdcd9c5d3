import { getNameError, normalizeName } from '../../../src/api/vehicles/vehicleName';

const CHARACTERS = ['a', 'Ж', '車', 'e\u0301', 'कि', '🛻', '👍🏽', '🇦🇺', '👨‍👩‍👧‍👦', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'];

test.each(CHARACTERS)('accepts 40 of %s', character => {
  expect(getNameError(character.repeat(40))).toBeNull();
});

test.each(CHARACTERS)('rejects 41 of %s', character => {
  expect(getNameError(character.repeat(41))).toBe(
    'The name must be 40 characters or fewer. It has 41.',
  );
});

test.each(['', '\u200b', '\u200e \u2060'])('rejects the invisible name %j', name => {
  expect(getNameError(name)).toBe('Give the vehicle a name of 1 to 40 characters.');
});

test('normalization trims and collapses whitespace', () => {
  expect(normalizeName('  Weekend \n rig ')).toBe('Weekend rig');
});
