import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  getPlausibilityQuestions,
  type PlausibilityQuestion,
} from '../../api/vehicles/plausibility';
import type { GeometryField, Vehicle, VehicleDetails } from '../../api/vehicles/vehicleSchema';
import { Button, ButtonRow } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TextFieldRow } from '../../components/TextField';
import { useAppState } from '../AppContext';
import { useAsyncAction } from '../useAsyncAction';
import { useSheetDiagramHeight } from '../VehicleEditor/diagramLayout';
import { FormField } from '../VehicleEditor/FormField';
import { PlausibilityReview } from '../VehicleEditor/PlausibilityReview';
import { TipLimitPanel } from '../VehicleEditor/TipLimitPanel';
import { announceFirstError, useVehicleForm } from '../VehicleEditor/useVehicleForm';

type RoofLoad = Pick<Vehicle, 'roofLoadKg' | 'roofLoadHeightMm'>;

interface RoofLoadSheetProps {
  vehicle: Vehicle;
  isVisible: boolean;
  onClose(): void;
}

/** Mounts each time the sheet opens, so it starts from the stored values. */
function RoofLoadForm({ vehicle, onClose }: Omit<RoofLoadSheetProps, 'isVisible'>): ReactElement {
  const units = useAppState(state => state.settings.units);
  const updateVehicle = useAppState(state => state.updateVehicle);
  const { control, handleSubmit, setFocus } = useVehicleForm(vehicle, units);
  const [subject, setSubject] = useState<GeometryField>('roofLoadKg');
  const [questions, setQuestions] = useState<PlausibilityQuestion[]>([]);
  const diagramHeight = useSheetDiagramHeight();
  const { runAction, errorMessage } = useAsyncAction();

  function saveRoofLoad({ roofLoadKg, roofLoadHeightMm }: RoofLoad): Promise<void> {
    return runAction(async () => {
      await updateVehicle(vehicle.id, { roofLoadKg, roofLoadHeightMm });
      onClose();
    });
  }

  async function reviewAndSave(details: VehicleDetails): Promise<void> {
    const newQuestions = getPlausibilityQuestions(details, units, vehicle);
    Keyboard.dismiss();
    setQuestions(newQuestions);
    if (newQuestions.length === 0) {
      await saveRoofLoad(details);
    }
  }

  const errorNotice = errorMessage !== null && <Notice tone="error" title={errorMessage} />;

  if (questions.length > 0) {
    return (
      <>
        {errorNotice}
        <PlausibilityReview
          questions={questions}
          onSave={handleSubmit(saveRoofLoad)}
          onEdit={field => {
            setSubject(field);
            setQuestions([]);
          }}
        />
      </>
    );
  }

  return (
    <>
      <TipLimitPanel
        control={control}
        units={units}
        subject={subject}
        diagramHeight={diagramHeight}
      />
      <TextFieldRow>
        <FormField
          control={control}
          name="roofLoadKg"
          units={units}
          onFocus={() => setSubject('roofLoadKg')}
          onNext={() => setFocus('roofLoadHeightMm')}
        />
        <FormField
          control={control}
          name="roofLoadHeightMm"
          units={units}
          onFocus={() => setSubject('roofLoadHeightMm')}
        />
      </TextFieldRow>
      {errorNotice}
      <ButtonRow>
        {vehicle.roofLoadKg > 0 && (
          <Button
            label="Roof is empty"
            variant="secondary"
            onPress={() => saveRoofLoad({ ...vehicle, roofLoadKg: 0 })}
          />
        )}
        <Button label="Save" onPress={handleSubmit(reviewAndSave, announceFirstError)} />
      </ButtonRow>
    </>
  );
}

export function RoofLoadSheet({ vehicle, isVisible, onClose }: RoofLoadSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Today’s roof load" onClose={onClose}>
      <RoofLoadForm vehicle={vehicle} onClose={onClose} />
    </Sheet>
  );
}
