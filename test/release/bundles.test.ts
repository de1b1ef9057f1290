import { expect, it } from 'vitest';

import { faultsOf } from './bundles';

const sources = [
  '\0polyfill:assets-registry',
  '/mobile/index.ts',
  '/core/src/links/index.ts',
  '/node_modules/zod/index.js',
];

it('passes an export of the app and its libraries', () => {
  expect(faultsOf({ sources })).toEqual([]);
});

it.each([
  '/dev/standIns/secrets.ts',
  '../dev/standIns/secrets.ts',
  '/test/screens/fakeApi.ts',
  '/server/src/server.ts',
  '/mobile/app/inbox.test.tsx',
  '/node_modules/@cengia/dev/index.ts',
  '/node_modules/expo-dev-client/build/DevClient.js',
])('finds %s in an export', (stray) => {
  expect(faultsOf({ sources: [...sources, stray] })).toEqual([`holds ${stray}`]);
});

it('does not pass an empty source map', () => {
  expect(faultsOf({ sources: [] })).toEqual(['was not built from /mobile/index.ts']);
});
