import type { ReactElement } from 'react';
import type { Drive } from '../api/drives/driveSchema';
import { hasValidReading } from '../api/drives/hasValidReading';
import { getAlertLevel, toDisplayPct } from '../api/limits/advisory';
import type { LimitKind } from '../api/limits/limits';
import { ApproximateValue } from './ApproximateValue';
import { Statistic } from './Statistic';
import { getAlertColor } from './theme';

interface PeakStatisticProps {
  limit: LimitKind;
  drive: Drive;
  fontSize: number;
}

export function PeakStatistic({ limit, drive, fontSize }: PeakStatisticProps): ReactElement {
  const pct = limit === 'grip' ? drive.peakGripPct : drive.peakTipPct;
  return (
    <Statistic label={`Peak ${limit}`} labelColor={limit}>
      <ApproximateValue
        testID={`peak-${limit}`}
        value={hasValidReading(drive) ? toDisplayPct(pct) : null}
        unit="%"
        fontSize={fontSize}
        color={getAlertColor(getAlertLevel(pct))}
      />
    </Statistic>
  );
}
