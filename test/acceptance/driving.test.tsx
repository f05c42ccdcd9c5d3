import { fireEvent, screen } from '@testing-library/react-native';
import { THEME_COLORS } from '../../src/components/theme';
import { CORNER_DURATION_MS, createCorner, renderAppWithHistory } from '../support/drives';
import { openVehicle, pressControl, readStoredState, startDrive } from '../support/renderApp';

test('6. switching from dry tarmac to wet mud takes 0.42 g from ~49% to a red ~150%', async () => {
  const { simulateMotion } = await startDrive({}, { theme: 'night' });
  await simulateMotion(3000, { lateralG: 0.42 });
  expect(screen.getByTestId('grip-value')).toHaveTextContent('~49%');

  await pressControl(/^Surface/);
  await pressControl('Wet', 'switch');
  await pressControl('Mud', 'radio');

  expect(screen.getByTestId('grip-value')).toHaveTextContent('~150%');
  expect(screen.getByTestId('grip-value')).toHaveStyle({ color: THEME_COLORS.night.danger });
  expect(screen.getByText('Slide comes first on mud.')).toBeVisible();
});

test('7. 200 kg on the roof raises tip at 15° of roll by the effective CG formula', async () => {
  const { simulateMotion } = await startDrive();
  await simulateMotion(2000, { rollDeg: 15 });
  // tan 15° / (1600 / (2 × 800)) = 26.8%
  expect(screen.getByTestId('tip-value')).toHaveTextContent('~27%');
  await pressControl('End');
  await pressControl('Done');

  await openVehicle();
  await pressControl(/^Roof load today/);
  fireEvent.changeText(screen.getByLabelText('Roof load'), '200');
  fireEvent.changeText(screen.getByLabelText('Roof load height'), '2200');
  await pressControl('Save');
  await pressControl('Start drive');
  await simulateMotion(2000, { rollDeg: 15 });

  // h = (2100 × 800 + 200 × 2200) / 2300 = 921.7, and tan 15° / (1600 / (2 × 921.7)) = 30.9%
  expect(screen.getByTestId('tip-value')).toHaveTextContent('~31%');
});

test('9. peaks of 62% and 55% give two moments, and the saved card is in the gallery', async () => {
  const { simulateMotion } = await startDrive();
  await simulateMotion(CORNER_DURATION_MS, createCorner(62));
  await simulateMotion(CORNER_DURATION_MS, createCorner(55));

  await pressControl('End');
  const cards = screen.getAllByTestId('moment-card');
  expect(cards).toHaveLength(2);
  expect(cards[0]).toHaveTextContent(/Grip in use~62%/);
  expect(cards[1]).toHaveTextContent(/Grip in use~55%/);

  await pressControl('Save');
  await pressControl('Done');
  await pressControl('Cards');
  expect(screen.getByRole('button', { name: /grip ~62%/ })).toBeVisible();
});

test('10. a drive that peaks at 30% offers no card', async () => {
  const { simulateMotion } = await startDrive();
  await simulateMotion(CORNER_DURATION_MS, createCorner(30));

  await pressControl('End');

  expect(screen.getByTestId('peak-grip')).toHaveTextContent('~30%');
  expect(screen.queryByTestId('moment-card')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('11. deleting a vehicle removes its drives, cards and images', async () => {
  const { services } = await renderAppWithHistory(2);

  fireEvent(screen.getByText('Trail rig'), 'longPress');
  await pressControl('Delete vehicle');
  expect(screen.getByText(/1 drive and 2 cards/)).toBeVisible();
  await pressControl('Delete');

  expect(await readStoredState(services)).toMatchObject({ vehicles: [], drives: [], cards: [] });
  expect(services.keyValueStore.entries.size).toBe(0);
  expect(services.cardImageStore.files.size).toBe(0);
});
