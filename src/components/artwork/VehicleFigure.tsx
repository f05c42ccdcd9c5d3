import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { toRadians } from '../../api/angles';
import type { VehicleDetails } from '../../api/vehicles/vehicleSchema';
import { useColors, type ColorName } from '../theme';
import {
  getVehicleShapeHeight,
  VehicleShape,
  type VehicleAppearance,
  type VehicleView,
} from './VehicleShape';

const GROUND_HALF_WIDTHS: Record<VehicleView, number> = { side: 118, rear: 72 };
const MARGIN = 4;

export function getVehicleAppearance(
  vehicle: Pick<VehicleDetails, 'bodyType' | 'roofLoadKg'>,
): VehicleAppearance {
  return { bodyType: vehicle.bodyType, hasRoofLoad: vehicle.roofLoadKg > 0 };
}

interface VehicleFigureProps extends VehicleAppearance {
  view: VehicleView;
  width: number;
  height: number;
  /** Clockwise: right side low in the rear view, nose down in the side view. */
  rotationDeg?: number;
  backgroundColor?: ColorName;
}

/** A vehicle on a ground line, centred and scaled to fit `width` and `height`. */
export const VehicleFigure = memo(function VehicleFigureView({
  view,
  width,
  height,
  rotationDeg = 0,
  backgroundColor = 'cardBackground',
  ...appearance
}: VehicleFigureProps): ReactElement {
  const colors = useColors();
  const halfWidth = GROUND_HALF_WIDTHS[view];
  const halfHeight = getVehicleShapeHeight(view, appearance) / 2;
  const cos = Math.abs(Math.cos(toRadians(rotationDeg)));
  const sin = Math.abs(Math.sin(toRadians(rotationDeg)));
  const extentX = halfWidth * cos + halfHeight * sin + MARGIN;
  const extentY = halfWidth * sin + halfHeight * cos + MARGIN;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-extentX} ${-extentY} ${2 * extentX} ${2 * extentY}`}
    >
      <G transform={`rotate(${rotationDeg}) translate(0 ${halfHeight})`}>
        <Path
          d={`M${-halfWidth} 2H${halfWidth}`}
          stroke={colors.textMuted}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <VehicleShape
          view={view}
          color={colors.text}
          cutoutColor={colors[backgroundColor]}
          {...appearance}
        />
      </G>
    </Svg>
  );
});
