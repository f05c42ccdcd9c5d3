import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { UnitSystem } from '../../api/settings/settingsSchema';
import { CG_HEIGHT_SOURCE_LABELS } from '../../api/vehicles/labels';
import { getCgHeightSource, type VehicleForm } from '../../api/vehicles/vehicleForm';
import type { CgHeightSource } from '../../api/vehicles/vehicleSchema';
import { InfoIcon } from '../../components/icons';
import { InfoRow, RowDivider } from '../../components/ListRow';
import type { VehicleFormControl } from './useVehicleForm';

const SOURCE_DETAILS: Record<CgHeightSource, string> = {
  measured: 'This height was measured on a stock vehicle.',
  derived: 'This height follows from the stock vehicle’s rollover rating.',
  estimated: 'This height leans high, which is the cautious side.',
  entered: 'A height that is too low shows margin you don’t have.',
};

interface CgSourceNoteProps {
  control: VehicleFormControl;
  units: UnitSystem;
}

/** Says where the CG height comes from. Renders nothing while its field is empty. */
export function CgSourceNote({ control, units }: CgSourceNoteProps): ReactElement | null {
  const source = useWatch({
    control,
    compute: (form: VehicleForm) =>
      form.cgHeightMm.trim() === '' ? null : getCgHeightSource(form, units),
  });
  if (source === null) {
    return null;
  }
  return (
    <>
      <InfoRow
        icon={InfoIcon}
        title={CG_HEIGHT_SOURCE_LABELS[source]}
        detail={SOURCE_DETAILS[source]}
      />
      <RowDivider />
    </>
  );
}
