import { useState } from 'react';
import { useForm, type Control, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type { UnitSystem } from '../../api/settings/settingsSchema';
import {
  createVehicleForm,
  parseVehicleForm,
  TEXT_FIELDS,
  type FormErrors,
  type TextFieldName,
  type VehicleForm,
} from '../../api/vehicles/vehicleForm';
import type { VehicleDetails } from '../../api/vehicles/vehicleSchema';

export type VehicleFormControl = Control<VehicleForm, unknown, VehicleDetails>;

function toFieldErrors(errors: FormErrors): FieldErrors<VehicleForm> {
  return Object.fromEntries(
    Object.entries(errors).map(([field, message]) => [field, { type: 'validate', message }]),
  );
}

/** Has the screen reader speak the first error, and returns its field. */
export function announceFirstError(errors: FieldErrors<VehicleForm>): TextFieldName | undefined {
  const name = TEXT_FIELDS.find(candidate => errors[candidate] !== undefined);
  const message = name && errors[name]?.message;
  if (message !== undefined) {
    AccessibilityInfo.announceForAccessibility(message);
  }
  return name;
}

/** A form that validates on submit, and after that on every change. */
export function useVehicleForm(
  initialDetails: VehicleDetails | undefined,
  units: UnitSystem,
): UseFormReturn<VehicleForm, unknown, VehicleDetails> {
  const [defaultValues] = useState(() => createVehicleForm(initialDetails, units));
  return useForm<VehicleForm, unknown, VehicleDetails>({
    defaultValues,
    resolver: form => {
      const { details, errors } = parseVehicleForm(form, units);
      return details === null
        ? { values: {}, errors: toFieldErrors(errors) }
        : { values: details, errors: {} };
    },
  });
}
