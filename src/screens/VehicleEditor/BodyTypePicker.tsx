import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BODY_TYPE_LABELS } from '../../api/vehicles/labels';
import { BODY_TYPES, type BodyType } from '../../api/vehicles/vehicleSchema';
import { VehicleFigure } from '../../components/artwork/VehicleFigure';
import { Text } from '../../components/Text';
import { RADII, SPACING, useColors } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

const MIN_TILE_WIDTH = 88;

interface BodyTypePickerProps {
  value: BodyType;
  onChange: (bodyType: BodyType) => void;
}

export function BodyTypePicker({ value, onChange }: BodyTypePickerProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label="Body type" style={styles.group}>
      {BODY_TYPES.map(bodyType => {
        const isSelected = bodyType === value;
        const fill = isSelected ? 'controlBackground' : 'cardBackground';
        return (
          <Touchable
            key={bodyType}
            role="radio"
            aria-label={BODY_TYPE_LABELS[bodyType]}
            aria-checked={isSelected}
            onPress={() => onChange(bodyType)}
            style={[
              styles.tile,
              {
                backgroundColor: colors[fill],
                borderColor: colors[isSelected ? 'tip' : fill],
                flexBasis: MIN_TILE_WIDTH * fontScale,
              },
            ]}
          >
            <VehicleFigure
              view="side"
              bodyType={bodyType}
              hasRoofLoad={false}
              width={68}
              height={38}
              backgroundColor={fill}
            />
            <Text variant="badge" color={isSelected ? 'text' : 'textMuted'} isCentered>
              {BODY_TYPE_LABELS[bodyType]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    alignItems: 'center',
    borderRadius: RADII.button,
    borderWidth: 2,
    flexGrow: 1,
    paddingVertical: SPACING.sm,
  },
});
