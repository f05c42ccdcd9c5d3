import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import { cardSchema, getCardFileName, type Card } from '../cards/cardSchema';
import type { Drive } from '../drives/driveSchema';
import type { AppData, CardActions } from './appState';
import { getCreationTime } from './getCreationTime';
import { formatKey } from './recordKeys';
import { retryOnce } from './retryOnce';
import type { StoreContext } from './StoreContext';

function findCard({ cards }: AppData, driveId: string, momentId: string): Card | undefined {
  return cards.find(card => card.driveId === driveId && card.momentId === momentId);
}

function getDriveWithMoment({ drives }: AppData, driveId: string, momentId: string): Drive {
  const drive = drives.find(({ id }) => id === driveId);
  if (!drive?.moments.some(moment => moment.id === momentId)) {
    throw new Error(`No drive with the id ${driveId} has a moment with the id ${momentId}`);
  }
  return drive;
}

export function createCardActions(context: StoreContext): CardActions {
  const { cardImageStore } = context.services;
  const pendingSaves = new Map<string, Promise<Card>>();

  async function findCardWithImage(
    state: AppData,
    driveId: string,
    momentId: string,
  ): Promise<Card | undefined> {
    const card = findCard(state, driveId, momentId);
    if (card === undefined) {
      return undefined;
    }
    return (await cardImageStore.listFileNames()).includes(card.imageUri) ? card : undefined;
  }

  /** Writes the image before the record, so that a kill cannot leave a card without its image. */
  async function createCard(drive: Drive, momentId: string, temporaryUri: string): Promise<Card> {
    const { cards, unsavedDriveIds } = context.getState();
    const id = nanoid();
    const card = v.parse(cardSchema, {
      id,
      momentId,
      driveId: drive.id,
      vehicleId: drive.vehicleId,
      imageUri: getCardFileName(id),
      createdAt: getCreationTime(cards[0]),
    });
    const records: Record<string, object> = { [formatKey('card', id)]: card };
    if (unsavedDriveIds.includes(drive.id)) {
      records[formatKey('drive', drive.id)] = drive;
    }
    await retryOnce(() => cardImageStore.save(temporaryUri, card.imageUri));
    await context.writeRecords(records);
    context.setState({
      cards: [card, ...cards],
      unsavedDriveIds: unsavedDriveIds.filter(driveId => driveId !== drive.id),
    });
    return card;
  }

  async function captureAndSaveCard(
    driveId: string,
    momentId: string,
    captureImage: () => Promise<string>,
  ): Promise<Card> {
    const savedCard = await context.runAction(state => findCardWithImage(state, driveId, momentId));
    if (savedCard !== undefined) {
      return savedCard;
    }
    // Outside the queue, so that rendering does not delay other writes. The drive can be deleted
    // meanwhile, so it is looked up afterwards.
    const temporaryUri = await captureImage();
    return context.runAction(async state => {
      const card = findCard(state, driveId, momentId);
      if (card === undefined) {
        return createCard(getDriveWithMoment(state, driveId, momentId), momentId, temporaryUri);
      }
      await retryOnce(() => cardImageStore.save(temporaryUri, card.imageUri));
      return card;
    });
  }

  return {
    saveCard(driveId, momentId, captureImage) {
      const key = `${driveId}/${momentId}`;
      const save =
        pendingSaves.get(key) ??
        captureAndSaveCard(driveId, momentId, captureImage).finally(() => pendingSaves.delete(key));
      pendingSaves.set(key, save);
      return save;
    },

    deleteCard: id =>
      context.runAction(async ({ cards }) => {
        const card = cards.find(other => other.id === id);
        if (card !== undefined) {
          await context.deleteRecords({ cards: [card] });
        }
      }),
  };
}
