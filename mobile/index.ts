import { realServices } from './src/lib/device';
import { syncInBackground } from './src/lib/device/background';
import { start } from './src/start';

const services = realServices();

start(services);
syncInBackground(services);
