import type { ReactElement } from 'react';
import type { Drive } from '../../api/drives/driveSchema';
import type { UnreadableRecord } from '../../api/storage/appState';
import { Button, ButtonRow } from '../../components/Button';
import { formatCount, formatDuration } from '../../components/format';
import { Notice } from '../../components/Notice';

interface InterruptedDriveNoticeProps {
  drive: Drive;
  onView: () => void;
  onDismiss: () => void;
}

export function InterruptedDriveNotice({
  drive,
  onView,
  onDismiss,
}: InterruptedDriveNoticeProps): ReactElement {
  return (
    <Notice
      tone="info"
      title="Your last drive was interrupted"
      message={`Sidehill closed ${formatDuration(drive.durationMs)} into a drive with ${drive.vehicle.name}. It is saved up to there.`}
    >
      <ButtonRow>
        <Button label="Dismiss" variant="secondary" size="standard" onPress={onDismiss} />
        <Button label="View summary" size="standard" onPress={onView} />
      </ButtonRow>
    </Notice>
  );
}

export function UnreadableRecordsNotice({
  records,
}: {
  records: UnreadableRecord[];
}): ReactElement {
  const hasNewerRecord = records.some(record => record.reason === 'newerVersion');
  return (
    <Notice
      tone="warning"
      title={`Could not read ${formatCount(records.length, 'saved item')}`}
      message={
        hasNewerRecord
          ? 'Nothing was deleted. Update Sidehill to open what a newer version saved.'
          : 'Nothing was deleted, and everything else has loaded.'
      }
    />
  );
}
