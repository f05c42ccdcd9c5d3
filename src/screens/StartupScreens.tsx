import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ActivityIndicator } from 'react-native';
import { ContourBackdrop } from '../components/artwork/Contours';
import { Button } from '../components/Button';
import { EmptyState, IconArtwork } from '../components/EmptyState';
import { TriangleAlertIcon } from '../components/icons';
import { Screen } from '../components/Screen';
import { useColors } from '../components/theme';

export function LoadingScreen(): ReactElement {
  const colors = useColors();
  return (
    <Screen title="Sidehill" layout="centered" backdrop={<ContourBackdrop />}>
      <ActivityIndicator aria-label="Loading your vehicles" color={colors.textMuted} size="large" />
    </Screen>
  );
}

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen
      title="Sidehill"
      backdrop={<ContourBackdrop />}
      footer={<Button label="Try again" onPress={onRetry} />}
    >
      <EmptyState
        artwork={<IconArtwork icon={TriangleAlertIcon} color="warning" />}
        title={title}
        message={message}
      />
    </Screen>
  );
}

export function LoadFailedScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <FailureScreen
      title="Could not open your data"
      message="Nothing has been changed or deleted. Try again, and if this keeps happening, restart the phone."
      onRetry={onRetry}
    />
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailureScreen
      title="Sidehill has stopped"
      message="There are no readings or alerts now. Your vehicles and drives are kept."
      onRetry={() => resetErrorBoundary()}
    />
  );
}
