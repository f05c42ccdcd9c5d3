import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateTipAngleDeg } from '../../api/limits/limits';
import type { UnitSystem } from '../../api/settings/settingsSchema';
import { TYRE_CLASS_LABELS } from '../../api/vehicles/labels';
import { formatMass } from '../../api/vehicles/units';
import type { Vehicle } from '../../api/vehicles/vehicleSchema';
import { ApproximateValue } from '../../components/ApproximateValue';
import { getVehicleAppearance, VehicleFigure } from '../../components/artwork/VehicleFigure';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { CheckIcon, CircleDashedIcon, EllipsisIcon } from '../../components/icons';
import { Panel } from '../../components/Panel';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { SPACING, TOUCH_TARGETS } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

const MAX_FIGURE_WIDTH = 196;

interface VehicleCardProps {
  vehicle: Vehicle;
  units: UnitSystem;
  width: number;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function VehicleCard({
  vehicle,
  units,
  width,
  onPress,
  onOpenMenu,
}: VehicleCardProps): ReactElement {
  const { name, roofLoadKg, tyreClass, calibration } = vehicle;
  const roofLoad = roofLoadKg > 0 ? `${formatMass(roofLoadKg, units)} on the roof` : 'no roof load';
  const figureWidth = Math.min(MAX_FIGURE_WIDTH, width * 0.52);
  return (
    <View style={{ width }}>
      <Touchable onPress={onPress} onLongPress={onOpenMenu} style={styles.fill}>
        <Panel style={styles.panel}>
          <View>
            <Text variant="title" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {TYRE_CLASS_LABELS[tyreClass]} · {roofLoad}
            </Text>
          </View>
          <View style={styles.row}>
            <VehicleFigure
              view="side"
              width={figureWidth}
              height={figureWidth * 0.54}
              {...getVehicleAppearance(vehicle)}
            />
            <Statistic label="Tip limit" labelColor="tip" align="flex-end">
              <ApproximateValue value={calculateTipAngleDeg(vehicle)} unit="°" fontSize={48} />
            </Statistic>
          </View>
          {calibration === null ? (
            <Badge label="Not calibrated" icon={CircleDashedIcon} color="textMuted" />
          ) : (
            <Badge label="Calibrated" icon={CheckIcon} />
          )}
        </Panel>
      </Touchable>
      <View style={styles.menu}>
        <IconButton icon={EllipsisIcon} label={`Options for ${name}`} onPress={onOpenMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  panel: { flexGrow: 1, justifyContent: 'space-between' },
  name: { marginRight: TOUCH_TARGETS.standard - SPACING.sm },
  row: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  menu: { position: 'absolute', right: SPACING.xs, top: SPACING.xs },
});
