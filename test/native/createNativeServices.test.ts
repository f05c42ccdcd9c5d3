import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createNativeServices } from '../../src/api/native/createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-sensors', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () => Object.assign(jest.fn(), { setCategory: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));

beforeEach(() => jest.clearAllMocks());

test('the database keeps the name under which existing installs stored their data', () => {
  createNativeServices();

  expect(createAsyncStorage).toHaveBeenCalledWith('sidehill');
});

test('keepAwake.activate keeps the screen on', () => {
  createNativeServices().keepAwake.activate();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('keepAwake.deactivate releases the screen', () => {
  createNativeServices().keepAwake.deactivate();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('systemSettings.open opens the system settings', async () => {
  await createNativeServices().systemSettings.open();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['system', 'unspecified'],
  ['day', 'light'],
  ['night', 'dark'],
] as const)('systemAppearance.setTheme(%s) sets the color scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createNativeServices().systemAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test('splashScreen.hide fades the splash screen out', async () => {
  await createNativeServices().splashScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
