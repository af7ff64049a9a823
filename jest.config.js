const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/react-native-skia',
  '@gorhom',
  'image-meta',
  'nanoid',
  'nativewind',
  'pretty-bytes',
  'reanimated-color-picker',
  'standard-navigation',
];

// The worklets in these packages' CommonJS builds throw.
const WORKLET_PACKAGES = ['react-native-draggable-flatlist', 'reanimated-color-picker'];

function getReactNativeEntry(packageName) {
  const manifest = require(`./node_modules/${packageName}/package.json`);
  return `<rootDir>/node_modules/${packageName}/${manifest['react-native']}`;
}

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  // The first test of a cold run also pays for transforming the libraries.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    './test/setup/load-canvaskit.js',
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./test/setup/mock-native-modules.js'],
  transform: { '\\.(png|ttf|md)$': './test/setup/asset-transformer.js', '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/setup/empty-module.js',
    '^@/(.*)': '<rootDir>/src/$1',
    '^@assets/(.*)': '<rootDir>/assets/$1',
    '^@test/(.*)': '<rootDir>/test/$1',
    // These are the builds that Metro bundles.
    '^jszip$': 'jszip/dist/jszip.min.js',
    ...Object.fromEntries(WORKLET_PACKAGES.map((name) => [`^${name}$`, getReactNativeEntry(name)])),
  },
};
