import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Surface } from '../../api/limits/surfaces';

const ICON_PATHS: Record<Surface, string> = {
  tarmac: 'M8 4L3 20M16 4l5 16M12 4.5v2M12 10v3M12 16.5v3.5',
  gravel:
    'M3 17l2-3 4 .5 1 3.5-2.5 2.5H4.5ZM13.5 16l3-2.5 4 1.5.5 3.5-3 2-3.5-1Z' +
    'M8.5 7.5l3-3 3.5 1 .5 3.5-3 2-3-.5ZM4.5 9.5v.01M19.5 9v.01M19 4.5v.01',
  rock: 'M2.5 20l2-9L9 5l6 1.5 4.5 6 2 7.5ZM9 5l1.5 7.5L7.5 20M10.5 12.5l5 2 4-2',
  sand: 'M2 15c4 0 5-5 9-5s6 6.5 11 7M2 20c5 0 7-3.5 11-3.5M14 20.5h8M17 5.5a2 2 0 1 0 4 0a2 2 0 1 0-4 0',
  mud:
    'M12 3c2 2.7 3.5 4.5 3.5 6.5a3.5 3.5 0 0 1-7 0C8.5 7.5 10 5.7 12 3Z' +
    'M5.5 14C3.5 14.7 2.5 15.7 2.5 17c0 2.3 4 4 9.5 4s9.5-1.7 9.5-4c0-1.3-1-2.3-3-3M9 17h6',
  snow:
    'M12 2.5v19M3.8 7.2l16.4 9.6M3.8 16.8l16.4-9.6M9.5 4L12 6.5 14.5 4M9.5 20l2.5-2.5 2.5 2.5' +
    'M3.8 10.2l3.4-.9-.9-3.4M20.2 13.8l-3.4.9.9 3.4M3.8 13.8l3.4.9-.9 3.4M20.2 10.2l-3.4-.9.9-3.4',
};

interface SurfaceIconProps {
  surface: Surface;
  color: string;
  size: number;
}

export function SurfaceIcon({ surface, color, size }: SurfaceIconProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={ICON_PATHS[surface]}
        fill="none"
        stroke={color}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
