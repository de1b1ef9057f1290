import { SIGNED_IN_PATH } from '@cengia/core/auth';
import { APP_SCHEME } from '@cengia/core/links';
import { Platform } from 'react-native';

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

export function realServices({ apiUrl, mapboxToken } = readBuildSettings()): Services {
  // Any Android app can claim a scheme, so there the code returns by the verified App Link.
  const returnBase = Platform.OS === 'android' ? `${apiUrl}/` : `${APP_SCHEME}://`;

  return {
    apiUrl,
    signInReturnUrl: returnBase + SIGNED_IN_PATH,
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
