import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../api/services';
import type { AppState, AppStore } from '../api/storage/createAppStore';
import type { Vehicle } from '../api/vehicles/vehicleSchema';

interface AppContextValue {
  services: Services;
  store: AppStore;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (context === null) {
    throw new Error('AppContext has no provider');
  }
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useAppStore(): AppStore {
  return useAppContext().store;
}

export function useAppState<Slice>(selector: (state: AppState) => Slice): Slice {
  return useStore(useAppStore(), selector);
}

/**
 * Returns the record that a route points to. After its deletion the last value is returned, because
 * the screen stays mounted while it animates out.
 */
export function useRecord<Value>(selector: (state: AppState) => Value | undefined): Value {
  const record = useAppState(selector);
  const [lastRecord, setLastRecord] = useState(record);
  if (record !== undefined && record !== lastRecord) {
    setLastRecord(record);
  }
  const result = record ?? lastRecord;
  if (result === undefined) {
    throw new Error('The route points to a record that is not in the store');
  }
  return result;
}

export function useVehicle(vehicleId: string): Vehicle {
  return useRecord(state => state.vehicles.find(vehicle => vehicle.id === vehicleId));
}
