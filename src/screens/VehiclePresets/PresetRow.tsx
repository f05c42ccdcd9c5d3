import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { calculateTipAngleDeg } from '../../api/limits/limits';
import type { VehiclePreset } from '../../api/vehicles/presets';
import { getPresetDetails } from '../../api/vehicles/vehicleForm';
import { VehicleFigure } from '../../components/artwork/VehicleFigure';
import { formatAngle } from '../../components/format';
import { Text } from '../../components/Text';
import { RADII, SPACING, useColors } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

/** The window width, at normal text size, below which the name takes the figure's room. */
const MIN_WIDTH_FOR_FIGURE = 340;

const SOURCE_SUMMARIES: Record<VehiclePreset['cgHeightSource'], string> = {
  measured: 'measured by NHTSA',
  derived: 'from NHTSA’s rating',
  estimated: 'estimated',
};

interface PresetRowProps {
  preset: VehiclePreset;
  onSelect: (presetName: string) => void;
}

export const PresetRow = memo(function PresetRowView({
  preset,
  onSelect,
}: PresetRowProps): ReactElement {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const tipAngleDeg = Math.round(calculateTipAngleDeg(getPresetDetails(preset)));
  const sourceSummary = SOURCE_SUMMARIES[preset.cgHeightSource];
  return (
    <Touchable
      aria-label={preset.name}
      accessibilityHint={`Tip limit about ${tipAngleDeg} degrees. Centre of gravity ${sourceSummary}.`}
      onPress={() => onSelect(preset.name)}
      style={[styles.row, { backgroundColor: colors.cardBackground }]}
    >
      {width / fontScale >= MIN_WIDTH_FOR_FIGURE && (
        <VehicleFigure
          view="side"
          bodyType={preset.bodyType}
          hasRoofLoad={false}
          width={68}
          height={42}
        />
      )}
      <View style={styles.text}>
        <Text variant="strong">{preset.name}</Text>
        <Text variant="footnote" color="textMuted">
          CG {sourceSummary}
        </Text>
      </View>
      <Text variant="title" color="tip">
        {formatAngle(tipAngleDeg)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADII.button,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 68,
    padding: SPACING.md,
  },
  text: { flex: 1 },
});
