import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADII, SPACING, TOUCH_TARGETS, useColors } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.controlBackground }]}
    >
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && { backgroundColor: colors.text }]}
        >
          <Text variant="strong" color={option === value ? 'background' : 'text'} isCentered>
            {optionLabels[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: RADII.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
  },
  segment: {
    borderRadius: RADII.field,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGETS.standard,
    minWidth: '30%',
    paddingHorizontal: SPACING.sm,
  },
});
