import { clamp } from '../../api/clamp';
import type { WindowLayout } from '../../components/useWindowLayout';

const MIN_DIAL_SIZE = 180;
const MAX_DIAL_SIZE = 420;
/** What the rest of the screen takes in one column, and above the dial in two. */
const RESERVED_HEIGHTS = { oneColumn: 480, twoColumns: 124 };

interface DialLayout {
  dialSize: number;
  /** On a small phone and in split screen, the dial's buttons are beside it. */
  hasButtonsBeside: boolean;
}

export function calculateDialLayout({
  width,
  height,
  contentWidth,
  isWide,
  isCompact,
}: WindowLayout): DialLayout {
  if (isCompact && !isWide) {
    return { dialSize: Math.min(contentWidth * 0.55, MIN_DIAL_SIZE), hasButtonsBeside: true };
  }
  const fittingSize = isWide
    ? Math.min(height - RESERVED_HEIGHTS.twoColumns, width * 0.38)
    : Math.min(height - RESERVED_HEIGHTS.oneColumn, contentWidth * 0.9);
  return { dialSize: clamp(fittingSize, MIN_DIAL_SIZE, MAX_DIAL_SIZE), hasButtonsBeside: false };
}
