import type { ReactElement } from 'react';
import type { PlausibilityQuestion } from '../../api/vehicles/plausibility';
import type { GeometryField } from '../../api/vehicles/vehicleSchema';
import { Button, ButtonRow } from '../../components/Button';
import { Notice } from '../../components/Notice';

interface PlausibilityReviewProps {
  questions: PlausibilityQuestion[];
  onSave: () => void;
  /** Receives the field of the first question. */
  onEdit: (field: GeometryField) => void;
}

export function PlausibilityReview({
  questions,
  onSave,
  onEdit,
}: PlausibilityReviewProps): ReactElement {
  const [firstQuestion] = questions;
  return (
    <>
      {questions.map(({ field, title, message }) => (
        <Notice key={field} tone="warning" title={title} message={message} />
      ))}
      <ButtonRow>
        <Button label="Save anyway" variant="secondary" onPress={onSave} />
        {firstQuestion && <Button label="Change it" onPress={() => onEdit(firstQuestion.field)} />}
      </ButtonRow>
    </>
  );
}
