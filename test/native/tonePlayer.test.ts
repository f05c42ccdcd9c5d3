import { NativeModules, Platform } from 'react-native';

const SOUND_DIRECTORY = Platform.OS === 'ios' ? '/Sidehill.app/sounds' : 'asset:/sounds';

let operations;
let loadError;
const pathsByKey = new Map();

NativeModules.RNSound = {
  getDirectories: () => ({ MainBundlePath: '/Sidehill.app' }),
  addListener: () => {},
  removeListeners: () => {},
  setCategory: (...parameters) => operations.push(['setCategory', ...parameters]),
  prepare(path, key, _options, callback) {
    operations.push(['prepare', path]);
    pathsByKey.set(key, path);
    callback(loadError);
  },
  play: key => operations.push(['play', pathsByKey.get(key)]),
  stop: key => operations.push(['stop', pathsByKey.get(key)]),
};
const { createTonePlayer } = require('../../src/api/native/tonePlayer');

beforeEach(() => {
  operations = [];
  loadError = null;
});

test('the mixing Playback category is set before any tone loads', () => {
  createTonePlayer();

  expect(operations[0]).toEqual(['setCategory', 'Playback', true]);
});

test.each(['tipDanger', 'tipWarning', 'gripDanger', 'gripWarning', 'readingLost'])(
  '%s plays its own preloaded file',
  cue => {
    const player = createTonePlayer();
    operations = [];

    player.playTone(cue);

    expect(operations).toEqual([['play', `${SOUND_DIRECTORY}/${cue}.wav`]]);
  },
);

test.each(['gripWarning', 'tipDanger'])('a new cue stops %s first', previousCue => {
  const player = createTonePlayer();
  player.playTone(previousCue);
  operations = [];

  player.playTone('tipDanger');

  expect(operations).toEqual([
    ['stop', `${SOUND_DIRECTORY}/${previousCue}.wav`],
    ['play', `${SOUND_DIRECTORY}/tipDanger.wav`],
  ]);
});

test('a tone that fails to load is logged with its path', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  loadError = { message: 'resource not found' };

  createTonePlayer();

  expect(logError).toHaveBeenCalledWith(
    expect.stringContaining(`${SOUND_DIRECTORY}/tipDanger.wav`),
    loadError,
  );
});
