import { useEffect, useEffectEvent, useState } from 'react';
import { connectAlerts } from '../../api/drives/connectAlerts';
import { DriveSession } from '../../api/drives/DriveSession';
import { getMount } from '../../api/vehicles/getMount';
import type { Vehicle } from '../../api/vehicles/vehicleSchema';
import { useAppStore, useServices } from '../AppContext';
import { useSensorOwnership } from '../shared/useSensorOwnership';

/** Runs one drive for as long as the screen is mounted. Null during the first render. */
export function useDriveSession(
  vehicle: Vehicle,
  mountCheckedAt: number | undefined,
): DriveSession | null {
  const { motionSource, alertPlayer } = useServices();
  const store = useAppStore();
  const ownsSensors = useSensorOwnership();
  const [session, setSession] = useState<DriveSession | null>(null);
  const { calibration, mountYawDeg } = getMount(vehicle);

  const createSession = useEffectEvent(() => {
    const condition = { surface: vehicle.lastSurface, wet: vehicle.lastWet };
    return new DriveSession({
      vehicle,
      condition,
      motionSource,
      saveDrive: store.getState().saveDrive,
    });
  });

  useEffect(() => {
    const created = createSession();
    const disconnectAlerts = connectAlerts(created, alertPlayer, () => store.getState().settings);
    setSession(created);
    return () => {
      disconnectAlerts();
      created.end();
    };
  }, [alertPlayer, store]);

  // Each save copies the calibration object, so capturedAt identifies a calibration.
  const applyMount = useEffectEvent(() => session?.setMount({ calibration, mountYawDeg }));
  useEffect(() => applyMount(), [calibration.capturedAt, mountYawDeg, mountCheckedAt]);

  useEffect(() => {
    if (session === null || !ownsSensors) {
      return undefined;
    }
    session.start();
    session.resume();
    return () => session.pause();
  }, [session, ownsSensors]);

  return session;
}
