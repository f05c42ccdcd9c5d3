import { getDialAngleDeg } from '../../src/components/YawDial/dialAngle';

test.each([
  [0, 0],
  [90, 90],
  [-90, -90],
  [37, 37],
  [43, 45],
  [47, 45],
  [48, 48],
  [-179, 180],
])('a touch at %d° sets the dial to %d°', (touchDeg, expectedDeg) => {
  const radians = (touchDeg * Math.PI) / 180;
  expect(getDialAngleDeg(Math.sin(radians), -Math.cos(radians))).toBe(expectedDeg);
});
