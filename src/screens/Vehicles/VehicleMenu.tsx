import { useState, type ReactElement } from 'react';
import type { Vehicle } from '../../api/vehicles/vehicleSchema';
import { Confirmation } from '../../components/ConfirmSheet';
import { formatCount } from '../../components/format';
import { HistoryIcon, PencilIcon, Trash2Icon } from '../../components/icons';
import { ListRow, RowDivider } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Sheet } from '../../components/Sheet';
import { useAppState } from '../AppContext';

export type VehicleAction = 'edit' | 'history' | 'delete';

interface VehicleMenuProps {
  vehicle: Vehicle;
  onSelect: (action: VehicleAction) => void;
  onClose: () => void;
}

export function VehicleMenu({ vehicle, onSelect, onClose }: VehicleMenuProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const driveCount = useAppState(
    state => state.drives.filter(drive => drive.vehicleId === vehicle.id).length,
  );
  const cardCount = useAppState(
    state => state.cards.filter(card => card.vehicleId === vehicle.id).length,
  );
  const consequence =
    driveCount > 0
      ? `This also deletes its ${formatCount(driveCount, 'drive')} and ${formatCount(cardCount, 'card')}.`
      : 'This also deletes its measurements and calibration.';
  return (
    <Sheet
      isVisible
      title={isConfirming ? `Delete ${vehicle.name}?` : vehicle.name}
      onClose={onClose}
    >
      {isConfirming ? (
        <Confirmation
          message={`${consequence} It cannot be undone.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => onSelect('delete')}
          onCancel={onClose}
        />
      ) : (
        <Panel isList>
          <ListRow title="Edit vehicle" icon={PencilIcon} onPress={() => onSelect('edit')} />
          <RowDivider />
          <ListRow title="Past drives" icon={HistoryIcon} onPress={() => onSelect('history')} />
          <RowDivider />
          <ListRow
            title="Delete vehicle"
            titleColor="danger"
            icon={Trash2Icon}
            iconColor="danger"
            accessory={null}
            onPress={() => setIsConfirming(true)}
          />
        </Panel>
      )}
    </Sheet>
  );
}
