import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { UPRIGHT_MOUNT, getLevelCalibration } from '../../dev/simulator/mount';
import { VehicleSimulator, type VehicleInput } from '../../dev/simulator/VehicleSimulator';
import { createAppStore, type AppState } from '../../src/api/storage/createAppStore';
import type { Vehicle } from '../../src/api/vehicles/vehicleSchema';
import { App } from '../../src/App';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { VEHICLE_DETAILS } from '../fixtures/vehicle';

const SAMPLE_INTERVAL_MS = 20;
const SAMPLES_PER_RENDER = 5;
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

beforeEach(() => {
  jest.useFakeTimers();
  setWindowSize(390, 844);
});
afterEach(() => jest.useRealTimers());

export function setWindowSize(width: number, height: number) {
  const size = { width, height, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** What a new launch would read from the device. */
export async function readStoredState(services: FakeServices): Promise<AppState> {
  const store = createAppStore(services);
  await store.getState().load();
  return store.getState();
}

/** Runs timers and promises, and reports a layout to each view that asks for one. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  const layout = { x: 0, y: 0, width: 350, height: 350 };
  const measuredViews = screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  );
  await act(async () =>
    measuredViews.forEach(view => view.props.onLayout({ nativeEvent: { layout }, persist() {} })),
  );
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export interface AppOptions {
  /** Each is `VEHICLE_DETAILS`, calibrated upright, with these changes. */
  vehicles?: Partial<Vehicle>[];
  settings?: Partial<AppState['settings']>;
  /** Stores more before the launch. */
  prepare?: (app: AppState, vehicles: Vehicle[]) => Promise<unknown>;
  services?: FakeServices;
}

/** Launches the real app on fake services. */
export async function renderApp({
  vehicles = [],
  settings,
  prepare,
  services = createFakeServices(),
}: AppOptions = {}) {
  const store = createAppStore(services);
  await store.getState().load();
  for (const changes of vehicles) {
    const { id } = await store.getState().addVehicle(VEHICLE_DETAILS);
    await store
      .getState()
      .updateVehicle(id, { calibration: getLevelCalibration(UPRIGHT_MOUNT), ...changes });
  }
  if (settings) {
    await store.getState().updateSettings(settings);
  }
  await prepare?.(store.getState(), store.getState().vehicles);

  const onCommit = jest.fn();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Profiler id="app" onRender={onCommit}>
        <App services={services} />
      </Profiler>
    </SafeAreaInsetsContext>,
  );
  await advanceTime();

  const simulator = new VehicleSimulator();

  /** Feeds the sensors for `durationMs`. A function `input` receives the time since the call. */
  async function simulateMotion(
    durationMs: number,
    input: Partial<VehicleInput> | ((elapsedMs: number) => Partial<VehicleInput>) = {},
  ) {
    let elapsedMs = 0;
    while (elapsedMs < durationMs) {
      await act(async () => {
        for (let index = 0; index < SAMPLES_PER_RENDER; index += 1) {
          jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);
          services.motionSource.emit(
            simulator.step(
              SAMPLE_INTERVAL_MS,
              typeof input === 'function' ? input(elapsedMs) : input,
            ),
          );
          elapsedMs += SAMPLE_INTERVAL_MS;
        }
      });
    }
    await advanceTime();
  }

  return { services, simulateMotion, onCommit };
}

/** Launches with one calibrated vehicle and opens Live. */
export async function startDrive(
  vehicle: Partial<Vehicle> = {},
  settings: AppOptions['settings'] = {},
) {
  const app = await renderApp({
    vehicles: [vehicle],
    settings: { disclaimerAccepted: true, ...settings },
  });
  await openVehicle();
  await pressControl('Start drive');
  return app;
}

export async function openVehicle(name: string = VEHICLE_DETAILS.name) {
  fireEvent.press(screen.getByText(name));
  await advanceTime();
}

/** A swipe back on iOS, which react-native-screens cancels and reports, or Android's back button. */
export async function goBackNatively() {
  await act(async () => {
    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress', {});
    } else {
      const screens = screen.UNSAFE_root.findAll(node => node.props.onNativeDismissCancelled);
      screens.at(-1).props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
    }
  });
}
