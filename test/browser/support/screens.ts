import { DEMO_ROUTES } from '../../../dev/demo/routes';
import { demoId } from '../../../dev/demo/stage';
import { DEMO_ACCOUNTS } from '../../../dev/server/accounts';
import { TRIDENTINA } from '../../support/factories';
import type { Phone } from './phone';
import type { Stop } from './tour';

const { seasoned, moderator } = DEMO_ACCOUNTS;

const ROUTE = `/route/${DEMO_ROUTES.tower.id}`;
const LIST = `/list/${demoId('list', 'Demo weekend')}`;
const SHARED_LIST = `/list/${demoId('list', 'A week in the Brenta')}`;
const GROUP = `/group/${demoId('group', 'Demo Rope Team')}`;
const OUTING = `/outing/${demoId('outing', 'Saturday')}`;

/** Starts at a first launch on the profile. The map is last, as it slows all that follows it. */
const GUEST_SCREENS: Stop[] = [
  { name: 'welcome', shows: 'Skip' },
  { name: 'welcome sign-in', taps: ['Skip'], shows: 'Ready to clip in?' },
  { name: 'guest profile', taps: ['Continue as a guest'], shows: 'Keep a logbook' },
  { name: 'route rankings', taps: ['Rankings'], shows: 'Most climbed' },
  { name: 'shared list', path: SHARED_LIST, shows: 'Save a copy' },
  { name: 'sign-in prompt', taps: ['Save a copy'], shows: 'Sign in to keep lists', leave: 'Close' },
  { name: 'emergency', path: '/emergency', shows: 'Call 112' },
  { name: 'plan', path: `/route/${TRIDENTINA.id}/plan`, shows: 'Start of the cable' },
  { name: 'stage', taps: [/^Approach/], shows: 'Duration', leave: 'Close' },
  { name: 'beginners', path: '/beginners', shows: 'Always on the cable' },
  { name: 'massif', path: '/massif/sella', shows: /easiest first$/ },
  { name: 'massif map', taps: ['Show the map full screen'], shows: 'Sella' },
  { name: 'day', path: ROUTE, taps: ['Start the day'], shows: 'Timetable' },
  { name: 'day map', taps: ['Map'], shows: /^(No position|Finding your position…)$/ },
  { name: 'on the cable', taps: ['Pointer', 'I’m at the cable'], shows: 'On the cable' },
  { name: 'way down', taps: ['I’m at the exit'], shows: 'The way down' },
  { name: 'day done', taps: ['I’m at the car'], shows: 'No check-in' },
  { name: 'about', path: '/settings/about', shows: 'Data credits' },
  { name: 'invitation to an outing', path: '/outing/join/any', shows: 'Join outing' },
  { name: 'not found', path: '/route/nowhere', shows: 'Not found' },
  { name: 'guide', path: `/route/${TRIDENTINA.id}`, shows: 'Close by' },
  { name: 'origins', taps: [/^Whole day/], shows: 'Further reading', leave: 'Close' },
  { name: 'route map', taps: ['Show the map full screen'], shows: /^Points only/ },
  { name: 'route', path: ROUTE, shows: 'Height profile' },
  { name: 'map', path: '/', shows: /^\d+ routes$/ },
  { name: 'grades', taps: ['What the grades mean'], shows: 'Easy', leave: 'Close' },
  { name: 'results', taps: [/^List of/], shows: 'Region' },
  { name: 'idea', taps: [/^A first ferrata/], shows: 'New to ferratas?' },
  { name: 'order', taps: [/by name$/], shows: 'Name, A to Z', leave: 'Close' },
  { name: 'filters', taps: ['Filters'], shows: /^Show \d+ routes$/ },
];

const TABLE = 'Date;Route\n03/04/19;Ferrata degli Alpini\n2020;Lipella\n2021;Ferrata Tajo de Ronda';

function pasteTable({ page }: Phone, text = TABLE): Promise<void> {
  return page.getByLabel('Your list').fill(text);
}

