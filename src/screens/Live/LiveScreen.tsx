import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { DriveSession } from '../../api/drives/DriveSession';
import type { Drive } from '../../api/drives/driveSchema';
import type { Vehicle } from '../../api/vehicles/vehicleSchema';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useVehicle } from '../AppContext';
import type { ScreenProps } from '../routes';
import { SensorsUnavailableScreen } from '../shared/SensorsUnavailableScreen';
import { useKeepAwake } from '../shared/useKeepAwake';
import { LiveDashboard } from './LiveDashboard';
import { SurfaceSheet, YawFixSheet } from './LiveSheets';
import { useDisplay } from './useDisplay';
import { useDriveSession } from './useDriveSession';

interface RunningDriveProps extends Pick<ScreenProps<'Live'>, 'navigation'> {
  session: DriveSession;
  vehicle: Vehicle;
}

function RunningDrive({ navigation, session, vehicle }: RunningDriveProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'surface' | 'yawFix' | 'end' | null>(null);
  const [endedDrive, setEndedDrive] = useState<Drive | null>(null);
  const isUnavailable = useDisplay(session, display => display.status === 'unavailable');

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function endDrive(): void {
    closeSheet();
    session.end().then(setEndedDrive);
  }

  usePreventRemove(endedDrive === null, () => (isUnavailable ? endDrive() : setOpenSheet('end')));

  // An effect, because the screen can be removed only after usePreventRemove has rendered as off.
  useEffect(() => {
    if (endedDrive === null) {
      return;
    }
    if (endedDrive.durationMs === 0) {
      navigation.goBack();
    } else {
      navigation.reset({
        routes: [
          { name: 'Vehicles' },
          { name: 'DriveSummary', params: { driveId: endedDrive.id } },
        ],
      });
    }
  }, [endedDrive, navigation]);

  if (isUnavailable) {
    return <SensorsUnavailableScreen onBack={endDrive} onRetry={() => session.resume()} />;
  }
  return (
    <>
      <LiveDashboard
        session={session}
        vehicle={vehicle}
        onOpenSurfaces={() => setOpenSheet('surface')}
        onCheckMount={() => navigation.navigate('MountCheck', { vehicleId: vehicle.id })}
        onFixYaw={() => setOpenSheet('yawFix')}
        onEnd={endDrive}
      />
      {openSheet === 'surface' && (
        <SurfaceSheet session={session} vehicle={vehicle} onClose={closeSheet} />
      )}
      {openSheet === 'yawFix' && (
        <YawFixSheet session={session} vehicle={vehicle} onClose={closeSheet} />
      )}
      <ConfirmSheet
        isVisible={openSheet === 'end'}
        title="End this drive?"
        message="Readings and alerts stop, and the drive is saved."
        cancelLabel="Keep driving"
        confirmLabel="End drive"
        buttonSize="driving"
        onCancel={closeSheet}
        onConfirm={endDrive}
      />
    </>
  );
}

export function LiveScreen({ navigation, route }: ScreenProps<'Live'>): ReactElement | null {
  const vehicle = useVehicle(route.params.vehicleId);
  const session = useDriveSession(vehicle, route.params.mountCheckedAt);
  useKeepAwake();
  return session && <RunningDrive navigation={navigation} session={session} vehicle={vehicle} />;
}
