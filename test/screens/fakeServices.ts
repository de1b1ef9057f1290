import type { Services } from '../../mobile/src/lib/services';
import { memoryDatabases, memorySecrets, switchableConnection } from '../support/memoryDevice';
import { memoryFiles } from '../support/memoryFiles';
import { fakeBiometrics } from './fakes/biometrics';
import { fakeLocator } from './fakes/locator';
import { FakeMapView } from './fakes/map';
import { fakeMapPacks } from './fakes/mapPacks';

export function fakeServices(apiUrl: string): Services {
  return {
    apiUrl,
    signInReturnUrl: 'cengia://signed-in',
    biometrics: fakeBiometrics(),
    connection: switchableConnection(),
    databases: memoryDatabases(),
    DayPicker: () => null,
    files: memoryFiles(),
    locator: fakeLocator(),
    MapView: FakeMapView,
    mapPacks: fakeMapPacks(),
    push: { register: jest.fn(async () => undefined), onMessage: () => jest.fn() },
    secrets: memorySecrets(),
    share: {
      link: jest.fn(async () => undefined),
      text: jest.fn(async () => undefined),
      file: jest.fn(async () => undefined),
      stream: jest.fn((_file, fill) => fill(() => undefined)),
    },
  };
}