/** Starts on the profile of the member with several seasons. */
const MEMBER_SCREENS: Stop[] = [
  { name: 'profile', shows: /^K\d·\d+$/ },
  { name: 'badge', taps: [/^Photographer/], shows: /^Share 20 photos/, leave: 'Close' },
  { name: 'logbook', taps: ['Logbook'], shows: 'Climbs a year, by grade' },
  { name: 'edit check-in', taps: [/^Edit check-in/], shows: 'Save check-in', leave: 'Close' },
  { name: 'climbed massifs', taps: ['Massifs'], shows: /^Climbed in \d+ of/ },
  { name: 'own photos', taps: ['Photos'], shows: /^\d$/ },
  { name: 'lists', taps: ['Lists'], shows: 'Demo weekend' },
  { name: 'groups', taps: ['Groups'], shows: 'Demo Rope Team' },
  { name: 'member rankings', taps: ['Rankings', 'Users'], shows: 'Most active' },
  { name: 'another member', taps: [/Most active/], shows: 'Check-ins per month' },
  { name: 'member activity', taps: ['Activity'], shows: /^Climbed ·/ },
  { name: 'logbook search', path: '/logbook/search', shows: 'Luca' },
  { name: 'climbs on the map', path: '/logbook/map', shows: 'Your climbs on the map' },
  { name: 'add a climb', path: '/logbook/add', shows: 'Add your own route' },
  { name: 'own climb', taps: [/by the sea/, 'Add partners', 'Add times'], shows: 'Set off' },
  { name: 'own route', taps: [/by the sea/], shows: 'Propose it for the catalogue' },
  { name: 'inbox', path: '/inbox', shows: /joined Demo Rope Team/ },
  { name: 'inbox choices', taps: ['Choose what appears'], shows: 'New badges', leave: 'Close' },
  { name: 'favourites', path: '/favourites', shows: 'Show on map' },
  { name: 'new list', path: '/list/new', shows: 'Create list' },
  { name: 'edit list', path: `${LIST}/edit`, shows: 'Save' },
  { name: 'reorder lists', path: '/list/order', shows: 'The hard ones' },
  {
    name: 'list map',
    path: `/list/map?name=Summer&routes=${DEMO_ROUTES.tower.id}`,
    shows: 'Summer',
  },
  { name: 'add routes', path: `${LIST}/add`, shows: 'Add routes' },
  { name: 'reorder', path: `${LIST}/order`, shows: DEMO_ROUTES.tower.name },
  { name: 'route note', path: `${LIST}/note/${DEMO_ROUTES.tower.id}`, shows: 'Save' },
  { name: 'list', path: LIST, taps: ['Save for offline'], shows: 'Ready with no signal' },
  { name: 'list sharing', taps: ['Share'], shows: 'Share this list', leave: 'Close' },
  { name: 'packs', path: '/offline', shows: 'Saved for offline' },
  { name: 'pack', taps: [/Demo weekend/], shows: 'Update' },
  { name: 'group outings', path: GROUP, shows: 'Plan an outing' },
  { name: 'group', taps: ['List'], shows: 'Add routes' },
  { name: 'group feed', taps: ['Feed'], shows: 'Demo Anna' },
  { name: 'group members', taps: ['Members'], shows: 'Owner' },
  { name: 'invite', taps: ['Invite'], shows: 'Copy link', leave: 'Close' },
  { name: 'group menu', taps: ['More'], shows: 'Rename group', leave: 'Close' },
  { name: 'rename group', path: `${GROUP}/rename`, shows: 'Save' },
  { name: 'new group', path: '/group/new', shows: 'Create group' },
  { name: 'outings', path: '/outings', shows: 'Outings' },
  { name: 'new outing', taps: ['Plan an outing'], shows: 'Your favourites first' },
  { name: 'outing', path: OUTING, shows: 'Tell someone' },
  { name: 'kit', taps: [/^Kit/], shows: 'Helmet', leave: 'Close' },
  { name: 'tell someone', taps: ['Tell someone'], shows: 'The message', leave: 'Close' },
  { name: 'edit outing', path: `${OUTING}/edit`, shows: 'Meeting place' },
  { name: 'outing plan', path: `${OUTING}/plan`, shows: 'Link another route' },
  { name: 'outing note', path: `${OUTING}/note`, shows: 'Your note' },
  { name: 'settings', path: '/settings', shows: 'Sign out' },
  { name: 'ticks', path: '/import/ticks', shows: /^Tick the routes/ },
  { name: 'import', path: '/import', shows: 'Choose files' },
  { name: 'pasted list', taps: [/^Paste a list/], shows: 'Read the list' },
  { name: 'import review', first: pasteTable, taps: ['Read the list'], shows: 'Which one was it?' },
  { name: 'matched climbs', taps: ['Matched'], shows: 'Ferrata Tajo de Ronda' },
  { name: 'row choices', taps: [/Tajo de Ronda/], shows: 'Keep as my own', leave: 'Close' },
  { name: 'columns', taps: ['Sheets and columns'], shows: 'Read it this way', leave: 'Close' },
  { name: 'pasted again', taps: ['Back'], shows: 'Read the list' },
  { name: 'emptied list', first: (phone) => pasteTable(phone, ''), shows: 'Read the list' },
  { name: 'name', path: '/settings/name', shows: 'Display name' },
  { name: 'delete account', path: '/settings/delete-account', shows: 'Delete my account' },
  { name: 'unsent', path: '/unsent', shows: 'Everything is sent' },
  { name: 'blocked', path: '/blocked', shows: 'You have blocked no one' },
  { name: 'reviews', path: `${ROUTE}?tab=reviews`, shows: /\d+ ratings/ },
  { name: 'add to list', taps: ['Add to list'], shows: 'The hard ones', leave: 'Close' },
  { name: 'tips', taps: ['Tips'], shows: 'Add a tip' },
  { name: 'gallery', taps: ['Gallery'], shows: 'Featured' },
  { name: 'photo', taps: [/^Photo by/], shows: 'Featured: a recent favourite' },
  { name: 'review form', path: `${ROUTE}/review`, shows: 'Your review' },
  { name: 'tip form', path: `${ROUTE}/tip`, shows: 'Post tip' },
  { name: 'conditions form', path: `${ROUTE}/conditions`, shows: 'Post conditions' },
  { name: 'line offer', path: `${ROUTE}/offer-line`, shows: 'Choose a recording' },
  { name: 'correction form', path: `${ROUTE}/suggest`, shows: 'Send suggestion' },
  { name: 'check-in', path: `${ROUTE}/check-in`, taps: ['4 stars'], shows: 'Save check-in' },
  { name: 'discard question', taps: ['Close'], shows: 'Keep editing' },
];

