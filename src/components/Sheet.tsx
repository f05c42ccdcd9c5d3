import type { ReactElement, ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, RADII, SPACING, useColors } from './theme';
import { useReducedMotion } from './useReducedMotion';
import { useWindowLayout } from './useWindowLayout';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal bottom sheet. iOS does not present one modal while another is closing, so a flow of
 * several steps changes the content of one sheet.
 */
export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { gutter, isShort, width } = useWindowLayout();
  const isReducedMotion = useReducedMotion();
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReducedMotion ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.sm },
        ]}
      >
        <Pressable
          accessible={false}
          aria-hidden
          // A tap that is meant to hide the keyboard must not discard what was typed.
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.background, borderColor: colors.border, width },
          ]}
        >
          <View
            style={[
              styles.header,
              { paddingHorizontal: gutter, paddingVertical: isShort ? SPACING.sm : SPACING.lg },
            ]}
          >
            <Text variant="title" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={XIcon} label="Close" isDrivingTarget onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingHorizontal: gutter, paddingBottom: Math.max(insets.bottom, SPACING.lg) },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', flex: 1, justifyContent: 'flex-end' },
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
  },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  content: { gap: SPACING.md },
});
