import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { UnitSystem } from '../../api/settings/settingsSchema';
import { GEOMETRY_FIELD_HINTS, GEOMETRY_FIELD_LABELS } from '../../api/vehicles/labels';
import { getFieldUnit, type TextFieldName } from '../../api/vehicles/vehicleForm';
import { GEOMETRY_RANGES } from '../../api/vehicles/vehicleSchema';
import { TextField, type TextFieldProps } from '../../components/TextField';
import type { VehicleFormControl } from './useVehicleForm';

/** The fields that decide the valid range of `roofLoadHeightMm`. */
const ROOF_LOAD_HEIGHT_INPUTS: TextFieldName[] = ['cgHeightMm', 'liftMm', 'roofLoadKg'];

function getFieldProps(name: TextFieldName, units: UnitSystem): TextFieldProps {
  if (name === 'name') {
    return { label: 'Name', placeholder: 'What you call it', autoCapitalize: 'words' };
  }
  return {
    label: GEOMETRY_FIELD_LABELS[name],
    hint: GEOMETRY_FIELD_HINTS[name],
    unit: getFieldUnit(name, units).symbol,
    placeholder: GEOMETRY_RANGES[name].min === 0 ? 'None' : undefined,
    selectTextOnFocus: true,
  };
}

interface FormFieldProps extends Pick<TextFieldProps, 'containerRef' | 'onFocus' | 'onBlur'> {
  control: VehicleFormControl;
  name: TextFieldName;
  units: UnitSystem;
  /** Called by the keypad's Next key. Without it the key is Done, and closes the keypad. */
  onNext?: () => void;
}

/** Subscribes to its own value and error only, so a keystroke re-renders no other field. */
export function FormField({
  control,
  name,
  units,
  onNext,
  ...props
}: FormFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: ROOF_LOAD_HEIGHT_INPUTS.includes(name) ? ['roofLoadHeightMm'] : undefined },
  });
  return (
    <TextField
      {...getFieldProps(name, units)}
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
    />
  );
}
