import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { UnitSystem } from '../../api/settings/settingsSchema';
import { estimateCgHeightMm, ROOF_HEIGHT_RANGE_MM } from '../../api/vehicles/estimateCgHeightMm';
import {
  formatFieldText,
  formatMeasurement,
  getUnit,
  toDisplayValue,
  UNIT_NAMES,
} from '../../api/vehicles/units';
import { parseFieldText } from '../../api/vehicles/vehicleForm';
import type { BodyType } from '../../api/vehicles/vehicleSchema';
import { Button } from '../../components/Button';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useWindowLayout } from '../../components/useWindowLayout';
import { BodyTypePicker } from './BodyTypePicker';
import { DiagramPanel } from './DiagramPanel';
import { useSheetDiagramHeight } from './diagramLayout';

const ROOF_HEIGHT_LABEL = 'Stock roof height';

export interface CgEstimate {
  bodyType: BodyType;
  cgHeightMm: number;
}

interface CgEstimatorProps {
  units: UnitSystem;
  initialBodyType: BodyType;
  initialRoofHeightMm?: number;
  onApply: (estimate: CgEstimate) => void;
}

export function CgEstimator({
  units,
  initialBodyType,
  initialRoofHeightMm,
  onApply,
}: CgEstimatorProps): ReactElement {
  const unit = getUnit('length', units);
  const { isShort } = useWindowLayout();
  const diagramHeight = useSheetDiagramHeight();
  const [bodyType, setBodyType] = useState(initialBodyType);
  const [text, setText] = useState(
    initialRoofHeightMm === undefined ? '' : formatFieldText(initialRoofHeightMm, unit),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { value: roofHeightMm, error } = parseFieldText(text, {
    label: ROOF_HEIGHT_LABEL,
    unit,
    range: ROOF_HEIGHT_RANGE_MM,
  });
  const cgHeightMm = roofHeightMm === undefined ? null : estimateCgHeightMm(bodyType, roofHeightMm);
  const errorMessage = isSubmitted ? error : undefined;
  useAnnouncement(errorMessage ?? null);

  function applyEstimate(): void {
    setIsSubmitted(true);
    if (cgHeightMm !== null) {
      onApply({ bodyType, cgHeightMm });
    }
  }

  return (
    <>
      {!isShort && (
        <DiagramPanel
          subject="roofHeightMm"
          bodyType={bodyType}
          hasRoofLoad={false}
          diagramHeight={diagramHeight}
        >
          <Statistic label="Estimate" labelColor="tip" align="flex-end">
            <Text
              testID="cg-estimate"
              variant="number"
              color={cgHeightMm === null ? 'textMuted' : 'text'}
              style={styles.estimate}
            >
              {cgHeightMm === null ? '– –' : `~${toDisplayValue(cgHeightMm, unit)}`}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
              {UNIT_NAMES[unit.symbol]}
            </Text>
          </Statistic>
        </DiagramPanel>
      )}
      <BodyTypePicker value={bodyType} onChange={setBodyType} />
      <TextField
        label={ROOF_HEIGHT_LABEL}
        hint="Ground to roof, without rack or lift. The estimate leans high, which is the cautious side."
        unit={unit.symbol}
        value={text}
        onChangeText={setText}
        errorMessage={errorMessage}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <Button
        label={
          isShort && cgHeightMm !== null
            ? `Use estimate: ~${formatMeasurement(cgHeightMm, unit)}`
            : 'Use estimate'
        }
        onPress={applyEstimate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  estimate: { fontSize: 40, lineHeight: 46 },
});
