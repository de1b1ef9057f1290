import type { routeAreas } from './text';
import type { KeysOf } from './translation';

// For core and the server. The app declares its own keys, which include these.
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: KeysOf<typeof routeAreas>;
  }
}
