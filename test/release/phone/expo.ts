import { randomUUID } from 'node:crypto';

import { FakeLocation } from '../../native/location';
import { FakeModule } from '../../native/module';
import { FakeAuthentication, fakeCrypto, FakeKeychain } from '../../native/security';
import { sqliteModule } from './sqlite';
import { registry } from './stub';

/** A file or a folder that is not there. */
class Missing {
  exists = false;

  constructor(readonly uri: string) {}

  validatePath(): void {}
}

/** The `expo` global, with these modules beside the usual ones. */
export function expoGlobal(platform: string, modules: Record<string, object>): object {
  return {
    EventEmitter: FakeModule,
    NativeModule: FakeModule,
    SharedObject: FakeModule,
    SharedRef: FakeModule,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: registry({
      ExpoCrypto: { ...fakeCrypto, randomUUID },
      ExpoFontLoader: { getLoadedFonts: () => [] },
      ExpoGo: null,
      ExpoUpdates: null,
      ExpoLinking: { getLinkingURL: () => null },
      ExpoLocalAuthentication: new FakeAuthentication(),
      ExpoLocalization: { getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }] },
      ExpoLocation: new FakeLocation(platform),
      ExpoSecureStore: new FakeKeychain(),
      ExpoSQLite: sqliteModule(),
      FileSystem: {
        FileSystemFile: Missing,
        FileSystemDirectory: Missing,
        cacheDirectory: 'file:///cache/',
        documentDirectory: 'file:///documents/',
      },
      ...modules,
    }),
  };
}
