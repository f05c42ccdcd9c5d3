import { VEHICLE_PRESETS } from '../../../src/api/vehicles/presets';
import { searchPresets } from '../../../src/api/vehicles/searchPresets';

function searchNames(query) {
  return searchPresets(query).map(preset => preset.name);
}

test.each([
  ['4 runner', ['Toyota 4Runner 1998', 'Toyota 4Runner 2022']],
  ['f150', ['Ford F-150 Raptor 2022', 'Ford F-150 SuperCrew 2022']],
  ['F 150', ['Ford F-150 Raptor 2022', 'Ford F-150 SuperCrew 2022']],
  ['LANDCRUISER', ['Toyota Land Cruiser 1991', 'Toyota Land Cruiser 79 Double Cab']],
  ['toyota tacoma 2012', ['Toyota Tacoma 2012']],
  ['tacoma toyota', ['Toyota Tacoma 2012', 'Toyota Tacoma 2022']],
  ['chevy tahoe', ['Chevrolet Tahoe 2022']],
  ['g wagon', ['Mercedes G 550 2022']],
  ['ram', ['Ram 1500 Crew Cab 2022']],
  ['  rav 4 ', ['Toyota RAV4 2022']],
  ['pajéro', ['Mitsubishi Pajero 5-door 2010']],
  ['ford van', ['Ford Transit high roof (passenger)']],
])('%j finds %j', (query, expectedNames) => {
  expect(searchNames(query)).toEqual(expectedNames);
});

test('an unlisted model year finds the listed years of the model', () => {
  expect(searchNames('2019 tacoma')).toEqual(['Toyota Tacoma 2012', 'Toyota Tacoma 2022']);
});

test.each(['', '  '])('the blank query %j returns every preset', query => {
  expect(searchPresets(query)).toEqual(VEHICLE_PRESETS);
});

test.each(['unimog', 'Нива', '1950', '.*'])('%j finds nothing', query => {
  expect(searchPresets(query)).toEqual([]);
});

test('every preset is found by its own name', () => {
  expect(VEHICLE_PRESETS.filter(preset => !searchPresets(preset.name).includes(preset))).toEqual(
    [],
  );
});
