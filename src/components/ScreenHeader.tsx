import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';
import { Text } from './Text';
import { SPACING, TOUCH_TARGETS } from './theme';
import { useWindowLayout } from './useWindowLayout';

export interface ScreenHeaderProps {
  title: string;
  /** Shows a back button. A screen without one has a large title. */
  onBack?: () => void;
  headerActions?: ReactNode;
}

export function ScreenHeader({ title, onBack, headerActions }: ScreenHeaderProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.header, { paddingVertical: isShort ? SPACING.sm : SPACING.md }]}>
      {onBack && <IconButton icon={ChevronLeftIcon} label="Back" onPress={onBack} />}
      <Text
        variant={onBack || isShort ? 'title' : 'largeTitle'}
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit={!onBack}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.actions}>{headerActions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm, minHeight: TOUCH_TARGETS.standard },
});
