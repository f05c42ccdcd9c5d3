import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { toRadians } from '../../api/angles';
import { FONTS, useColors } from '../theme';

const RADIUS = 150;
const TICK_OUTER_RADIUS = 141;
const HANDLE_RADIUS = 15;

function createTickPath(stepDeg: number, length: number): string {
  return Array.from({ length: 360 / stepDeg }, (_, index) => {
    const x = Math.sin(toRadians(index * stepDeg));
    const y = Math.cos(toRadians(index * stepDeg));
    return `M${x * TICK_OUTER_RADIUS} ${y * TICK_OUTER_RADIUS}l${-x * length} ${-y * length}`;
  }).join('');
}

const MINOR_TICKS = createTickPath(5, 6);
const MAJOR_TICKS = createTickPath(15, 13);

interface DialFaceProps {
  yawDeg: number;
  size: number;
  isPhoneFlat: boolean;
}

/** The vehicle from above, with the phone turned by `yawDeg`. */
export function DialFace({ yawDeg, size, isPhoneFlat }: DialFaceProps): ReactElement {
  const colors = useColors();
  const handleY = HANDLE_RADIUS - RADIUS;
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Path d={MINOR_TICKS} stroke={colors.border} strokeWidth={1.5} />
      <Path d={MAJOR_TICKS} stroke={colors.textMuted} strokeWidth={2} />
      <Path
        d="M-53-78h10v34h-10ZM43-78h10v34h-10ZM-53 42h10v34h-10ZM43 42h10v34h-10Z"
        fill={colors.border}
        stroke={colors.border}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Rect
        x={-48}
        y={-100}
        width={96}
        height={200}
        rx={22}
        fill={colors.cardBackground}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Path
        d="M-38-42Q0-56 38-42L33-22Q0-31-33-22ZM-33 74H33L36 88H-36Z"
        fill={colors.controlBackground}
      />
      <SvgText
        y={-72}
        textAnchor="middle"
        fontFamily={FONTS.semiBold}
        fontSize={13}
        letterSpacing={1.2}
        fill={colors.textMuted}
      >
        FRONT
      </SvgText>
      <G transform={`rotate(${yawDeg})`}>
        <Path d={`M0 0V${handleY}`} stroke={colors.grip} strokeWidth={2} strokeDasharray={[3, 4]} />
        {isPhoneFlat ? (
          <>
            <Rect x={-19} y={-36} width={38} height={72} rx={8} fill={colors.text} />
            <Rect x={-15} y={-32} width={30} height={64} rx={5} fill={colors.selectedBackground} />
            <Rect x={-6} y={-29} width={12} height={4} rx={2} fill={colors.text} />
          </>
        ) : (
          <>
            <Path d="M-28 4H28L48 56H-48Z" fill={colors.grip} fillOpacity={0.18} />
            <Rect x={-32} y={-5} width={64} height={10} rx={5} fill={colors.text} />
          </>
        )}
        <Circle cy={handleY} r={HANDLE_RADIUS} fill={colors.grip} />
      </G>
    </Svg>
  );
}
