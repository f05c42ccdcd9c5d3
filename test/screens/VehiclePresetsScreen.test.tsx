import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, readStoredState, renderApp } from '../support/renderApp';

async function openPresets() {
  const app = await renderApp();
  await pressControl('Add vehicle');
  return app;
}

async function enterQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search vehicles'), query);
  await advanceTime();
}

test('the list mounts only its first rows', async () => {
  await openPresets();
  expect(screen.getByText('Chevrolet Colorado 2022')).toBeOnTheScreen();
  expect(screen.queryByText('Toyota Tundra 2022')).toBeNull();
});

test('a search leaves only the matching presets', async () => {
  await openPresets();
  await enterQuery('4 runner');
  expect(screen.getByText('Toyota 4Runner 2022')).toBeOnTheScreen();
  expect(screen.queryByText('Chevrolet Colorado 2022')).toBeNull();
});

test('a row shows the tip limit and the source of the CG height', async () => {
  await openPresets();
  await enterQuery('samurai');
  // atan(1306 / (2 × 600)) = 47.4°
  expect(screen.getByText('~47°')).toBeOnTheScreen();
  expect(screen.getByText('CG measured by NHTSA')).toBeOnTheScreen();
});

test('a search without a match leads on to a blank editor', async () => {
  await openPresets();
  await enterQuery('unimog');
  expect(screen.getByText('No match')).toBeOnTheScreen();
  await pressControl(/Enter my own/);
  expect(screen.getByLabelText('Track width')).toHaveDisplayValue('');
});

test('clearing the search restores the list', async () => {
  await openPresets();
  await enterQuery('unimog');
  await pressControl('Clear search');
  expect(screen.getByText('Chevrolet Colorado 2022')).toBeOnTheScreen();
});

test('a preset is saved without typing a value', async () => {
  const { services } = await openPresets();
  await pressControl('Ford Bronco 2-door');
  await pressControl('Save');
  expect((await readStoredState(services)).vehicles).toMatchObject([
    { name: 'Ford Bronco 2-door', trackMm: 1700, cgHeightMm: 766, cgHeightSource: 'derived' },
  ]);
  expect(screen.getByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
});

test('two taps on Save add one vehicle', async () => {
  const { services } = await openPresets();
  await pressControl('Ford Bronco 2-door');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressControl('Save');
  expect((await readStoredState(services)).vehicles).toHaveLength(1);
});
