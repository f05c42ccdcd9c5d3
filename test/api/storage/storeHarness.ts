import { createSampleDrive } from '../../../dev/sampleData/history';
import { createAppStore } from '../../../src/api/storage/createAppStore';
import type { StorageServices } from '../../../src/api/storage/StoreContext';
import { MemoryCardImageStore } from '../../fakes/MemoryCardImageStore';
import { MemoryKeyValueStore } from '../../fakes/MemoryKeyValueStore';
import { VEHICLE_DETAILS } from '../../fixtures/vehicle';

export async function captureImage() {
  return 'file:///cache/capture.png';
}

export function createStorage(entries: Record<string, string> = {}) {
  return {
    keyValueStore: new MemoryKeyValueStore(entries),
    cardImageStore: new MemoryCardImageStore(),
  };
}

export async function launchStore(storage: StorageServices) {
  const store = createAppStore(storage);
  await store.getState().load();
  return store;
}

/** The state that a new launch would find. */
export async function readStoredState(storage: StorageServices) {
  return (await launchStore(storage)).getState();
}

/** A launched store with one vehicle, one ended drive and the card of its first moment. */
export async function createFilledStore() {
  const storage = createStorage();
  const store = await launchStore(storage);
  const actions = store.getState();
  const vehicle = await actions.addVehicle(VEHICLE_DETAILS);
  const drive = createSampleDrive(vehicle, { startedAt: 1000 });
  await actions.saveDrive(drive);
  const card = await actions.saveCard(drive.id, drive.moments[0].id, captureImage);
  return { ...storage, storage, store, actions, vehicle, drive, card };
}
