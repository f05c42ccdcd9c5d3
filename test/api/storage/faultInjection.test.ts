import type { StorageServices } from '../../../src/api/storage/StoreContext';
import { CALIBRATED_VEHICLE, VEHICLE_DETAILS } from '../../fixtures/vehicle';
import { DriveHarness } from '../drives/driveHarness';
import { captureImage, createStorage, launchStore, readStoredState } from './storeHarness';

/** Add, calibrate, two periodic saves, End, image, card, delete records, delete image. */
const WRITE_COUNT = 9;
const WRITE_INDEXES = Array.from({ length: WRITE_COUNT }, (_, index) => index);
const DRIVE_WRITE_INDEXES = [2, 3, 4, 5, 6];
const DRIVE_MS = 12_000;

/** Decides what becomes of the write with the given index. */
type Fault = (writeIndex: number, write: () => Promise<void>) => Promise<void>;

/** What the driver has been told so far. */
interface Progress {
  writeCount: number;
  isVehicleAdded: boolean;
  drivenMs: number;
  isCardSaved: boolean;
  isDeleted: boolean;
}

function injectFault(storage: StorageServices, fault: Fault, progress: Progress): StorageServices {
  const { keyValueStore, cardImageStore } = storage;
  const intercept = (write: () => Promise<void>) => fault(progress.writeCount++, write);
  return {
    keyValueStore: {
      getAllKeys: () => keyValueStore.getAllKeys(),
      getMany: keys => keyValueStore.getMany(keys),
      setMany: entries => intercept(() => keyValueStore.setMany(entries)),
      removeMany: keys => intercept(() => keyValueStore.removeMany(keys)),
    },
    cardImageStore: {
      getUri: fileName => cardImageStore.getUri(fileName),
      listFileNames: () => cardImageStore.listFileNames(),
      save: (uri, fileName) => intercept(() => cardImageStore.save(uri, fileName)),
      remove: fileName => intercept(() => cardImageStore.remove(fileName)),
    },
  };
}

function createProgress(): Progress {
  return {
    writeCount: 0,
    isVehicleAdded: false,
    drivenMs: 0,
    isCardSaved: false,
    isDeleted: false,
  };
}

async function runScenario(storage: StorageServices, fault: Fault, progress: Progress) {
  const store = await launchStore(injectFault(storage, fault, progress));
  const { addVehicle, updateVehicle, saveDrive, saveCard, deleteVehicle } = store.getState();
  const { id } = await addVehicle(VEHICLE_DETAILS);
  progress.isVehicleAdded = true;
  await updateVehicle(id, { calibration: CALIBRATED_VEHICLE.calibration });

  const harness = new DriveHarness({ vehicle: store.getState().vehicles[0], saveDrive });
  harness.session.subscribeToReadings(({ t }) => (progress.drivenMs = t));
  await harness.drive(DRIVE_MS, { rollDeg: 28 });
  const drive = await harness.session.end();

  await saveCard(drive.id, drive.moments[0].id, captureImage);
  progress.isCardSaved = true;
  await deleteVehicle(id);
  progress.isDeleted = true;
}

/** Relaunches, and checks the stored data against itself and against what the driver was told. */
async function expectConsistentData(storage: StorageServices, progress: Progress) {
  const { loadStatus, unreadableRecords, vehicles, drives, cards } = await readStoredState(storage);
  expect({ loadStatus, unreadableRecords }).toEqual({ loadStatus: 'ready', unreadableRecords: [] });
  for (const drive of drives) {
    expect(vehicles.map(({ id }) => id)).toContain(drive.vehicleId);
  }
  for (const card of cards) {
    expect(drives.flatMap(drive => drive.moments.map(({ id }) => id))).toContain(card.momentId);
  }
  expect(await storage.cardImageStore.listFileNames()).toEqual(cards.map(card => card.imageUri));

  // A deletion that was under way has either happened completely or not at all.
  if (progress.isDeleted || (progress.isCardSaved && vehicles.length === 0)) {
    expect(await storage.keyValueStore.getAllKeys()).toEqual([]);
    return;
  }
  expect(vehicles.length).toBeGreaterThanOrEqual(Number(progress.isVehicleAdded));
  expect(cards.length).toBeGreaterThanOrEqual(Number(progress.isCardSaved));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the faults below cover every write of the scenario', async () => {
  const progress = createProgress();
  await runScenario(createStorage(), (_, write) => write(), progress);
  expect(progress).toMatchObject({ writeCount: WRITE_COUNT, isDeleted: true });
});

describe.each(['before', 'after'])('killed just %s', timing => {
  /** Nothing reaches storage after the kill. Returns the progress at that time. */
  async function runUntilKill(storage: StorageServices, killIndex: number) {
    const progress = createProgress();
    let progressAtKill = progress;
    const killed = new Error('Killed');
    const kill: Fault = async (writeIndex, write) => {
      if (writeIndex < killIndex) {
        return write();
      }
      if (writeIndex === killIndex) {
        progressAtKill = { ...progress };
        await (timing === 'after' ? write() : undefined);
      }
      throw killed;
    };
    await runScenario(storage, kill, progress).catch(error => expect(error).toBe(killed));
    return progressAtKill;
  }

  test.each(WRITE_INDEXES)('write %d, data is consistent', async index => {
    const storage = createStorage();
    await expectConsistentData(storage, await runUntilKill(storage, index));
  });

  test.each(DRIVE_WRITE_INDEXES)('write %d, at most 5 s of the drive is lost', async index => {
    const storage = createStorage();
    const { drivenMs } = await runUntilKill(storage, index);
    const { drives } = await readStoredState(storage);
    expect(drivenMs).toBeGreaterThan(0);
    expect(drivenMs - (drives[0]?.durationMs ?? 0)).toBeLessThanOrEqual(5000);
  });
});

test.each(WRITE_INDEXES)('one failure of write %d goes unnoticed', async index => {
  const storage = createStorage();
  const progress = createProgress();
  const failOnce: Fault = (writeIndex, write) =>
    writeIndex === index ? Promise.reject(new Error('Busy')) : write();
  await runScenario(storage, failOnce, progress);
  expect(progress).toMatchObject({ writeCount: WRITE_COUNT + 1, isDeleted: true });
  await expectConsistentData(storage, progress);
});

describe.each([
  ['and its retry fail', 2],
  ['and all later ones fail', Infinity],
])('when a write %s', (_, failureCount) => {
  test.each(WRITE_INDEXES)('from write %d, data is consistent', async index => {
    const storage = createStorage();
    const progress = createProgress();
    const failure = new Error('Disk full');
    const fail: Fault = (writeIndex, write) =>
      writeIndex >= index && writeIndex < index + failureCount ? Promise.reject(failure) : write();
    const outcome = await runScenario(storage, fail, progress).catch(error => error);
    expect(outcome).toBe(progress.isDeleted ? undefined : failure);
    await expectConsistentData(storage, progress);
  });
});
