import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { calculateTipAngleDeg } from '../../api/limits/limits';
import type { UnitSystem } from '../../api/settings/settingsSchema';
import { GEOMETRY_FIELD_LABELS } from '../../api/vehicles/labels';
import {
  GEOMETRY_FIELDS,
  parseGeometry,
  type ParsedGeometry,
  type VehicleForm,
} from '../../api/vehicles/vehicleForm';
import { ApproximateValue } from '../../components/ApproximateValue';
import { formatAngle } from '../../components/format';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { DiagramPanel } from './DiagramPanel';
import type { DiagramSubject } from './MeasurementDiagram';
import type { VehicleFormControl } from './useVehicleForm';

const MIN_LARGE_DIAGRAM_HEIGHT = 120;

function getCaption(form: VehicleForm, { geometry, errors }: ParsedGeometry): string {
  if (geometry === null) {
    const field = GEOMETRY_FIELDS.find(candidate => errors[candidate] !== undefined) ?? 'trackMm';
    const verb = form[field].trim() === '' ? 'Needs' : 'Check';
    return `${verb} ${GEOMETRY_FIELD_LABELS[field].toLowerCase()}`;
  }
  const unloadedAngleDeg = calculateTipAngleDeg({ ...geometry, roofLoadKg: 0 });
  return geometry.roofLoadKg > 0 ? `Roof empty: ${formatAngle(unloadedAngleDeg)}` : 'No roof load';
}

interface TipLimitPanelProps {
  control: VehicleFormControl;
  units: UnitSystem;
  subject: DiagramSubject;
  diagramHeight: number;
  isStacked?: boolean;
}

/** The diagram and the tip limit of the form's current values. */
export function TipLimitPanel({ control, units, ...panel }: TipLimitPanelProps): ReactElement {
  const { bodyType, hasRoofLoad, angleDeg, caption } = useWatch({
    control,
    compute: (form: VehicleForm) => {
      const parsed = parseGeometry(form, units);
      return {
        bodyType: form.bodyType,
        hasRoofLoad: (parsed.values.roofLoadKg ?? 0) > 0,
        angleDeg: parsed.geometry && Math.round(calculateTipAngleDeg(parsed.geometry)),
        caption: getCaption(form, parsed),
      };
    },
  });
  const isLarge = panel.diagramHeight >= MIN_LARGE_DIAGRAM_HEIGHT;
  return (
    <DiagramPanel bodyType={bodyType} hasRoofLoad={hasRoofLoad} {...panel}>
      <Statistic label="Tip limit" labelColor="tip" align={panel.isStacked ? 'center' : 'flex-end'}>
        <ApproximateValue
          testID="tip-limit-preview"
          value={angleDeg}
          unit="°"
          fontSize={isLarge ? 56 : 40}
        />
        <Text
          variant={isLarge ? 'caption' : 'footnote'}
          color="textMuted"
          style={!panel.isStacked && styles.caption}
        >
          {caption}
        </Text>
      </Statistic>
    </DiagramPanel>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'right' },
});
