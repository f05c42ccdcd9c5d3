import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForwardProgress, ForwardRefusalReason } from '../../api/motion/ForwardFinder';
import { Button, ButtonRow } from '../../components/Button';
import {
  CheckIcon,
  CompassIcon,
  SquareParkingIcon,
  TriangleAlertIcon,
  type Icon,
} from '../../components/icons';
import { ProgressRing } from '../../components/ProgressRing';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { SPACING, useColors } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatYaw } from '../../components/YawDial/dialAngle';

const REFUSAL_MESSAGES: Record<ForwardRefusalReason, string> = {
  turned: 'The vehicle turned. Stop, then pull away with the wheels straight.',
  tooWeak: 'The start was too gentle. Stop, then pull away more briskly.',
  tilted: 'The vehicle or the phone tilted. Try again on even ground.',
};

interface Step {
  icon: Icon;
  heading: string;
  message: string;
  fraction: number;
}

function describeProgress(progress: ForwardProgress): Step {
  switch (progress.status) {
    case 'waitingForStandstill':
      return {
        icon: SquareParkingIcon,
        heading: 'Stay parked',
        message: 'Point the wheels straight, with a clear run ahead.',
        fraction: 0,
      };
    case 'ready':
      return {
        icon: CompassIcon,
        heading: 'Pull away now',
        message: 'Drive forward, straight and briskly, for about three seconds.',
        fraction: 0,
      };
    case 'measuring':
      return {
        icon: CompassIcon,
        heading: 'Keep going straight',
        message: 'The dial sets itself. Keep your eyes on the road.',
        fraction: progress.fraction,
      };
    case 'found':
      return {
        icon: CheckIcon,
        heading: 'Forward found',
        message: `The dial is set to ${Math.abs(progress.mountYawDeg)}°, ${formatYaw(progress.mountYawDeg)}. Park before you go on.`,
        fraction: 1,
      };
    case 'refused':
      return {
        icon: TriangleAlertIcon,
        heading: 'Dial not changed',
        message: REFUSAL_MESSAGES[progress.reason],
        fraction: 1,
      };
  }
}

interface FindForwardSheetProps {
  progress: ForwardProgress;
  onRetry: () => void;
  onClose: () => void;
}

export function FindForwardSheet({
  progress,
  onRetry,
  onClose,
}: FindForwardSheetProps): ReactElement {
  const colors = useColors();
  const { icon: StepIcon, heading, message, fraction } = describeProgress(progress);
  const isFound = progress.status === 'found';
  const isRefused = progress.status === 'refused';
  const color = isRefused ? 'warning' : 'grip';
  useAnnouncement(`${heading}. ${message}`);
  return (
    <Sheet isVisible title="Find forward" onClose={onClose}>
      <View style={styles.row}>
        <ProgressRing label="Find forward progress" fraction={fraction} size={96} color={color}>
          <StepIcon color={colors[color]} size={40} strokeWidth={1.7} />
        </ProgressRing>
        <View style={styles.text}>
          <Text variant="title">{heading}</Text>
          <Text color="textMuted">{message}</Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          label={isFound ? 'OK' : 'Cancel'}
          variant={isFound ? 'primary' : 'secondary'}
          onPress={onClose}
        />
        {isRefused && <Button label="Try again" onPress={onRetry} />}
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg, minHeight: 112 },
  text: { flex: 1, gap: SPACING.xs },
});
