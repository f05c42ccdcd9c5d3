import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { wrapDegrees } from '../../api/angles';
import { formatYaw, getDialAngleDeg } from './dialAngle';
import { DialFace } from './DialFace';

/** Touches nearer to the centre than this share of the radius scroll the screen instead. */
const MIN_TOUCH_RADIUS_RATIO = 0.55;
const ACCESSIBILITY_STEP_DEG = 5;

interface YawDialProps {
  yawDeg: number;
  size: number;
  isPhoneFlat: boolean;
  /** Called while dragging. */
  onDrag: (yawDeg: number) => void;
  /** Called with the final value. */
  onChange: (yawDeg: number) => void;
}

export function YawDial({
  yawDeg,
  size,
  isPhoneFlat,
  onDrag,
  onChange,
}: YawDialProps): ReactElement {
  const radius = size / 2;
  // Android reports locationX relative to whichever view is under a moving touch, so a drag uses
  // page coordinates.
  const drag = useRef({ centerPageX: 0, centerPageY: 0, yawDeg });

  function isOnRing({ nativeEvent }: GestureResponderEvent): boolean {
    const distance = Math.hypot(nativeEvent.locationX - radius, nativeEvent.locationY - radius);
    return distance >= radius * MIN_TOUCH_RADIUS_RATIO && distance <= radius;
  }

  function moveDrag({ nativeEvent }: GestureResponderEvent): void {
    const { centerPageX, centerPageY } = drag.current;
    drag.current.yawDeg = getDialAngleDeg(
      nativeEvent.pageX - centerPageX,
      nativeEvent.pageY - centerPageY,
    );
    onDrag(drag.current.yawDeg);
  }

  function startDrag(event: GestureResponderEvent): boolean {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    drag.current.centerPageX = pageX - locationX + radius;
    drag.current.centerPageY = pageY - locationY + radius;
    moveDrag(event);
    // Keeps Android's scroll view from taking the gesture.
    return true;
  }

  function endDrag(): void {
    onChange(drag.current.yawDeg);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Mount direction"
      aria-valuemin={-180}
      aria-valuemax={180}
      aria-valuenow={yawDeg}
      aria-valuetext={`${Math.abs(yawDeg)} degrees, ${formatYaw(yawDeg)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        onChange(wrapDegrees(yawDeg + direction * ACCESSIBILITY_STEP_DEG));
      }}
      onStartShouldSetResponder={isOnRing}
      onResponderGrant={startDrag}
      onResponderMove={moveDrag}
      onResponderRelease={endDrag}
      onResponderTerminate={endDrag}
      onResponderTerminationRequest={() => false}
      style={styles.dial}
    >
      <View style={styles.face}>
        <DialFace yawDeg={yawDeg} size={size} isPhoneFlat={isPhoneFlat} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', userSelect: 'none' },
  face: { pointerEvents: 'none' },
});