/** The moderator keeps nothing of their own, and so sees the empty states too. */
const MODERATOR_SCREENS: Stop[] = [
  { name: 'no lists', taps: ['Lists'], shows: 'No lists yet' },
  { name: 'no groups', taps: ['Groups'], shows: 'No groups yet' },
  { name: 'reports', path: '/moderation', shows: 'Dismiss' },
  { name: 'corrections', taps: [/^Corrections/], shows: 'Accept' },
  { name: 'hidden content', taps: ['Hidden'], shows: 'Show again' },
  { name: 'catalogue', taps: ['Routes'], shows: 'With a closure' },
  { name: 'proposals', taps: [/^Corrections/, /^New routes/], shows: 'Routes that members miss' },
  { name: 'proposed route', taps: ['Accept'], shows: 'Add as a new route' },
  {
    name: 'offered lines',
    path: '/moderation',
    taps: [/^Corrections/, /^Lines/],
    shows: 'Way back',
  },
  {
    name: 'offered line',
    path: `/moderation/line/${demoId('lineOffer', DEMO_ROUTES.ledges.id)}`,
    shows: 'Way back',
  },
  { name: 'route editor', path: `${ROUTE}/edit`, shows: 'Name and place' },
  { name: 'season fields', taps: ['Season and cautions'], shows: 'First month' },
  { name: 'cable fields', taps: ['Start and exit'], shows: 'On the map' },
  { name: 'position picker', taps: ['On the map'], shows: 'Use this position' },
  { name: 'edit history', path: `/route/${DEMO_ROUTES.gorge.id}/edits`, shows: 'Revert' },
  { name: 'merge', path: `${ROUTE}/merge`, shows: /is a duplicate/ },
  { name: 'new route', path: '/moderation/new-route', shows: 'Add a route' },
];

function breakServer({ page }: Phone): Promise<unknown> {
  const json = { code: 'server_error', message: 'Something went wrong on the server' };

  return page.route('**/rankings?*', (route) => route.fulfill({ status: 500, json }));
}

function cutSignal(phone: Phone): Promise<void> {
  return phone.setOffline(true);
}

/** With a server that fails, and then with no signal. */
const TROUBLED_SCREENS: Stop[] = [
  { name: 'failed load', first: breakServer, path: '/rankings', shows: 'This did not load' },
  { name: 'offline rankings', first: cutSignal, shows: 'Waiting for a signal' },
  { name: 'offline reports', path: '/moderation', shows: 'This needs a connection' },
  { name: 'offline route editor', path: `${ROUTE}/edit`, shows: 'This needs a connection' },
  { name: 'offline gallery', path: `${ROUTE}?tab=gallery`, shows: 'You are offline' },
  { name: 'offline tip form', path: `${ROUTE}/tip`, shows: /^No signal/ },
  { name: 'offline route', path: ROUTE, taps: ['Favourite'], shows: 'You are offline' },
  { name: 'offline profile', path: '/profile', shows: '1 change is waiting' },
  { name: 'waiting changes', path: '/unsent', shows: 'Waiting to send' },
  { name: 'offline map', path: '/', shows: 'Map unavailable offline' },
];

interface Round {
  who: string;
  start: (phone: Phone) => Promise<void>;
  stops: Stop[];
}

/** Every screen, for the checks that hold on all of them. They need all the demo data. */
export const ROUNDS: Round[] = [
  { who: 'a guest', start: (phone) => phone.launch('/profile'), stops: GUEST_SCREENS },
  { who: 'a member', start: (phone) => phone.signIn(seasoned.name), stops: MEMBER_SCREENS },
  {
    who: 'a moderator',
    start: (phone) => phone.signIn(moderator.name),
    stops: [...MODERATOR_SCREENS, ...TROUBLED_SCREENS],
  },
];
