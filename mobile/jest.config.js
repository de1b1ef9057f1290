const { dirname } = require('node:path');

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@exodus',
  'standard-navigation',
  '@rnmapbox',
  '@gluestack',
  '@legendapp',
  '@gorhom',
  '@iconify-icons',
  '@shopify/flash-list',
  'nativewind',
  'd3-',
  'suncalc',
];

const SCRIPTS = '\\.[jt]sx?$';
const OWN_CODE = '/mobile/(app|src)/.*\\.tsx?$';
const TESTS = '^(?!.*/node_modules/).*(/test/\\w+/[\\w/]+\\.tsx?|\\.test\\.tsx)$';

const EVERY_FILE = ['**/*.test.tsx'];
/** What meets the system. Screens are the same on both, and `test:bundles` opens each on both. */
const NATIVE_SIDE = ['**/lib/{auth,device}/!(background).test.tsx', '**/hooks/**/*.test.tsx'];

function project(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = transform[SCRIPTS];

  // As Metro compiles for a phone: for Hermes, with the React Compiler on the app's own code.
  const babel = (supportsReactCompiler, config = './babel.jest.config') => [
    transformer,
    {
      configFile: require.resolve(config),
      babelrc: false,
      caller: { ...caller, engine: 'hermes', supportsReactCompiler },
    },
  ];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The preset looks for the paths of tsconfig.json from here.
    rootDir: dirname(__dirname),
    roots: [__dirname],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/test/screens/setup.ts'],
    transform: {
      // A test relies on the order of its imports, some of which set mocks up.
      [TESTS]: babel(false, './babel.config'),
      [OWN_CODE]: babel(true),
      [SCRIPTS]: babel(false),
      '\\.mjs$': babel(false),
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')}|.*\\.mjs$)`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/screens/stylesheet.ts',
      // There is no XHR here, so axios calls the fake API through Node.
      '^axios$': require.resolve('axios'),
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
  };
}

module.exports = {
  projects: [project('ios', EVERY_FILE), project('android', NATIVE_SIDE)],
  // More would only compile the same files again.
  maxWorkers: 2,
  testSequencer: require.resolve('../test/screens/sequencer'),
  testTimeout: 180_000,
};
