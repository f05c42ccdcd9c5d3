import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ImageOffIcon } from './icons';
import { CARD_ASPECT_RATIO } from './MomentCard';
import { Text } from './Text';
import { RADII, SPACING, useColors } from './theme';

interface CardImageProps {
  uri: string;
  /** Read by screen readers. */
  description: string;
  width: number;
  isMissing: boolean;
  onMissing: () => void;
}

export function CardImage({
  uri,
  description,
  width,
  isMissing,
  onMissing,
}: CardImageProps): ReactElement {
  const colors = useColors();
  const size = { width, height: width / CARD_ASPECT_RATIO };
  if (isMissing) {
    return (
      <View style={[styles.frame, styles.placeholder, size, { borderColor: colors.border }]}>
        <ImageOffIcon color={colors.textMuted} size={Math.min(48, width / 5)} strokeWidth={1.5} />
        <Text variant="strong" isCentered maxFontSizeMultiplier={1.3}>
          Image missing
        </Text>
        <Text
          variant="footnote"
          color="textMuted"
          isCentered
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {description}
        </Text>
      </View>
    );
  }
  return (
    <Image
      accessible
      aria-label={description}
      source={{ uri }}
      resizeMethod="resize"
      onError={onMissing}
      style={[styles.frame, size, { backgroundColor: colors.cardBackground }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.field },
  placeholder: {
    alignItems: 'center',
    borderStyle: 'dashed',
    borderWidth: 1.5,
    gap: SPACING.sm,
    justifyContent: 'center',
    padding: SPACING.md,
  },
});
