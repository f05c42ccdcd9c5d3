import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { FONTS, useColors, type ColorName } from './theme';

const styles = StyleSheet.create({
  largeTitle: { fontFamily: FONTS.condensedBold, fontSize: 34, lineHeight: 41 },
  headline: { fontFamily: FONTS.condensedBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.condensed, fontSize: 23, lineHeight: 28 },
  button: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 23 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  number: { fontFamily: FONTS.condensed, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

export type TextVariant = Exclude<keyof typeof styles, 'centered'>;

/** Running text grows to twice its size; text that is large already grows less. */
const MAX_FONT_SCALES: Record<TextVariant, number> = {
  largeTitle: 1.2,
  headline: 1.4,
  title: 1.4,
  button: 1.5,
  strong: 2,
  body: 2,
  caption: 2,
  footnote: 2,
  badge: 1.6,
  label: 1.5,
  number: 1.2,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles[variant], isCentered && styles.centered, { color: colors[color] }, style]}
      {...props}
    />
  );
}
