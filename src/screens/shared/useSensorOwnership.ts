import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../AppContext';

/**
 * True while this screen is focused and the app is in the foreground. Stacked screens stay mounted;
 * focus changes in one commit, so the previous owner's effect stops the sensors before the next
 * owner's starts them.
 */
export function useSensorOwnership(): boolean {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appLifecycle.subscribe(setIsForeground), [appLifecycle]);
  return isFocused && isForeground;
}
