import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { wrapDegrees } from '../../api/angles';
import { IconButton } from '../../components/IconButton';
import { MinusIcon, PlusIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme';

interface YawStepperProps {
  yawDeg: number;
  /** Puts the value above the buttons, for a narrow column. */
  isStacked: boolean;
  onChange: (yawDeg: number) => void;
}

export function YawStepper({ yawDeg, isStacked, onChange }: YawStepperProps): ReactElement {
  const value = (
    <Text variant="number" testID="mount-yaw" isCentered style={styles.value}>
      {`${yawDeg < 0 ? '−' : ''}${Math.abs(yawDeg)}°`}
    </Text>
  );
  return (
    <View>
      {isStacked && value}
      <View style={styles.row}>
        <IconButton
          icon={MinusIcon}
          label="Turn 1 degree left"
          onPress={() => onChange(wrapDegrees(yawDeg - 1))}
        />
        {!isStacked && value}
        <IconButton
          icon={PlusIcon}
          label="Turn 1 degree right"
          onPress={() => onChange(wrapDegrees(yawDeg + 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, justifyContent: 'center' },
  value: { fontSize: 42, lineHeight: 48, minWidth: 116 },
});
