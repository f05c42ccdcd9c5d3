import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import type { Attitude } from './useMountAttitude';

const MAX_LEVEL_TILT_DEG = 2;

const DIAL_INSTRUCTION =
  'Turn the dial until the phone in the picture sits like yours, or let Sidehill find forward.';

function getWarning(attitude: Attitude | null, isStalled: boolean): string | null {
  if (isStalled) {
    return 'The motion sensors have stopped, so there is no level reading.';
  }
  return attitude !== null && Math.hypot(attitude.rollDeg, attitude.pitchDeg) > MAX_LEVEL_TILT_DEG
    ? 'The bubble is off centre. If the ground is level, the phone has moved: tap Re-level.'
    : null;
}

interface MountInstructionProps {
  attitude: Attitude | null;
  isStalled: boolean;
}

export function MountInstruction({ attitude, isStalled }: MountInstructionProps): ReactElement {
  const warning = getWarning(attitude, isStalled);
  return (
    <Text
      variant="caption"
      color={warning === null ? 'textMuted' : 'warning'}
      isCentered
      style={styles.twoLines}
    >
      {warning ?? DIAL_INSTRUCTION}
    </Text>
  );
}

const styles = StyleSheet.create({
  twoLines: { minHeight: 40 },
});
