import { useState, type ReactElement } from 'react';
import type { VehicleChanges } from '../../api/storage/appState';
import { formatMass } from '../../api/vehicles/units';
import { Button, ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { HistoryIcon, PencilIcon, WeightIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { SurfaceSelector } from '../../components/SurfaceSelector';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../components/useWindowLayout';
import { useAppState, useVehicle } from '../AppContext';
import type { ScreenProps } from '../routes';
import { LevelGroundSheet } from '../shared/LevelGroundSheet';
import { useAsyncAction } from '../useAsyncAction';
import { LimitsPanel } from './LimitsPanel';
import { RoofLoadSheet } from './RoofLoadSheet';

export function DriveSetupScreen({ navigation, route }: ScreenProps<'DriveSetup'>): ReactElement {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId);
  const { units, disclaimerAccepted } = useAppState(state => state.settings);
  const updateVehicle = useAppState(state => state.updateVehicle);
  const { runEveryAction, errorMessage } = useAsyncAction();
  const { isCompact } = useWindowLayout();
  const [openSheet, setOpenSheet] = useState<'roofLoad' | 'levelGround' | null>(null);
  const condition = { surface: vehicle.lastSurface, wet: vehicle.lastWet };
  const isCalibrated = vehicle.calibration !== null;

  function saveChanges(changes: VehicleChanges): void {
    runEveryAction(() => updateVehicle(vehicleId, changes));
  }

  function startDrive(): void {
    if (!disclaimerAccepted) {
      navigation.navigate('Disclaimer', { vehicleId });
    } else if (isCalibrated) {
      navigation.navigate('Live', { vehicleId });
    } else {
      setOpenSheet('levelGround');
    }
  }

  return (
    <Screen
      title={vehicle.name}
      onBack={navigation.goBack}
      errorMessage={errorMessage}
      headerActions={
        <>
          <IconButton
            icon={HistoryIcon}
            label="Past drives"
            onPress={() => navigation.navigate('DriveHistory', { vehicleId })}
          />
          <IconButton
            icon={PencilIcon}
            label="Edit vehicle"
            onPress={() => navigation.navigate('VehicleEditor', { vehicleId })}
          />
        </>
      }
      aside={
        <>
          <LimitsPanel vehicle={vehicle} condition={condition} />
          <Panel isList>
            <ListRow
              title="Roof load today"
              icon={WeightIcon}
              accessory={
                <Text variant="strong" color="tip">
                  {vehicle.roofLoadKg > 0 ? formatMass(vehicle.roofLoadKg, units) : 'None'}
                </Text>
              }
              onPress={() => setOpenSheet('roofLoad')}
            />
          </Panel>
        </>
      }
      footer={
        <Button label="Start drive" size={isCompact ? undefined : 'driving'} onPress={startDrive} />
      }
    >
      <SurfaceSelector
        condition={condition}
        onSelectSurface={lastSurface => saveChanges({ lastSurface })}
        onChangeWet={lastWet => saveChanges({ lastWet })}
      />
      <ButtonRow>
        {isCalibrated && (
          <Button
            label="Mount check"
            variant="secondary"
            size="standard"
            onPress={() => navigation.navigate('MountCheck', { vehicleId })}
          />
        )}
        <Button
          label={isCalibrated ? 'Recalibrate' : 'Calibrate'}
          variant="secondary"
          size="standard"
          onPress={() => setOpenSheet('levelGround')}
        />
      </ButtonRow>
      <RoofLoadSheet
        vehicle={vehicle}
        isVisible={openSheet === 'roofLoad'}
        onClose={() => setOpenSheet(null)}
      />
      <LevelGroundSheet
        isVisible={openSheet === 'levelGround'}
        onClose={() => setOpenSheet(null)}
        onConfirm={() => navigation.navigate('Calibration', { vehicleId, mode: 'calibrate' })}
      />
    </Screen>
  );
}
