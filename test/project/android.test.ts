import { existsSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { dependencies, version } from '../../package.json';
import { listFiles, readPngHeader, readText, resolvePath } from './projectFiles';

const RESOURCES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => ['uses-permission', 'color'].includes(name),
});

function readXml(path) {
  return parser.parse(readText(path), true);
}

function readPermissions(manifestPath) {
  return readXml(manifestPath).manifest['uses-permission'] ?? [];
}

function listLibraryFiles(relativePath) {
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/${relativePath}`)
    .filter(path => existsSync(resolvePath(path)));
}

const { application } = readXml('android/app/src/main/AndroidManifest.xml').manifest;
const buildScript = readText('android/app/build.gradle');

test('the application id and the package version are set', () => {
  expect(buildScript).toContain('applicationId "app.sidehill"');
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('the display name is Sidehill', () => {
  expect(readXml(`${RESOURCES}/values/strings.xml`).resources.string).toEqual({
    name: 'app_name',
    '#text': 'Sidehill',
  });
});

test('the activity starts the registered component', () => {
  const { name } = JSON.parse(readText('app.json'));

  expect(readText('android/app/src/main/java/app/sidehill/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${name}"`,
  );
});

test('of all the permissions that the app and its libraries declare, release keeps VIBRATE', () => {
  const permissions = [
    'android/app/src/main/AndroidManifest.xml',
    'android/app/src/release/AndroidManifest.xml',
    ...listLibraryFiles('src/main/AndroidManifest.xml'),
  ].flatMap(readPermissions);
  const removedNames = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const keptNames = permissions
    .map(({ name }) => name)
    .filter(name => !removedNames.includes(name));

  expect(new Set(keptNames)).toEqual(new Set(['android.permission.VIBRATE']));
});

test('release removes INTERNET even if a transitive dependency declares it', () => {
  expect(readPermissions('android/app/src/release/AndroidManifest.xml')).toContainEqual({
    name: 'android.permission.INTERNET',
    node: 'remove',
  });
});

test('debug can reach Metro', () => {
  expect(readPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual([
    { name: 'android.permission.INTERNET' },
  ]);
});

test('backup is off', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes all app data', transport => {
  const rules = readXml(`${RESOURCES}/xml/data_extraction_rules.xml`)['data-extraction-rules'];

  expect(rules[transport].exclude).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
  );
});

test('the activity is resizable and has no fixed orientation', () => {
  expect(application.activity.resizeableActivity).toBe('true');
  expect(application.activity).not.toHaveProperty('screenOrientation');
});

test.each([
  'density',
  'fontScale',
  'orientation',
  'screenLayout',
  'screenSize',
  'smallestScreenSize',
  'uiMode',
])('a change of %s does not restart the activity', change => {
  expect(application.activity.configChanges.split('|')).toContain(change);
});

test('a right-to-left locale does not mirror the layout', () => {
  expect(application.supportsRtl).toBe('false');
});

test('the app draws edge to edge', () => {
  expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('only the debug build uses the debug key', () => {
  expect(buildScript.match(/signingConfig signingConfigs\.\w+/g)).toEqual([
    'signingConfig signingConfigs.debug',
    'signingConfig signingConfigs.release',
  ]);
});

test.each(['STORE_FILE', 'STORE_PASSWORD', 'KEY_ALIAS', 'KEY_PASSWORD'])(
  'release signing reads %s from a property',
  name => {
    expect(buildScript).toContain(`project.property("SIDEHILL_UPLOAD_${name}")`);
  },
);

test('the bundled assets directory holds only fonts and sounds', () => {
  expect(buildScript).toContain('assets.srcDir "../../assets"');
  expect(listFiles('assets', /^\w+$/)).toEqual(['assets/fonts', 'assets/sounds']);
});

test('no library uses jcenter(), which Gradle 9 lacks', () => {
  const paths = listLibraryFiles('build.gradle');

  expect(paths).toContain('node_modules/react-native-sensors/android/build.gradle');
  expect(paths.filter(path => readText(path).includes('jcenter()'))).toEqual([]);
});

test('the adaptive icon has a background, a foreground and a monochrome layer', () => {
  expect(readXml(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)['adaptive-icon']).toEqual({
    background: { drawable: '@color/ic_launcher_background' },
    foreground: { drawable: '@mipmap/ic_launcher_foreground' },
    monochrome: { drawable: '@mipmap/ic_launcher_monochrome' },
  });
});

test.each([
  ['mipmap', 'ic_launcher', 48],
  ['mipmap', 'ic_launcher_foreground', 108],
  ['mipmap', 'ic_launcher_monochrome', 108],
  ['drawable', 'bootsplash_logo', 288],
])('@%s/%s is %i dp wide at every density', (type, name, widthDp) => {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    expect(readPngHeader(`${RESOURCES}/${type}-${density}/${name}.png`).width).toBe(
      widthDp * scale,
    );
  }
});

test.each([
  ['values', '#F6F4EE'],
  ['values-night', '#0C0F11'],
])('the splash background in %s is %s', (directory, color) => {
  expect(readXml(`${RESOURCES}/${directory}/colors.xml`).resources.color).toContainEqual({
    name: 'background',
    '#text': color,
  });
});
