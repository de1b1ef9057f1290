import { inviteCodeSchema } from '@cengia/core/groups';
import { APP_SCHEME, linkPaths } from '@cengia/core/links';
import { isClosedOn } from '@cengia/core/routes';

import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { readInvite } from '../groups/joining';
import { readList } from '../lists/queries';
import { requireRoute } from '../routes/queries';
import { romeDay } from '../scores/periods';
import type { Page } from './layout';
import { type Language, WORDS, type Words } from './words';

const ROUTES_SHOWN_OF_A_LIST = 8;

type LinkPage = (ctx: Context, language: Language, id: string) => Page;

/** `/route/x` becomes `cengia://route/x`. */
function inApp(path: string): string {
  return `${APP_SCHEME}:/${path}`;
}

function inOneLine(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function messagePage(message: Words['notFound'], appPath = '/'): Page {
  return { template: 'message', ...message, content: { appUrl: inApp(appPath) } };
}

function warningFor(
  ctx: Context,
  words: Words,
  route: ReturnType<typeof requireRoute>,
): string | null {
  if (route.retired) return words.retired;

  return isClosedOn(route.facts.closure, romeDay(ctx.now())) ? words.closed : null;
}

const routePage: LinkPage = (ctx, language, id) => {
  const words = WORDS[language];
  const route = requireRoute(ctx, id);
  const { name, difficulty, massif, region, gainM, altMaxM, lengthM } = route.facts;

  const warning = warningFor(ctx, words, route);
  const place = inOneLine(massif, region);
  const figures = [
    { label: words.gain, metres: gainM },
    { label: words.top, metres: altMaxM },
    { label: words.length, metres: lengthM },
  ];

  return {
    template: 'route',
    title: name,
    description: inOneLine(warning, `K${difficulty}`, place),
    searchable: true,
    content: { appUrl: inApp(linkPaths.route(id)), difficulty, place, figures, warning },
  };
};

const listPage: LinkPage = (ctx, language, id) => {
  const words = WORDS[language];
  const { name, note, owner, items } = readList(ctx, null, id);

  const rows = items.slice(0, ROUTES_SHOWN_OF_A_LIST).map((item) => {
    const route = requireRoute(ctx, item.routeId);

    return { ...route.facts, note: item.note, warning: warningFor(ctx, words, route) };
  });

  return {
    template: 'list',
    title: name,
    description: inOneLine(words.listBy(owner.displayName), words.routeCount(items.length)),
    content: { appUrl: inApp(linkPaths.list(id)), note, rows, unshown: items.length - rows.length },
  };
};

const invitePage: LinkPage = (ctx, language, typedCode) => {
  const words = WORDS[language];
  const code = inviteCodeSchema.shape.inviteCode.catch('').parse(typedCode);
  const { name, ownerName, memberCount, standing } = readInvite(ctx, null, code);

  return {
    template: 'message',
    title: name,
    description: inOneLine(words.invitedTo(ownerName), words.memberCount(memberCount)),
    content: {
      appUrl: inApp(linkPaths.invite(code)),
      warning: standing === 'full' && words.groupFull,
    },
  };
};

/** It looks nothing up: an outing says where someone will be, and chat apps read this page. */
const outingPage: LinkPage = (_ctx, language, code) =>
  messagePage(WORDS[language].outingInvite, linkPaths.outing(code));

const PAGES = { route: routePage, list: listPage, invite: invitePage, outing: outingPage };

/** What a shared link shows in a browser, where everyone is a guest. */
export function linkPage(
  ctx: Context,
  language: Language,
  kind: keyof typeof linkPaths,
  id = '',
): Page {
  const { notFound, privateList } = WORDS[language];

  try {
    return PAGES[kind](ctx, language, id);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;

    const page =
      error.code === 'list_private'
        ? messagePage(privateList, linkPaths.list(id))
        : messagePage(notFound);

    return { ...page, status: error.status };
  }
}
