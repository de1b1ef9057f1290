const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@rnmapbox',
  '@gluestack',
  '@legendapp',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'd3-',
  'suncalc',
];

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/../test/screens/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')}|.*\\.mjs$)`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/../test/screens/stylesheet.ts',
      // There is no XHR here, so axios calls the fake API through Node.
      '^axios$': require.resolve('axios'),
      '^@gorhom/bottom-sheet$': '<rootDir>/../node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
