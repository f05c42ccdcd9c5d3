import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING, useColors } from './theme';

interface PanelProps extends ViewProps {
  /** For rows that bring their own padding. */
  isList?: boolean;
}

export function Panel({ isList = false, style, ...props }: PanelProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.panel,
        !isList && styles.padded,
        { backgroundColor: colors.cardBackground },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.panel, overflow: 'hidden' },
  padded: { gap: SPACING.sm, padding: SPACING.lg },
});
