import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { interpolateKeyframes } from '../../dev/simulator/keyframes';
import { UPRIGHT_MOUNT } from '../../dev/simulator/mount';
import { createFakeServices } from '../fakes/createFakeServices';
import { THEME_COLORS } from '../../src/components/theme';
import { CORNER_DURATION_MS, createCorner } from '../support/drives';
import {
  advanceTime,
  goBackNatively,
  openVehicle,
  pressControl,
  readStoredState,
  renderApp,
  setWindowSize,
  startDrive,
} from '../support/renderApp';

/** Static stability factor 0.7, below the 0.85 of dry tarmac. */
const TALL_VEHICLE = { trackMm: 1400, cgHeightMm: 1000 };

function pickUpPhone(elapsedMs: number) {
  const fraction = Math.min(1, elapsedMs / 400);
  return { phoneRollDeg: 40 * fraction, phonePitchDeg: -35 * fraction, phoneYawDeg: 40 * fraction };
}

afterEach(() => jest.clearAllMocks());

describe('readings', () => {
  test('level ground reads as both limits far off', async () => {
    const { simulateMotion } = await startDrive();
    await simulateMotion(1000);
    expect(screen.getByText('Both limits far off.')).toBeVisible();
  });

  test('angles carry a direction in words and no sign', async () => {
    const { simulateMotion } = await startDrive();
    await simulateMotion(1000, { rollDeg: -16, pitchDeg: -6 });
    expect(screen.getByTestId('roll-tile')).toHaveTextContent('Roll~16°left low');
    expect(screen.getByTestId('pitch-tile')).toHaveTextContent('Pitch~6°nose down');
  });

  test('tip above 80% is amber and named as the nearer limit', async () => {
    const { simulateMotion } = await startDrive(TALL_VEHICLE, { theme: 'night' });
    await simulateMotion(1000, { rollDeg: 31 });
    expect(screen.getByTestId('tip-value')).toHaveStyle({ color: THEME_COLORS.night.warning });
    expect(screen.getByText('Tip is your nearer limit — watch the lean.')).toBeVisible();
  });

  test('a second line warns of tip when grip is nearer', async () => {
    const { simulateMotion } = await startDrive();
    await simulateMotion(1000, { rollDeg: 41 });
    expect(screen.getByText('Tip is close too — a slide can end in a roll.')).toBeVisible();
  });

  test('the dot is right of and below the centre when climbing with the right side low', async () => {
    const { simulateMotion } = await startDrive();
    await simulateMotion(1000, { rollDeg: 20, pitchDeg: 10 });
    // A render copies the natively driven values into the props.
    await pressControl(/^Surface/);
    await pressControl('Mud', 'radio');
    const [{ translateX }, { translateY }] = screen.getByTestId('plot-dot').props.style.transform;
    expect(translateX).toBeGreaterThan(20);
    expect(translateY).toBeGreaterThan(10);
  });

  test('a parked vehicle causes no React commits except the clock’s', async () => {
    const { simulateMotion, onCommit } = await startDrive();
    const parked = { rollDeg: 12, engineG: 0.03 };
    await simulateMotion(4000, parked);
    onCommit.mockClear();
    await simulateMotion(10_000, parked);
    expect(onCommit).toHaveBeenCalledTimes(10);
  });

  test('a moving vehicle causes no more commits than five digit changes and a clock tick a second', async () => {
    const { simulateMotion, onCommit } = await startDrive();
    await simulateMotion(1000);
    onCommit.mockClear();
    await simulateMotion(10_000, elapsedMs => ({ rollDeg: 20 * Math.sin(elapsedMs / 1000) }));
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(60);
  });

  test.each([
    ['landscape', 844, 390],
    ['split screen', 360, 320],
  ])('resizing to %s keeps the drive and its reading', async (_name, width, height) => {
    const { simulateMotion } = await startDrive();
    await simulateMotion(3100, { rollDeg: 15 });
    setWindowSize(width, height);
    expect(screen.getByTestId('tip-value')).toHaveTextContent('~27%');
    expect(screen.getByTestId('drive-clock')).toHaveTextContent('0:03');
  });
});

