import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from './icons';
import { Text } from './Text';
import { RADII, SPACING, useColors, type ColorName } from './theme';
import { useWindowLayout } from './useWindowLayout';

interface EmptyStateProps {
  artwork: ReactNode;
  title: string;
  message: string;
}

export function EmptyState({ artwork, title, message }: EmptyStateProps): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  const isRow = isWide && isShort;
  return (
    <View style={[styles.container, isRow && styles.row]}>
      {(isRow || !isShort) && artwork}
      <View style={styles.text}>
        <Text variant="headline" role="heading" isCentered={!isRow}>
          {title}
        </Text>
        <Text color="textMuted" isCentered={!isRow}>
          {message}
        </Text>
      </View>
    </View>
  );
}

interface IconArtworkProps {
  icon: Icon;
  color?: ColorName;
}

export function IconArtwork({ icon: ArtworkIcon, color = 'text' }: IconArtworkProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.disc, { backgroundColor: colors.cardBackground, borderColor: colors.border }]}
    >
      <ArtworkIcon color={colors[color]} size={52} strokeWidth={1.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexGrow: 1, gap: SPACING.xl, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: SPACING.xxl },
  text: { flexShrink: 1, gap: SPACING.sm, maxWidth: 360 },
  disc: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    height: 128,
    justifyContent: 'center',
    width: 128,
  },
});
