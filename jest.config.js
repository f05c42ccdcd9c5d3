const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  'lucide-react-native',
  'nanoid',
  'react-error-boundary',
  'standard-navigation',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: ['<rootDir>/test/{acceptance,components,native,screens}/**/*.test.{ts,tsx}'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...sharedConfig,
      displayName: 'platform-free',
      testMatch: ['<rootDir>/test/{api,project,scripts}/**/*.test.ts'],
    },
  ],
};