describe('states', () => {
  test('a short stall holds the reading with the settling marker', async () => {
    const { simulateMotion } = await startDrive();
    await simulateMotion(1000, { rollDeg: 15 });
    await advanceTime(1000);
    expect(screen.getByText('~ settling')).toBeVisible();
    expect(screen.getByTestId('tip-value')).toHaveTextContent('~27%');
  });

  test('a long stall shows dashes and the cause', async () => {
    const { simulateMotion } = await startDrive();
    await simulateMotion(1000, { rollDeg: 15 });
    await advanceTime(3000);
    expect(screen.getByText('The motion sensors have stopped.')).toBeVisible();
    expect(screen.getByTestId('tip-value')).toHaveTextContent('– –');
  });

  test('the background stops the sensors', async () => {
    const { services } = await startDrive();
    await act(async () => services.appLifecycle.setForeground(false));
    expect(services.motionSource.isRunning).toBe(false);
  });

  test('a resumed drive says how long it was paused', async () => {
    const { services, simulateMotion } = await startDrive();
    await simulateMotion(1000);
    await act(async () => services.appLifecycle.setForeground(false));
    await advanceTime(75_000);
    await act(async () => services.appLifecycle.setForeground(true));
    expect(screen.getByText('Was paused for 1:15')).toBeVisible();
  });

  test('a failing store is shown while the readings go on', async () => {
    const { services, simulateMotion } = await startDrive();
    services.keyValueStore.shouldFailWrites = true;
    await simulateMotion(6000, { rollDeg: 15 });
    expect(screen.getByText('Could not save this drive')).toBeVisible();
    expect(screen.getByTestId('tip-value')).toHaveTextContent('~27%');
  });

  test('sound that is off is shown', async () => {
    await startDrive({}, { soundEnabled: false });
    expect(screen.getByText('Sound off')).toBeVisible();
  });
});

describe('without sensors', () => {
  async function startWithoutSensors() {
    const services = createFakeServices();
    services.motionSource.isAvailable = false;
    await renderApp({ services, vehicles: [{}], settings: { disclaimerAccepted: true } });
    await openVehicle();
    await pressControl('Start drive');
    await advanceTime(10);
    return services;
  }

  test('Open Settings opens the system settings', async () => {
    const services = await startWithoutSensors();
    await pressControl('Open Settings');
    expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
  });

  test('going back leaves no drive', async () => {
    const services = await startWithoutSensors();
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Start drive' })).toBeVisible();
    expect((await readStoredState(services)).drives).toEqual([]);
  });

  test('Try again starts the sensors', async () => {
    const services = await startWithoutSensors();
    services.motionSource.isAvailable = true;
    await pressControl('Try again');
    expect(services.motionSource.isRunning).toBe(true);
  });
});

describe('alerts', () => {
  test('red tip sounds its tone', async () => {
    const { services, simulateMotion } = await startDrive(TALL_VEHICLE);
    await simulateMotion(1000, { rollDeg: 35 });
    expect(services.alertPlayer.playTone).toHaveBeenCalledWith('tipDanger');
  });

  test('the screen reader hears the level once, not every sample', async () => {
    const { simulateMotion } = await startDrive(TALL_VEHICLE);
    await simulateMotion(3000, elapsedMs => ({ rollDeg: 30.5 + elapsedMs / 1500 }));
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['Warning. Tip is your nearer limit — watch the lean.'],
    ]);
  });
});

