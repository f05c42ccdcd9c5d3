import { createStore } from 'zustand/vanilla';
import type { Services } from '../src/api/services';
import { createAppStore, type AppState } from '../src/api/storage/createAppStore';
import { MAX_NAME_LENGTH } from '../src/api/vehicles/vehicleName';
import { INITIAL_DEVICE_STATE, type DeviceStore } from './deviceState';
import { createRecordingVehicle } from './recordings/createRecordingVehicle';
import { parseRecording } from './recordings/parseRecording';
import { addSampleVehicles } from './sampleData/addSampleVehicles';
import { getLevelCalibration } from './simulator/mount';
import { createStandInServices } from './standIns/createStandInServices';

declare global {
  interface Window {
    /** Set by phone.html, for the simulator controls and the browser tests. */
    simulatedDevice?: SimulatedDevice;
  }
}

/** Renders the app with `services`, or closes it for null. */
type AppRenderer = (services: Services | null) => void;

/** The phone that the preview's app runs on. */
export class SimulatedDevice {
  private constructor(
    readonly store: DeviceStore,
    readonly services: Services,
    readonly renderApp: AppRenderer,
  ) {}

  static async create(renderApp: AppRenderer): Promise<SimulatedDevice> {
    const store = createStore(() => INITIAL_DEVICE_STATE);
    const services = await createStandInServices(store);
    renderApp(services);
    return new SimulatedDevice(store, services, renderApp);
  }

  /** Closes the app, lets `change` edit what it has stored, and launches it again. */
  async relaunchWith(change: (app: AppState) => Promise<void>): Promise<void> {
    this.renderApp(null);
    try {
      const appStore = createAppStore(this.services);
      await appStore.getState().load();
      await change(appStore.getState());
    } finally {
      this.renderApp({ ...this.services });
    }
  }

  loadSampleVehicles(): Promise<void> {
    return this.relaunchWith(async app => {
      if (!app.vehicles.some(vehicle => vehicle.name === 'Weekend rig')) {
        await addSampleVehicles(app, getLevelCalibration(this.store.getState().mount));
      }
    });
  }

  /** Adds a vehicle named after the recording, which plays whenever the sensors start. */
  async loadRecording(name: string, csvText: string, setupText?: string): Promise<void> {
    const samples = parseRecording(csvText);
    const { details, mount } = createRecordingVehicle(samples, setupText);
    this.store.setState({ program: 'recording', recording: { name, samples } });
    await this.relaunchWith(async app => {
      const vehicle = await app.addVehicle({ ...details, name: name.slice(0, MAX_NAME_LENGTH) });
      await app.updateVehicle(vehicle.id, mount);
    });
  }

  eraseData(): Promise<void> {
    const { keyValueStore } = this.services;
    return this.relaunchWith(async () =>
      keyValueStore.removeMany(await keyValueStore.getAllKeys()),
    );
  }
}
