import type { ReactElement, Ref } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { UnitSystem } from '../../api/settings/settingsSchema';
import { TEXT_FIELDS, type TextFieldName } from '../../api/vehicles/vehicleForm';
import { RulerIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { TextFieldRow } from '../../components/TextField';
import { SPACING } from '../../components/theme';
import { BodyTypePicker } from './BodyTypePicker';
import { CgSourceNote } from './CgSourceNote';
import { FormField } from './FormField';
import { TyreField } from './TyreField';
import type { VehicleFormControl } from './useVehicleForm';

interface VehicleFieldsProps {
  ref: Ref<View>;
  onLayout: ViewProps['onLayout'];
  control: VehicleFormControl;
  units: UnitSystem;
  registerField: (name: TextFieldName, view: View | null) => void;
  focusField: (name: TextFieldName) => void;
  onFieldFocus: (name: TextFieldName) => void;
  onFieldBlur: (name: TextFieldName) => void;
  onOpenTyrePicker: () => void;
  onOpenEstimator: () => void;
}

export function VehicleFields({
  ref,
  onLayout,
  control,
  units,
  registerField,
  focusField,
  onFieldFocus,
  onFieldBlur,
  onOpenTyrePicker,
  onOpenEstimator,
}: VehicleFieldsProps): ReactElement {
  function renderField(name: TextFieldName): ReactElement {
    const nextName = TEXT_FIELDS[TEXT_FIELDS.indexOf(name) + 1];
    return (
      <FormField
        control={control}
        name={name}
        units={units}
        containerRef={view => registerField(name, view)}
        onFocus={() => onFieldFocus(name)}
        onBlur={() => onFieldBlur(name)}
        onNext={nextName && (() => focusField(nextName))}
      />
    );
  }

  return (
    <View ref={ref} onLayout={onLayout} style={styles.form}>
      {renderField('name')}
      <TyreField control={control} onPress={onOpenTyrePicker} />
      <Section title="Size and weight">
        <View style={styles.form}>
          <TextFieldRow>
            {renderField('trackMm')}
            {renderField('wheelbaseMm')}
          </TextFieldRow>
          <TextFieldRow>
            {renderField('massKg')}
            {renderField('liftMm')}
          </TextFieldRow>
        </View>
      </Section>
      <Section title="Centre of gravity">
        <View style={styles.form}>
          <TextFieldRow>
            {renderField('cgHeightMm')}
            {renderField('cgRearPct')}
          </TextFieldRow>
          <Panel isList>
            <CgSourceNote control={control} units={units} />
            <ListRow
              icon={RulerIcon}
              iconColor="tip"
              title="Don’t know the centre of gravity?"
              detail="Estimate it from the roof height"
              onPress={onOpenEstimator}
            />
          </Panel>
        </View>
      </Section>
      <Section title="On the roof">
        <TextFieldRow>
          {renderField('roofLoadKg')}
          {renderField('roofLoadHeightMm')}
        </TextFieldRow>
      </Section>
      <Section title="Body type">
        <Controller
          control={control}
          name="bodyType"
          render={({ field }) => <BodyTypePicker value={field.value} onChange={field.onChange} />}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
});
