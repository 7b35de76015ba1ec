// The app's own code, under both phones' presets, with real Skia pixels.
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'uuid',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/seedProperties.js',
  ],
  setupFilesAfterEnv: [
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/support/nativeMocks.js',
  ],
});

export default { testTimeout: 120_000, projects: ['ios', 'android'].map(projectFor) };
