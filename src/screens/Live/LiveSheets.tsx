import { useState, type ReactElement } from 'react';
import { wrapDegrees } from '../../api/angles';
import type { DriveSession } from '../../api/drives/DriveSession';
import type { SurfaceCondition } from '../../api/limits/surfaces';
import type { Vehicle } from '../../api/vehicles/vehicleSchema';
import { Confirmation } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SurfaceSelector } from '../../components/SurfaceSelector';
import { formatYaw } from '../../components/YawDial/dialAngle';
import { useAppState } from '../AppContext';
import { useAsyncAction } from '../useAsyncAction';
import { useDisplay } from './useDisplay';

interface LiveSheetProps {
  session: DriveSession;
  vehicle: Vehicle;
  onClose: () => void;
}

/** One tap on a surface applies it and closes the sheet. */
export function SurfaceSheet({ session, vehicle, onClose }: LiveSheetProps): ReactElement {
  const condition = useDisplay(session, display => display.condition);
  const updateVehicle = useAppState(state => state.updateVehicle);

  function applyCondition(next: SurfaceCondition): void {
    session.setCondition(next);
    // This only presets the next drive. The drive's own save reports a store that is failing.
    updateVehicle(vehicle.id, { lastSurface: next.surface, lastWet: next.wet }).catch(() => {});
  }

  return (
    <Sheet isVisible title="Surface" onClose={onClose}>
      <SurfaceSelector
        condition={condition}
        isDriving
        onChangeWet={wet => applyCondition({ ...condition, wet })}
        onSelectSurface={surface => {
          applyCondition({ ...condition, surface });
          onClose();
        }}
      />
    </Sheet>
  );
}

export function YawFixSheet({ session, vehicle, onClose }: LiveSheetProps): ReactElement {
  // Fixed when the sheet opens, so that the driver accepts the value that they read.
  const [mountYawDeg] = useState(
    session.display.getState().suggestedMountYawDeg ?? vehicle.mountYawDeg,
  );
  const updateVehicle = useAppState(state => state.updateVehicle);
  const { runAction, errorMessage } = useAsyncAction();
  const errorDeg = Math.abs(wrapDegrees(mountYawDeg - vehicle.mountYawDeg));
  return (
    <Sheet isVisible title={`Dial is ~${errorDeg}° off`} onClose={onClose}>
      {errorMessage !== null && <Notice tone="error" title={errorMessage} />}
      <Confirmation
        message={`Your turns show the phone pointing ~${Math.abs(mountYawDeg)}° ${formatYaw(mountYawDeg)}. Until the dial matches, a lean is partly read as a climb. Find forward in Mount check sets it more precisely.`}
        cancelLabel="Keep dial"
        confirmLabel="Fix dial"
        buttonSize="driving"
        onCancel={() => {
          session.dismissMountYawSuggestion();
          onClose();
        }}
        onConfirm={() => runAction(() => updateVehicle(vehicle.id, { mountYawDeg }).then(onClose))}
      />
    </Sheet>
  );
}
