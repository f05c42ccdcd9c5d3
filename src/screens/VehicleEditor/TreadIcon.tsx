import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import type { TyreClass } from '../../api/limits/tyreFriction';
import { useColors, type ColorName } from '../../components/theme';

const WIDTH = 32;
const HEIGHT = 44;

interface Tread {
  /** One pitch of the grooves, from y = 0. It repeats down the tyre. */
  grooves: string;
  pitch: number;
  grooveWidth: number;
}

const TREADS: Record<TyreClass, Tread> = {
  summer: { grooves: 'M9 0v11M16 0v11M23 0v11', pitch: 11, grooveWidth: 1.6 },
  allSeason: {
    grooves: 'M9 0v7M16 0v7M23 0v7M0 5l9-2M32 5l-9-2',
    pitch: 7,
    grooveWidth: 1.2,
  },
  highwayTerrain: {
    grooves: 'M7 0v9M13 0v9M19 0v9M25 0v9M0 4h7M25 4h7M13 8h6',
    pitch: 9,
    grooveWidth: 1.4,
  },
  allTerrain: {
    grooves: 'M9 0l3 5l-3 5M20 0l3 5l-3 5M0 5h12M9 0h11M23 5h9',
    pitch: 10,
    grooveWidth: 1.8,
  },
  ruggedTerrain: {
    grooves: 'M8 0l3 6l-3 6M21 0l3 6l-3 6M0 6h11l10-6M24 6h8',
    pitch: 12,
    grooveWidth: 2.6,
  },
  mudTerrain: { grooves: 'M19 0l-6 7l6 7M0 9l13-2M19 0l13-2', pitch: 14, grooveWidth: 4.2 },
  winter: { grooves: 'M0 6l16-8l16 8M8 0v6M24 0v6', pitch: 6, grooveWidth: 1.3 },
  studdedWinter: {
    grooves: 'M0 9l16-9l16 9M16 0v11M6 11a.9.9 0 1 0 .01 0M26 11a.9.9 0 1 0 .01 0',
    pitch: 11,
    grooveWidth: 1.8,
  },
};

interface TreadIconProps {
  tyreClass: TyreClass;
  height: number;
  color: ColorName;
  /** The colour behind the icon. */
  cutoutColor: ColorName;
}

/** A tyre seen head on, with the tread pattern typical of `tyreClass`. */
export function TreadIcon({ tyreClass, height, color, cutoutColor }: TreadIconProps): ReactElement {
  const colors = useColors();
  const { grooves, pitch, grooveWidth } = TREADS[tyreClass];
  const pitchCount = Math.ceil(HEIGHT / pitch) + 2;
  return (
    <Svg
      aria-hidden
      width={(height * WIDTH) / HEIGHT}
      height={height}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Rect width={WIDTH} height={HEIGHT} rx={8} fill={colors[color]} />
      {Array.from({ length: pitchCount }, (_, index) => (
        <Path
          key={index}
          d={grooves}
          transform={`translate(0 ${(index - 1) * pitch})`}
          fill="none"
          stroke={colors[cutoutColor]}
          strokeWidth={grooveWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
