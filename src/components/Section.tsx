import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme';

interface SectionProps {
  title: string;
  /** Takes the height that the screen has left. */
  isExpanded?: boolean;
  children: ReactNode;
}

export function Section({ title, isExpanded = false, children }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, isExpanded && styles.expanded]}>
      <Text variant="label" color="textMuted" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  expanded: { flexGrow: 1 },
});
