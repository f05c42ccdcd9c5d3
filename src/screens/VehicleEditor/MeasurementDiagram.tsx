import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { BodyType, GeometryField } from '../../api/vehicles/vehicleSchema';
import { REAR_OUTLINES, SIDE_OUTLINES } from '../../components/artwork/vehicleOutlines';
import {
  getVehicleShapeHeight,
  VehicleShape,
  type VehicleAppearance,
  type VehicleView,
} from '../../components/artwork/VehicleShape';
import { useColors } from '../../components/theme';

/** `overview` marks the track width and CG height, which together set the tip limit. */
export type DiagramSubject = GeometryField | 'roofHeightMm' | 'overview';

// A schematic in the coordinates of vehicleOutlines.ts: it is not to the scale of the typed values.
const HALF_WIDTHS: Record<VehicleView, number> = { rear: 84, side: 120 };
const HALF_TRACK = 42;
const WHEEL_CENTER_Y = -22;
const SILL_Y = -24;
const CG_Y: Record<VehicleView, number> = { rear: -59, side: -48 };
const CG_SIDE_X = 6;
const ROOF_LOAD_CENTER_OFFSET = 11;
const WIDTH_LINE_Y = 15;
const HEIGHT_LINE_X = 74;
const TICK = 5;
const MARGIN = 8;

const SIDE_VIEW_SUBJECTS: DiagramSubject[] = ['wheelbaseMm', 'cgRearPct', 'massKg', 'liftMm'];
const CG_SUBJECTS: DiagramSubject[] = ['overview', 'cgHeightMm', 'cgRearPct', 'massKg'];

/** SVG paths. `guides` lead from the measured points to the ends of `line`. */
interface Dimension {
  line: string;
  guides?: string;
}

function createWidthDimension(left: [number, number], right: [number, number]): Dimension {
  const ends = [left, right];
  const ticks = ends.map(([x]) => `M${x} ${WIDTH_LINE_Y - TICK}v${2 * TICK}`).join('');
  return {
    line: `M${left[0]} ${WIDTH_LINE_Y}H${right[0]}${ticks}`,
    guides: ends.map(([x, y]) => `M${x} ${y}V${WIDTH_LINE_Y}`).join(''),
  };
}

function createHeightDimension(startX: number, y: number): Dimension {
  const x = HEIGHT_LINE_X;
  const ticks = [0, y].map(tickY => `M${x - TICK} ${tickY}h${2 * TICK}`).join('');
  return { line: `M${x} 0V${y}${ticks}`, guides: `M${startX} ${y}H${x}` };
}

function createDownArrow(x: number, startY: number, endY: number): Dimension {
  return { line: `M${x} ${startY}V${endY}m-7-8l7 8l7-8` };
}

function getDimensions(subject: DiagramSubject, bodyType: BodyType): Dimension[] {
  const { rearAxleX, frontAxleX } = SIDE_OUTLINES[bodyType];
  const { roofY } = REAR_OUTLINES[bodyType];
  const track = createWidthDimension([-HALF_TRACK, 0], [HALF_TRACK, 0]);
  const cgHeight = createHeightDimension(0, CG_Y.rear);
  const rearHub: [number, number] = [rearAxleX, WHEEL_CENTER_Y];
  switch (subject) {
    case 'overview':
      return [{ line: track.line }, { line: cgHeight.line }];
    case 'trackMm':
      return [track];
    case 'wheelbaseMm':
      return [createWidthDimension(rearHub, [frontAxleX, WHEEL_CENTER_Y])];
    case 'massKg':
      return [createDownArrow(CG_SIDE_X, CG_Y.side, WIDTH_LINE_Y)];
    case 'liftMm':
      return [{ line: `M-16 0H20M2 0V${SILL_Y + 3}m-7 8l7-8l7 8` }];
    case 'cgHeightMm':
      return [cgHeight];
    case 'cgRearPct':
      return [createWidthDimension(rearHub, [CG_SIDE_X, CG_Y.side])];
    case 'roofLoadKg':
      return [-56, 56].map(x => createDownArrow(x, roofY - 20, roofY + 4));
    case 'roofLoadHeightMm':
      return [createHeightDimension(HALF_TRACK, roofY - ROOF_LOAD_CENTER_OFFSET)];
    case 'roofHeightMm':
      return [createHeightDimension(HALF_TRACK, roofY)];
  }
}

interface MeasurementDiagramProps extends VehicleAppearance {
  subject: DiagramSubject;
  height: number;
}

/** The vehicle, from behind or from the side, with the dimension `subject` marked on it. */
export const MeasurementDiagram = memo(function MeasurementDiagramView({
  subject,
  height,
  bodyType,
  hasRoofLoad,
}: MeasurementDiagramProps): ReactElement {
  const colors = useColors();
  const view = SIDE_VIEW_SUBJECTS.includes(subject) ? 'side' : 'rear';
  const isRoofLoadSubject = subject === 'roofLoadKg' || subject === 'roofLoadHeightMm';
  const appearance = { bodyType, hasRoofLoad: hasRoofLoad || isRoofLoadSubject };
  const halfWidth = HALF_WIDTHS[view];
  const top = -getVehicleShapeHeight(view, { bodyType, hasRoofLoad: true }) - MARGIN;
  const cgCenter = { cx: view === 'side' ? CG_SIDE_X : 0, cy: CG_Y[view] };
  const loadY = REAR_OUTLINES[bodyType].roofY - ROOF_LOAD_CENTER_OFFSET;

  return (
    <Svg
      aria-hidden
      testID={`diagram-${subject}`}
      width="100%"
      height={height}
      viewBox={`${-halfWidth} ${top} ${2 * halfWidth} ${WIDTH_LINE_Y + MARGIN - top}`}
    >
      <Path d={`M${-halfWidth} 1H${halfWidth}`} stroke={colors.border} strokeWidth={2} />
      <VehicleShape
        view={view}
        color={colors.text}
        cutoutColor={colors.cardBackground}
        {...appearance}
      />
      {isRoofLoadSubject && (
        <Rect x={-39} y={loadY - 7} width={78} height={14} rx={4} fill={colors.tip} />
      )}
      {getDimensions(subject, bodyType).map(({ line, guides }) => (
        <G key={line} fill="none" strokeLinecap="round" strokeLinejoin="round">
          {/* The outline keeps the marks legible where they cross the body. */}
          <Path d={line + (guides ?? '')} stroke={colors.cardBackground} strokeWidth={6} />
          {guides !== undefined && (
            <Path d={guides} stroke={colors.tip} strokeWidth={1.8} strokeDasharray={[3, 4]} />
          )}
          <Path d={line} stroke={colors.tip} strokeWidth={2.6} />
        </G>
      ))}
      {CG_SUBJECTS.includes(subject) && (
        <Circle
          {...cgCenter}
          r={8.5}
          fill={colors.tip}
          stroke={colors.cardBackground}
          strokeWidth={4}
        />
      )}
    </Svg>
  );
});
