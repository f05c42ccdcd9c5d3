import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from './icons';
import { Text } from './Text';
import { RADII, SPACING, useColors, type ColorName } from './theme';

interface BadgeProps {
  label: string;
  icon?: Icon;
  color?: ColorName;
}

export function Badge({ label, icon: BadgeIcon, color = 'text' }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.controlBackground }]}>
      {BadgeIcon && <BadgeIcon color={colors[color]} size={15} strokeWidth={2.4} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: RADII.pill,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
