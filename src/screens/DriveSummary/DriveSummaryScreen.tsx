import { useState, type ReactElement } from 'react';
import { hasValidReading } from '../../api/drives/hasValidReading';
import { ClimbingVehicle } from '../../components/artwork/ClimbingVehicle';
import { getVehicleAppearance } from '../../components/artwork/VehicleFigure';
import { Button, ButtonRow } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { CheckIcon, DownloadIcon, ShareIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useWindowLayout } from '../../components/useWindowLayout';
import { useAppState, useRecord, useServices } from '../AppContext';
import type { ScreenProps } from '../routes';
import { SHARE_FAILED_MESSAGE, useCardImage } from '../shared/useCardImage';
import { DELETE_FAILED_MESSAGE, useAsyncAction } from '../useAsyncAction';
import { DriveStatisticsPanel } from './DriveStatisticsPanel';
import { MomentCarousel } from './MomentCarousel';

export function DriveSummaryScreen({
  navigation,
  route,
}: ScreenProps<'DriveSummary'>): ReactElement {
  const { driveId } = route.params;
  const { imageSharer } = useServices();
  const { isCompact } = useWindowLayout();
  const drive = useRecord(state => state.drives.find(({ id }) => id === driveId));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const moment = drive.moments[selectedIndex];
  const isDriveUnsaved = useAppState(state => state.unsavedDriveIds.includes(driveId));
  const isCardSaved = useAppState(state => state.cards.some(card => card.momentId === moment?.id));
  const saveDrive = useAppState(state => state.saveDrive);
  const saveCard = useAppState(state => state.saveCard);
  const discardDrive = useAppState(state => state.discardDrive);
  const { sourceView, captureImage } = useCardImage(drive, moment);
  const { runAction, errorMessage } = useAsyncAction();
  useAnnouncement(isCardSaved ? 'Saved to Cards' : null);

  function confirmDiscard(): void {
    setIsDiscarding(false);
    runAction(() => discardDrive(driveId).then(navigation.goBack), DELETE_FAILED_MESSAGE);
  }

  const discardButton = (
    <Button
      label="Discard drive"
      variant="plain"
      size="standard"
      onPress={() => setIsDiscarding(true)}
    />
  );
  const cardButtons = moment && (
    <ButtonRow>
      <Button
        label={isCardSaved ? 'Saved' : 'Save'}
        icon={isCardSaved ? CheckIcon : DownloadIcon}
        variant="secondary"
        onPress={() => runAction(() => saveCard(driveId, moment.id, captureImage))}
      />
      <Button
        label="Share"
        icon={ShareIcon}
        onPress={() =>
          runAction(async () => imageSharer.sharePng(await captureImage()), SHARE_FAILED_MESSAGE)
        }
      />
    </ButtonRow>
  );

  return (
    <Screen
      title="Drive summary"
      backdrop={sourceView}
      errorMessage={errorMessage}
      headerActions={
        <Button label="Done" variant="secondary" size="standard" onPress={navigation.goBack} />
      }
      aside={
        <>
          {isDriveUnsaved && (
            <Notice
              tone="error"
              title="Could not save this drive"
              message="Free some storage space before you close Sidehill."
            >
              <Button
                label="Try again"
                variant="secondary"
                size="standard"
                onPress={() => runAction(() => saveDrive(drive))}
              />
            </Notice>
          )}
          <DriveStatisticsPanel drive={drive} selectedMomentId={moment?.id} />
        </>
      }
      footer={
        <>
          {cardButtons}
          {!isCompact && discardButton}
        </>
      }
    >
      {moment ? (
        <MomentCarousel drive={drive} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      ) : (
        <EmptyState
          artwork={!isCompact && <ClimbingVehicle {...getVehicleAppearance(drive.vehicle)} />}
          title={hasValidReading(drive) ? 'A quiet drive' : 'No readings'}
          message={
            hasValidReading(drive)
              ? 'Grip and tip both stayed below 50%. Moments are held from 50% up, so there is no card.'
              : 'The sensors gave no valid reading during this drive.'
          }
        />
      )}
      {isCompact && discardButton}
      <ConfirmSheet
        isVisible={isDiscarding}
        title="Discard this drive?"
        message="Its moments and any cards saved from it are deleted too. It cannot be undone."
        confirmLabel="Discard"
        isDestructive
        onConfirm={confirmDiscard}
        onCancel={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}
