import { Platform } from 'react-native';
import {
  accelerometer,
  gyroscope,
  SensorTypes,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import { filter, map, type Subscription, timeout, withLatestFrom } from 'rxjs';
import type { MotionListener, MotionSource } from '../services';
import { normalizeSample, type SensorEvent } from './normalizeSample';

/** Neither OS reports denied access or a dead sensor: no event arrives. */
const FIRST_SAMPLE_TIMEOUT_MS = 2000;

/** Beyond this age a repeated angular velocity would be integrated into a false lean. */
const MAX_GYROSCOPE_AGE_MS = 200;

/** On a Core Motion error, react-native-sensors emits an event whose fields are all 0. */
function isMeasurement(event: SensorEvent): boolean {
  return event.timestamp > 0;
}

function isGyroscopeCurrent([acceleration, angularVelocity]: [SensorEvent, SensorEvent]): boolean {
  return acceleration.timestamp - angularVelocity.timestamp <= MAX_GYROSCOPE_AGE_MS;
}

/** Emits one sample per accelerometer event. A stall of either sensor stops the samples. */
export function createMotionSource(): MotionSource {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  let subscription: Subscription | undefined;

  function stop(): void {
    subscription?.unsubscribe();
  }

  function start(hz: number, listener: MotionListener): void {
    stop();

    // Android reads the interval, an integer, only when the subscription starts the sensor.
    const intervalMs = Math.round(1000 / hz);
    setUpdateIntervalForType(SensorTypes.accelerometer, intervalMs);
    setUpdateIntervalForType(SensorTypes.gyroscope, intervalMs);

    subscription = accelerometer
      .pipe(
        filter(isMeasurement),
        withLatestFrom(gyroscope.pipe(filter(isMeasurement))),
        filter(isGyroscopeCurrent),
        map(([acceleration, angularVelocity]) =>
          normalizeSample(platform, acceleration, angularVelocity),
        ),
        timeout({ first: FIRST_SAMPLE_TIMEOUT_MS }),
      )
      .subscribe({
        next: sample => listener.onSample(sample),
        error: () => listener.onUnavailable(),
      });
  }

  return { start, stop };
}
