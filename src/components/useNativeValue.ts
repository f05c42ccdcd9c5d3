import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

export interface NativeValue {
  /** For transforms and opacity. */
  node: Animated.AnimatedInterpolation<number>;
  /** Moves the views on the UI thread, without a React commit. */
  setValue: (value: number) => void;
}

/**
 * A value for data that changes with every sample. One animation per sample would cost a React
 * commit each time that one ends, so samples use `setValue`. A graph moves to the native driver
 * when any of its inputs is animated there: `zero` is that input.
 */
export function useNativeValue(): NativeValue {
  const [{ nativeValue, zero }] = useState(() => {
    const input = new Animated.Value(0);
    const zeroInput = new Animated.Value(0);
    let lastValue = 0;
    return {
      zero: zeroInput,
      nativeValue: {
        node: Animated.add<number>(input, zeroInput),
        setValue(value: number): void {
          if (value !== lastValue) {
            lastValue = value;
            input.setValue(value);
          }
        },
      },
    };
  });
  useEffect(() => {
    Animated.timing(zero, { toValue: 0, duration: 0, useNativeDriver: true }).start();
  }, [zero]);
  return nativeValue;
}
