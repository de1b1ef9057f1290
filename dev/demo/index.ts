import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Server } from '@cengia/server/server';

import { signInByName } from '../server/accounts';
import { MODERATOR } from './cast';
import { addClimbs } from './climbs';
import { addCorrections } from './corrections';
import { readOldNotices } from './inbox';
import { addLineOffer } from './lineOffers';
import { addPrivateDetails } from './logbook';
import { addReports } from './moderation';
import { addOutings } from './outings';
import { addPhotos } from './photos';
import { addGroups, addLists } from './plans';
import { addPosts } from './posts';
import { addDemoRoutes } from './routes';
import { Stage } from './stage';

/** Written last. Until it is there, each start runs through everything and adds what is lacking. */
export const DONE_FILE = 'demo-data-added';

/** True for all of it. `routes` is only the made-up routes and the moderator, which is quick. */
export type DemoData = boolean | 'routes';

async function addCommunity(stage: Stage): Promise<void> {
  const outings = await addClimbs(stage);

  await addPrivateDetails(stage, outings);
  await addLists(stage);
  await addGroups(stage);
  await addOutings(stage);
  await addPosts(stage, outings);
  await addReports(stage, await addPhotos(stage, outings));
  await addCorrections(stage);
  await addLineOffer(stage);
  await readOldNotices(stage);
}

export async function addDemoData(server: Server, wanted: DemoData): Promise<void> {
  const doneFile = join(server.ctx.dataDir, DONE_FILE);
  if (!wanted || existsSync(doneFile)) return;

  signInByName(server.ctx, MODERATOR.name, MODERATOR.role);
  await addDemoRoutes(server);
  if (wanted === 'routes') return;

  const stage = new Stage(server);
  await addCommunity(stage).finally(() => stage.close());

  writeFileSync(doneFile, stage.today);
}
