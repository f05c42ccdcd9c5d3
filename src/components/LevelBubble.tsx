import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from './theme';
import type { NativeValue } from './useNativeValue';

const SIZE = 76;
const BUBBLE_SIZE = 20;
const FULL_SCALE_DEG = 10;
/** Keeps the bubble inside the vial on the diagonals too. */
const MAX_OFFSET = (SIZE - BUBBLE_SIZE) / 2 / Math.SQRT2;

/** A bubble rises to the high side: left when the right is low, forward when the nose is up. */
function toOffset(angleDeg: NativeValue['node']): NativeValue['node'] {
  return angleDeg.interpolate({
    inputRange: [-FULL_SCALE_DEG, FULL_SCALE_DEG],
    outputRange: [MAX_OFFSET, -MAX_OFFSET],
    extrapolate: 'clamp',
  });
}

interface LevelBubbleProps {
  rollDeg: NativeValue['node'];
  pitchDeg: NativeValue['node'];
  hasReading: boolean;
}

export const LevelBubble = memo(function LevelBubbleView({
  rollDeg,
  pitchDeg,
  hasReading,
}: LevelBubbleProps): ReactElement {
  const colors = useColors();
  const center = SIZE / 2;
  const transform = [{ translateX: toOffset(rollDeg) }, { translateY: toOffset(pitchDeg) }];
  return (
    <View aria-hidden style={styles.vial}>
      <Svg
        width={SIZE}
        height={SIZE}
        style={StyleSheet.absoluteFill}
        fill="none"
        stroke={colors.border}
        strokeWidth={1.5}
      >
        <Circle cx={center} cy={center} r={center - 1} />
        <Path d={`M${center} 1V${SIZE - 1}M1 ${center}H${SIZE - 1}`} />
        <Circle cx={center} cy={center} r={BUBBLE_SIZE / 2 + 3} stroke={colors.textMuted} />
      </Svg>
      <Animated.View
        style={[
          styles.bubble,
          !hasReading && styles.hidden,
          { backgroundColor: colors.grip, transform },
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  vial: { alignItems: 'center', height: SIZE, justifyContent: 'center', width: SIZE },
  bubble: { borderRadius: BUBBLE_SIZE, height: BUBBLE_SIZE, width: BUBBLE_SIZE },
  hidden: { opacity: 0 },
});
