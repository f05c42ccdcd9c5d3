import { clamp } from '../../api/clamp';
import { MAX_VALUE_WIDTH_EM, VALUE_HEIGHT_EM } from '../../components/ApproximateValue';
import { READOUT_CHROME_HEIGHT } from '../../components/LimitReadout';
import { SPACING, TOUCH_TARGETS } from '../../components/theme';
import type { WindowLayout } from '../../components/useWindowLayout';

export const STATUS_ROW_HEIGHT = 24;
export const READOUT_GAP = SPACING.lg;

const MIN_DIGIT_SIZE = 50;
const MAX_DIGIT_SIZE = 150;
const MIN_PLOT_HEIGHT = 150;

export interface LiveLayout {
  gap: number;
  /** The width of the readouts, banner, tiles and controls. */
  columnWidth: number;
  digitSize: number;
  bannerHeight: number;
  /** Null when the attitude tiles do not fit; the status row then shows the angles. */
  tileHeight: number | null;
  hasPlot: boolean;
}

/** Sizes depend only on the window, so nothing on Live moves when a reading changes. */
export function calculateLiveLayout({
  width,
  height,
  gutter,
  isWide,
  isCompact,
  isTablet,
}: WindowLayout): LiveLayout {
  const gap = isCompact ? SPACING.sm : SPACING.md;
  const columnWidth = isWide ? (width - 2 * gutter) * 0.52 : width - 2 * gutter;
  const bannerHeight = isTablet ? 96 : 56;
  const tileHeight = isTablet
    ? height * (isWide ? 0.4 : 0.14)
    : clamp(height * 0.115, TOUCH_TARGETS.driving, 92);

  // In a wide window the status row is above the plot, in the other column.
  const statusHeight = isWide ? 0 : STATUS_ROW_HEIGHT + gap;
  const fixedHeight =
    statusHeight + READOUT_CHROME_HEIGHT + bannerHeight + TOUCH_TARGETS.driving + 4 * gap;
  const digitSize = clamp(
    Math.min(
      (columnWidth - READOUT_GAP) / 2 / MAX_VALUE_WIDTH_EM,
      (height - fixedHeight) / VALUE_HEIGHT_EM,
    ),
    MIN_DIGIT_SIZE,
    MAX_DIGIT_SIZE,
  );

  const freeHeight = height - fixedHeight - digitSize * VALUE_HEIGHT_EM;
  const hasPlot = isWide || freeHeight >= MIN_PLOT_HEIGHT;
  const heightForTiles = hasPlot && !isWide ? freeHeight - MIN_PLOT_HEIGHT - gap : freeHeight;
  return {
    gap,
    columnWidth,
    digitSize: Math.floor(digitSize),
    bannerHeight,
    tileHeight: heightForTiles >= tileHeight + gap ? tileHeight : null,
    hasPlot,
  };
}
