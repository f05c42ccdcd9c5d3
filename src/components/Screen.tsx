import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from './Notice';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { MAX_CONTENT_WIDTH, SPACING, useColors } from './theme';
import { useWindowLayout } from './useWindowLayout';

const MAX_TWO_COLUMN_WIDTH = 1040;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays at the bottom, outside the scrolling content. */
  footer?: ReactNode;
  /** Leads the content; in a wide window it has a column of its own, at the left. */
  aside?: ReactNode;
  /** Keeps `aside` above the scrolling content when there is one column. */
  isAsidePinned?: boolean;
  /** Artwork behind everything else. */
  backdrop?: ReactNode;
  /** A failed action, shown above the footer. */
  errorMessage?: string | null;
  /** `list` leaves the scrolling to a virtualized list among the children. */
  layout?: 'scroll' | 'centered' | 'list';
  isScrollEnabled?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** Owns the safe area, the keyboard, scrolling and the column widths. */
export function Screen({
  children,
  footer,
  aside,
  isAsidePinned = false,
  backdrop,
  errorMessage = null,
  layout = 'scroll',
  isScrollEnabled = true,
  scrollRef,
  ...header
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { gutter, isWide, isShort } = useWindowLayout();
  const hasTwoColumns = isWide && aside !== undefined;
  const gutterStyle = { paddingHorizontal: gutter };
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, isShort ? SPACING.sm : SPACING.lg),
  };

  return (
    <KeyboardAvoidingView
      // On iOS the scroll view's keyboard inset does this job, and also reveals the focused field.
      behavior={Platform.OS === 'android' ? 'padding' : undefined}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {backdrop}
      <View style={[styles.fill, safeAreaStyle]}>
        <View
          style={[
            styles.page,
            { maxWidth: hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : MAX_CONTENT_WIDTH },
          ]}
        >
          <View style={gutterStyle}>
            <ScreenHeader {...header} />
          </View>
          <View style={styles.columns}>
            {hasTwoColumns && (
              <ScrollView
                scrollEnabled={isScrollEnabled}
                style={styles.fill}
                contentContainerStyle={[
                  styles.aside,
                  layout === 'centered' && styles.centered,
                  { paddingLeft: gutter },
                ]}
              >
                {aside}
              </ScrollView>
            )}
            <View style={styles.main}>
              {!hasTwoColumns && isAsidePinned && (
                <View style={[styles.pinnedAside, gutterStyle]}>{aside}</View>
              )}
              {layout === 'list' ? (
                <View style={styles.fill}>{children}</View>
              ) : (
                <ScrollView
                  ref={scrollRef}
                  automaticallyAdjustKeyboardInsets
                  keyboardShouldPersistTaps="handled"
                  scrollEnabled={isScrollEnabled}
                  contentContainerStyle={[
                    styles.content,
                    layout === 'centered' && styles.centered,
                    gutterStyle,
                  ]}
                >
                  {!hasTwoColumns && !isAsidePinned && aside}
                  {children}
                </ScrollView>
              )}
              {(footer !== undefined || errorMessage !== null) && (
                <View style={[styles.footer, gutterStyle]}>
                  {errorMessage !== null && <Notice tone="error" title={errorMessage} />}
                  {footer}
                </View>
              )}
            </View>
          </View>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { alignSelf: 'center', flex: 1, width: '100%' },
  columns: { flex: 1, flexDirection: 'row' },
  aside: { flexGrow: 1, gap: SPACING.md },
  pinnedAside: { paddingBottom: SPACING.md },
  main: { flex: 1.25 },
  content: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md },
  centered: { justifyContent: 'center' },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
