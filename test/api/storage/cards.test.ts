import { createSampleDrive } from '../../../dev/sampleData/history';
import { captureImage, createFilledStore, readStoredState } from './storeHarness';

test('cards are listed newest first', async () => {
  const { actions, store, storage, drive, card } = await createFilledStore();
  const second = await actions.saveCard(drive.id, drive.moments[1].id, captureImage);
  expect(store.getState().cards).toEqual([second, card]);
  expect((await readStoredState(storage)).cards).toEqual([second, card]);
});

test('saving a saved card returns it without a capture', async () => {
  const { actions, drive, card } = await createFilledStore();
  const capture = jest.fn(captureImage);
  expect(await actions.saveCard(drive.id, card.momentId, capture)).toEqual(card);
  expect(capture).not.toHaveBeenCalled();
});

test('two concurrent saves make one card', async () => {
  const { actions, store, drive } = await createFilledStore();
  const capture = jest.fn(captureImage);
  const [first, second] = await Promise.all(
    [1, 2].map(() => actions.saveCard(drive.id, drive.moments[1].id, capture)),
  );
  expect(second).toBe(first);
  expect(capture).toHaveBeenCalledTimes(1);
  expect(store.getState().cards).toHaveLength(2);
});

test('saving again recreates a missing image', async () => {
  const { actions, cardImageStore, drive, card } = await createFilledStore();
  cardImageStore.files.clear();
  expect(await actions.saveCard(drive.id, card.momentId, captureImage)).toEqual(card);
  expect([...cardImageStore.files.keys()]).toEqual([card.imageUri]);
});

test('a card whose image is missing stays listed', async () => {
  const { storage, cardImageStore, card } = await createFilledStore();
  cardImageStore.files.clear();
  expect((await readStoredState(storage)).cards).toEqual([card]);
});

test('a failed capture stores nothing and can be tried again', async () => {
  const { actions, store, drive } = await createFilledStore();
  const capture = jest.fn(captureImage).mockRejectedValueOnce(new Error('View is not mounted'));
  await expect(actions.saveCard(drive.id, drive.moments[1].id, capture)).rejects.toThrow('mounted');
  expect(store.getState().cards).toHaveLength(1);
  await actions.saveCard(drive.id, drive.moments[1].id, capture);
  expect(store.getState().cards).toHaveLength(2);
});

test('a vehicle deleted during the capture gets no card', async () => {
  const { actions, keyValueStore, cardImageStore, vehicle, drive } = await createFilledStore();
  const save = actions.saveCard(drive.id, drive.moments[1].id, async () => {
    await actions.deleteVehicle(vehicle.id);
    return captureImage();
  });
  await expect(save).rejects.toThrow(drive.id);
  expect([keyValueStore.entries.size, cardImageStore.files.size]).toEqual([0, 0]);
});

test('saving a card of an unsaved drive stores the drive too', async () => {
  const { actions, store, storage, keyValueStore, vehicle } = await createFilledStore();
  const drive = createSampleDrive(vehicle);
  keyValueStore.shouldFailWrites = true;
  await expect(actions.saveDrive(drive)).rejects.toThrow('Write failed');
  keyValueStore.shouldFailWrites = false;

  await actions.saveCard(drive.id, drive.moments[0].id, captureImage);

  expect(store.getState().unsavedDriveIds).toEqual([]);
  expect((await readStoredState(storage)).drives[0]).toEqual(drive);
});

test('deleting a card removes its image and keeps its moment', async () => {
  const { actions, storage, cardImageStore, drive, card } = await createFilledStore();
  await actions.deleteCard(card.id);
  expect(cardImageStore.files.size).toBe(0);
  expect(await readStoredState(storage)).toMatchObject({ cards: [], drives: [drive] });
});

test('cards still open after the documents directory changes', async () => {
  const { storage, cardImageStore, card } = await createFilledStore();
  cardImageStore.directoryUri = 'file:///new-container/cards';
  const [{ imageUri }] = (await readStoredState(storage)).cards;
  expect(cardImageStore.getUri(imageUri)).toBe(`file:///new-container/cards/${card.id}.png`);
  expect(cardImageStore.files.has(imageUri)).toBe(true);
});
