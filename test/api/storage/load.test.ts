import { DEFAULT_SETTINGS } from '../../../src/api/settings/settingsSchema';
import FORMAT_1 from '../../fixtures/storageFormat1.json';
import { VEHICLE_DETAILS } from '../../fixtures/vehicle';
import { createFilledStore, createStorage, launchStore, readStoredState } from './storeHarness';

test('a fresh install is ready and empty', async () => {
  expect(await readStoredState(createStorage())).toMatchObject({
    loadStatus: 'ready',
    vehicles: [],
    settings: DEFAULT_SETTINGS,
    unreadableRecords: [],
  });
});

// The fixture is what release 1.0 stored on phones. If this fails, add a migration.
test('format 1 opens with every value intact', async () => {
  const entries = Object.entries(FORMAT_1).map(([key, record]) => [key, JSON.stringify(record)]);
  expect(await readStoredState(createStorage(Object.fromEntries(entries)))).toMatchObject({
    settings: FORMAT_1['v1/settings/0'],
    vehicles: [FORMAT_1['v1/vehicle/vehicle-1']],
    drives: [{ ...FORMAT_1['v1/drive/drive-2'], status: 'ended' }, FORMAT_1['v1/drive/drive-1']],
    cards: [FORMAT_1['v1/card/card-1']],
    interruptedDriveId: 'drive-2',
    unreadableRecords: [],
  });
});

describe('a failed read', () => {
  test('is not a fresh install, and can be tried again', async () => {
    const { storage, keyValueStore, vehicle } = await createFilledStore();
    keyValueStore.shouldFailReads = true;
    const store = await launchStore(storage);
    expect(store.getState().loadStatus).toBe('failed');

    keyValueStore.shouldFailReads = false;
    await store.getState().load();

    expect(store.getState()).toMatchObject({ loadStatus: 'ready', vehicles: [vehicle] });
  });

  test('blocks writes and removes no image', async () => {
    const { storage, keyValueStore, cardImageStore } = await createFilledStore();
    keyValueStore.shouldFailReads = true;
    const state = await readStoredState(storage);
    await expect(state.updateSettings({ units: 'imperial' })).rejects.toThrow('loadStatus');
    expect(cardImageStore.files.size).toBe(1);
  });
});

test('a failing image store does not fail the load', async () => {
  const { storage, cardImageStore, card } = await createFilledStore();
  jest.spyOn(cardImageStore, 'listFileNames').mockRejectedValue(new Error('No access'));
  expect(await readStoredState(storage)).toMatchObject({ loadStatus: 'ready', cards: [card] });
});

describe('an unreadable record', () => {
  test.each([
    ['truncated JSON', '{"id":"broken","na'],
    ['an empty value', ''],
    ['a value of another type', 'null'],
    [
      'a field out of range',
      JSON.stringify({ ...FORMAT_1['v1/vehicle/vehicle-1'], id: 'broken', trackMm: 5 }),
    ],
    ['an id that differs from its key', JSON.stringify(FORMAT_1['v1/vehicle/vehicle-1'])],
  ])('with %s is reported, and the rest loads', async (_, json) => {
    const { storage, keyValueStore, vehicle } = await createFilledStore();
    keyValueStore.entries.set('v1/vehicle/broken', json);
    expect(await readStoredState(storage)).toMatchObject({
      vehicles: [vehicle],
      unreadableRecords: [{ key: 'v1/vehicle/broken', reason: 'corrupt' }],
    });
  });

  test('from a newer version is reported as such', async () => {
    const { unreadableRecords } = await readStoredState(createStorage({ 'v2/vehicle/a': '{}' }));
    expect(unreadableRecords).toEqual([{ key: 'v2/vehicle/a', reason: 'newerVersion' }]);
  });

  test.each(['vehicle', 'drive', 'card'] as const)(
    'of kind %s keeps everything that may belong to it',
    async kind => {
      const filled = await createFilledStore();
      const { storage, keyValueStore, cardImageStore, card } = filled;
      keyValueStore.entries.set(`v1/${kind}/${filled[kind].id}`, '{');
      const entriesBefore = new Map(keyValueStore.entries);

      const state = await readStoredState(storage);
      await state.deleteVehicle((await state.addVehicle(VEHICLE_DETAILS)).id);

      expect(keyValueStore.entries).toEqual(entriesBefore);
      expect([...cardImageStore.files.keys()]).toEqual([card.imageUri]);
    },
  );

  test('from a newer version keeps every image', async () => {
    const storage = createStorage({ 'v2/album/a': '{}' });
    await storage.cardImageStore.save('file:///cache/a.webp', 'unknown.webp');
    await launchStore(storage);
    expect([...storage.cardImageStore.files.keys()]).toEqual(['unknown.webp']);
  });

  test.each(['v1/settings/0', 'v2/settings/0'])(
    'at %s stays untouched while new settings persist',
    async key => {
      const storage = createStorage({ [key]: '{"units":"nautical"}' });
      await (await readStoredState(storage)).updateSettings({ disclaimerAccepted: true });
      await (await readStoredState(storage)).updateSettings({ theme: 'night' });
      expect(storage.keyValueStore.entries.get(key)).toBe('{"units":"nautical"}');
      expect((await readStoredState(storage)).settings).toMatchObject({
        disclaimerAccepted: true,
        theme: 'night',
      });
    },
  );
});
