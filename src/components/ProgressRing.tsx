import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors, type ColorName } from './theme';

interface ProgressRingProps {
  /** Read by screen readers. */
  label: string;
  fraction: number;
  size: number;
  color: ColorName;
  children: ReactNode;
}

export function ProgressRing({
  label,
  fraction,
  size,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const strokeWidth = Math.max(6, size * 0.045);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.ring, { height: size, width: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.controlBackground} />
        <Circle
          {...circle}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference * fraction, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', alignSelf: 'center', justifyContent: 'center' },
});
