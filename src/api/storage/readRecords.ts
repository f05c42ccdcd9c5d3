import * as v from 'valibot';
import { cardSchema, type Card } from '../cards/cardSchema';
import { driveSchema, type Drive } from '../drives/driveSchema';
import type { KeyValueStore } from '../services';
import { settingsSchema, type Settings } from '../settings/settingsSchema';
import { vehicleSchema, type Vehicle } from '../vehicles/vehicleSchema';
import type { UnreadableRecord } from './appState';
import { FORMAT_VERSION, parseKey, splitIntoBatches, type ParsedKey } from './recordKeys';

export interface StoredRecords {
  vehicles: Vehicle[];
  drives: Drive[];
  cards: Card[];
  settings: Settings | null;
  unreadableRecords: UnreadableRecord[];
}

function parseIdentifiedRecord<T extends { id: string }>(
  schema: v.GenericSchema<unknown, T>,
  expectedId: string,
  json: string,
): T {
  const record = v.parse(schema, JSON.parse(json));
  if (record.id !== expectedId) {
    throw new Error(`Record id ${record.id} differs from the id ${expectedId} in its key`);
  }
  return record;
}

/** Throws if `json` is not a valid record for its key. */
function addRecord(records: StoredRecords, { kind, id }: ParsedKey, json: string): void {
  switch (kind) {
    case 'vehicle':
      records.vehicles.push(parseIdentifiedRecord(vehicleSchema, id, json));
      break;
    case 'drive':
      records.drives.push(parseIdentifiedRecord(driveSchema, id, json));
      break;
    case 'card':
      records.cards.push(parseIdentifiedRecord(cardSchema, id, json));
      break;
    case 'settings':
      records.settings = v.parse(settingsSchema, JSON.parse(json));
      break;
    default:
      throw new Error(`Unknown record kind ${kind}`);
  }
}

/** Reads and validates every record. Rejects only if the store itself fails. */
export async function readRecords(keyValueStore: KeyValueStore): Promise<StoredRecords> {
  const keys = [...(await keyValueStore.getAllKeys())].sort();
  const values: Record<string, string | null> = {};
  for (const batch of splitIntoBatches(keys)) {
    Object.assign(values, await keyValueStore.getMany(batch));
  }
  const records: StoredRecords = {
    vehicles: [],
    drives: [],
    cards: [],
    settings: null,
    unreadableRecords: [],
  };
  for (const key of keys) {
    const parsedKey = parseKey(key);
    if (parsedKey === null) {
      continue;
    }
    if (parsedKey.version > FORMAT_VERSION) {
      records.unreadableRecords.push({ key, reason: 'newerVersion' });
      continue;
    }
    try {
      addRecord(records, parsedKey, values[key] ?? '');
    } catch {
      records.unreadableRecords.push({ key, reason: 'corrupt' });
    }
  }
  return records;
}
