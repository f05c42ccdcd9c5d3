import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from './theme';

const MIN_WIDE_WIDTH = 540;
const MAX_SHORT_HEIGHT = 480;
const MAX_COMPACT_HEIGHT = 640;
const MIN_TABLET_SIZE = 600;
const MIN_SPACIOUS_WIDTH = 375;

export interface WindowLayout {
  /** The size inside the safe area. */
  width: number;
  height: number;
  /** Room for two columns: a phone or tablet in landscape. */
  isWide: boolean;
  /** A phone in landscape, or split screen. */
  isShort: boolean;
  /** Short, or a small phone in portrait. */
  isCompact: boolean;
  isTablet: boolean;
  /** The margin at each side of a screen. */
  gutter: number;
  /** The width of a screen's single column. */
  contentWidth: number;
}

export function useWindowLayout(): WindowLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const gutter = width >= MIN_SPACIOUS_WIDTH ? SPACING.xl : SPACING.lg;
  return {
    width,
    height,
    isWide: width >= MIN_WIDE_WIDTH && width > height,
    isShort: height <= MAX_SHORT_HEIGHT,
    isCompact: height <= MAX_COMPACT_HEIGHT,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIZE,
    gutter,
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * gutter,
  };
}
