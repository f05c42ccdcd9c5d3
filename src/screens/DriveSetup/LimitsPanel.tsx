import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateLimitAngleDeg, calculateTipAngleDeg } from '../../api/limits/limits';
import type { SurfaceCondition } from '../../api/limits/surfaces';
import { getFrictionCoefficient } from '../../api/limits/tyreFriction';
import type { Vehicle } from '../../api/vehicles/vehicleSchema';
import { ApproximateValue } from '../../components/ApproximateValue';
import { getVehicleAppearance, VehicleFigure } from '../../components/artwork/VehicleFigure';
import { formatCondition } from '../../components/format';
import { Panel } from '../../components/Panel';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme';
import { useLayoutSize } from '../../components/useLayoutSize';
import { useWindowLayout } from '../../components/useWindowLayout';

interface LimitsPanelProps {
  vehicle: Vehicle;
  condition: SurfaceCondition;
}

/** The side slopes at which the parked vehicle slides and tips. */
export function LimitsPanel({ vehicle, condition }: LimitsPanelProps): ReactElement {
  const [figureSize, handleFigureLayout] = useLayoutSize();
  const { isTablet } = useWindowLayout();
  const fontSize = isTablet ? 60 : 46;
  const gripAngleDeg = calculateLimitAngleDeg(getFrictionCoefficient(vehicle.tyreClass, condition));
  const tipAngleDeg = calculateTipAngleDeg(vehicle);
  const firstLimit = tipAngleDeg < gripAngleDeg ? 'tip' : 'slide';
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <Statistic label="Grip limit" labelColor="grip">
          <ApproximateValue testID="grip-limit" value={gripAngleDeg} unit="°" fontSize={fontSize} />
        </Statistic>
        <View
          onLayout={handleFigureLayout}
          style={[styles.figure, isTablet && styles.tabletFigure]}
        >
          {figureSize && (
            <View style={StyleSheet.absoluteFill}>
              <VehicleFigure
                view="rear"
                rotationDeg={Math.min(gripAngleDeg, tipAngleDeg)}
                {...figureSize}
                {...getVehicleAppearance(vehicle)}
              />
            </View>
          )}
        </View>
        <Statistic label="Tip limit" labelColor="tip" align="flex-end">
          <ApproximateValue testID="tip-limit" value={tipAngleDeg} unit="°" fontSize={fontSize} />
        </Statistic>
      </View>
      <Text variant="caption" color="textMuted" isCentered>
        Across a slope on {formatCondition(condition).toLowerCase()}, {firstLimit} comes first.
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: SPACING.sm },
  row: { alignItems: 'center', flexDirection: 'row' },
  figure: { flex: 1, height: 112 },
  tabletFigure: { height: 320 },
});
