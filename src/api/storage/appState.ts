import type { StoreApi } from 'zustand/vanilla';
import type { Card } from '../cards/cardSchema';
import type { Drive } from '../drives/driveSchema';
import type { Settings } from '../settings/settingsSchema';
import type { Vehicle, VehicleDetails } from '../vehicles/vehicleSchema';

export interface UnreadableRecord {
  key: string;
  reason: 'corrupt' | 'newerVersion';
}

export interface AppData {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Oldest first. */
  vehicles: Vehicle[];
  /** Ended drives, newest first. */
  drives: Drive[];
  /** Newest first. */
  cards: Card[];
  settings: Settings;
  /** Records that this version cannot read. They stay in storage, untouched. */
  unreadableRecords: UnreadableRecord[];
  /** The newest drive that the app was killed during, until it is dismissed. */
  interruptedDriveId: string | null;
  /** Members of `drives` whose final save failed. `saveDrive` tries again. */
  unsavedDriveIds: string[];
}

export type VehicleChanges = Partial<Omit<Vehicle, 'id' | 'createdAt' | 'updatedAt'>>;

export interface VehicleActions {
  addVehicle(details: VehicleDetails): Promise<Vehicle>;
  updateVehicle(id: string, changes: VehicleChanges): Promise<void>;
  /** Also deletes the vehicle's drives, cards and card images. */
  deleteVehicle(id: string): Promise<void>;
}

export interface SettingsActions {
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export interface DriveActions {
  /**
   * An active drive is written without a state change. An ended drive enters `drives` even if the
   * write fails. A late save of a drive that has been deleted or ended is ignored.
   */
  saveDrive(drive: Drive): Promise<void>;
  /** Also deletes the drive's cards and card images. */
  discardDrive(id: string): Promise<void>;
  dismissInterruptedDrive(): Promise<void>;
}

export interface CardActions {
  /**
   * Returns the moment's one card, creating it or its missing image as needed. `captureImage`
   * resolves with the URI of a temporary PNG file.
   */
  saveCard(driveId: string, momentId: string, captureImage: () => Promise<string>): Promise<Card>;
  deleteCard(id: string): Promise<void>;
}

/**
 * Actions run one at a time, validate before writing, retry a failed write once and then reject.
 * The state changes only after the write has succeeded.
 */
export interface AppState
  extends AppData, VehicleActions, SettingsActions, DriveActions, CardActions {
  /** Never rejects: a failure sets `loadStatus` to `failed`, after which it can be called again. */
  load(): Promise<void>;
}

export type AppStore = StoreApi<AppState>;
