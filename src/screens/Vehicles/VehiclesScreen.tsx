import { useState, type ReactElement } from 'react';
import type { Vehicle } from '../../api/vehicles/vehicleSchema';
import { ClimbingVehicle } from '../../components/artwork/ClimbingVehicle';
import { ContourBackdrop } from '../../components/artwork/Contours';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ImagesIcon, PlusIcon, SettingsIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { VirtualizedGrid } from '../../components/VirtualizedGrid';
import { useAppState } from '../AppContext';
import type { ScreenProps } from '../routes';
import { DELETE_FAILED_MESSAGE, useAsyncAction } from '../useAsyncAction';
import { InterruptedDriveNotice, UnreadableRecordsNotice } from './StartupNotices';
import { VehicleCard } from './VehicleCard';
import { VehicleMenu, type VehicleAction } from './VehicleMenu';

const MIN_CARD_WIDTH = 288;

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactElement {
  const vehicles = useAppState(state => state.vehicles);
  const units = useAppState(state => state.settings.units);
  const unreadableRecords = useAppState(state => state.unreadableRecords);
  const interruptedDrive = useAppState(state =>
    state.drives.find(drive => drive.id === state.interruptedDriveId),
  );
  const deleteVehicle = useAppState(state => state.deleteVehicle);
  const dismissInterruptedDrive = useAppState(state => state.dismissInterruptedDrive);
  const { runAction, errorMessage } = useAsyncAction();
  const [menuVehicle, setMenuVehicle] = useState<Vehicle | null>(null);

  function handleMenuAction(vehicleId: string, action: VehicleAction): void {
    setMenuVehicle(null);
    if (action === 'delete') {
      runAction(() => deleteVehicle(vehicleId), DELETE_FAILED_MESSAGE);
    } else {
      navigation.navigate(action === 'edit' ? 'VehicleEditor' : 'DriveHistory', { vehicleId });
    }
  }

  const notices = (
    <>
      {unreadableRecords.length > 0 && <UnreadableRecordsNotice records={unreadableRecords} />}
      {interruptedDrive && (
        <InterruptedDriveNotice
          drive={interruptedDrive}
          onDismiss={() => runAction(dismissInterruptedDrive)}
          onView={() => {
            navigation.navigate('DriveSummary', { driveId: interruptedDrive.id });
            runAction(dismissInterruptedDrive);
          }}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Vehicles"
      layout="list"
      backdrop={<ContourBackdrop />}
      errorMessage={errorMessage}
      headerActions={
        <>
          <IconButton
            icon={ImagesIcon}
            label="Cards"
            onPress={() => navigation.navigate('Gallery')}
          />
          <IconButton
            icon={SettingsIcon}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={
        <Button
          label="Add vehicle"
          icon={PlusIcon}
          onPress={() => navigation.navigate('VehiclePresets')}
        />
      }
    >
      <VirtualizedGrid
        items={vehicles}
        minColumnWidth={MIN_CARD_WIDTH}
        header={unreadableRecords.length > 0 || interruptedDrive ? notices : undefined}
        emptyState={
          <EmptyState
            artwork={<ClimbingVehicle bodyType="suv" hasRoofLoad />}
            title="Add your vehicle to begin"
            message="The same slope can be fine for one vehicle and too much for another. Sidehill works out yours."
          />
        }
        renderItem={(vehicle, width) => (
          <VehicleCard
            vehicle={vehicle}
            units={units}
            width={width}
            onPress={() => navigation.navigate('DriveSetup', { vehicleId: vehicle.id })}
            onOpenMenu={() => setMenuVehicle(vehicle)}
          />
        )}
      />
      {menuVehicle && (
        <VehicleMenu
          vehicle={menuVehicle}
          onSelect={action => handleMenuAction(menuVehicle.id, action)}
          onClose={() => setMenuVehicle(null)}
        />
      )}
    </Screen>
  );
}
