import type { ReactElement } from 'react';
import { ActivityIcon, GaugeIcon, SquareParkingIcon } from '../../components/icons';
import { InfoRow, RowDivider } from '../../components/ListRow';
import { Panel } from '../../components/Panel';

export function AdvisoryPoints(): ReactElement {
  return (
    <Panel isList>
      <InfoRow
        icon={GaugeIcon}
        iconColor="grip"
        title="Readings are estimates"
        detail="They are advisories, not safety determinations. The limits rest on published engineering values and on the figures you enter."
      />
      <RowDivider />
      <InfoRow
        icon={ActivityIcon}
        iconColor="warning"
        title="A vehicle can roll below 100%"
        detail="Swerves, bouncing, obstacles, soft ground and sagging suspension can upset it well below these limits."
      />
      <RowDivider />
      <InfoRow
        icon={SquareParkingIcon}
        iconColor="tip"
        title="Touch it only while parked"
        detail="Keep your eyes on the trail. Sidehill sounds a tone above 80% and above 95%."
      />
    </Panel>
  );
}
