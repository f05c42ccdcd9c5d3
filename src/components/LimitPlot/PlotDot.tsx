import { memo, useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from '../theme';
import { useNativeValue } from '../useNativeValue';
import { useReducedMotion } from '../useReducedMotion';
import { DotTrail, TRAIL_LENGTH, type DotPosition } from './DotTrail';
import type { PlotScale } from './plotScale';

const DOT_SIZE = 22;
const HALO_SIZE = 42;
const MARKER_SIZE = 13;

type AnimatedNumber = Animated.AnimatedInterpolation<number>;

/** Converts a force ratio to points, pinned inside `extent`. */
function toOffset(ratio: AnimatedNumber, pointsPerG: number, extent: number): AnimatedNumber {
  const maxOffset = Math.max(1, (extent - DOT_SIZE) / 2);
  return ratio.interpolate({
    inputRange: [-maxOffset / pointsPerG, maxOffset / pointsPerG],
    outputRange: [-maxOffset, maxOffset],
    extrapolate: 'clamp',
  });
}

function toTranslation(x: AnimatedNumber, y: AnimatedNumber, scale: PlotScale) {
  return [
    { translateX: toOffset(x, scale.pointsPerLateralG, scale.width) },
    { translateY: toOffset(y, scale.pointsPerLongitudinalG, scale.height) },
  ];
}

export interface PlotDotProps {
  scale: PlotScale;
  color: ColorName;
  subscribeToPosition: (listener: (position: DotPosition) => void) => () => void;
}

export const PlotDot = memo(function PlotDotView({
  scale,
  color,
  subscribeToPosition,
}: PlotDotProps): ReactElement {
  const colors = useColors();
  const isReducedMotion = useReducedMotion();
  const lateral = useNativeValue();
  const longitudinal = useNativeValue();
  const headIndex = useNativeValue();
  const [trail] = useState(() => new DotTrail(headIndex.setValue));
  const fill = { backgroundColor: colors[color] };

  useEffect(
    () =>
      subscribeToPosition(position => {
        lateral.setValue(position.lateralRatio);
        longitudinal.setValue(position.longitudinalRatio);
        trail.addPosition(position);
      }),
    [subscribeToPosition, lateral, longitudinal, trail],
  );

  function renderMarker(marker: Animated.ValueXY, index: number): ReactElement {
    const age = Animated.modulo(Animated.add(headIndex.node, TRAIL_LENGTH - index), TRAIL_LENGTH);
    const inputRange = [0, TRAIL_LENGTH];
    const style = {
      opacity: age.interpolate({ inputRange, outputRange: [0.4, 0] }),
      transform: [
        ...toTranslation(marker.x, marker.y, scale),
        { scale: age.interpolate({ inputRange, outputRange: [1, 0.3] }) },
      ],
    };
    return <Animated.View key={index} style={[styles.marker, fill, style]} />;
  }

  return (
    <View style={styles.layer}>
      {!isReducedMotion && trail.markers.map(renderMarker)}
      <Animated.View
        testID="plot-dot"
        style={[
          styles.dotFrame,
          { transform: toTranslation(lateral.node, longitudinal.node, scale) },
        ]}
      >
        <View style={[styles.halo, fill]} />
        <View style={[styles.dot, fill, { borderColor: colors.background }]} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { alignItems: 'center', inset: 0, justifyContent: 'center', position: 'absolute' },
  marker: {
    borderRadius: MARKER_SIZE,
    height: MARKER_SIZE,
    position: 'absolute',
    width: MARKER_SIZE,
  },
  dotFrame: { alignItems: 'center', height: HALO_SIZE, justifyContent: 'center', width: HALO_SIZE },
  halo: { borderRadius: HALO_SIZE, inset: 0, opacity: 0.22, position: 'absolute' },
  dot: { borderRadius: DOT_SIZE, borderWidth: 2, height: DOT_SIZE, width: DOT_SIZE },
});
