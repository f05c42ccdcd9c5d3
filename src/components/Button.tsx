import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from './icons';
import { Text } from './Text';
import { RADII, SPACING, TOUCH_TARGETS, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useWindowLayout } from './useWindowLayout';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName | null; label: ColorName }> = {
  primary: { fill: 'text', label: 'background' },
  secondary: { fill: 'controlBackground', label: 'text' },
  destructive: { fill: 'danger', label: 'background' },
  plain: { fill: null, label: 'textMuted' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof TOUCH_TARGETS;
  icon?: Icon;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size,
  icon: ButtonIcon,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const minHeight = TOUCH_TARGETS[size ?? (isShort ? 'standard' : 'button')];
  const { fill, label: labelColor } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { minHeight }, fill && { backgroundColor: colors[fill] }]}
    >
      {ButtonIcon && <ButtonIcon color={colors[labelColor]} size={22} />}
      <Text
        variant={size === 'driving' ? 'title' : 'button'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which wrap when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode[] }): ReactElement {
  return (
    <View style={styles.row}>
      {children.filter(Boolean).map((child, index) => (
        <View key={index} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.button,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '31%' },
});
