import { NativeModules, PixelRatio, Platform } from 'react-native';

const VIEW_TAG = 7;
const CARD_SIZE = { width: 1080, height: 1350 };

const captureRef = jest.fn(async () =>
  Platform.OS === 'ios' ? '/tmp/capture.png' : 'file:///tmp/capture.png',
);
NativeModules.RNViewShot = { captureRef };
const capturer = require('../../src/api/native/viewCapturer').createViewCapturer();

test('the size reaches the native module in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const expectedSize = Platform.OS === 'ios' ? { width: 360, height: 450 } : CARD_SIZE;

  await capturer.capturePng(VIEW_TAG, CARD_SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(
    VIEW_TAG,
    expect.objectContaining({ ...expectedSize, format: 'png', result: 'tmpfile' }),
  );
});

test('the result is a file URI', async () => {
  expect(await capturer.capturePng(VIEW_TAG, CARD_SIZE)).toBe('file:///tmp/capture.png');
});
