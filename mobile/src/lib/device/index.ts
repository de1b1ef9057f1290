import type { Services } from '@/src/lib/services';

import { biometrics } from './biometrics';
import { readBuildSettings } from './buildSettings';
import { watchConnection } from './connection';
import { databases } from './databases';
import { DayPicker } from './DayPicker';
import { files } from './files';
import { locator } from './locator';
import { createMapView } from './map';
import { createMapPacks } from './mapPacks';
import { push } from './push';
import { secrets } from './secrets';
import { share } from './share';
import { signInReturnUrlFor } from './signInReturn';

export function realServices({ apiUrl, mapboxToken } = readBuildSettings()): Services {
  return {
    apiUrl,
    signInReturnUrl: signInReturnUrlFor(apiUrl),
    biometrics,
    connection: watchConnection(apiUrl),
    databases,
    DayPicker,
    files,
    locator,
    MapView: createMapView(mapboxToken),
    mapPacks: createMapPacks(mapboxToken),
    push,
    secrets,
    share,
  };
}
