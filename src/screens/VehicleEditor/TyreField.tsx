import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TYRE_CLASS_LABELS } from '../../api/vehicles/labels';
import { ChevronRightIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { RADII, SPACING, useColors } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { TreadIcon } from './TreadIcon';
import type { VehicleFormControl } from './useVehicleForm';

interface TyreFieldProps {
  control: VehicleFormControl;
  onPress: () => void;
}

export function TyreField({ control, onPress }: TyreFieldProps): ReactElement {
  const colors = useColors();
  const tyreClass = useWatch({ control, name: 'tyreClass' });
  return (
    <View style={styles.container}>
      <Text aria-hidden variant="caption" color="textMuted">
        Tyres
      </Text>
      <Touchable
        aria-label={`Tyres: ${TYRE_CLASS_LABELS[tyreClass]}`}
        onPress={onPress}
        style={[styles.field, { backgroundColor: colors.controlBackground }]}
      >
        <TreadIcon tyreClass={tyreClass} height={34} color="text" cutoutColor="controlBackground" />
        <Text variant="strong" style={styles.label}>
          {TYRE_CLASS_LABELS[tyreClass]}
        </Text>
        <ChevronRightIcon color={colors.textMuted} size={20} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  field: {
    alignItems: 'center',
    borderRadius: RADII.field,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
