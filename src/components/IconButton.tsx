import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { RADII, TOUCH_TARGETS, useColors } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Extends the touch target to the size that a gloved hand needs. */
  isDrivingTarget?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  isDrivingTarget = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      hitSlop={isDrivingTarget ? (TOUCH_TARGETS.driving - TOUCH_TARGETS.standard) / 2 : 0}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.cardBackground }]}
    >
      <ButtonIcon color={colors.text} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: TOUCH_TARGETS.standard,
    justifyContent: 'center',
    width: TOUCH_TARGETS.standard,
  },
});
