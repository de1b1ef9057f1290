import { accountFeature } from './account';
import { authFeature } from './auth';
import { backupsFeature } from './backups';
import { blocksFeature } from './blocks';
import { checkinsFeature } from './checkins';
import { conditionsFeature } from './conditions';
import { correctionsFeature } from './corrections';
import { favouritesFeature } from './favourites';
import type { Feature } from './feature';
import { groupsFeature } from './groups';
import { healthFeature } from './health';
import { importsFeature } from './imports';
import { inboxFeature } from './inbox';
import { lineOffersFeature } from './lineOffers';
import { linksFeature } from './links';
import { listsFeature } from './lists';
import { membersFeature } from './members';
import { mergingFeature } from './merging';
import { moderationFeature } from './moderation';
import { outingsFeature } from './outings';
import { ownRoutesFeature } from './ownRoutes';
import { pagesFeature } from './pages';
import { photosFeature } from './photos';
import { profilesFeature } from './profiles';
import { rankingsFeature } from './rankings';
import { reviewsFeature } from './reviews';
import { routesFeature } from './routes';
import { scoresFeature } from './scores';
import { syncFeature } from './sync';
import { tipsFeature } from './tips';
import { tracksFeature } from './tracks';

/** Their order has no meaning. */
export const features: readonly Feature[] = [
  healthFeature,
  authFeature,
  membersFeature,
  routesFeature,
  tracksFeature,
  scoresFeature,
  checkinsFeature,
  ownRoutesFeature,
  importsFeature,
  conditionsFeature,
  correctionsFeature,
  lineOffersFeature,
  favouritesFeature,
  groupsFeature,
  listsFeature,
  outingsFeature,
  photosFeature,
  reviewsFeature,
  tipsFeature,
  blocksFeature,
  moderationFeature,
  mergingFeature,
  rankingsFeature,
  profilesFeature,
  linksFeature,
  pagesFeature,
  accountFeature,
  backupsFeature,
  inboxFeature,
  syncFeature,
];