describe('the mount', () => {
  test('picking the phone up to press End leaves no moment', async () => {
    const { simulateMotion } = await startDrive();
    await simulateMotion(3000);
    await simulateMotion(1500, pickUpPhone);
    expect(screen.getByText('Phone moved')).toBeVisible();
    await pressControl('End');
    expect(screen.getByText('A quiet drive')).toBeVisible();
  });

  test('re-levelling a moved phone continues the same drive, level', async () => {
    const { services, simulateMotion } = await startDrive();
    await simulateMotion(3000);
    await simulateMotion(1500, pickUpPhone);
    await pressControl(/^Check mount/);
    await pressControl('Re-level');
    await pressControl('Yes, it’s level');
    await simulateMotion(2300, pickUpPhone(Infinity));
    await pressControl('Done');
    await simulateMotion(1000, pickUpPhone(Infinity));
    expect(screen.getByText('Both limits far off.')).toBeVisible();
    await pressControl('End');
    expect((await readStoredState(services)).drives).toHaveLength(1);
  });

  test.each([
    ['Done', 'clears', false],
    ['Back', 'keeps', true],
  ])('%s in Mount check %s "Phone moved"', async (buttonName, _verb, isMoved) => {
    const { simulateMotion } = await startDrive();
    const droppedMount = (elapsedMs: number) => ({ phonePitchDeg: -Math.min(30, elapsedMs / 5) });
    await simulateMotion(3000);
    await simulateMotion(2000, droppedMount);
    await pressControl(/^Check mount/);
    await pressControl(buttonName);
    await simulateMotion(2000, droppedMount(Infinity));
    expect(screen.queryByText('Phone moved') !== null).toBe(isMoved);
  });

  test('a dial that is 60° off is offered a fix that sets it', async () => {
    const { services, simulateMotion } = await startDrive();
    const mount = { ...UPRIGHT_MOUNT, yawDeg: 60 };
    // prettier-ignore
    const slalom: [number, number][] = [[0, 0], [1.5, 0.25], [4, 0.25], [6.5, -0.25], [9, -0.25], [10, 0]];
    await simulateMotion(80_000, elapsedMs => ({
      mount,
      lateralG: interpolateKeyframes(slalom, (elapsedMs / 1000) % 10),
    }));
    await pressControl(/^Dial is off/);
    await pressControl('Fix dial');
    const { mountYawDeg } = (await readStoredState(services)).vehicles[0];
    expect(Math.abs(mountYawDeg - 60)).toBeLessThanOrEqual(5);
  });
});

describe('leaving', () => {
  test('the screen stays awake until End', async () => {
    const { services, simulateMotion } = await startDrive();
    await simulateMotion(500);
    expect(services.keepAwake.isActive).toBe(true);
    await pressControl('End');
    expect(services.keepAwake.isActive).toBe(false);
  });

  test('the back gesture asks, while the drive goes on', async () => {
    const { services, simulateMotion } = await startDrive();
    await simulateMotion(500);
    await goBackNatively();
    expect(screen.getByText('End this drive?')).toBeVisible();
    expect(services.motionSource.isRunning).toBe(true);
  });

  test('confirming the back gesture opens the summary', async () => {
    const { simulateMotion } = await startDrive();
    await simulateMotion(500);
    await goBackNatively();
    await pressControl('End drive');
    expect(screen.getByRole('heading', { name: 'Drive summary' })).toBeVisible();
  });

  test('the surface chosen mid-drive presets the next drive', async () => {
    const { services } = await startDrive();
    await pressControl(/^Surface/);
    await pressControl('Snow', 'radio');
    expect((await readStoredState(services)).vehicles[0].lastSurface).toBe('snow');
  });

  test('a killed drive is offered at the next launch', async () => {
    const { services, simulateMotion } = await startDrive();
    await simulateMotion(CORNER_DURATION_MS, createCorner(62));
    const relaunchServices = createFakeServices();
    services.keyValueStore.entries.forEach((value, key) =>
      relaunchServices.keyValueStore.entries.set(key, value),
    );
    screen.unmount();

    await renderApp({ services: relaunchServices });
    await pressControl('View summary');

    expect(screen.getByTestId('peak-grip')).toHaveTextContent('~62%');
  });
});
