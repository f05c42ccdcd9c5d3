import { useState, type ReactElement } from 'react';
import { getPhonePose } from '../../api/motion/phonePose';
import { Button, ButtonRow } from '../../components/Button';
import { CompassIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../components/useWindowLayout';
import { YawDial } from '../../components/YawDial/YawDial';
import { useAppState, useVehicle } from '../AppContext';
import type { ScreenProps } from '../routes';
import { getMount } from '../shared/getMount';
import { LevelGroundSheet } from '../shared/LevelGroundSheet';
import { SensorsUnavailableScreen } from '../shared/SensorsUnavailableScreen';
import { useKeepAwake } from '../shared/useKeepAwake';
import { useMotionSamples } from '../shared/useMotionSamples';
import { useAsyncAction } from '../useAsyncAction';
import { FindForwardSheet } from './FindForwardSheet';
import { LevelPanel } from './LevelPanel';
import { useForwardSearch } from './useForwardSearch';
import { useMountAttitude } from './useMountAttitude';
import { YawStepper } from './YawStepper';

const MIN_DIAL_SIZE = 180;
const MAX_DIAL_SIZE = 420;
/** What the header, the controls and the footer take in one column, and the header in two. */
const RESERVED_HEIGHTS = { oneColumn: 500, twoColumns: 80 };

export function MountCheckScreen({ navigation, route }: ScreenProps<'MountCheck'>): ReactElement {
  const { vehicleId } = route.params;
  const savedMount = getMount(useVehicle(vehicleId));
  const disclaimerAccepted = useAppState(state => state.settings.disclaimerAccepted);
  const updateVehicle = useAppState(state => state.updateVehicle);
  const { runAction, runEveryAction, errorMessage } = useAsyncAction();
  const { contentWidth, height, isWide } = useWindowLayout();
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
    // During a drive this returns to the Live screen below; otherwise it replaces this screen.
    navigation.popTo(disclaimerAccepted ? 'Live' : 'Disclaimer', { vehicleId });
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
  const dialRoom = height - (isWide ? RESERVED_HEIGHTS.twoColumns : RESERVED_HEIGHTS.oneColumn);
  const dialSize = Math.min(
    Math.max(MIN_DIAL_SIZE, dialRoom),
    contentWidth * (isWide ? 0.44 : 0.9),
    MAX_DIAL_SIZE,
  );
  const instruction = (
    <Text variant="caption" color="textMuted" isCentered>
      Turn the dial until the phone in the picture sits like yours, or let Sidehill find forward.
    </Text>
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
          {!isWide && instruction}
          <YawDial
            yawDeg={yawDeg}
            size={dialSize}
            isPhoneFlat={pose.posture === 'flat' || pose.posture === 'faceDown'}
            onChange={changeYaw}
            onDrag={draggedYawDeg => {
              setIsDragging(true);
              setUnsavedYawDeg(draggedYawDeg);
            }}
          />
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
      <YawStepper yawDeg={yawDeg} onChange={changeYaw} />
      <Button
        label="Find forward"
        icon={CompassIcon}
        variant="secondary"
        size="standard"
        onPress={forwardSearch.start}
      />
      <LevelPanel
        {...level}
        pose={pose}
        attitude={sensors.status === 'stalled' ? null : level.attitude}
      />
      {isWide && instruction}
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
