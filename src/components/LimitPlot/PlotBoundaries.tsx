import { memo, type ReactElement } from 'react';
import Svg, { Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import type { TipLimits } from '../../api/limits/limits';
import { FONTS, useColors } from '../theme';
import type { PlotScale } from './plotScale';

const GRID_STEP_G = 0.5;
const LABEL_INSET = 9;
const BOUNDARY_LABEL = { fontFamily: FONTS.semiBold, fontSize: 13, letterSpacing: 1.2 };
const AXIS_LABEL = { fontFamily: FONTS.regular, fontSize: 12 };

function getGridOffsets(halfExtent: number, pointsPerG: number): number[] {
  const step = GRID_STEP_G * pointsPerG;
  const lineCount = Math.floor(halfExtent / step);
  return Array.from({ length: 2 * lineCount + 1 }, (_, index) => (index - lineCount) * step);
}

interface PlotBoundariesProps {
  scale: PlotScale;
  tipLimits: TipLimits;
  mu: number;
}

export const PlotBoundaries = memo(function PlotBoundariesView({
  scale,
  tipLimits,
  mu,
}: PlotBoundariesProps): ReactElement {
  const colors = useColors();
  const { width, height, pointsPerLateralG, pointsPerLongitudinalG } = scale;
  const halfWidth = width / 2;
  const halfHeight = height / 2;
  const gridPath = [
    ...getGridOffsets(halfWidth, pointsPerLateralG).map(x => `M${x} ${-halfHeight}V${halfHeight}`),
    ...getGridOffsets(halfHeight, pointsPerLongitudinalG).map(
      y => `M${-halfWidth} ${y}H${halfWidth}`,
    ),
  ].join('');
  // The dot hangs like a weight, so braking and descending move it towards the front, at the top.
  const top = -tipLimits.downhill * pointsPerLongitudinalG;
  const bottom = tipLimits.uphill * pointsPerLongitudinalG;
  const right = tipLimits.lateral * pointsPerLateralG;
  const gripRadiusY = mu * pointsPerLongitudinalG;

  return (
    <Svg width={width} height={height}>
      <G transform={`translate(${halfWidth} ${halfHeight})`}>
        <Path d={gridPath} stroke={colors.border} strokeOpacity={0.45} />
        <Path
          d={`M0 ${-halfHeight}V${halfHeight}M${-halfWidth} 0H${halfWidth}`}
          stroke={colors.border}
        />
        <Rect
          x={-right}
          y={top}
          width={2 * right}
          height={bottom - top}
          rx={3}
          fill={colors.tip}
          fillOpacity={0.05}
          stroke={colors.tip}
          strokeWidth={2.5}
        />
        <Ellipse
          rx={mu * pointsPerLateralG}
          ry={gripRadiusY}
          fill={colors.grip}
          fillOpacity={0.14}
          stroke={colors.grip}
          strokeWidth={2.5}
        />
        <SvgText {...BOUNDARY_LABEL} x={-right + LABEL_INSET} y={top + 19} fill={colors.tip}>
          TIP
        </SvgText>
        <SvgText
          {...BOUNDARY_LABEL}
          x={-LABEL_INSET}
          y={-gripRadiusY - 7}
          textAnchor="end"
          fill={colors.grip}
        >
          GRIP
        </SvgText>
        <SvgText {...AXIS_LABEL} x={LABEL_INSET} y={top + 19} fill={colors.textMuted}>
          Front
        </SvgText>
        <SvgText
          {...AXIS_LABEL}
          x={right - LABEL_INSET}
          y={bottom - LABEL_INSET}
          textAnchor="end"
          fill={colors.textMuted}
        >
          {`Grid ${GRID_STEP_G} g`}
        </SvgText>
      </G>
    </Svg>
  );
});
