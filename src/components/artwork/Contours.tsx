import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme';

const RING_COUNT = 13;
const RING_SPACING = 27;
const POINTS_PER_RING = 96;

function createRingPath(ringIndex: number): string {
  const points = Array.from({ length: POINTS_PER_RING }, (_, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / POINTS_PER_RING;
    const ridges =
      0.1 * Math.sin(3 * angle + 0.22 * ringIndex) + 0.045 * Math.sin(5 * angle - 0.3 * ringIndex);
    const radius = RING_SPACING * (ringIndex + 0.8) * (1 + ridges);
    return `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const CONTOUR_PATH = Array.from({ length: RING_COUNT }, (_, index) => createRingPath(index)).join(
  '',
);

/** SVG content: the contour lines of a hill whose summit is at (`x`, `y`). */
export function Contours({ x, y }: { x: number; y: number }): ReactElement {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d={CONTOUR_PATH} fill="none" stroke={colors.border} strokeOpacity={0.65} />
    </G>
  );
}

/** Contour lines in the top right corner of a screen, fading towards the bottom. */
export function ContourBackdrop(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 800 520" preserveAspectRatio="xMaxYMin slice">
        <Defs>
          <LinearGradient id="contourFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.4} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.95} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Contours x={745} y={150} />
        <Rect width={800} height={520} fill="url(#contourFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    height: 520,
    maxHeight: '100%',
    maxWidth: 800,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
    width: '100%',
  },
});
