import { getCardFileName } from '../cards/cardSchema';
import type { CardImageStore } from '../services';
import type { AppData } from './appState';
import { parseKey } from './recordKeys';

/** Removes the images that an interrupted card save or deletion left without a record. */
export async function removeOrphanedImages(
  cardImageStore: CardImageStore,
  { cards, unreadableRecords }: AppData,
): Promise<void> {
  // A newer format can refer to any file.
  if (unreadableRecords.some(record => record.reason === 'newerVersion')) {
    return;
  }
  const referencedFileNames = new Set([
    ...cards.map(card => card.imageUri),
    ...unreadableRecords.map(record => getCardFileName(parseKey(record.key)?.id ?? '')),
  ]);
  for (const fileName of await cardImageStore.listFileNames()) {
    if (!referencedFileNames.has(fileName)) {
      await cardImageStore.remove(fileName);
    }
  }
}
