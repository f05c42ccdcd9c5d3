import type { ReactElement } from 'react';
import { Text } from './Text';
import type { ColorName } from './theme';

/** In units of `fontSize`: the line's height, and the width of "~150%" with a margin. */
export const VALUE_HEIGHT_EM = 1.15;
export const MAX_VALUE_WIDTH_EM = 2.22;

/** A smaller tilde looks like a minus sign. */
const MIN_TILDE_SIZE = 30;

// Callers size the number for the room that they have, and it is already larger than enlarged text.
const TEXT_PROPS = { variant: 'number', allowFontScaling: false } as const;

interface ApproximateValueProps {
  /** Shown rounded and without a sign; null shows dashes. */
  value: number | null;
  unit: '%' | '°';
  fontSize: number;
  color?: ColorName;
  testID?: string;
}

/** An estimate, such as ~43°, with the tilde and the percent sign smaller than the digits. */
export function ApproximateValue({
  value,
  unit,
  fontSize,
  color = 'text',
  testID,
}: ApproximateValueProps): ReactElement {
  const height = Math.round(fontSize * VALUE_HEIGHT_EM);
  const tildeSize = Math.max(fontSize * 0.6, Math.min(fontSize, MIN_TILDE_SIZE));
  const unitSize = unit === '%' ? fontSize * 0.42 : fontSize;
  return (
    <Text
      {...TEXT_PROPS}
      testID={testID}
      color={value === null ? 'textMuted' : color}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={{ fontSize, height, lineHeight: height }}
    >
      {value === null ? (
        '– –'
      ) : (
        <>
          <Text {...TEXT_PROPS} color={color} style={{ fontSize: tildeSize }}>
            ~
          </Text>
          {Math.round(Math.abs(value))}
          <Text
            {...TEXT_PROPS}
            color={color === 'text' ? 'textMuted' : color}
            style={{ fontSize: unitSize }}
          >
            {unit}
          </Text>
        </>
      )}
    </Text>
  );
}
