import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';

interface LevelGroundSheetProps {
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Precedes every capture of `gravityRef`, because the sensors cannot tell a slope from a mount. */
export function LevelGroundSheet({
  isVisible,
  onConfirm,
  onClose,
}: LevelGroundSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Parked on level ground?"
      message="Put the phone in its mount. Sidehill takes the next two seconds as level, so any slope now would be missing from every reading."
      cancelLabel="Not yet"
      confirmLabel="Yes, it’s level"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
    />
  );
}
