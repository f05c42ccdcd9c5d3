import { createSampleDrive } from '../../../dev/sampleData/history';
import { createFilledStore, launchStore, readStoredState } from './storeHarness';

async function createStoreWithActiveDrive() {
  const filled = await createFilledStore();
  const activeDrive = { ...createSampleDrive(filled.vehicle), status: 'active' } as const;
  await filled.actions.saveDrive(activeDrive);
  return { ...filled, activeDrive, endedDrive: { ...activeDrive, status: 'ended' } as const };
}

test('drives are listed newest first', async () => {
  const { actions, store, storage, vehicle } = await createFilledStore();
  await actions.saveDrive(createSampleDrive(vehicle, { startedAt: 3000 }));
  await actions.saveDrive(createSampleDrive(vehicle, { startedAt: 2000 }));
  for (const { drives } of [store.getState(), await readStoredState(storage)]) {
    expect(drives.map(drive => drive.startedAt)).toEqual([3000, 2000, 1000]);
  }
});

test('saving an active drive writes one key and notifies no subscriber', async () => {
  const { actions, store, keyValueStore, activeDrive } = await createStoreWithActiveDrive();
  const listener = jest.fn();
  store.subscribe(listener);
  const setMany = jest.spyOn(keyValueStore, 'setMany');
  await actions.saveDrive(activeDrive);
  expect(setMany.mock.calls).toEqual([[{ [`v1/drive/${activeDrive.id}`]: expect.any(String) }]]);
  expect(listener).not.toHaveBeenCalled();
});

test('an invalid drive does not replace the last good save', async () => {
  const { actions, storage, activeDrive, endedDrive } = await createStoreWithActiveDrive();
  await expect(actions.saveDrive({ ...activeDrive, peakTipPct: NaN })).rejects.toThrow('NaN');
  expect((await readStoredState(storage)).drives[0]).toEqual(endedDrive);
});

test('a killed drive is ended, and offered at every launch until dismissed', async () => {
  const { storage, endedDrive, drive } = await createStoreWithActiveDrive();
  await launchStore(storage);
  const state = await readStoredState(storage);
  expect(state).toMatchObject({ interruptedDriveId: endedDrive.id, drives: [endedDrive, drive] });

  await state.dismissInterruptedDrive();

  expect(await readStoredState(storage)).toMatchObject({
    interruptedDriveId: null,
    drives: [endedDrive, drive],
  });
});

test('dismissing a killed drive leaves a running one active', async () => {
  const { storage, vehicle } = await createStoreWithActiveDrive();
  const state = await readStoredState(storage);
  const runningDrive = { ...createSampleDrive(vehicle), status: 'active' } as const;
  await state.saveDrive(runningDrive);
  await state.dismissInterruptedDrive();
  expect((await readStoredState(storage)).interruptedDriveId).toBe(runningDrive.id);
});

test('discarding a killed drive withdraws the offer', async () => {
  const { storage, activeDrive } = await createStoreWithActiveDrive();
  const store = await launchStore(storage);
  await store.getState().discardDrive(activeDrive.id);
  expect(store.getState().interruptedDriveId).toBeNull();
});

test('a late active save does not reopen an ended drive', async () => {
  const { actions, storage, activeDrive, endedDrive } = await createStoreWithActiveDrive();
  await actions.saveDrive(endedDrive);
  await actions.saveDrive(activeDrive);
  expect((await readStoredState(storage)).interruptedDriveId).toBeNull();
});

test('an ended drive whose save fails is listed as unsaved until a save succeeds', async () => {
  const { actions, store, keyValueStore, endedDrive, drive } = await createStoreWithActiveDrive();
  keyValueStore.shouldFailWrites = true;
  await expect(actions.saveDrive(endedDrive)).rejects.toThrow('Write failed');
  expect(store.getState()).toMatchObject({
    drives: [endedDrive, drive],
    unsavedDriveIds: [endedDrive.id],
  });

  keyValueStore.shouldFailWrites = false;
  await actions.saveDrive(endedDrive);

  expect(store.getState()).toMatchObject({ drives: [endedDrive, drive], unsavedDriveIds: [] });
});

test('discarding a drive removes its cards and images', async () => {
  const { actions, keyValueStore, cardImageStore, vehicle, drive } = await createFilledStore();
  await actions.discardDrive(drive.id);
  expect([...keyValueStore.entries.keys()]).toEqual([`v1/vehicle/${vehicle.id}`]);
  expect(cardImageStore.files.size).toBe(0);
});

test('a late save cannot bring a discarded drive back', async () => {
  const { actions, storage, drive } = await createFilledStore();
  await Promise.all([actions.discardDrive(drive.id), actions.saveDrive(drive)]);
  expect((await readStoredState(storage)).drives).toEqual([]);
});
