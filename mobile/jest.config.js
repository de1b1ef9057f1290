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
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/../test/screens/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/../test/screens/stylesheet.ts',
      '^@gorhom/bottom-sheet$': '<rootDir>/../node_modules/@gorhom/bottom-sheet/src/index.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
