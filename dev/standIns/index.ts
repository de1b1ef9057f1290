import { SIGNED_IN_PATH } from '@cengia/core/auth';
import { databases } from '@cengia/mobile/src/lib/device/databases';
import type { Services } from '@cengia/mobile/src/lib/services';

import { biometrics } from './biometrics';
import { watchConnection } from './connection';
import { DayPicker } from './DayPicker';
import { files } from './files';
import { locator } from './locator';
import { MapView } from './map';
import { mapPacks } from './mapPacks';
import { push } from './push';
import { secrets } from './secrets';
import { share } from './share';

/** A browser's version of what only a phone can do. SQLite is the real one. */
export function standIns(apiUrl: string): Services {
  return {
    apiUrl,
    signInReturnUrl: `${location.origin}/${SIGNED_IN_PATH}`,
    biometrics,
    connection: watchConnection(),
    databases,
    DayPicker,
    files,
    locator,
    MapView,
    mapPacks,
    push,
    secrets,
    share,
  };
}
