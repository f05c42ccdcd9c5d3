import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { UNIT_NAMES, type UnitSymbol } from '../api/vehicles/units';
import { Text } from './Text';
import { FONTS, RADII, SPACING, ThemeContext, useColors } from './theme';

const MAX_FONT_SCALE = 1.6;
const MIN_INPUT_HEIGHT = 52;
const UNIT_WIDTH = 46;
const MIN_COLUMN_WIDTH = 156;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown inside the field. A field with a unit opens the decimal keypad. */
  unit?: UnitSymbol;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
  containerRef?: Ref<View>;
}

export function TextField({
  label,
  unit,
  hint,
  errorMessage,
  containerRef,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const themeName = useContext(ThemeContext);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  const normalBorderColor = isFocused ? colors.tip : colors.controlBackground;

  return (
    <View ref={containerRef} style={styles.container}>
      <Text aria-hidden variant="caption" color={isFocused ? 'text' : 'textMuted'}>
        {label}
      </Text>
      <View>
        <TextInput
          aria-label={label}
          accessibilityHint={[errorMessage, unit && `In ${UNIT_NAMES[unit]}.`, hint]
            .filter(Boolean)
            .join(' ')}
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          inputMode={unit === undefined ? 'text' : 'decimal'}
          keyboardAppearance={themeName === 'night' ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.tip}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            unit !== undefined && { paddingRight: UNIT_WIDTH * fontScale },
            {
              backgroundColor: colors.controlBackground,
              borderColor: hasError ? colors.danger : normalBorderColor,
              color: colors.text,
            },
          ]}
          {...inputProps}
        />
        {unit !== undefined && (
          <View aria-hidden style={styles.unit}>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {unit}
            </Text>
          </View>
        )}
      </View>
      {hasError && (
        <Text variant="badge" color="danger">
          {errorMessage}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="footnote" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Fields side by side. They stack in a narrow window and with large text. */
export function TextFieldRow({ children }: { children: ReactNode[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {children.map((child, index) => (
        <View key={index} style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  input: {
    borderRadius: RADII.field,
    borderWidth: 2,
    fontFamily: FONTS.medium,
    fontSize: 19,
    minHeight: MIN_INPUT_HEIGHT,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  unit: {
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
    position: 'absolute',
    right: SPACING.md + 2,
    top: 0,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
