import { useCallback, type ReactElement } from 'react';
import type { DriveSession } from '../../api/drives/DriveSession';
import type { LiveDisplay } from '../../api/drives/liveDisplay';
import { getAlertLevel } from '../../api/limits/advisory';
import type { Vehicle } from '../../api/vehicles/vehicleSchema';
import type { DotPosition } from '../../components/LimitPlot/DotTrail';
import { LimitPlot } from '../../components/LimitPlot/LimitPlot';
import { getAlertColor, type ColorName } from '../../components/theme';
import { subscribeToSteadyValues } from './subscribeToSteadyValues';
import { useDisplay } from './useDisplay';

function getDotColor({ gripPct, tipPct }: LiveDisplay): ColorName | null {
  return gripPct === null || tipPct === null
    ? null
    : getAlertColor(getAlertLevel(Math.max(gripPct, tipPct)));
}

export function LivePlot({
  session,
  vehicle,
}: {
  session: DriveSession;
  vehicle: Vehicle;
}): ReactElement {
  const condition = useDisplay(session, display => display.condition);
  const dotColor = useDisplay(session, getDotColor);
  const subscribeToPosition = useCallback(
    (listener: (position: DotPosition) => void) =>
      subscribeToSteadyValues(session, ({ lateralRatio, longitudinalRatio }, t) =>
        listener({ t, lateralRatio, longitudinalRatio }),
      ),
    [session],
  );
  return (
    <LimitPlot
      vehicle={vehicle}
      condition={condition}
      dotColor={dotColor}
      subscribeToPosition={subscribeToPosition}
    />
  );
}
