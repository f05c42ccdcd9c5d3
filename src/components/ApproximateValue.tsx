import type { ReactElement } from 'react';
import { Text } from './Text';
import type { ColorName } from './theme';

interface ApproximateValueProps {
  /** Shown rounded and without a sign; null shows dashes. */
  value: number | null;
  unit: '%' | '°';
  fontSize: number;
  color?: ColorName;
  /** Set where the size is derived from the available room and must not grow. */
  isFixedSize?: boolean;
  testID?: string;
}

/** An estimate, such as ~43°, with the tilde and the percent sign smaller than the digits. */
export function ApproximateValue({
  value,
  unit,
  fontSize,
  color = 'text',
  isFixedSize = false,
  testID,
}: ApproximateValueProps): ReactElement {
  const textProps = { variant: 'number', allowFontScaling: !isFixedSize } as const;
  const affixColor = color === 'text' ? 'textMuted' : color;
  const unitFontSize = unit === '%' ? fontSize * 0.42 : fontSize;
  return (
    <Text
      {...textProps}
      testID={testID}
      color={value === null ? 'textMuted' : color}
      numberOfLines={1}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.15) }}
    >
      {value === null ? (
        '– –'
      ) : (
        <>
          <Text {...textProps} color={color} style={{ fontSize: fontSize * 0.6 }}>
            ~
          </Text>
          {Math.round(Math.abs(value))}
          <Text {...textProps} color={affixColor} style={{ fontSize: unitFontSize }}>
            {unit}
          </Text>
        </>
      )}
    </Text>
  );
}
