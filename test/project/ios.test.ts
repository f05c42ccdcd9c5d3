import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { version } from '../../package.json';
import { listFiles, readPngHeader, readText, resolvePath } from './projectFiles';

const CATALOG = 'ios/Sidehill/Images.xcassets';

const info = plist.parse(readText('ios/Sidehill/Info.plist'));
const privacy = plist.parse(readText('ios/Sidehill/PrivacyInfo.xcprivacy'));
const project = xcode.project(resolvePath('ios/Sidehill.xcodeproj/project.pbxproj')).parseSync();

function getBuildPhasePaths(buildPhase) {
  return buildPhase.files
    .map(file => project.pbxBuildFileSection()[file.value].fileRef)
    .map(fileRef => join('ios', project.pbxFileReferenceSection()[fileRef].path))
    .sort();
}

function readCatalogEntry(name) {
  return JSON.parse(readText(`${CATALOG}/${name}/Contents.json`));
}

test.each(['Debug', 'Release'])('%s has the bundle id and the package version', configuration => {
  expect(project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', configuration)).toBe('app.sidehill');
  expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(version);
});

test('the display name is Sidehill', () => {
  expect(info.CFBundleDisplayName).toBe('Sidehill');
});

test('every Swift file is compiled', () => {
  expect(getBuildPhasePaths(project.pbxSourcesBuildPhaseObj())).toEqual(
    listFiles('ios/Sidehill', /\.swift$/),
  );
});

test('the fonts, tones, splash, images and privacy manifest are bundled', () => {
  expect(getBuildPhasePaths(project.pbxResourcesBuildPhaseObj())).toEqual([
    'assets/fonts',
    'assets/sounds',
    'ios/Sidehill/BootSplash.storyboard',
    'ios/Sidehill/Images.xcassets',
    'ios/Sidehill/PrivacyInfo.xcprivacy',
  ]);
});

test('every font is registered', () => {
  const expectedPaths = listFiles('assets/fonts', /\.ttf$/).map(path => `fonts/${basename(path)}`);

  expect(info.UIAppFonts).toEqual(expectedPaths);
});

test('the scene manifest names the delegate that starts the registered component', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;
  const { name } = JSON.parse(readText('app.json'));

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
  expect(readText('ios/Sidehill/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
});

test('phones support portrait and both landscapes', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

test('tablets support all four orientations', () => {
  expect(new Set(info['UISupportedInterfaceOrientations~ipad']).size).toBe(4);
});

test('the only usage descriptions are for motion and photos', () => {
  const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSMotionUsageDescription: expect.stringContaining('Sidehill'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('Sidehill'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Sidehill'),
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
});

test.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
  'the privacy manifest gives a reason for the %s API',
  category => {
    expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [expect.any(String)],
    });
  },
);

test('the app icon is 1024 px square and has no alpha channel', () => {
  const [{ filename }] = readCatalogEntry('AppIcon.appiconset').images;

  expect(readPngHeader(`${CATALOG}/AppIcon.appiconset/${filename}`)).toEqual({
    width: 1024,
    height: 1024,
    colorType: 'rgb',
  });
});

test('the launch storyboard exists', () => {
  const path = resolvePath(`ios/Sidehill/${info.UILaunchStoryboardName}.storyboard`);

  expect(existsSync(path)).toBe(true);
});

test.each([2, 3])('the splash logo is 160 pt wide at scale %i', scale => {
  const { images } = readCatalogEntry('BootSplashLogo.imageset');
  const { filename } = images.find(image => image.scale === `${scale}x`);

  expect(readPngHeader(`${CATALOG}/BootSplashLogo.imageset/${filename}`).width).toBe(160 * scale);
});

test('the splash background has a day and a night colour', () => {
  expect(readCatalogEntry('Background.colorset').colors).toMatchObject([
    { color: { components: { red: '0xF6', green: '0xF4', blue: '0xEE' } } },
    {
      appearances: [{ value: 'dark' }],
      color: { components: { red: '0x0C', green: '0x0F', blue: '0x11' } },
    },
  ]);
});
