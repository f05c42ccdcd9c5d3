import { act, screen } from '@testing-library/react-native';
import { interpolateKeyframes } from '../../dev/simulator/keyframes';
import { getLevelCalibration, UPRIGHT_MOUNT } from '../../dev/simulator/mount';
import { dragDial } from '../support/dial';
import {
  advanceTime,
  openVehicle,
  pressControl,
  readStoredState,
  renderApp,
} from '../support/renderApp';

async function openFromDriveSetup(buttonName: string, vehicle = {}, disclaimerAccepted = true) {
  const app = await renderApp({ vehicles: [vehicle], settings: { disclaimerAccepted } });
  await openVehicle();
  await pressControl(buttonName);
  return { ...app, readVehicle: async () => (await readStoredState(app.services)).vehicles[0] };
}

test('a first drive leads through the disclaimer, calibration and Mount check to Live', async () => {
  const { simulateMotion } = await openFromDriveSetup('Start drive', { calibration: null }, false);
  await pressControl('I understand');
  await pressControl('Yes, it’s level');
  await simulateMotion(2200);
  await pressControl('Done');
  await simulateMotion(1000, { rollDeg: 0 });
  expect(screen.getByText('Both limits far off.')).toBeVisible();
});

describe('Calibration', () => {
  test('Recalibrate starts no sensor before the ground is confirmed level', async () => {
    const { services } = await openFromDriveSetup('Recalibrate');
    expect(screen.getByText('Parked on level ground?')).toBeVisible();
    expect(services.motionSource.isRunning).toBe(false);
  });

  test('a failed capture keeps the previous calibration', async () => {
    const { simulateMotion, readVehicle } = await openFromDriveSetup('Recalibrate');
    await pressControl('Yes, it’s level');
    await simulateMotion(3000, { shakeG: 0.5 });
    await pressControl('Cancel');
    expect((await readVehicle()).calibration).toEqual(
      JSON.parse(JSON.stringify(getLevelCalibration(UPRIGHT_MOUNT))),
    );
  });

  test('three retries bring advice', async () => {
    const { simulateMotion } = await openFromDriveSetup('Recalibrate');
    await pressControl('Yes, it’s level');
    await simulateMotion(7000, { shakeG: 0.5 });
    expect(screen.getByText(/Switch the engine off/)).toBeVisible();
  });

  test('a failed save can be retried', async () => {
    const { services, simulateMotion } = await openFromDriveSetup('Recalibrate');
    await pressControl('Yes, it’s level');
    services.keyValueStore.shouldFailWrites = true;
    await simulateMotion(2300);
    services.keyValueStore.shouldFailWrites = false;
    await pressControl('Try again');
    await simulateMotion(2300);
    expect(screen.getByRole('heading', { name: 'Mount check' })).toBeVisible();
  });

  test('Cancel stops the sensors', async () => {
    const { services } = await openFromDriveSetup('Recalibrate');
    await pressControl('Yes, it’s level');
    await pressControl('Cancel');
    expect(services.motionSource.isRunning).toBe(false);
  });
});

describe('Mount check', () => {
  test('Done does not reach Live before the disclaimer is accepted', async () => {
    await openFromDriveSetup('Mount check', {}, false);
    await pressControl('Done');
    expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
  });

  test('Re-level replaces gravityRef and keeps gyroBias', async () => {
    const gyroBias = { x: 0.001, y: 0, z: 0 };
    const calibration = { ...getLevelCalibration(UPRIGHT_MOUNT), gyroBias };
    const { simulateMotion, readVehicle } = await openFromDriveSetup('Mount check', {
      calibration,
    });
    await pressControl('Re-level');
    await pressControl('Yes, it’s level');
    await simulateMotion(2300, { mount: { ...UPRIGHT_MOUNT, leanBackDeg: 30 } });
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
    await pressControl('Turn 1 degree right');
    expect((await readVehicle()).mountYawDeg).toBe(1);
  });

  test('a screen reader can adjust the dial', async () => {
    await openFromDriveSetup('Mount check');
    const { onAccessibilityAction } = screen.getByRole('slider').props;
    await act(async () => onAccessibilityAction({ nativeEvent: { actionName: 'decrement' } }));
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: -5 });
  });

  test('stalled sensors show dashes instead of the last angles', async () => {
    const { simulateMotion } = await openFromDriveSetup('Mount check');
    await simulateMotion(1000);
    await advanceTime(2100);
    expect(screen.getByTestId('mount-roll')).toHaveTextContent('– –');
  });

  test('Find forward sets the dial from a straight start', async () => {
    const mount = { ...UPRIGHT_MOUNT, yawDeg: 45 };
    const { simulateMotion, readVehicle } = await openFromDriveSetup('Mount check');
    await pressControl('Find forward');
    await simulateMotion(2500, { mount });
    await simulateMotion(5000, { mount, longitudinalG: 0.2 });
    expect(Math.abs((await readVehicle()).mountYawDeg - 45)).toBeLessThanOrEqual(2);
  });

  test('the bubble is level again after the start and stop of Find forward', async () => {
    const mount = { ...UPRIGHT_MOUNT, yawDeg: 45 };
    // prettier-ignore
    const startAndStop: [number, number][] = [[0, 0], [0.6, 0.2], [4, 0.2], [5, -0.2], [8.4, -0.2], [9, 0]];
    const { simulateMotion } = await openFromDriveSetup('Mount check');
    await pressControl('Find forward');
    await simulateMotion(2500, { mount });
    await simulateMotion(14_000, elapsedMs => ({
      mount,
      longitudinalG: interpolateKeyframes(startAndStop, elapsedMs / 1000),
    }));
    await pressControl('OK');
    expect(screen.getByTestId('mount-pitch')).toHaveTextContent('~0°');
  });

  test('Find forward refuses a turn and says why', async () => {
    const { simulateMotion } = await openFromDriveSetup('Mount check');
    await pressControl('Find forward');
    await simulateMotion(2500);
    await simulateMotion(5000, { longitudinalG: 0.15, lateralG: 0.2 });
    expect(screen.getByText(/The vehicle turned/)).toBeVisible();
  });
});
