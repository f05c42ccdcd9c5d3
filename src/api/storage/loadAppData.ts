import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { sortDrives } from './driveActions';
import { readRecords, type StoredRecords } from './readRecords';
import { removeOrphanedImages } from './removeOrphanedImages';
import type { StoreContext } from './StoreContext';

function publishRecords(context: StoreContext, records: StoredRecords): void {
  const drives = sortDrives(records.drives);
  const interruptedDrives = drives.filter(drive => drive.status === 'active');
  interruptedDrives.forEach(drive => context.activeDrives.set(drive.id, drive.vehicleId));
  context.setState({
    loadStatus: 'ready',
    vehicles: records.vehicles.sort((a, b) => a.createdAt - b.createdAt),
    drives: drives.map(drive =>
      drive.status === 'active' ? { ...drive, status: 'ended' } : drive,
    ),
    cards: records.cards.sort((a, b) => b.createdAt - a.createdAt),
    settings: records.settings ?? DEFAULT_SETTINGS,
    unreadableRecords: records.unreadableRecords,
    interruptedDriveId: interruptedDrives[0]?.id ?? null,
  });
}

/** Writes no record, so a launch cannot damage stored data. */
export async function loadAppData(context: StoreContext): Promise<void> {
  const { keyValueStore, cardImageStore } = context.services;
  if (context.getState().loadStatus === 'ready') {
    return;
  }
  context.setState({ loadStatus: 'loading' });
  const records = await readRecords(keyValueStore).catch(() => null);
  if (records === null) {
    context.setState({ loadStatus: 'failed' });
    return;
  }
  publishRecords(context, records);
  // A failure leaves unused files, which the next launch tries again.
  await removeOrphanedImages(cardImageStore, context.getState()).catch(() => undefined);
}
