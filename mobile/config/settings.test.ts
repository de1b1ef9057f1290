import { expect, it } from 'vitest';

import { readReleaseSettings } from './settings';

it.each(['https://cengia.example', 'https://cengia.example/', ' https://Cengia.Example:443 '])(
  'reads the address %j as the same server',
  (CENGIA_API_URL) => {
    expect(readReleaseSettings({ CENGIA_API_URL }).apiUrl).toBe('https://cengia.example');
  },
);

it.each([
  [undefined, 'https address'],
  ['', 'https address'],
  ['cengia.example', 'https address'],
  ['http://cengia.example', 'https address'],
  ['https://cengia.example:8443', 'no port or path'],
  ['https://cengia.example/api', 'no port or path'],
])('refuses to build for the address %j', (CENGIA_API_URL, cause) => {
  expect(() => readReleaseSettings({ CENGIA_API_URL })).toThrow(
    new RegExp(`CENGIA_API_URL .*${cause}`),
  );
});

it('refuses a secret Mapbox token, without printing it', () => {
  const environment = { CENGIA_API_URL: 'https://cengia.example', MAPBOX_TOKEN: 'sk.secret' };

  expect(() => readReleaseSettings(environment)).toThrow('MAPBOX_TOKEN must be a public');
  expect(() => readReleaseSettings(environment)).not.toThrow('sk.secret');
});
