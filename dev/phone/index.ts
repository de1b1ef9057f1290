import { realServices } from '@cengia/mobile/src/lib/device';
import { start } from '@cengia/mobile/src/start';

import { signInReturnUrl } from './scheme';

start({ ...realServices(), signInReturnUrl });
