import * as v from 'valibot';
import { driveSchema, type Drive } from '../drives/driveSchema';
import type { DriveActions } from './appState';
import { formatKey } from './recordKeys';
import type { StoreContext } from './StoreContext';

export function sortDrives(drives: Drive[]): Drive[] {
  return [...drives].sort((a, b) => b.startedAt - a.startedAt);
}

export function createDriveActions(context: StoreContext): DriveActions {
  /** Drives ended since launch, so that a late save cannot make one active again. */
  const endedDriveIds = new Set<string>();
  /** Drives discarded since launch, so that a late save cannot bring one back. */
  const discardedDriveIds = new Set<string>();

  async function saveActiveDrive(drive: Drive): Promise<void> {
    context.activeDrives.set(drive.id, drive.vehicleId);
    await context.writeRecords({ [formatKey('drive', drive.id)]: drive });
  }

  function publishEndedDrive(drive: Drive, isSaved: boolean): void {
    const { drives, unsavedDriveIds, interruptedDriveId } = context.getState();
    const otherUnsavedIds = unsavedDriveIds.filter(id => id !== drive.id);
    context.setState({
      drives: sortDrives([drive, ...drives.filter(other => other.id !== drive.id)]),
      unsavedDriveIds: isSaved ? otherUnsavedIds : [...otherUnsavedIds, drive.id],
      interruptedDriveId: interruptedDriveId === drive.id ? null : interruptedDriveId,
    });
  }

  async function saveEndedDrive(drive: Drive): Promise<void> {
    endedDriveIds.add(drive.id);
    context.activeDrives.delete(drive.id);
    try {
      await context.writeRecords({ [formatKey('drive', drive.id)]: drive });
    } catch (error) {
      publishEndedDrive(drive, false);
      throw error;
    }
    publishEndedDrive(drive, true);
  }

  return {
    saveDrive: input =>
      context.runAction(async ({ vehicles }) => {
        const drive = v.parse(driveSchema, input);
        const hasVehicle = vehicles.some(vehicle => vehicle.id === drive.vehicleId);
        if (!hasVehicle || discardedDriveIds.has(drive.id)) {
          return;
        }
        if (drive.status === 'ended') {
          await saveEndedDrive(drive);
        } else if (!endedDriveIds.has(drive.id)) {
          await saveActiveDrive(drive);
        }
      }),

    discardDrive: id =>
      context.runAction(async ({ drives, cards }) => {
        if (context.activeDrives.has(id) || drives.some(drive => drive.id === id)) {
          await context.deleteRecords({
            driveIds: [id],
            cards: cards.filter(card => card.driveId === id),
          });
        }
        discardedDriveIds.add(id);
      }),

    // An interrupted drive stays `active` in storage until here, which keeps it offered.
    dismissInterruptedDrive: () =>
      context.runAction(async ({ drives }) => {
        const interruptedDrives = drives.filter(drive => context.activeDrives.has(drive.id));
        if (interruptedDrives.length === 0) {
          return;
        }
        await context.writeRecords(
          Object.fromEntries(interruptedDrives.map(drive => [formatKey('drive', drive.id), drive])),
        );
        interruptedDrives.forEach(drive => context.activeDrives.delete(drive.id));
        context.setState({ interruptedDriveId: null });
      }),
  };
}
