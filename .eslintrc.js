const developmentCode = {
  group: ['**/dev/**', '**/test/**', '**/scripts/**'],
  message: 'src/ must not import development code.',
};
const nativeAdapters = {
  group: ['**/native/*'],
  message: 'Only index.js imports src/api/native. Use a service from src/api/services.ts.',
};
const nativeLibraries = {
  group: [
    '@react-native-async-storage/*',
    '@sayem314/*',
    'react-native-bootsplash',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-sensors',
    'react-native-share',
    'react-native-sound',
    'react-native-view-shot',
  ],
  message: 'Only src/api/native imports this library.',
};
const userInterface = {
  group: ['react', 'react-native', '**/components/**', '**/screens/**'],
  message: 'src/api must run under Node, without React.',
};
const applicationState = {
  group: ['**/screens/**', '**/api/storage/**'],
  message: 'Components take props and do not read the store.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const sourcePatterns = [developmentCode, nativeAdapters, nativeLibraries];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['output/', 'vendor/', 'ios/', 'android/', '!.eslintrc.js', '!.prettierrc.js'],
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['src/**', 'dev/**', 'scripts/**'],
      excludedFiles: ['*.js'],
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    restrictImports(['src/**'], sourcePatterns),
    restrictImports(['src/api/**'], [...sourcePatterns, userInterface]),
    restrictImports(['src/api/native/**'], [developmentCode]),
    restrictImports(['src/components/**'], [...sourcePatterns, applicationState]),
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};
