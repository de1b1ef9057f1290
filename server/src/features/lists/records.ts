import type { List, ListItem, ListItemKey } from '@cengia/core/lists';
import { oncePer } from '@cengia/core/memo';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { found } from '../../http/refusal';
import { onAuthorChange } from '../../records/authors';
import { joinTexts } from '../../records/joinTexts';
import { SyncedRecords } from '../../records/syncedRecords';
import { memberIdsOf } from '../../tables/groups';
import { groupNotes, listItems, lists, personalListsOf } from '../../tables/lists';
import { authorColumns, isActiveMember, users } from '../../tables/members';
import { dropReports } from '../posts/reports';

const itemsInList = oncePer((db: Db) =>
  db
    .select()
    .from(listItems)
    .where(eq(listItems.listId, sql.placeholder('listId')))
    .prepare(),
);

const notesOnItem = oncePer((db: Db) =>
  db
    .select({ author: authorColumns, note: groupNotes.note })
    .from(groupNotes)
    .innerJoin(users, eq(users.id, groupNotes.userId))
    .where(
      and(
        eq(groupNotes.listId, sql.placeholder('listId')),
        eq(groupNotes.routeId, sql.placeholder('routeId')),
      ),
    )
    .orderBy(sql`${groupNotes}.rowid`)
    .prepare(),
);

export function itemsOf(ctx: Context, listId: string): ListItem[] {
  return itemsInList(ctx.db).all({ listId });
}

/** A list's keepers edit it and hold it on their phones: its owner, or everyone in its group. */
function keepersOf(ctx: Context, list: List): string[] {
  return list.groupId ? memberIdsOf(ctx, list.groupId) : [list.ownerId];
}

function requireList(ctx: Context, id: string): typeof lists.$inferSelect {
  return found(listRecords.find(ctx, { id }));
}

// The notes travel with their item, so that a phone that syncs after months still loses those of
// a member whose every trace is gone by then.
export function withMemberNotes(ctx: Context, item: ListItem): ListItem {
  const memberNotes = notesOnItem(ctx.db)
    .all(item)
    .flatMap(({ author, note }) =>
      note && isActiveMember(ctx, author.id) ? { author, note } : [],
    );

  return memberNotes.length > 0 ? { ...item, memberNotes } : item;
}

function touchItem(ctx: Context, key: ListItemKey): void {
  // In a merge of routes, a note goes ahead of its item.
  const item = itemRecords.find(ctx, key);

  if (item) itemRecords.touch(ctx, item);
}

type NoteKey = ListItemKey & { userId: string };
type Noted = Pick<ListItem, 'note'>;

function joinNotes(kept: Noted, dropped: Noted): Noted {
  return { note: joinTexts(kept.note, dropped.note) || null };
}

function notesOn(ctx: Context, { listId, routeId }: ListItemKey): NoteKey[] {
  return notesOnItem(ctx.db)
    .all({ listId, routeId })
    .map(({ author }) => ({ userId: author.id, listId, routeId }));
}

function noteRewording(ctx: Context, listId: string): void {
  dropReports(ctx, { targetType: 'list', targetId: listId }, 'dismissed');
}

export const noteRecords = new SyncedRecords({
  type: 'groupNote',
  table: groupNotes,
  key: ['userId', 'listId', 'routeId'],
  owner: 'userId',
  combine: joinNotes,
  afterChange: touchItem,
});

onAuthorChange((ctx, userId) => {
  const theirs = ctx.db.select().from(groupNotes).where(eq(groupNotes.userId, userId)).all();

  for (const note of theirs) touchItem(ctx, note);
});

export const itemRecords = new SyncedRecords({
  type: 'listItem',
  table: listItems,
  key: ['listId', 'routeId'],
  holders: (ctx, item) => keepersOf(ctx, requireList(ctx, item.listId)),
  combine: joinNotes,
  present: withMemberNotes,

  beforeRemove(ctx, item) {
    for (const note of notesOn(ctx, item)) noteRecords.remove(ctx, note);
  },

  beforeMove(ctx, item, routeId) {
    for (const note of notesOn(ctx, item)) noteRecords.move(ctx, note, routeId);
  },

  afterChange(ctx, { listId }, { before, after }) {
    if (after?.note && after.note !== before?.note) noteRewording(ctx, listId);
  },
});

export const listRecords = new SyncedRecords({
  type: 'list',
  table: lists,
  key: ['id'],
  holders: keepersOf,
  erasedWith: personalListsOf,
  // A restore does not share it again, since its earlier notes may not be for others.
  guards: { shared: (shared) => !shared, linkKey: true, hidden: true },

  beforeRemove(ctx, { id }) {
    itemRecords.removeWhere(ctx, eq(listItems.listId, id));
    dropReports(ctx, { targetType: 'list', targetId: id });
  },

  afterChange(ctx, { id, name, note }, { before }) {
    if (before && (name !== before.name || note !== before.note)) noteRewording(ctx, id);
  },
});

export function removeNotesBy(ctx: Context, listId: string, userId: string): void {
  noteRecords.removeWhere(ctx, and(eq(groupNotes.listId, listId), eq(groupNotes.userId, userId)));
}

/** For a member who gains or loses a list: their phones fetch, or drop, it and all that is on it. */
export function touchWholeList(ctx: Context, id: string, userId: string): void {
  listRecords.touch(ctx, requireList(ctx, id), [userId]);

  for (const item of itemsOf(ctx, id)) itemRecords.touch(ctx, item, [userId]);
}
