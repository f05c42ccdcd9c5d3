import { simulateDrive } from '../../../dev/simulator/simulateDrive';
import { getTrailInput, TRAIL_DURATION_MS } from '../../../dev/simulator/trail';
import { FLAT_MOUNT, VehicleSimulator } from '../../../dev/simulator/VehicleSimulator';

const IDEAL_SENSORS = { accelerometerNoiseG: 0, gyroNoiseDegPerS: 0 };

describe('VehicleSimulator', () => {
  test.each([
    ['an upright phone feels gravity along its top edge', {}, [0, 1, 0]],
    ['speeding up pushes an upright phone toward its back', { longitudinalG: 0.2 }, [0, 1, -0.2]],
    [
      'a left turn pushes a flat phone to its left',
      { mount: FLAT_MOUNT, lateralG: 0.3 },
      [-0.3, 0, 1],
    ],
    [
      'with the right side low, up is to the left',
      { mount: FLAT_MOUNT, rollDeg: 30 },
      [-0.5, 0, 0.866],
    ],
    ['with the nose up, up is ahead', { mount: FLAT_MOUNT, pitchDeg: 30 }, [0, 0.5, 0.866]],
    [
      'a flat phone turned 90° clockwise has forward on its left',
      { mount: { ...FLAT_MOUNT, yawDeg: 90 }, longitudinalG: 0.2 },
      [-0.2, 0, 1],
    ],
  ])('%s', (_name, input, expected) => {
    const { ax, ay, az } = new VehicleSimulator(IDEAL_SENSORS).step(20, input);

    expect([ax, ay, az]).toEqual(expected.map(value => expect.closeTo(value, 3)));
  });

  test('a left turn of 0.5 g at 10 m/s yaws at 0.49 rad/s', () => {
    const simulator = new VehicleSimulator(IDEAL_SENSORS);
    const input = { mount: FLAT_MOUNT, lateralG: 0.5, speedMps: 10 };
    simulator.step(20, input);

    expect(simulator.step(20, input).gz).toBeCloseTo(0.4903, 3);
  });

  test('a jump of the roll input is followed at 40°/s', () => {
    const simulator = new VehicleSimulator(IDEAL_SENSORS);
    simulator.step(20, { mount: FLAT_MOUNT });

    expect(simulator.step(20, { mount: FLAT_MOUNT, rollDeg: 30 }).gy).toBeCloseTo(0.698, 3);
  });

  test('the same seed gives the same samples', () => {
    const script = { seed: 7, durationS: 1, getInput: () => ({ washboardG: 0.8 }) };

    expect(simulateDrive(script)).toEqual(simulateDrive(script));
  });
});

describe('the scripted trail', () => {
  test('leans visibly within 2 s', () => {
    expect(getTrailInput(2000).rollDeg).toBeGreaterThan(5);
  });

  test('ends in the state in which it starts', () => {
    expect(getTrailInput(TRAIL_DURATION_MS - 20)).toMatchObject({
      rollDeg: 0,
      pitchDeg: 0,
      speedMps: 0,
    });
    expect(getTrailInput(0)).toMatchObject({ rollDeg: 0, pitchDeg: 0, speedMps: 0 });
  });
});
