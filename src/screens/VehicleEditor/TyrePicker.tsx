import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TYRE_CLASSES, type TyreClass } from '../../api/limits/tyreFriction';
import { TYRE_CLASS_DESCRIPTIONS, TYRE_CLASS_LABELS } from '../../api/vehicles/labels';
import { CheckIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { RADII, SPACING, useColors } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { TreadIcon } from './TreadIcon';

interface TyrePickerProps {
  value: TyreClass;
  onSelect: (tyreClass: TyreClass) => void;
}

export function TyrePicker({ value, onSelect }: TyrePickerProps): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Tyre class" style={styles.list}>
      {TYRE_CLASSES.map(tyreClass => {
        const isSelected = tyreClass === value;
        const fill = isSelected ? 'selectedBackground' : 'cardBackground';
        return (
          <Touchable
            key={tyreClass}
            role="radio"
            aria-label={TYRE_CLASS_LABELS[tyreClass]}
            aria-checked={isSelected}
            accessibilityHint={TYRE_CLASS_DESCRIPTIONS[tyreClass]}
            onPress={() => onSelect(tyreClass)}
            style={[
              styles.option,
              { backgroundColor: colors[fill], borderColor: colors[isSelected ? 'grip' : fill] },
            ]}
          >
            <TreadIcon
              tyreClass={tyreClass}
              height={44}
              color={isSelected ? 'grip' : 'text'}
              cutoutColor={fill}
            />
            <View style={styles.text}>
              <Text variant="strong">{TYRE_CLASS_LABELS[tyreClass]}</Text>
              <Text variant="footnote" color="textMuted">
                {TYRE_CLASS_DESCRIPTIONS[tyreClass]}
              </Text>
            </View>
            {isSelected && <CheckIcon color={colors.grip} size={22} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  option: {
    alignItems: 'center',
    borderRadius: RADII.button,
    borderWidth: 2,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
