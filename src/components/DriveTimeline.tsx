import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { clamp } from '../api/clamp';
import type { Drive } from '../api/drives/driveSchema';
import { MAX_DISPLAY_PCT, toDisplayPct } from '../api/limits/advisory';
import { SurfaceIcon } from './artwork/SurfaceIcon';
import { formatCondition, formatCount } from './format';
import { Text } from './Text';
import { FONTS, SPACING, useColors } from './theme';
import { useLayoutSize } from './useLayoutSize';

const CHART_HEIGHT = 84;
const ICON_SIZE = 18;
const HEIGHT = CHART_HEIGHT + ICON_SIZE + 6;
const MARKER_RADIUS = 6;
const AXIS_WIDTH = 32;
const MIN_ICON_SPAN = 22;
const MIN_LABEL_SPAN = 92;
const LIMIT_PCT = 100;

interface DriveTimelineProps {
  drive: Drive;
  selectedMomentId: string | undefined;
}

function TimelineChart({
  drive,
  selectedMomentId,
  width,
}: DriveTimelineProps & { width: number }): ReactElement {
  const colors = useColors();
  const { timeline, durationMs } = drive;
  const chartWidth = width - AXIS_WIDTH - MARKER_RADIUS;
  const maxPct = clamp(Math.max(drive.peakGripPct, drive.peakTipPct), LIMIT_PCT, MAX_DISPLAY_PCT);

  function toX(elapsedMs: number): number {
    return clamp(elapsedMs / Math.max(durationMs, 1), 0, 1) * chartWidth;
  }

  function toY(pct: number): number {
    return CHART_HEIGHT - (toDisplayPct(pct) / maxPct) * (CHART_HEIGHT - MARKER_RADIUS - 2);
  }

  /** A bucket without a valid reading breaks the line. */
  function createLinePath(buckets: (number | null)[]): string {
    const segments = buckets.map((pct, index) => {
      if (pct === null) {
        return '';
      }
      const point = `${toX((index + 0.5) * timeline.bucketMs).toFixed(1)} ${toY(pct).toFixed(1)}`;
      return typeof buckets[index - 1] === 'number' ? `L${point}` : `M${point}h0`;
    });
    return segments.join('');
  }

  const surfaceSpans = drive.surfaceLog.map((entry, index) => {
    const x = toX(entry.elapsedMs);
    const endX = toX(drive.surfaceLog[index + 1]?.elapsedMs ?? durationMs);
    return { entry, x, spanWidth: endX - x };
  });
  const line = {
    fill: 'none',
    strokeWidth: 1.8,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  } as const;

  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <G transform={`translate(${MARKER_RADIUS / 2} 0)`}>
          <Path
            d={`M0 ${toY(LIMIT_PCT)}H${chartWidth}`}
            stroke={colors.border}
            strokeDasharray={[3, 4]}
          />
          <Path
            d={`M0 ${CHART_HEIGHT}H${chartWidth}${surfaceSpans.map(({ x }) => `M${x} ${toY(LIMIT_PCT)}V${HEIGHT}`).join('')}`}
            stroke={colors.border}
          />
          {[LIMIT_PCT, LIMIT_PCT / 2].map(pct => (
            <SvgText
              key={pct}
              x={chartWidth + AXIS_WIDTH + 2}
              y={toY(pct) + 4}
              textAnchor="end"
              fontFamily={FONTS.regular}
              fontSize={11}
              fill={colors.textMuted}
            >
              {`${pct}%`}
            </SvgText>
          ))}
          <Path {...line} d={createLinePath(timeline.tipPct)} stroke={colors.tip} />
          <Path {...line} d={createLinePath(timeline.gripPct)} stroke={colors.grip} />
          {drive.moments.map(moment => (
            <Circle
              key={moment.id}
              cx={toX(moment.elapsedMs)}
              cy={toY(Math.max(moment.gripPct, moment.tipPct))}
              r={moment.id === selectedMomentId ? MARKER_RADIUS - 0.5 : MARKER_RADIUS - 2.5}
              fill={moment.id === selectedMomentId ? colors.text : colors.cardBackground}
              stroke={colors.text}
              strokeWidth={1.5}
            />
          ))}
        </G>
      </Svg>
      {surfaceSpans.map(
        ({ entry, x, spanWidth }, index) =>
          spanWidth >= MIN_ICON_SPAN && (
            <View key={index} style={[styles.span, { left: x + MARKER_RADIUS }]}>
              <SurfaceIcon surface={entry.surface} color={colors.textMuted} size={ICON_SIZE} />
              {spanWidth >= MIN_LABEL_SPAN && (
                <Text variant="footnote" color="textMuted" allowFontScaling={false}>
                  {formatCondition(entry)}
                </Text>
              )}
            </View>
          ),
      )}
    </>
  );
}

/** Grip and tip over a drive, with its moments and surface changes marked. */
export const DriveTimeline = memo(function DriveTimelineView(
  props: DriveTimelineProps,
): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const { moments, surfaceLog } = props.drive;
  const surfaces = [...new Set(surfaceLog.map(formatCondition))].join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Timeline of grip and tip, with ${formatCount(moments.length, 'moment')}. ${surfaces}.`}
      onLayout={handleLayout}
      style={styles.timeline}
    >
      {size && <TimelineChart {...props} width={size.width} />}
    </View>
  );
});

const styles = StyleSheet.create({
  timeline: { height: HEIGHT },
  span: { bottom: 0, flexDirection: 'row', gap: SPACING.xs, position: 'absolute' },
});
