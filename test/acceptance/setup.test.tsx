import { fireEvent, screen } from '@testing-library/react-native';
import { FLAT_MOUNT, getLevelCalibration } from '../../dev/simulator/mount';
import { dragDial } from '../support/dial';
import { openVehicle, pressControl, readStoredState, renderApp } from '../support/renderApp';

async function openCalibration() {
  const app = await renderApp({
    vehicles: [{ calibration: null }],
    settings: { disclaimerAccepted: true },
  });
  await openVehicle();
  await pressControl('Start drive');
  await pressControl('Yes, it’s level');
  return app;
}

test('1. a fresh install shows the empty state and makes no network request', async () => {
  const networkCalls = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
  Object.assign(globalThis, networkCalls);

  await renderApp();

  expect(screen.getByText('Add your vehicle to begin')).toBeVisible();
  Object.values(networkCalls).forEach(call => expect(call).not.toHaveBeenCalled());
});

test('2. a track width of 500 gets an inline error and saves nothing', async () => {
  const { services } = await renderApp();
  await pressControl('Add vehicle');
  await pressControl(/^Chevrolet Colorado/);

  fireEvent.changeText(screen.getByLabelText('Track width'), '500');
  await pressControl('Save');

  expect(screen.getByText(/between 1000 and 2500 mm/)).toBeVisible();
  expect((await readStoredState(services)).vehicles).toEqual([]);
});

test('3. shaking during calibration retries and stores nothing', async () => {
  const { services, simulateMotion } = await openCalibration();

  await simulateMotion(5000, { shakeG: 0.5 });

  expect(screen.getByText('Hold still, retrying')).toBeVisible();
  expect((await readStoredState(services)).vehicles[0].calibration).toBeNull();
});

test('4. two still seconds open Mount check with a level bubble', async () => {
  const { simulateMotion } = await openCalibration();

  await simulateMotion(2200, { mount: FLAT_MOUNT });
  expect(screen.getByRole('heading', { name: 'Mount check' })).toBeVisible();

  await simulateMotion(500, { mount: FLAT_MOUNT });
  expect(screen.getByTestId('mount-roll')).toHaveTextContent('~0°');
  expect(screen.getByTestId('mount-pitch')).toHaveTextContent('~0°');
});

test('5. with the phone and the dial at 90°, a sideways tilt reads as roll', async () => {
  const mount = { ...FLAT_MOUNT, yawDeg: 90 };
  const { simulateMotion } = await renderApp({
    vehicles: [{ calibration: getLevelCalibration(mount) }],
  });
  await openVehicle();
  await pressControl('Mount check');
  await simulateMotion(1000, { mount });

  await dragDial(90);
  await simulateMotion(3000, { mount, rollDeg: 12 });

  expect(screen.getByTestId('mount-roll')).toHaveTextContent('~12°');
  expect(screen.getByText('right low')).toBeVisible();
  expect(screen.getByTestId('mount-pitch')).toHaveTextContent('~0°');
});

test('8. sand disables the wet toggle', async () => {
  await renderApp({ vehicles: [{}] });
  await openVehicle();
  expect(screen.getByRole('switch', { name: 'Wet' })).toBeEnabled();

  await pressControl('Sand', 'radio');

  expect(screen.getByRole('switch', { name: 'Wet' })).toBeDisabled();
});

test('12. Start drive shows the disclaimer first', async () => {
  const { services } = await renderApp({ vehicles: [{}] });
  await openVehicle();

  await pressControl('Start drive');

  expect(screen.getByText(/advisories, not safety determinations/)).toBeVisible();
  expect(services.motionSource.isRunning).toBe(false);
});
