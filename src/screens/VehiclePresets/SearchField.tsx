import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SearchIcon, XIcon } from '../../components/icons';
import {
  FONTS,
  RADII,
  SPACING,
  ThemeContext,
  TOUCH_TARGETS,
  useColors,
} from '../../components/theme';
import { Touchable } from '../../components/Touchable';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const colors = useColors();
  const themeName = useContext(ThemeContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: colors.controlBackground,
          borderColor: isFocused ? colors.tip : colors.controlBackground,
        },
      ]}
    >
      <View style={styles.icon}>
        <SearchIcon color={colors.textMuted} size={20} />
      </View>
      <TextInput
        role="searchbox"
        aria-label="Search vehicles"
        placeholder="Search make or model"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.tip}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        keyboardAppearance={themeName === 'night' ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
          <XIcon color={colors.text} size={20} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', borderRadius: RADII.field, borderWidth: 2, flexDirection: 'row' },
  icon: { left: SPACING.md, pointerEvents: 'none', position: 'absolute' },
  input: {
    flex: 1,
    fontFamily: FONTS.medium,
    fontSize: 18,
    minHeight: TOUCH_TARGETS.standard,
    minWidth: 0,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingLeft: 44,
    paddingVertical: SPACING.sm,
  },
  clear: {
    alignItems: 'center',
    height: TOUCH_TARGETS.standard,
    justifyContent: 'center',
    width: TOUCH_TARGETS.standard,
  },
});
