import type { ReactElement } from 'react';
import { useWindowLayout } from '../useWindowLayout';
import { VehicleFigure } from './VehicleFigure';
import type { VehicleAppearance } from './VehicleShape';

/** The artwork of an empty state. */
export function ClimbingVehicle(appearance: VehicleAppearance): ReactElement {
  const { contentWidth, height } = useWindowLayout();
  const width = Math.min(290, contentWidth, height * 0.6);
  return (
    <VehicleFigure
      view="side"
      width={width}
      height={width * 0.66}
      rotationDeg={-14}
      backgroundColor="background"
      {...appearance}
    />
  );
}
