import type { ComponentType } from 'react';

import type { Biometrics } from './biometrics';
import type { Connection } from './connection';
import type { Databases } from './databases';
import type { DayPickerProps } from './dayPicker';
import type { Files } from './files';
import type { Locator } from './locator';
import type { MapViewProps } from './map';
import type { MapPacks } from './mapPacks';
import type { PushService } from './push';
import type { Secrets } from './secrets';
import type { ShareSheet } from './share';

/** What only a phone can do, and where the server is. An entry point hands these to `start`. */
export interface Services {
  /** The server's address, with no trailing slash. */
  apiUrl: string;
  /** The address on which the browser returns to this app after a sign-in. */
  signInReturnUrl: string;
  biometrics: Biometrics;
  connection: Connection;
  databases: Databases;
  DayPicker: ComponentType<DayPickerProps>;
  files: Files;
  locator: Locator;
  MapView: ComponentType<MapViewProps>;
  mapPacks: MapPacks;
  push: PushService;
  secrets: Secrets;
  share: ShareSheet;
}
