import {
  type List,
  type ListEdit,
  listIdIn,
  listLinkId,
  LISTS_PER_MEMBER,
  type ListWithItems,
  type NewList,
  nextPosition,
  repositioned,
  sortListItems,
} from '@cengia/core/lists';
import { oncePer } from '@cengia/core/memo';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { found, Refusal } from '../../http/refusal';
import { refuseIfHeld, refuseIfUndone } from '../../records/copies';
import { newInviteCode } from '../../records/inviteCode';
import { isStamped } from '../../records/marks';
import { madeBefore, removeOwn } from '../../records/ownership';
import { lists, personalListsOf } from '../../tables/lists';
import { authorColumns, isActiveMember, users } from '../../tables/members';
import { itemsOf, listRecords } from './records';
import { withUnseenLines } from './sharedNote';

const listWithOwner = oncePer((db: Db) =>
  db
    .select({ list: lists, owner: authorColumns })
    .from(lists)
    .innerJoin(users, eq(users.id, lists.ownerId))
    .where(eq(lists.id, sql.placeholder('id')))
    .prepare(),
);

function personalLists(ctx: Context, userId: string): List[] {
  return ctx.db.select().from(lists).where(personalListsOf(userId)).all();
}

function belongsToGroup(): Refusal {
  return new Refusal(403, 'group_list', "A group's list cannot be renamed, shared or deleted");
}

/** A list as its link shows it. A guest's id is null. */
export function readList(ctx: Context, viewerId: string | null, linkId: string): ListWithItems {
  const id = listIdIn(linkId);
  const { list, owner } = found(listWithOwner(ctx.db).get({ id }));

  const isKept = viewerId !== null && listRecords.isHeldBy(ctx, list, viewerId);
  const isPublic =
    list.shared && linkId === listLinkId(list) && !list.hidden && isActiveMember(ctx, owner.id);

  if (!isKept && !isPublic) throw new Refusal(403, 'list_private', 'This list is private');

  return { ...list, owner, items: sortListItems(itemsOf(ctx, id)) };
}

export function createList(ctx: Context, ownerId: string, input: NewList): List {
  const existing = madeBefore(ctx, listRecords, ownerId, input.id);
  if (existing) return existing;

  refuseIfUndone(ctx, ownerId, input);
  refuseIfHeld(ctx, lists, personalListsOf(ownerId), input);

  const siblings = personalLists(ctx, ownerId);
  if (siblings.length >= LISTS_PER_MEMBER) {
    throw new Refusal(409, 'too_many_lists', `You can keep at most ${LISTS_PER_MEMBER} lists`);
  }

  const position = input.position ?? nextPosition(siblings);
  const createdAt = ctx.now().toISOString();

  return listRecords.insert(ctx, { ...input, ownerId, position, createdAt });
}

/** The first releases kept no stamps, so any list of theirs may have been. */
function mayHaveBeenShared(ctx: Context, { id, ownerId }: List): boolean {
  const has = (event: string): boolean => isStamped(ctx, ownerId, 'list', id, event);

  return has('shared') || !has('created');
}

export function editList(ctx: Context, list: List, edit: ListEdit): List {
  const { basedOn, newLink, ...changes } = edit;
  if (list.groupId && (changes.name !== undefined || changes.shared)) throw belongsToGroup();

  if (list.groupId && basedOn && changes.note !== undefined) {
    changes.note = withUnseenLines(changes.note, { seen: basedOn.note, current: list.note });
  }

  const isRenewed = newLink && changes.shared && !list.shared && mayHaveBeenShared(ctx, list);

  return listRecords.update(ctx, list, {
    ...changes,
    ...(isRenewed && { linkKey: newInviteCode() }),
  });
}

export function reorderLists(ctx: Context, userId: string, ids: string[]): void {
  const moved = repositioned(personalLists(ctx, userId), ({ id }) => id, ids);

  for (const { id, position } of moved) listRecords.update(ctx, { id }, { position });
}

export function removeList(ctx: Context, userId: string, id: string): void {
  const list = listRecords.read(ctx, userId, id);
  if (list?.groupId) throw belongsToGroup();

  removeOwn(ctx, listRecords, userId, id);
}
