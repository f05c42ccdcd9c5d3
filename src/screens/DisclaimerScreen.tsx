import { useState, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useAppState, useVehicle } from './AppContext';
import type { ScreenProps } from './routes';
import { AdvisoryPoints } from './shared/AdvisoryPoints';
import { LevelGroundSheet } from './shared/LevelGroundSheet';
import { useAsyncAction } from './useAsyncAction';

export function DisclaimerScreen({ navigation, route }: ScreenProps<'Disclaimer'>): ReactElement {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId);
  const updateSettings = useAppState(state => state.updateSettings);
  const { runAction, errorMessage } = useAsyncAction();
  const [isLevelSheetVisible, setIsLevelSheetVisible] = useState(false);

  async function acceptDisclaimer(): Promise<void> {
    await updateSettings({ disclaimerAccepted: true });
    if (vehicle.calibration === null) {
      setIsLevelSheetVisible(true);
    } else {
      navigation.replace('Live', { vehicleId });
    }
  }

  return (
    <Screen
      title="Before you drive"
      onBack={navigation.goBack}
      errorMessage={errorMessage}
      footer={<Button label="I understand" onPress={() => runAction(acceptDisclaimer)} />}
    >
      <Text variant="headline">Sidehill advises.{'\n'}You decide.</Text>
      <AdvisoryPoints />
      <LevelGroundSheet
        isVisible={isLevelSheetVisible}
        onClose={() => setIsLevelSheetVisible(false)}
        onConfirm={() => navigation.replace('Calibration', { vehicleId, mode: 'calibrate' })}
      />
    </Screen>
  );
}
