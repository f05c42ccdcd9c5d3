import * as idb from 'idb-keyval';
import type { CardImageStore, KeyValueStore } from '../../src/api/services';
import type { DeviceStore } from '../deviceState';

const records = idb.createStore('sidehill-records', 'records');
const images = idb.createStore('sidehill-images', 'images');

function assertAccess(store: DeviceStore, access: 'read' | 'write'): void {
  const { storage } = store.getState();
  if (storage === 'readsFail' || (storage === 'writesFail' && access === 'write')) {
    throw new Error(`Simulated ${access} failure: storage is ${storage}`);
  }
}

export function createKeyValueStore(store: DeviceStore): KeyValueStore {
  return {
    async getAllKeys() {
      assertAccess(store, 'read');
      return idb.keys<string>(records);
    },
    async getMany(keys) {
      assertAccess(store, 'read');
      const values = await idb.getMany<string | undefined>(keys, records);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    async setMany(entries) {
      assertAccess(store, 'write');
      await idb.setMany(Object.entries(entries), records);
    },
    async removeMany(keys) {
      assertAccess(store, 'write');
      await idb.delMany(keys, records);
    },
  };
}

/** A "file" is a data URI. They are kept in memory too, because `getUri` is synchronous. */
export async function createCardImageStore(store: DeviceStore): Promise<CardImageStore> {
  const dataUris = new Map(await idb.entries<string, string>(images));
  return {
    async save(temporaryUri, fileName) {
      assertAccess(store, 'write');
      await idb.set(fileName, temporaryUri, images);
      dataUris.set(fileName, temporaryUri);
    },
    getUri: fileName => dataUris.get(fileName) ?? 'data:image/png,',
    listFileNames: async () => [...dataUris.keys()],
    async remove(fileName) {
      await idb.del(fileName, images);
      dataUris.delete(fileName);
    },
  };
}
