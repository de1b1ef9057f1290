import type { Server } from '@cengia/server/server';

import { DEMO_ACCOUNTS, signInByName } from '../server/accounts';
import { addDemoRoutes } from './routes';

export async function addDemoData(server: Server): Promise<void> {
  signInByName(server.ctx, DEMO_ACCOUNTS.moderator.name, 'moderator');
  await addDemoRoutes(server);
}
