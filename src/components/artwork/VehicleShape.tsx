import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { BodyType } from '../../api/vehicles/vehicleSchema';
import { REAR_OUTLINES, SIDE_OUTLINES } from './vehicleOutlines';

export type VehicleView = 'side' | 'rear';

const ROOF_LOAD_HEIGHT = 17;
const WHEEL_RADIUS = 22;
const OUTLINES = { side: SIDE_OUTLINES, rear: REAR_OUTLINES };

export interface VehicleAppearance {
  bodyType: BodyType;
  hasRoofLoad: boolean;
}

interface Paint {
  color: string;
  /** The colour behind the vehicle. */
  cutoutColor: string;
}

export function getVehicleShapeHeight(view: VehicleView, appearance: VehicleAppearance): number {
  return (
    -OUTLINES[view][appearance.bodyType].roofY + (appearance.hasRoofLoad ? ROOF_LOAD_HEIGHT : 0)
  );
}

function RoofLoad({ x, width, roofY }: { x: number; width: number; roofY: number }): ReactElement {
  return (
    <>
      <Rect x={x} y={roofY - ROOF_LOAD_HEIGHT} width={width} height={12} rx={4} />
      <Rect x={x + 10} y={roofY - 6} width={4} height={7} />
      <Rect x={x + width - 14} y={roofY - 6} width={4} height={7} />
    </>
  );
}

function Wheel({ x, color, cutoutColor }: Paint & { x: number }): ReactElement {
  const center = { cx: x, cy: -WHEEL_RADIUS };
  const treadRadius = WHEEL_RADIUS - 1.5;
  const treadPitch = (2 * Math.PI * treadRadius) / 16;
  return (
    <>
      <Circle
        {...center}
        r={treadRadius}
        stroke={color}
        strokeWidth={3}
        strokeDasharray={[treadPitch * 0.72, treadPitch * 0.28]}
      />
      <Circle {...center} r={11} stroke={cutoutColor} strokeWidth={3} />
      <Circle {...center} r={3} fill={cutoutColor} />
    </>
  );
}

function SideParts({ bodyType, hasRoofLoad, ...paint }: VehicleAppearance & Paint): ReactElement {
  const { rearAxleX, frontAxleX, roofLoadX, roofLoadWidth, roofY } = SIDE_OUTLINES[bodyType];
  return (
    <>
      <Wheel x={rearAxleX} {...paint} />
      <Wheel x={frontAxleX} {...paint} />
      {hasRoofLoad && <RoofLoad x={roofLoadX} width={roofLoadWidth} roofY={roofY} />}
    </>
  );
}

function RearParts({
  bodyType,
  hasRoofLoad,
  cutoutColor,
}: VehicleAppearance & Paint): ReactElement {
  const { hasSpareWheel, roofY } = REAR_OUTLINES[bodyType];
  return (
    <>
      {[-1, 1].map(side => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Rect x={31} y={-33} width={22} height={33} rx={5} />
          <Path
            d="M38-21V-4M46-21V-4"
            stroke={cutoutColor}
            strokeWidth={1.5}
            strokeDasharray={[4, 2.5]}
          />
          <Rect x={50} y={-91} width={9} height={14} rx={3} />
        </G>
      ))}
      <Rect x={-32} y={-19} width={64} height={4} />
      <Circle cy={-17} r={7} />
      <Rect x={-54} y={-38} width={108} height={11} rx={4} stroke={cutoutColor} strokeWidth={2} />
      {hasSpareWheel && (
        <>
          <Circle cy={-59} r={22} stroke={cutoutColor} strokeWidth={3} />
          <Circle cy={-59} r={10} stroke={cutoutColor} strokeWidth={3} />
          <Circle cy={-59} r={2.5} fill={cutoutColor} />
        </>
      )}
      {hasRoofLoad && <RoofLoad x={-38} width={76} roofY={roofY} />}
    </>
  );
}

/** SVG content in the coordinates of vehicleOutlines.ts. */
export function VehicleShape({
  view,
  ...props
}: VehicleAppearance & Paint & { view: VehicleView }): ReactElement {
  const outline = OUTLINES[view][props.bodyType];
  return (
    <G fill={props.color}>
      <Path d={outline.body} />
      <Path d={outline.cutouts} fill={props.cutoutColor} />
      <Path d={outline.seams} fill="none" stroke={props.cutoutColor} strokeWidth={1.2} />
      {view === 'side' ? <SideParts {...props} /> : <RearParts {...props} />}
    </G>
  );
}
