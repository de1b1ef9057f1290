import { routeAreas } from '@cengia/core/wording';

import { about } from './about';
import { account } from './account';
import { auth } from './auth';
import { badges } from './badges';
import { beginners } from './beginners';
import { belongings } from './belongings';
import { blocks } from './blocks';
import { checkInForm } from './checkInForm';
import { common } from './common';
import { conditions } from './conditions';
import { corrections } from './corrections';
import { day } from './day';
import { dayEnd } from './dayEnd';
import { dayFilters } from './dayFilters';
import { daylight } from './daylight';
import { editLog } from './editLog';
import { emergency } from './emergency';
import { groups } from './groups';
import { ideas } from './ideas';
import { importing } from './importing';
import { importReview } from './importReview';
import { inbox } from './inbox';
import { invite } from './invite';
import { kit } from './kit';
import { lineOffers } from './lineOffers';
import { lists } from './lists';
import { lock } from './lock';
import { logbook } from './logbook';
import { map } from './map';
import { members } from './members';
import { merging } from './merging';
import { moderation } from './moderation';
import { outbox } from './outbox';
import { outingForm } from './outingForm';
import { outingInvite } from './outingInvite';
import { outingNews } from './outingNews';
import { outings } from './outings';
import { ownRoutes } from './ownRoutes';
import { packs } from './packs';
import { photos } from './photos';
import { pinMap } from './pinMap';
import { places } from './places';
import { plan } from './plan';
import { profile } from './profile';
import { proposals } from './proposals';
import { questions } from './questions';
import { rankings } from './rankings';
import { recordings } from './recordings';
import { reports } from './reports';
import { reviews } from './reviews';
import { routeEditor } from './routeEditor';
import { routeForm } from './routeForm';
import { scales } from './scales';
import { search } from './search';
import { settings } from './settings';
import { suggestions } from './suggestions';
import { tellSomeone } from './tellSomeone';
import { timetable } from './timetable';
import { tips } from './tips';
import { tracks } from './tracks';
import { welcome } from './welcome';

/** All interface text. A key is its area and its path there, as in `route.legend.title`. */
export const areas = {
  ...routeAreas,
  about,
  account,
  auth,
  badges,
  beginners,
  belongings,
  blocks,
  checkInForm,
  common,
  conditions,
  corrections,
  day,
  dayEnd,
  dayFilters,
  daylight,
  editLog,
  emergency,
  groups,
  importing,
  importReview,
  ideas,
  inbox,
  invite,
  kit,
  lineOffers,
  lists,
  lock,
  logbook,
  map,
  members,
  merging,
  moderation,
  outbox,
  outingForm,
  outingInvite,
  outingNews,
  outings,
  ownRoutes,
  packs,
  photos,
  places,
  plan,
  pinMap,
  profile,
  proposals,
  questions,
  rankings,
  recordings,
  reports,
  reviews,
  routeEditor,
  routeForm,
  scales,
  search,
  settings,
  suggestions,
  timetable,
  tellSomeone,
  tips,
  tracks,
  welcome,
};
