import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateTipLimits } from '../../api/limits/limits';
import { SURFACES, type SurfaceCondition } from '../../api/limits/surfaces';
import { getFrictionCoefficient } from '../../api/limits/tyreFriction';
import type { VehicleDetails } from '../../api/vehicles/vehicleSchema';
import type { ColorName } from '../theme';
import { useLayoutSize } from '../useLayoutSize';
import { PlotBoundaries } from './PlotBoundaries';
import { PlotDot, type PlotDotProps } from './PlotDot';
import { calculatePlotScale } from './plotScale';

interface LimitPlotProps extends Pick<PlotDotProps, 'subscribeToPosition'> {
  vehicle: VehicleDetails;
  condition: SurfaceCondition;
  /** Null hides the dot and dims the boundaries. */
  dotColor: ColorName | null;
}

/** The force on the vehicle against the grip ellipse and the tip rectangle. Fills its parent. */
export function LimitPlot({
  vehicle,
  condition,
  dotColor,
  subscribeToPosition,
}: LimitPlotProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const tipLimits = useMemo(() => calculateTipLimits(vehicle), [vehicle]);
  const maxMu = Math.max(
    ...SURFACES.map(surface => getFrictionCoefficient(vehicle.tyreClass, { surface, wet: false })),
  );
  const scale = useMemo(
    () => size && calculatePlotScale(size, tipLimits, maxMu),
    [size, tipLimits, maxMu],
  );
  return (
    <View
      accessible
      role="img"
      aria-label="Plot of the force on the vehicle against its grip and tip limits"
      onLayout={handleLayout}
      style={styles.plot}
    >
      {scale && (
        <View style={[StyleSheet.absoluteFill, dotColor === null && styles.dimmed]}>
          <PlotBoundaries
            scale={scale}
            tipLimits={tipLimits}
            mu={getFrictionCoefficient(vehicle.tyreClass, condition)}
          />
          {dotColor && (
            <PlotDot scale={scale} color={dotColor} subscribeToPosition={subscribeToPosition} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1 },
  dimmed: { opacity: 0.35 },
});
