import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { EmptyState, IconArtwork } from '../../components/EmptyState';
import { CircleOffIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../AppContext';
import { useAsyncAction } from '../useAsyncAction';

const TITLE = 'Motion sensors unavailable';

interface SensorsUnavailableScreenProps {
  onBack: () => void;
  onRetry: () => void;
}

/** Shown in place of any screen that needs the sensors. */
export function SensorsUnavailableScreen({
  onBack,
  onRetry,
}: SensorsUnavailableScreenProps): ReactElement {
  const { systemSettings } = useServices();
  const { runAction, errorMessage } = useAsyncAction();
  useAnnouncement(TITLE);
  return (
    <Screen
      title="Sensors"
      onBack={onBack}
      errorMessage={errorMessage}
      footer={
        <ButtonRow>
          <Button label="Try again" variant="secondary" onPress={onRetry} />
          <Button
            label="Open Settings"
            onPress={() => runAction(() => systemSettings.open(), 'Could not open Settings.')}
          />
        </ButtonRow>
      }
    >
      <EmptyState
        artwork={<IconArtwork icon={CircleOffIcon} color="warning" />}
        title={TITLE}
        message="Sidehill needs the accelerometer and the gyroscope. Allow motion access in Settings. A phone that lacks either sensor cannot give readings."
      />
    </Screen>
  );
}
