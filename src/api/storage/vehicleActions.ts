import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import { vehicleSchema } from '../vehicles/vehicleSchema';
import type { VehicleActions } from './appState';
import { getCreationTime } from './getCreationTime';
import { formatKey } from './recordKeys';
import type { StoreContext } from './StoreContext';

export function createVehicleActions(context: StoreContext): VehicleActions {
  return {
    addVehicle: details =>
      context.runAction(async ({ vehicles }) => {
        const createdAt = getCreationTime(vehicles[vehicles.length - 1]);
        const vehicle = v.parse(vehicleSchema, {
          ...details,
          id: nanoid(),
          calibration: null,
          mountYawDeg: 0,
          createdAt,
          updatedAt: createdAt,
        });
        await context.writeRecords({ [formatKey('vehicle', vehicle.id)]: vehicle });
        context.setState({ vehicles: [...vehicles, vehicle] });
        return vehicle;
      }),

    updateVehicle: (id, changes) =>
      context.runAction(async ({ vehicles }) => {
        const current = vehicles.find(vehicle => vehicle.id === id);
        if (current === undefined) {
          throw new Error(`No vehicle has the id ${id}`);
        }
        const updated = v.parse(vehicleSchema, {
          ...current,
          ...changes,
          id,
          createdAt: current.createdAt,
          updatedAt: Date.now(),
        });
        await context.writeRecords({ [formatKey('vehicle', id)]: updated });
        context.setState({
          vehicles: vehicles.map(vehicle => (vehicle === current ? updated : vehicle)),
        });
      }),

    deleteVehicle: id =>
      context.runAction(async ({ vehicles, drives, cards }) => {
        if (!vehicles.some(vehicle => vehicle.id === id)) {
          return;
        }
        const endedDriveIds = drives.filter(drive => drive.vehicleId === id).map(drive => drive.id);
        const activeDriveIds = [...context.activeDrives]
          .filter(([, vehicleId]) => vehicleId === id)
          .map(([driveId]) => driveId);
        await context.deleteRecords({
          vehicleId: id,
          driveIds: [...endedDriveIds, ...activeDriveIds],
          cards: cards.filter(card => card.vehicleId === id),
        });
      }),
  };
}
