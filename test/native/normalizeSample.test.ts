import { normalizeSample } from '../../src/api/native/normalizeSample';

const NO_ROTATION = { x: 0, y: 0, z: 0, timestamp: 990 };

function createEvent([x, y, z]) {
  return { x, y, z, timestamp: 1000 };
}

// iOS reports where a hanging weight would point, in g. Android reports the opposite, in m/s².
const MOTIONS = [
  { name: 'face up', ios: [0, 0, -1], android: [0, 0, 9.80665], expected: [0, 0, 1] },
  { name: 'face down', ios: [0, 0, 1], android: [0, 0, -9.80665], expected: [0, 0, -1] },
  { name: 'upright', ios: [0, -1, 0], android: [0, 9.80665, 0], expected: [0, 1, 0] },
  { name: 'on its left edge', ios: [-1, 0, 0], android: [9.80665, 0, 0], expected: [1, 0, 0] },
  {
    name: 'face up with the right edge 30° low',
    ios: [0.5, 0, -0.86603],
    android: [-4.90333, 0, 8.49281],
    expected: [-0.5, 0, 0.86603],
  },
  {
    name: 'face up and accelerating towards its top edge at 0.4 g',
    ios: [0, -0.4, -1],
    android: [0, 3.92266, 9.80665],
    expected: [0, 0.4, 1],
  },
];

describe.each(['ios', 'android'])('an event in %s units', platform => {
  test.each(MOTIONS)('gives the specific force of a phone $name', motion => {
    const { ax, ay, az } = normalizeSample(platform, createEvent(motion[platform]), NO_ROTATION);

    expect([ax, ay, az]).toEqual(motion.expected.map(value => expect.closeTo(value, 4)));
  });

  test('keeps the sign and unit of the angular velocity', () => {
    const sample = normalizeSample(platform, createEvent([0, 0, 1]), createEvent([0.1, -0.2, 0.3]));

    expect(sample).toMatchObject({ gx: 0.1, gy: -0.2, gz: 0.3 });
  });

  test('takes its time from the accelerometer', () => {
    expect(normalizeSample(platform, createEvent([0, 0, 1]), NO_ROTATION).t).toBe(1000);
  });
});
