import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { TyreClass } from '../../api/limits/tyreFriction';
import {
  getPlausibilityQuestions,
  type PlausibilityQuestion,
} from '../../api/vehicles/plausibility';
import { findPreset } from '../../api/vehicles/presets';
import { formatFieldText, getUnit } from '../../api/vehicles/units';
import {
  getPresetDetails,
  type TextFieldName,
  type VehicleForm,
} from '../../api/vehicles/vehicleForm';
import type { VehicleDetails } from '../../api/vehicles/vehicleSchema';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useWindowLayout } from '../../components/useWindowLayout';
import { useAppState } from '../AppContext';
import type { ScreenProps } from '../routes';
import { useAsyncAction } from '../useAsyncAction';
import { CgEstimator, type CgEstimate } from './CgEstimator';
import { useEditorDiagramLayout } from './diagramLayout';
import { PlausibilityReview } from './PlausibilityReview';
import { TipLimitPanel } from './TipLimitPanel';
import { TyrePicker } from './TyrePicker';
import { useFieldScroll } from './useFieldScroll';
import { announceFirstError, useVehicleForm } from './useVehicleForm';
import { VehicleFields } from './VehicleFields';

type EditorSheet =
  | { kind: 'tyres' }
  | { kind: 'estimator' }
  | { kind: 'plausibility'; details: VehicleDetails; questions: PlausibilityQuestion[] }
  | { kind: 'discard'; leaveAction: NavigationAction };

const SHEET_TITLES: Record<EditorSheet['kind'], string> = {
  tyres: 'Which tyres are fitted?',
  estimator: 'Centre of gravity height',
  plausibility: 'Is this right?',
  discard: 'Discard your changes?',
};

export function VehicleEditorScreen({
  navigation,
  route,
}: ScreenProps<'VehicleEditor'>): ReactElement {
  const { vehicleId, presetName } = route.params;
  const units = useAppState(state => state.settings.units);
  const vehicle = useAppState(state => state.vehicles.find(({ id }) => id === vehicleId));
  const addVehicle = useAppState(state => state.addVehicle);
  const updateVehicle = useAppState(state => state.updateVehicle);
  const preset = findPreset(presetName);

  const { control, formState, getValues, handleSubmit, setFocus, setValue } = useVehicleForm(
    vehicle ?? (preset && getPresetDetails(preset)),
    units,
  );
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const [focusedField, setFocusedField] = useState<TextFieldName | null>(null);
  const { scrollRef, formProps, registerField, scrollToField } = useFieldScroll(focusedField);
  const { isPinned, ...diagramLayout } = useEditorDiagramLayout();
  const { isShort } = useWindowLayout();
  const { runAction, errorMessage } = useAsyncAction();
  // The screen still takes taps while it animates out, and they must not add the vehicle again.
  const isSaved = useRef(false);

  function openSheet(nextSheet: EditorSheet): void {
    Keyboard.dismiss();
    setSheet(nextSheet);
  }

  usePreventRemove(formState.isDirty, ({ data }) => {
    if (isSaved.current) {
      navigation.dispatch(data.action);
    } else {
      openSheet({ kind: 'discard', leaveAction: data.action });
    }
  });

  async function saveVehicle(details: VehicleDetails): Promise<void> {
    if (isSaved.current) {
      return;
    }
    Keyboard.dismiss();
    setSheet(null);
    await runAction(async () => {
      await (vehicleId === undefined ? addVehicle(details) : updateVehicle(vehicleId, details));
      isSaved.current = true;
      navigation.popTo('Vehicles');
    });
  }

  async function reviewAndSave(details: VehicleDetails): Promise<void> {
    const questions = getPlausibilityQuestions(details, units, vehicle);
    if (questions.length > 0) {
      openSheet({ kind: 'plausibility', details, questions });
    } else {
      await saveVehicle(details);
    }
  }

  function revealFirstError(errors: FieldErrors<VehicleForm>): void {
    const name = announceFirstError(errors);
    if (name !== undefined) {
      scrollToField(name);
    }
  }

  const submit = handleSubmit(reviewAndSave, revealFirstError);

  function selectTyreClass(tyreClass: TyreClass): void {
    setValue('tyreClass', tyreClass, { shouldDirty: true });
    setSheet(null);
  }

  function applyEstimate({ bodyType, cgHeightMm }: CgEstimate): void {
    setValue('bodyType', bodyType, { shouldDirty: true });
    setValue('exactValues.cgHeightMm', cgHeightMm, { shouldDirty: true });
    setValue('exactCgHeightSource', 'estimated', { shouldDirty: true });
    setValue('cgHeightMm', formatFieldText(cgHeightMm, getUnit('length', units)), {
      shouldDirty: true,
      shouldValidate: true,
    });
    setSheet(null);
  }

  function renderSheetContent(content: EditorSheet): ReactElement {
    switch (content.kind) {
      case 'tyres':
        return <TyrePicker value={getValues('tyreClass')} onSelect={selectTyreClass} />;
      case 'estimator':
        return (
          <CgEstimator
            units={units}
            initialBodyType={getValues('bodyType')}
            initialRoofHeightMm={preset?.roofHeightMm}
            onApply={applyEstimate}
          />
        );
      case 'plausibility':
        return (
          <PlausibilityReview
            questions={content.questions}
            onSave={() => saveVehicle(content.details)}
            onEdit={field => {
              setSheet(null);
              scrollToField(field);
            }}
          />
        );
      case 'discard':
        return (
          <Confirmation
            message="What you entered has not been saved."
            cancelLabel="Keep editing"
            confirmLabel="Discard"
            isDestructive
            onCancel={() => setSheet(null)}
            onConfirm={() => {
              setSheet(null);
              navigation.dispatch(content.leaveAction);
            }}
          />
        );
    }
  }

  return (
    <>
      <Screen
        title={vehicleId === undefined ? 'New vehicle' : 'Edit vehicle'}
        onBack={() => navigation.goBack()}
        scrollRef={scrollRef}
        errorMessage={errorMessage}
        isAsidePinned={isPinned}
        aside={
          <TipLimitPanel
            control={control}
            units={units}
            subject={focusedField === null || focusedField === 'name' ? 'overview' : focusedField}
            {...diagramLayout}
          />
        }
        // In a short window a footer and the keyboard would leave no room for the field.
        headerActions={
          isShort && (
            <View style={styles.headerButton}>
              <Button label="Save" size="standard" onPress={submit} />
            </View>
          )
        }
        footer={isShort ? undefined : <Button label="Save" onPress={submit} />}
      >
        <VehicleFields
          {...formProps}
          control={control}
          units={units}
          registerField={registerField}
          focusField={setFocus}
          onFieldFocus={setFocusedField}
          onFieldBlur={name => setFocusedField(current => (current === name ? null : current))}
          onOpenTyrePicker={() => openSheet({ kind: 'tyres' })}
          onOpenEstimator={() => openSheet({ kind: 'estimator' })}
        />
      </Screen>
      {sheet !== null && (
        <Sheet isVisible title={SHEET_TITLES[sheet.kind]} onClose={() => setSheet(null)}>
          {renderSheetContent(sheet)}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headerButton: { minWidth: 104 },
});
