import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  openVehicle,
  pressControl,
  readStoredState,
  renderApp,
  typeText,
} from '../support/renderApp';

const LOADED = { roofLoadKg: 85, roofLoadHeightMm: 2100 };

async function openSheet(changes = {}, units: 'metric' | 'imperial' = 'metric') {
  const { services } = await renderApp({ vehicles: [changes], settings: { units } });
  await openVehicle();
  await pressControl(/Roof load today/);
  return { services, readVehicle: async () => (await readStoredState(services)).vehicles[0] };
}

test('the tip limit follows the typed load', async () => {
  await openSheet(LOADED);
  await typeText('Roof load', '200');
  // h = (2000 × 800 + 200 × 2100) / 2200 = 918 mm, and atan(800 / 918) = 41.1°.
  expect(screen.getByTestId('tip-limit-preview')).toHaveTextContent('~41°');
});

test('Save stores the load, keeps the exact height and closes the sheet', async () => {
  const { readVehicle } = await openSheet(LOADED, 'imperial');
  await typeText('Roof load', '100');
  await pressControl('Save');
  expect(await readVehicle()).toMatchObject({ roofLoadKg: 45.359, roofLoadHeightMm: 2100 });
  expect(screen.queryByText('Today’s roof load')).toBeNull();
});

test('a load needs its height when that is unknown', async () => {
  const { readVehicle } = await openSheet();
  await typeText('Roof load', '60');
  await pressControl('Save');
  expect(screen.getByText(/Roof load height must be .* 1000 and 4500 mm/)).toBeOnTheScreen();
  expect(await readVehicle()).toMatchObject({ roofLoadKg: 0 });
});

test('a height below the roof is stored only after a question', async () => {
  const { readVehicle } = await openSheet(LOADED);
  await typeText('Roof load height', '1100');
  await pressControl('Save');
  expect(await readVehicle()).toMatchObject(LOADED);
  await pressControl('Save anyway');
  expect(await readVehicle()).toMatchObject({ roofLoadHeightMm: 1100 });
});

test('Change it returns to the typed values', async () => {
  await openSheet(LOADED);
  await typeText('Roof load height', '1100');
  await pressControl('Save');
  await pressControl('Change it');
  expect(screen.getByLabelText('Roof load height')).toHaveDisplayValue('1100');
});

test('Roof is empty removes the load and keeps its height for next time', async () => {
  const { readVehicle } = await openSheet(LOADED);
  await pressControl('Roof is empty');
  expect(await readVehicle()).toMatchObject({ roofLoadKg: 0, roofLoadHeightMm: 2100 });
});

test('a failed save is shown and keeps the typed load', async () => {
  const { services } = await openSheet(LOADED);
  services.keyValueStore.shouldFailWrites = true;
  await typeText('Roof load', '120');
  await pressControl('Save');
  await advanceTime(1000);
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Roof load')).toHaveDisplayValue('120');
});

test('reopening starts from the stored load', async () => {
  await openSheet(LOADED);
  await typeText('Roof load', '120');
  await pressControl('Close');
  await pressControl(/Roof load today/);
  expect(screen.getByLabelText('Roof load')).toHaveDisplayValue('85');
});
