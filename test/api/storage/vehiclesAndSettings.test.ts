import { createSampleDrive } from '../../../dev/sampleData/history';
import { VEHICLE_DETAILS } from '../../fixtures/vehicle';
import { captureImage, createFilledStore, readStoredState } from './storeHarness';

test('vehicles added in the same millisecond keep their order after a relaunch', async () => {
  const { actions, storage } = await createFilledStore();
  const names = ['B', 'C', 'D', 'E', 'F'];
  await Promise.all(names.map(name => actions.addVehicle({ ...VEHICLE_DETAILS, name })));
  const { vehicles } = await readStoredState(storage);
  expect(vehicles.map(({ name }) => name)).toEqual(['Trail rig', ...names]);
});

test('an invalid vehicle is not stored', async () => {
  const { actions, storage, vehicle } = await createFilledStore();
  await expect(actions.addVehicle({ ...VEHICLE_DETAILS, trackMm: 500 })).rejects.toThrow('1000');
  await expect(actions.updateVehicle(vehicle.id, { roofLoadKg: 80 })).rejects.toThrow(
    'roofLoadHeightMm',
  );
  expect((await readStoredState(storage)).vehicles).toEqual([vehicle]);
});

test('concurrent updates of one vehicle both apply', async () => {
  const { actions, storage, vehicle } = await createFilledStore();
  await Promise.all([
    actions.updateVehicle(vehicle.id, { liftMm: 50 }),
    actions.updateVehicle(vehicle.id, { mountYawDeg: 90 }),
  ]);
  expect((await readStoredState(storage)).vehicles).toMatchObject([
    { liftMm: 50, mountYawDeg: 90 },
  ]);
});

test('editing a vehicle leaves its past drives as they were', async () => {
  const { actions, storage, vehicle, drive } = await createFilledStore();
  await actions.updateVehicle(vehicle.id, { name: 'Renamed', liftMm: 100 });
  expect((await readStoredState(storage)).drives).toEqual([drive]);
});

test('a failed write is retried once', async () => {
  const { actions, keyValueStore, storage } = await createFilledStore();
  jest.spyOn(keyValueStore, 'setMany').mockRejectedValueOnce(new Error('Busy'));
  await actions.updateSettings({ units: 'imperial' });
  expect((await readStoredState(storage)).settings.units).toBe('imperial');
});

test('a write that fails twice rejects and leaves the state unchanged', async () => {
  const { actions, keyValueStore, store, vehicle } = await createFilledStore();
  const setMany = jest.spyOn(keyValueStore, 'setMany').mockRejectedValue(new Error('Disk full'));
  const stateBefore = store.getState();
  await expect(actions.updateVehicle(vehicle.id, { liftMm: 50 })).rejects.toThrow('Disk full');
  expect(setMany).toHaveBeenCalledTimes(2);
  expect(store.getState()).toBe(stateBefore);
});

test("deleting a vehicle removes its drives, cards and images, and no other's", async () => {
  const { actions, store, keyValueStore, cardImageStore, vehicle, card } =
    await createFilledStore();
  const keysBefore = [...keyValueStore.entries.keys()];
  const other = await actions.addVehicle(VEHICLE_DETAILS);
  const drive = createSampleDrive(other);
  await actions.saveDrive(drive);
  await actions.saveCard(drive.id, drive.moments[0].id, captureImage);
  await actions.saveDrive({ ...createSampleDrive(other), status: 'active' });

  await actions.deleteVehicle(other.id);

  expect([...keyValueStore.entries.keys()]).toEqual(keysBefore);
  expect([...cardImageStore.files.keys()]).toEqual([card.imageUri]);
  expect(store.getState()).toMatchObject({
    vehicles: [vehicle],
    drives: [{ vehicleId: vehicle.id }],
    cards: [card],
  });
});

test('late writes cannot bring a deleted vehicle or its drive back', async () => {
  const { actions, keyValueStore, vehicle, drive } = await createFilledStore();
  await Promise.allSettled([
    actions.deleteVehicle(vehicle.id),
    actions.saveDrive(drive),
    actions.updateVehicle(vehicle.id, { liftMm: 50 }),
  ]);
  expect(keyValueStore.entries.size).toBe(0);
});

test("a long history stays within SQLite's limit of 999 parameters", async () => {
  const { actions, storage, keyValueStore, vehicle, drive } = await createFilledStore();
  for (let index = 0; index < 1200; index += 1) {
    await actions.saveDrive({ ...drive, id: `drive-${index}` });
  }
  const getMany = jest.spyOn(keyValueStore, 'getMany');
  const removeMany = jest.spyOn(keyValueStore, 'removeMany');

  const state = await readStoredState(storage);
  await state.deleteVehicle(vehicle.id);

  expect(state.drives).toHaveLength(1201);
  expect(keyValueStore.entries.size).toBe(0);
  const batchSizes = [...getMany.mock.calls, ...removeMany.mock.calls].map(([keys]) => keys.length);
  expect(Math.max(...batchSizes)).toBeLessThanOrEqual(999);
});
