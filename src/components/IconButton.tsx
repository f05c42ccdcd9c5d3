import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { RADII, TOUCH_TARGETS, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  fill?: ColorName;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  fill = 'cardBackground',
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill] }]}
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
