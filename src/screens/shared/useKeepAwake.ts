import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../AppContext';

/** Keeps the display on while this screen is focused. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [keepAwake, isFocused]);
}
