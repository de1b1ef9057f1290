import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const NEVER_SHIPPED = {
  regex: '(^@?|/)(dev|test|bench|survey)(/|$)',
  message: 'Code that ships knows nothing of dev/ or test/. An entry point hands stand-ins in.',
};

const NO_CLIMBING = {
  selector: ':matches(ImportDeclaration, ExportNamedDeclaration)[source.value=/^[.][.]/]',
  message: 'Import from another folder as @/src/…, or @test/… in a test.',
};

const WHOLE_LIBRARIES = ['lucide-react-native', '@gluestack-ui/themed', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one module that you need: Metro would bundle all of this library.',
}));

/** Imports go one way: routes, components, hooks, lib, core. */
function layer(folder, ...above) {
  const patterns = above.map((name) => ({
    regex: `(^@cengia/|^@/(src/)?|\\.\\./)${name}/`,
    message: `${folder} lies below ${name}, and cannot import it.`,
  }));

  return {
    files: [`${folder}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: WHOLE_LIBRARIES, patterns: [NEVER_SHIPPED, ...patterns] },
      ],
    },
  };
}

const NOT_IN_HERMES = ['toSorted', 'toReversed', 'toSpliced', 'RelativeTimeFormat', 'ListFormat'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/']),
  expo,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      // The compiler checks these, and far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{core,mobile}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((property) => ({ property, message: 'Hermes may lack it.' })),
      ],
    },
  },
  { files: ['mobile/{app,src}/**'], rules: { 'no-restricted-syntax': ['error', NO_CLIMBING] } },
  layer('core', 'mobile', 'server'),
  layer('server', 'mobile'),
  layer('mobile', 'server'),
  layer('mobile/src', 'server', 'app'),
  layer('mobile/src/{hooks,store,theme,utils}', 'server', 'app', 'components'),
  layer('mobile/src/lib', 'server', 'app', 'components', 'hooks', 'store'),
);
