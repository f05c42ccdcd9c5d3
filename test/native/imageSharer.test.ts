import { NativeModules, Platform } from 'react-native';
import { files, resetFileSystem } from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));

const openShareSheet = jest.fn();
NativeModules.RNShare = {
  open: openShareSheet,
  getConstants: () => ({}),
  isBase64File: async () => false,
};
const sharer = require('../../src/api/native/imageSharer').createImageSharer();

function getSharedPaths() {
  return openShareSheet.mock.calls
    .map(([options]) => (Platform.OS === 'ios' ? options.urls[0] : options.url))
    .map(uri => uri.replace('file://', ''));
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
  files.set('/documents/cards/a.png', 'image a');
  files.set('/documents/cards/b.png', 'image b');
  openShareSheet.mockReset().mockResolvedValue({ success: true, message: '' });
});

afterEach(() => jest.useRealTimers());

test('the share sheet receives a copy in the cache directory', async () => {
  await sharer.sharePng('file:///documents/cards/a.png');

  const [sharedPath] = getSharedPaths();
  expect(sharedPath).toMatch(/^\/caches\/.+\.png$/);
  expect(files.get(sharedPath)).toBe('image a');
});

test('the shared card stays in the card directory', async () => {
  await sharer.sharePng('file:///documents/cards/a.png');

  expect(files.get('/documents/cards/a.png')).toBe('image a');
});

test('a second share removes the first copy instead of overwriting it', async () => {
  await sharer.sharePng('file:///documents/cards/a.png');
  jest.advanceTimersByTime(1000);
  await sharer.sharePng('file:///documents/cards/b.png');

  expect(getSharedPaths().map(path => files.get(path))).toEqual([undefined, 'image b']);
});

test('a cancelled share resolves', async () => {
  openShareSheet.mockResolvedValue({ success: false, message: '' });

  await expect(sharer.sharePng('file:///documents/cards/a.png')).resolves.toBeUndefined();
});

test('a missing file rejects without opening the share sheet', async () => {
  await expect(sharer.sharePng('file:///documents/cards/missing.png')).rejects.toThrow('ENOENT');

  expect(openShareSheet).not.toHaveBeenCalled();
});
