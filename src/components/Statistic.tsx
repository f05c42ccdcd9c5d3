import type { ReactElement, ReactNode } from 'react';
import { View, type FlexAlignType } from 'react-native';
import { Text } from './Text';
import type { ColorName } from './theme';

interface StatisticProps {
  label: string;
  labelColor?: ColorName;
  align?: FlexAlignType;
  children: ReactNode;
}

/** A label above a value, read by screen readers as one item. */
export function Statistic({
  label,
  labelColor = 'textMuted',
  align = 'flex-start',
  children,
}: StatisticProps): ReactElement {
  return (
    <View accessible style={{ alignItems: align }}>
      <Text variant="label" color={labelColor}>
        {label}
      </Text>
      {children}
    </View>
  );
}
