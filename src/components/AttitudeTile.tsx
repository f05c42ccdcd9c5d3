import { useMemo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { ApproximateValue } from './ApproximateValue';
import { VehicleFigure } from './artwork/VehicleFigure';
import type { VehicleAppearance } from './artwork/VehicleShape';
import { AXIS_LABELS, formatDirection, type AttitudeAxis } from './format';
import { Text } from './Text';
import { RADII, SPACING, useColors } from './theme';
import type { NativeValue } from './useNativeValue';

const MAX_FIGURE_ANGLE_DEG = 90;
const MAX_FIGURE_WIDTH_RATIO = 0.47;

interface AttitudeTileProps extends VehicleAppearance {
  axis: AttitudeAxis;
  /** The rounded angle; null shows dashes. */
  angleDeg: number | null;
  /** The same angle, updated with every sample. */
  animatedAngleDeg: NativeValue['node'];
  width: number;
  height: number;
}

export function AttitudeTile({
  axis,
  angleDeg,
  animatedAngleDeg,
  width,
  height,
  ...appearance
}: AttitudeTileProps): ReactElement {
  const colors = useColors();
  const figureWidth = Math.min(width * MAX_FIGURE_WIDTH_RATIO, height * 1.05);
  const rotationStyle = useMemo(() => {
    const clockwiseDeg = axis === 'roll' ? MAX_FIGURE_ANGLE_DEG : -MAX_FIGURE_ANGLE_DEG;
    const rotate = animatedAngleDeg.interpolate({
      inputRange: [-MAX_FIGURE_ANGLE_DEG, MAX_FIGURE_ANGLE_DEG],
      outputRange: [`${-clockwiseDeg}deg`, `${clockwiseDeg}deg`],
      extrapolate: 'clamp',
    });
    return { transform: [{ rotate }] };
  }, [axis, animatedAngleDeg]);

  return (
    <View
      accessible
      testID={`${axis}-tile`}
      style={[styles.tile, { backgroundColor: colors.cardBackground, height, width }]}
    >
      <Animated.View style={[rotationStyle, angleDeg === null && styles.dimmed]}>
        <VehicleFigure
          view={axis === 'roll' ? 'rear' : 'side'}
          width={figureWidth}
          height={Math.min(height * 0.68, figureWidth * 0.8)}
          {...appearance}
        />
      </Animated.View>
      <View style={styles.text}>
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.1}>
          {AXIS_LABELS[axis]}
        </Text>
        <ApproximateValue
          testID={`${axis}-value`}
          value={angleDeg}
          unit="°"
          fontSize={Math.round(Math.min(height * 0.37, width * 0.22))}
        />
        <Text variant="footnote" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {angleDeg === null ? ' ' : formatDirection(axis, angleDeg)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: RADII.panel,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'space-evenly',
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs,
  },
  text: { minWidth: '38%' },
  dimmed: { opacity: 0.3 },
});
