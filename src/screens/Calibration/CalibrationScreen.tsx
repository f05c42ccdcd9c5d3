import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalibrationRetryReason } from '../../api/motion/CalibrationCapture';
import type { Calibration } from '../../api/motion/calibrationSchema';
import { getMountYawAfterRelevelDeg } from '../../api/motion/vehicleFrame';
import { getVehicleAppearance, VehicleFigure } from '../../components/artwork/VehicleFigure';
import { Button, ButtonRow } from '../../components/Button';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useWindowLayout } from '../../components/useWindowLayout';
import { useAppState, useVehicle } from '../AppContext';
import type { ScreenProps } from '../routes';
import { SensorsUnavailableScreen } from '../shared/SensorsUnavailableScreen';
import { useAsyncAction } from '../useAsyncAction';
import { useCalibration } from './useCalibration';

const RETRY_COUNT_BEFORE_ADVICE = 3;
const MAX_RING_SIZE = 300;

const RETRY_MESSAGES: Record<CalibrationRetryReason, string> = {
  shaking: 'The phone is shaking.',
  moving: 'The vehicle or the phone moved.',
  rotating: 'The phone is turning.',
  implausibleGravity: 'The sensors are not reading gravity correctly.',
  tooFewSamples: 'The sensors are sending too little data.',
};

function getInstruction(retryReason: CalibrationRetryReason | null, retryCount: number): string {
  if (retryReason === null) {
    return 'Park on level ground with the phone in its mount. This takes two seconds.';
  }
  return retryCount < RETRY_COUNT_BEFORE_ADVICE
    ? RETRY_MESSAGES[retryReason]
    : `${RETRY_MESSAGES[retryReason]} Switch the engine off, tighten the mount and let go of the phone.`;
}

export function CalibrationScreen({ navigation, route }: ScreenProps<'Calibration'>): ReactElement {
  const { vehicleId, mode } = route.params;
  const vehicle = useVehicle(vehicleId);
  const updateVehicle = useAppState(state => state.updateVehicle);
  const { runAction, errorMessage } = useAsyncAction();
  const { contentWidth, height, isWide, isShort } = useWindowLayout();

  async function saveCalibration(captured: Calibration): Promise<void> {
    const { calibration: previous, mountYawDeg } = vehicle;
    await updateVehicle(vehicleId, {
      calibration:
        previous && mode === 'relevel' ? { ...captured, gyroBias: previous.gyroBias } : captured,
      mountYawDeg: previous
        ? getMountYawAfterRelevelDeg({ calibration: previous, mountYawDeg }, captured.gravityRef)
        : mountYawDeg,
    });
    if (navigation.isFocused()) {
      navigation.popTo('MountCheck', { vehicleId });
    }
  }

  const { progress, status, restart } = useCalibration(captured =>
    runAction(() => saveCalibration(captured)),
  );
  const retryReason = status === 'stalled' ? 'tooFewSamples' : progress.retryReason;
  const heading = retryReason === null ? 'Keep still' : 'Hold still, retrying';
  useAnnouncement(heading);

  if (status === 'unavailable') {
    return <SensorsUnavailableScreen onBack={navigation.goBack} onRetry={restart} />;
  }

  const isRow = isShort && !isWide;
  const ringSize = isRow
    ? contentWidth * 0.38
    : Math.min(MAX_RING_SIZE, contentWidth * 0.76, height * (isWide ? 0.68 : 0.38));
  const ring = (
    <ProgressRing
      label="Calibration progress"
      fraction={progress.fraction}
      size={ringSize}
      color={retryReason === null ? 'grip' : 'warning'}
    >
      <VehicleFigure
        view="side"
        width={ringSize * 0.7}
        height={ringSize * 0.45}
        backgroundColor="background"
        {...getVehicleAppearance(vehicle)}
      />
    </ProgressRing>
  );

  return (
    <Screen
      title={mode === 'relevel' ? 'Re-level' : 'Calibration'}
      layout="centered"
      onBack={navigation.goBack}
      errorMessage={errorMessage}
      aside={isRow ? undefined : ring}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={navigation.goBack} />
          {errorMessage !== null && <Button label="Try again" onPress={restart} />}
        </ButtonRow>
      }
    >
      <View style={styles.row}>
        {isRow && ring}
        <View style={[styles.text, !isShort && styles.reservedText]}>
          <Text
            variant={isRow ? 'title' : 'headline'}
            color={retryReason === null ? 'text' : 'warning'}
            isCentered={!isRow}
          >
            {heading}
          </Text>
          <Text variant={isRow ? 'caption' : 'body'} color="textMuted" isCentered={!isRow}>
            {getInstruction(retryReason, progress.retryCount)}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg, justifyContent: 'center' },
  text: { flex: 1, gap: SPACING.sm, maxWidth: 360 },
  /** Room for the longest instruction, so that the ring stays put. */
  reservedText: { marginTop: SPACING.xl, minHeight: 116 },
});
