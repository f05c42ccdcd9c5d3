import fc from 'fast-check';
import { getLevelCalibration } from '../../../dev/simulator/VehicleSimulator';
import { getPhonePose } from '../../../src/api/motion/phonePose';
import { applyAxesRotation, UNIT_Z } from '../../../src/api/motion/vector';
import {
  createVehicleFrame,
  getMountYawAfterRelevelDeg,
  toDialDeg,
} from '../../../src/api/motion/vehicleFrame';
import { anyMount, estimateDrive, expectWithin, PROPERTY_OPTIONS } from './support';

function getGravityRef(leanBackDeg: number, rotationDeg: number) {
  return getLevelCalibration({ yawDeg: 0, leanBackDeg, rotationDeg }).gravityRef;
}

function matchVector(x: number, y: number, z: number) {
  return { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3), z: expect.closeTo(z, 3) };
}

describe('createVehicleFrame', () => {
  test.each([
    ['flat', { x: 0, y: 0, z: 1 }, 0, matchVector(0, 1, 0)],
    ['flat with the top edge to the right', { x: 0, y: 0, z: 1 }, 90, matchVector(-1, 0, 0)],
    ['upright portrait', { x: 0, y: 1, z: 0 }, 0, matchVector(0, 0, -1)],
    ['upright landscape', { x: 1, y: 0, z: 0 }, 0, matchVector(0, 0, -1)],
    ['upside down', { x: 0, y: -1, z: 0 }, 0, matchVector(0, 0, -1)],
    ['upright facing the rear', { x: 0, y: 1, z: 0 }, 180, matchVector(0, 0, 1)],
  ])('finds forward for a phone that is %s', (_name, gravityRef, mountYawDeg, expected) => {
    expect(createVehicleFrame(gravityRef, mountYawDeg).forward).toEqual(expected);
  });

  test('any mount reads the true force and attitude at any parked attitude up to 45°', () => {
    const angleDeg = fc.integer({ min: -45, max: 45 });
    fc.assert(
      fc.property(anyMount, angleDeg, angleDeg, (mount, rollDeg, pitchDeg) => {
        const trace = estimateDrive({
          mount,
          durationS: 3,
          getInput: () => ({ rollDeg, pitchDeg }),
        });
        const { estimate, truth } = trace.at(-1)!;

        expectWithin(estimate.rollDeg, rollDeg, 0.2);
        expectWithin(estimate.pitchDeg, pitchDeg, 0.2);
        expectWithin(estimate.fx / estimate.fz, truth.fx / truth.fz, 0.005);
        expectWithin(estimate.fy / estimate.fz, truth.fy / truth.fz, 0.005);
        expect(estimate.phoneMovedAt).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getMountYawAfterRelevelDeg', () => {
  function relevelMount(fromLeanDeg: number, toLeanDeg: number, rotationDeg: number) {
    const calibration = getLevelCalibration({ yawDeg: 0, leanBackDeg: fromLeanDeg, rotationDeg });
    return getMountYawAfterRelevelDeg(
      { calibration, mountYawDeg: 10 },
      getGravityRef(toLeanDeg, rotationDeg),
    );
  }

  test('keeps the dial when the heading axis stays the same', () => {
    expect(relevelMount(20, 24, 90)).toBe(10);
  });

  test('keeps the dial of a portrait phone that crosses the flat boundary', () => {
    expect(relevelMount(64, 66, 0)).toBe(10);
  });

  test('turns the dial by 90° for a landscape phone that crosses the flat boundary', () => {
    expect(relevelMount(64, 66, 90)).toBe(-80);
  });

  test('keeps the dial after a remount from upright to flat', () => {
    expect(relevelMount(10, 90, 90)).toBe(10);
  });
});

describe('getPhonePose', () => {
  test.each([
    [0, 0, 'portrait', 0],
    [-10, 0, 'portrait', -10],
    [64, 0, 'portrait', 64],
    [66, 0, 'flat', 24],
    [20, 90, 'landscape', 20],
    [20, 270, 'landscape', 20],
    [5, 180, 'upsideDown', 5],
    [-80, 0, 'faceDown', 10],
  ])(
    'a lean of %d° and a rotation of %d° is %s at %d°',
    (leanBackDeg, rotationDeg, posture, expectedDeg) => {
      expect(getPhonePose(getGravityRef(leanBackDeg, rotationDeg))).toEqual({
        posture,
        leanBackDeg: expect.closeTo(expectedDeg, 6),
      });
    },
  );
});

test.each([
  [-0.2, 0],
  [181.4, -179],
  [-180, 180],
])('toDialDeg turns %d into %d', (angleDeg, expected) => {
  expect(toDialDeg(angleDeg)).toBe(expected);
});

test('rolling the axes by 0.1 rad to the right moves up to the left', () => {
  expect(applyAxesRotation(UNIT_Z, { x: 1, y: 0, z: 0 }, 0.1)).toEqual(
    matchVector(0, 0.0998, 0.995),
  );
});
