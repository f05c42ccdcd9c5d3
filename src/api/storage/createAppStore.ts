import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import type { AppState, AppStore } from './appState';
import { createCardActions } from './cardActions';
import { createDriveActions } from './driveActions';
import { loadAppData } from './loadAppData';
import { createSettingsActions } from './settingsActions';
import { StoreContext, type StorageServices } from './StoreContext';
import { createVehicleActions } from './vehicleActions';

export type { AppState, AppStore } from './appState';

/** The store is empty, and refuses writes, until `load` has succeeded. */
export function createAppStore(services: StorageServices): AppStore {
  return createStore<AppState>((setState, getState) => {
    const context = new StoreContext(services, getState, setState);
    return {
      loadStatus: 'loading',
      vehicles: [],
      drives: [],
      cards: [],
      settings: DEFAULT_SETTINGS,
      unreadableRecords: [],
      interruptedDriveId: null,
      unsavedDriveIds: [],
      load: () => context.queue.enqueue(() => loadAppData(context)),
      ...createVehicleActions(context),
      ...createSettingsActions(context),
      ...createDriveActions(context),
      ...createCardActions(context),
    };
  });
}
