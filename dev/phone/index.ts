import { realServices } from '@cengia/mobile/src/lib/device';
import { syncInBackground } from '@cengia/mobile/src/lib/device/background';
import { start } from '@cengia/mobile/src/start';

import { signInReturnUrl } from './scheme';

const services = { ...realServices(), signInReturnUrl };

start(services);
syncInBackground(services);
