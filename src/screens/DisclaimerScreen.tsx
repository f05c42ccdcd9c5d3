import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContourBackdrop } from '../components/artwork/Contours';
import { getVehicleAppearance, VehicleFigure } from '../components/artwork/VehicleFigure';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { SPACING } from '../components/theme';
import { useWindowLayout } from '../components/useWindowLayout';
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
  const { height, isWide, isCompact } = useWindowLayout();
  const figureSize = height * (isWide ? 0.45 : 0.25);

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
      layout="centered"
      backdrop={<ContourBackdrop />}
      aside={
        <View style={styles.hero}>
          {(isWide || !isCompact) && (
            <VehicleFigure
              view="rear"
              width={figureSize}
              height={figureSize}
              rotationDeg={20}
              backgroundColor="background"
              {...getVehicleAppearance(vehicle)}
            />
          )}
          <Text variant="headline" isCentered>
            Sidehill advises. You&nbsp;decide.
          </Text>
        </View>
      }
      footer={<Button label="I understand" onPress={() => runAction(acceptDisclaimer)} />}
    >
      <AdvisoryPoints />
      <LevelGroundSheet
        isVisible={isLevelSheetVisible}
        onClose={() => setIsLevelSheetVisible(false)}
        onConfirm={() => navigation.replace('Calibration', { vehicleId, mode: 'calibrate' })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
});
