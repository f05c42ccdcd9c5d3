import { useState } from 'react';
import { useForm, type Control, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import type { UnitSystem } from '../../api/settings/settingsSchema';
import {
  createVehicleForm,
  parseVehicleForm,
  type FormErrors,
  type VehicleForm,
} from '../../api/vehicles/vehicleForm';
import type { VehicleDetails } from '../../api/vehicles/vehicleSchema';

export type VehicleFormControl = Control<VehicleForm, unknown, VehicleDetails>;

function toFieldErrors(errors: FormErrors): FieldErrors<VehicleForm> {
  return Object.fromEntries(
    Object.entries(errors).map(([field, message]) => [field, { type: 'validate', message }]),
  );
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
