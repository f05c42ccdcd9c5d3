import type { ReactElement } from 'react';
import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { TOUCH_TARGETS } from './theme';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  buttonSize?: keyof typeof TOUCH_TARGETS;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The content of a `ConfirmSheet`, for use as a step inside another sheet. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  buttonSize,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactElement {
  return (
    <>
      <Text color="textMuted">{message}</Text>
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" size={buttonSize} onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          size={buttonSize}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
}

interface ConfirmSheetProps extends ConfirmationProps {
  isVisible: boolean;
  title: string;
}

export function ConfirmSheet({
  isVisible,
  title,
  ...confirmation
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={confirmation.onCancel}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}
