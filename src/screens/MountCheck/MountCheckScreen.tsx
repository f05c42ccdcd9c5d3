import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPhonePose, isPhoneFlat } from '../../api/motion/phonePose';
import { getMount } from '../../api/vehicles/getMount';
import { Button, ButtonRow } from '../../components/Button';
import { CompassIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../components/theme';
import { useWindowLayout } from '../../components/useWindowLayout';
import { YawDial } from '../../components/YawDial/YawDial';
import { useAppState, useVehicle } from '../AppContext';
import type { ScreenProps } from '../routes';
import { LevelGroundSheet } from '../shared/LevelGroundSheet';
import { SensorsUnavailableScreen } from '../shared/SensorsUnavailableScreen';
import { useKeepAwake } from '../shared/useKeepAwake';
import { useMotionSamples } from '../shared/useMotionSamples';
import { useAsyncAction } from '../useAsyncAction';
import { calculateDialLayout } from './dialLayout';
import { FindForwardSheet } from './FindForwardSheet';
import { LevelPanel } from './LevelPanel';
import { MountInstruction } from './MountInstruction';
import { useForwardSearch } from './useForwardSearch';
import { useMountAttitude } from './useMountAttitude';
import { YawStepper } from './YawStepper';

export function MountCheckScreen({ navigation, route }: ScreenProps<'MountCheck'>): ReactElement {
  const { vehicleId } = route.params;
  const savedMount = getMount(useVehicle(vehicleId));
  const disclaimerAccepted = useAppState(state => state.settings.disclaimerAccepted);
  const updateVehicle = useAppState(state => state.updateVehicle);
  const { runAction, runEveryAction, errorMessage } = useAsyncAction();
  const { dialSize, hasButtonsBeside } = calculateDialLayout(useWindowLayout());
  const [unsavedYawDeg, setUnsavedYawDeg] = useState<number | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const [isLevelSheetVisible, setIsLevelSheetVisible] = useState(false);
  const { calibration } = savedMount;
  const yawDeg = unsavedYawDeg ?? savedMount.mountYawDeg;

  async function saveYaw(mountYawDeg: number): Promise<void> {
    await updateVehicle(vehicleId, { mountYawDeg });
    setUnsavedYawDeg(latestYawDeg => (latestYawDeg === mountYawDeg ? null : latestYawDeg));
  }

  function changeYaw(mountYawDeg: number): void {
    setIsDragging(false);
    setUnsavedYawDeg(mountYawDeg);
    runEveryAction(() => saveYaw(mountYawDeg));
  }

  async function continueToLive(): Promise<void> {
    if (unsavedYawDeg !== null) {
      await saveYaw(unsavedYawDeg);
    }
    if (disclaimerAccepted) {
      // During a drive this returns to the Live screen below; otherwise it replaces this screen.
      navigation.popTo('Live', { vehicleId, mountCheckedAt: Date.now() });
    } else {
      navigation.replace('Disclaimer', { vehicleId });
    }
  }

  const { addSample, ...level } = useMountAttitude({ calibration, mountYawDeg: yawDeg });
  const forwardSearch = useForwardSearch(calibration, changeYaw);
  const sensors = useMotionSamples(sample => {
    addSample(sample);
    forwardSearch.addSample(sample);
  });
  useKeepAwake();

  if (sensors.status === 'unavailable') {
    return <SensorsUnavailableScreen onBack={navigation.goBack} onRetry={sensors.restart} />;
  }

  const pose = getPhonePose(calibration.gravityRef);
  const isStalled = sensors.status === 'stalled';
  const instruction = <MountInstruction attitude={level.attitude} isStalled={isStalled} />;
  const dialButtons = (
    <>
      <YawStepper yawDeg={yawDeg} isStacked={hasButtonsBeside} onChange={changeYaw} />
      <Button
        label="Find forward"
        icon={hasButtonsBeside ? undefined : CompassIcon}
        variant="secondary"
        size="standard"
        onPress={forwardSearch.start}
      />
    </>
  );

  return (
    <Screen
      title="Mount check"
      layout="centered"
      onBack={navigation.goBack}
      errorMessage={errorMessage}
      isScrollEnabled={!isDragging}
      aside={
        <>
          {!hasButtonsBeside && instruction}
          <View style={styles.dialRow}>
            <YawDial
              yawDeg={yawDeg}
              size={dialSize}
              isPhoneFlat={isPhoneFlat(calibration.gravityRef)}
              onChange={changeYaw}
              onDrag={draggedYawDeg => {
                setIsDragging(true);
                setUnsavedYawDeg(draggedYawDeg);
              }}
            />
            {hasButtonsBeside && <View style={styles.buttonColumn}>{dialButtons}</View>}
          </View>
        </>
      }
      footer={
        <ButtonRow>
          <Button
            label="Re-level"
            variant="secondary"
            onPress={() => setIsLevelSheetVisible(true)}
          />
          <Button label="Done" onPress={() => runAction(continueToLive)} />
        </ButtonRow>
      }
    >
      {hasButtonsBeside ? instruction : dialButtons}
      <LevelPanel {...level} pose={pose} attitude={isStalled ? null : level.attitude} />
      {forwardSearch.progress && (
        <FindForwardSheet
          progress={forwardSearch.progress}
          onRetry={forwardSearch.start}
          onClose={forwardSearch.close}
        />
      )}
      <LevelGroundSheet
        isVisible={isLevelSheetVisible}
        onClose={() => setIsLevelSheetVisible(false)}
        onConfirm={() => navigation.navigate('Calibration', { vehicleId, mode: 'relevel' })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dialRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
  },
  buttonColumn: { flex: 1, gap: SPACING.sm, maxWidth: 200 },
});
