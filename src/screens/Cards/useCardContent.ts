import type { Card } from '../../api/cards/cardSchema';
import type { Drive, Moment } from '../../api/drives/driveSchema';
import { formatDate, formatPct } from '../../components/format';
import { useAppState, useServices } from '../AppContext';

interface CardContent {
  uri: string;
  description: string;
  /** Undefined when the card's drive is an unreadable record. */
  drive: Drive | undefined;
  moment: Moment | undefined;
}

export function useCardContent(card: Card): CardContent {
  const { cardImageStore } = useServices();
  const drive = useAppState(state => state.drives.find(({ id }) => id === card.driveId));
  const moment = drive?.moments.find(({ id }) => id === card.momentId);
  const description =
    drive && moment
      ? `${drive.vehicle.name}, ${formatDate(moment.at)}: grip ${formatPct(moment.gripPct)}, tip ${formatPct(moment.tipPct)}`
      : `Card saved ${formatDate(card.createdAt)}`;
  return { uri: cardImageStore.getUri(card.imageUri), description, drive, moment };
}
