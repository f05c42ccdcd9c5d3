import type { Card } from '../cards/cardSchema';
import type { CardImageStore, KeyValueStore } from '../services';
import type { AppData } from './appState';
import { formatKey, splitIntoBatches } from './recordKeys';
import { retryOnce } from './retryOnce';
import { TaskQueue } from './TaskQueue';

export interface StorageServices {
  keyValueStore: KeyValueStore;
  cardImageStore: CardImageStore;
}

interface Deletion {
  vehicleId?: string;
  driveIds?: string[];
  cards: Card[];
}

/** What the actions of one app store share. */
export class StoreContext {
  readonly queue = new TaskQueue();
  /** Vehicle id by drive id, for the drives that are stored with the status `active`. */
  readonly activeDrives = new Map<string, string>();

  constructor(
    readonly services: StorageServices,
    readonly getState: () => AppData,
    readonly setState: (changes: Partial<AppData>) => void,
  ) {}

  /** Runs `action` after all earlier ones. Nothing is written unless the data has been loaded. */
  runAction<T>(action: (state: AppData) => Promise<T>): Promise<T> {
    return this.queue.enqueue(async () => {
      const state = this.getState();
      if (state.loadStatus !== 'ready') {
        throw new Error(`Cannot write while loadStatus is ${state.loadStatus}`);
      }
      return action(state);
    });
  }

  /** Writes `records`, by key, in one transaction. */
  writeRecords(records: Record<string, object>): Promise<void> {
    const entries = Object.fromEntries(
      Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]),
    );
    return retryOnce(() => this.services.keyValueStore.setMany(entries));
  }

  /**
   * Deletes each record before the one it belongs to, so that no interruption leaves an orphan,
   * and then the card images. An image that cannot be removed is removed at the next launch.
   */
  async deleteRecords({ vehicleId, driveIds = [], cards }: Deletion): Promise<void> {
    const { keyValueStore, cardImageStore } = this.services;
    const keys = [
      ...cards.map(card => formatKey('card', card.id)),
      ...driveIds.map(id => formatKey('drive', id)),
      ...(vehicleId === undefined ? [] : [formatKey('vehicle', vehicleId)]),
    ];
    for (const batch of splitIntoBatches(keys)) {
      await retryOnce(() => keyValueStore.removeMany(batch));
    }

    const state = this.getState();
    const deletedDriveIds = new Set(driveIds);
    const deletedCards = new Set(cards);
    const isDriveKept = (id: string | null): boolean => id !== null && !deletedDriveIds.has(id);
    driveIds.forEach(id => this.activeDrives.delete(id));
    this.setState({
      vehicles: state.vehicles.filter(vehicle => vehicle.id !== vehicleId),
      drives: state.drives.filter(drive => isDriveKept(drive.id)),
      cards: state.cards.filter(card => !deletedCards.has(card)),
      unsavedDriveIds: state.unsavedDriveIds.filter(isDriveKept),
      interruptedDriveId: isDriveKept(state.interruptedDriveId) ? state.interruptedDriveId : null,
    });

    for (const card of cards) {
      await retryOnce(() => cardImageStore.remove(card.imageUri)).catch(() => undefined);
    }
  }
}
