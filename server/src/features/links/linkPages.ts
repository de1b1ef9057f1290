import { inviteCodeSchema } from '@cengia/core/groups';
import { linkPaths } from '@cengia/core/links';

import type { Context } from '../../context';
import { found, Refusal } from '../../http/refusal';
import { readInvite } from '../groups/joining';
import { readList } from '../lists/queries';
import { massifPage } from './massifPage';
import { inApp, inOneLine, type LinkPage, type Page } from './page';
import type { Reader } from './reader';
import { routePage } from './routePage';
import { rowOf, shownRoute } from './routeRows';
import type { Words } from './words';

function messagePage(message: Words['notFound'], appPath = '/'): Page {
  return { template: 'message', ...message, content: { appUrl: inApp(appPath) } };
}

const listPage: LinkPage = (ctx, reader, id) => {
  const { words } = reader;
  const { name, note, owner, items } = readList(ctx, null, id);

  const rows = items.map((item) => ({
    ...rowOf(ctx, reader, found(shownRoute(ctx, item.routeId))),
    note: item.note,
  }));

  return {
    template: 'list',
    title: name,
    description: inOneLine(words.listBy(owner.displayName), words.routeCount(items.length)),
    content: { appUrl: inApp(linkPaths.list(id)), note, rows },
  };
};

const invitePage: LinkPage = (ctx, { words }, typedCode) => {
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
const outingPage: LinkPage = (_ctx, { words }, code) =>
  messagePage(words.outingInvite, linkPaths.outing(code));

const PAGES = {
  route: routePage,
  massif: massifPage,
  list: listPage,
  invite: invitePage,
  outing: outingPage,
};

/** What a shared link shows in a browser, where everyone is a guest. */
export function linkPage(
  ctx: Context,
  reader: Reader,
  kind: keyof typeof linkPaths,
  id = '',
): Page {
  const { notFound, privateList } = reader.words;

  try {
    return PAGES[kind](ctx, reader, id);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;

    const page =
      error.code === 'list_private'
        ? messagePage(privateList, linkPaths.list(id))
        : messagePage(notFound);

    return { ...page, status: error.status };
  }
}
