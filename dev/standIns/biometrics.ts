import type { Biometrics } from '@cengia/mobile/src/lib/services/biometrics';

import { showSensorPrompt } from './SensorPrompt';

export const biometrics: Biometrics = {
  availability: () => Promise.resolve('ready'),
  prompt: showSensorPrompt,
};
