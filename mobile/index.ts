import { realServices } from './src/lib/device';
import { start } from './src/start';

start(realServices());
