import { act, screen } from '@testing-library/react-native';
import { interpolateKeyframes } from '../../dev/simulator/keyframes';
import { getLevelCalibration, UPRIGHT_MOUNT } from '../../dev/simulator/mount';
import { dragDial } from '../support/dial';
import { advanceTime, openVehicle, press, readStoredState, renderApp } from '../support/renderApp';

async function openFromDriveSetup(buttonName: string, vehicle = {}, disclaimerAccepted = true) {
  const app = await renderApp({ vehicles: [vehicle], settings: { disclaimerAccepted } });
  await openVehicle();
  await press(buttonName);
  return { ...app, readVehicle: async () => (await readStoredState(app.services)).vehicles[0] };
}

test('a first drive leads through the disclaimer, calibration and Mount check to Live', async () => {
  const { simulate } = await openFromDriveSetup('Start drive', { calibration: null }, false);
  await press('I understand');
  await press('Yes, it’s level');
  await simulate(2200);
  await press('Done');
  await simulate(1000, { rollDeg: 0 });
  expect(screen.getByText('Both limits far off.')).toBeVisible();
});

describe('Calibration', () => {
  test('Recalibrate starts no sensor before the ground is confirmed level', async () => {
    const { services } = await openFromDriveSetup('Recalibrate');
    expect(screen.getByText('Parked on level ground?')).toBeVisible();
    expect(services.motionSource.isRunning).toBe(false);
  });

  test('a failed capture keeps the previous calibration', async () => {
    const { simulate, readVehicle } = await openFromDriveSetup('Recalibrate');
    await press('Yes, it’s level');
    await simulate(3000, { shakeG: 0.5 });
    await press('Cancel');
    expect((await readVehicle()).calibration).toEqual(
      JSON.parse(JSON.stringify(getLevelCalibration(UPRIGHT_MOUNT))),
    );
  });

  test('three retries bring advice', async () => {
    const { simulate } = await openFromDriveSetup('Recalibrate');
    await press('Yes, it’s level');
    await simulate(7000, { shakeG: 0.5 });
    expect(screen.getByText(/Switch the engine off/)).toBeVisible();
  });

  test('a failed save can be retried', async () => {
    const { services, simulate } = await openFromDriveSetup('Recalibrate');
    await press('Yes, it’s level');
    services.keyValueStore.shouldFailWrites = true;
    await simulate(2300);
    services.keyValueStore.shouldFailWrites = false;
    await press('Try again');
    await simulate(2300);
    expect(screen.getByRole('heading', { name: 'Mount check' })).toBeVisible();
  });

  test('Cancel stops the sensors', async () => {
    const { services } = await openFromDriveSetup('Recalibrate');
    await press('Yes, it’s level');
    await press('Cancel');
    expect(services.motionSource.isRunning).toBe(false);
  });
});

describe('Mount check', () => {
  test('Done does not reach Live before the disclaimer is accepted', async () => {
    await openFromDriveSetup('Mount check', {}, false);
    await press('Done');
    expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
  });

  test('Re-level replaces gravityRef and keeps gyroBias', async () => {
    const gyroBias = { x: 0.001, y: 0, z: 0 };
    const calibration = { ...getLevelCalibration(UPRIGHT_MOUNT), gyroBias };
    const { simulate, readVehicle } = await openFromDriveSetup('Mount check', { calibration });
    await press('Re-level');
    await press('Yes, it’s level');
    await simulate(2300, { mount: { ...UPRIGHT_MOUNT, leanBackDeg: 30 } });
    expect((await readVehicle()).calibration).toMatchObject({
      gyroBias,
      gravityRef: { z: expect.closeTo(0.5) },
    });
  });

  test('a dragged dial is stored without Done', async () => {
    const { readVehicle } = await openFromDriveSetup('Mount check');
    await dragDial(-37);
    expect((await readVehicle()).mountYawDeg).toBe(-37);
  });

  test('the buttons reach a degree inside the snap range', async () => {
    const { readVehicle } = await openFromDriveSetup('Mount check');
    await press('Turn 1 degree right');
    expect((await readVehicle()).mountYawDeg).toBe(1);
  });

  test('a screen reader can adjust the dial', async () => {
    await openFromDriveSetup('Mount check');
    const { onAccessibilityAction } = screen.getByRole('slider').props;
    await act(async () => onAccessibilityAction({ nativeEvent: { actionName: 'decrement' } }));
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: -5 });
  });

  test('stalled sensors show dashes instead of the last angles', async () => {
    const { simulate } = await openFromDriveSetup('Mount check');
    await simulate(1000);
    await advanceTime(2100);
    expect(screen.getByTestId('mount-roll')).toHaveTextContent('– –');
  });

  test('Find forward sets the dial from a straight start', async () => {
    const mount = { ...UPRIGHT_MOUNT, yawDeg: 45 };
    const { simulate, readVehicle } = await openFromDriveSetup('Mount check');
    await press('Find forward');
    await simulate(2500, { mount });
    await simulate(5000, { mount, longitudinalG: 0.2 });
    expect(Math.abs((await readVehicle()).mountYawDeg - 45)).toBeLessThanOrEqual(2);
  });

  test('the bubble is level again after the start and stop of Find forward', async () => {
    const mount = { ...UPRIGHT_MOUNT, yawDeg: 45 };
    // prettier-ignore
    const startAndStop: [number, number][] = [[0, 0], [0.6, 0.2], [4, 0.2], [5, -0.2], [8.4, -0.2], [9, 0]];
    const { simulate } = await openFromDriveSetup('Mount check');
    await press('Find forward');
    await simulate(2500, { mount });
    await simulate(14_000, elapsedMs => ({
      mount,
      longitudinalG: interpolateKeyframes(startAndStop, elapsedMs / 1000),
    }));
    await press('OK');
    expect(screen.getByTestId('mount-pitch')).toHaveTextContent('~0°');
  });

  test('Find forward refuses a turn and says why', async () => {
    const { simulate } = await openFromDriveSetup('Mount check');
    await press('Find forward');
    await simulate(2500);
    await simulate(5000, { longitudinalG: 0.15, lateralG: 0.2 });
    expect(screen.getByText(/The vehicle turned/)).toBeVisible();
  });
});
