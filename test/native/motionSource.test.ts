// Only the native modules are fakes, so these tests also run the patched JavaScript of
// react-native-sensors.
let reactNative;
let accelerometer;
let gyroscope;
let source;
let listener;

function installFakeSensor(name) {
  const sensor = {
    intervalMs: 0,
    /** The interval at the time of `startUpdates`, or null while the sensor is stopped. */
    activeIntervalMs: null,
    isAvailable: async () => {},
    setUpdateInterval: intervalMs => (sensor.intervalMs = intervalMs),
    startUpdates: () => (sensor.activeIntervalMs = sensor.intervalMs),
    stopUpdates: () => (sensor.activeIntervalMs = null),
    addListener: () => {},
    removeListeners: () => {},
    emit: (timestamp, values = {}) =>
      reactNative.DeviceEventEmitter.emit(name, { x: 0, y: 0, z: 0, ...values, timestamp }),
  };
  reactNative.NativeModules[name] = sensor;
  return sensor;
}

function createListener() {
  return { onSample: jest.fn(), onUnavailable: jest.fn() };
}

async function startSource(hz = 50) {
  source.start(hz, listener);
  await jest.advanceTimersByTimeAsync(0);
}

function getSampleTimes() {
  return listener.onSample.mock.calls.map(([sample]) => sample.t);
}

function getActiveIntervals() {
  return [accelerometer.activeIntervalMs, gyroscope.activeIntervalMs];
}

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  reactNative = require('react-native');
  accelerometer = installFakeSensor('RNSensorsAccelerometer');
  gyroscope = installFakeSensor('RNSensorsGyroscope');
  source = require('../../src/api/native/motionSource').createMotionSource();
  listener = createListener();
});

afterEach(() => jest.useRealTimers());

test('the same motion gives the same sample on both platforms', async () => {
  const acceleration = {
    ios: { x: 0.5, y: -0.25, z: -1 },
    android: { x: -4.903325, y: 2.4516625, z: 9.80665 },
  }[reactNative.Platform.OS];
  await startSource();

  gyroscope.emit(995, { x: 0.1, y: 0.2, z: -0.3 });
  accelerometer.emit(1000, acceleration);

  expect(listener.onSample.mock.calls).toEqual([
    [{ t: 1000, ax: -0.5, ay: 0.25, az: 1, gx: 0.1, gy: 0.2, gz: -0.3 }],
  ]);
});

test.each([
  [50, 20],
  [60, 17],
])('%i Hz starts both sensors with an interval of %i ms', async (hz, intervalMs) => {
  await startSource(hz);

  expect(getActiveIntervals()).toEqual([intervalMs, intervalMs]);
});

test('there is one sample per accelerometer event', async () => {
  await startSource();

  for (const timestamp of [1000, 1020, 1040]) {
    gyroscope.emit(timestamp - 5);
    accelerometer.emit(timestamp);
  }

  expect(getSampleTimes()).toEqual([1000, 1020, 1040]);
});

test('a sample has the latest angular velocity', async () => {
  await startSource();

  gyroscope.emit(980, { z: 0.1 });
  gyroscope.emit(990, { z: 0.2 });
  accelerometer.emit(1000);

  expect(listener.onSample).toHaveBeenCalledWith(expect.objectContaining({ gz: 0.2 }));
});

test('samples stop while the gyroscope is stalled', async () => {
  await startSource();

  gyroscope.emit(1000);
  accelerometer.emit(1200);
  accelerometer.emit(1220);
  gyroscope.emit(1230);
  accelerometer.emit(1240);

  expect(getSampleTimes()).toEqual([1200, 1240]);
});

test('the all-zero event of a Core Motion error gives no sample', async () => {
  await startSource();

  gyroscope.emit(1000);
  accelerometer.emit(0);

  expect(getSampleTimes()).toEqual([]);
});

test('stop turns both sensors off', async () => {
  await startSource();

  source.stop();

  expect(getActiveIntervals()).toEqual([null, null]);
});

test('stop before the availability check resolves leaves the sensors off', async () => {
  source.start(50, listener);
  source.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(getActiveIntervals()).toEqual([null, null]);
});

test('stop cancels the first-sample timeout', async () => {
  await startSource();

  source.stop();
  await jest.advanceTimersByTimeAsync(5000);

  expect(listener.onUnavailable).not.toHaveBeenCalled();
});

test('a second start replaces the listener', async () => {
  const previousListener = createListener();
  source.start(50, previousListener);
  await startSource();

  gyroscope.emit(995);
  accelerometer.emit(1000);

  expect(previousListener.onSample).not.toHaveBeenCalled();
  expect(getSampleTimes()).toEqual([1000]);
});

test('samples resume after a stop and a start', async () => {
  await startSource();
  source.stop();
  await startSource();

  gyroscope.emit(995);
  accelerometer.emit(1000);

  expect(getActiveIntervals()).toEqual([20, 20]);
  expect(getSampleTimes()).toEqual([1000]);
});

describe('unavailable', () => {
  async function rejectAvailability() {
    throw new Error('No sensor found');
  }

  test('is reported for a missing accelerometer, with the gyroscope off', async () => {
    accelerometer.isAvailable = rejectAvailability;

    await startSource();

    expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
    expect(getActiveIntervals()).toEqual([null, null]);
  });

  test('is reported for a missing gyroscope, with the accelerometer off', async () => {
    gyroscope.isAvailable = rejectAvailability;

    await startSource();

    expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
    expect(getActiveIntervals()).toEqual([null, null]);
  });

  test('is reported again on a retry, after start has returned', async () => {
    gyroscope.isAvailable = rejectAvailability;
    await startSource();

    source.start(50, listener);
    expect(listener.onUnavailable).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(0);
    expect(listener.onUnavailable).toHaveBeenCalledTimes(2);
  });

  test('is reported when no sample arrives within 2 s', async () => {
    await startSource();

    await jest.advanceTimersByTimeAsync(1999);
    expect(listener.onUnavailable).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
    expect(getActiveIntervals()).toEqual([null, null]);
  });

  test('is not reported for a stall after the first sample', async () => {
    await startSource();
    gyroscope.emit(995);
    accelerometer.emit(1000);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(listener.onUnavailable).not.toHaveBeenCalled();
  });
});
