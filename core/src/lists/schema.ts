import { z } from 'zod';

import { blankableText, civil, importId, instant, nameText, recordId, routeId } from '../fields';
import { authorSchema } from '../members';

export const LIST_NAME_MAX = 50;
export const LIST_NOTE_MAX = 300;
export const LISTS_PER_MEMBER = 100;
export const ROUTES_PER_LIST = 200;
export const LAST_POSITION = 1_000_000;

const note = blankableText(LIST_NOTE_MAX);
const position = z.int().min(0).max(LAST_POSITION);

export const listSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** Set on a group's list, which has the group's id and name, and which all its members edit. */
  groupId: z.string().nullable(),
  name: z.string(),
  note: z.string().nullable(),
  /** Whether anyone with the link can read it, notes included. */
  shared: z.boolean(),
  /** Set once it has been given a new link, which then holds this beside the id. */
  linkKey: z.string().nullish(),
  /** True if it is hidden from others after reports. */
  hidden: z.boolean().optional(),
  position: z.int(),
  importId,
  createdAt: instant,
});
export type List = z.infer<typeof listSchema>;

const KEY_MARK = '~';

/** What names a list in its link. */
export function listLinkId({ id, linkKey }: Pick<List, 'id' | 'linkKey'>): string {
  return linkKey ? id + KEY_MARK + linkKey : id;
}

/** The id of the list that a link names, whether or not that link still opens it. */
export function listIdIn(linkId: string): string {
  return linkId.split(KEY_MARK)[0] ?? linkId;
}

export const listItemKeySchema = z.object({ listId: z.string(), routeId });
export type ListItemKey = z.infer<typeof listItemKeySchema>;

/** A member's own note on a route of a group's list. It goes when they leave the group. */
export const groupNoteSchema = listItemKeySchema.extend({ note: z.string().nullable() });

const memberNoteSchema = z.object({ author: authorSchema, note: z.string() });
export type MemberNote = z.infer<typeof memberNoteSchema>;

export const listItemSchema = listItemKeySchema.extend({
  /** On a group's list it is nobody's own. */
  note: z.string().nullable(),
  /** Only on a group's list: each member's own note, as the whole group sees it. */
  memberNotes: z.array(memberNoteSchema).optional(),
  position: z.int(),
});
export type ListItem = z.infer<typeof listItemSchema>;

/** The id that an item syncs under. */
export function listItemId(key: ListItemKey): string {
  return `${key.listId}/${key.routeId}`;
}

/** All that a list's link shows. A new field is for its keepers until it is named here. */
export const listWithItemsSchema = listSchema
  .pick({
    id: true,
    ownerId: true,
    groupId: true,
    name: true,
    note: true,
    shared: true,
    position: true,
    createdAt: true,
  })
  .extend({
    owner: authorSchema,
    items: z.array(
      listItemSchema.pick({ listId: true, routeId: true, note: true, position: true }),
    ),
  });
export type ListWithItems = z.infer<typeof listWithItemsSchema>;

export const listFormSchema = z.object({ name: civil(nameText(1, LIST_NAME_MAX)), note });
export type ListForm = z.infer<typeof listFormSchema>;

export const newListSchema = z.object({
  id: recordId,
  name: listFormSchema.shape.name,
  note: note.default(null),
  /** Without one it goes last. */
  position: position.optional(),
  importId,
});
export type NewList = z.infer<typeof newListSchema>;

export const listChangesSchema = listFormSchema.extend({ shared: z.boolean() }).partial();

export const listEditSchema = listChangesSchema.extend({
  /** The note as its editor saw it. In a group, lines that others have written since then stay. */
  basedOn: listSchema.pick({ note: true }).optional(),
  /** With `shared`: if it was made private before, its earlier links stay dead. */
  newLink: z.boolean().optional(),
});
export type ListEdit = z.infer<typeof listEditSchema>;

export const listOrderSchema = z.object({ ids: z.array(recordId).max(LISTS_PER_MEMBER) });

export const listItemFormSchema = z.object({ note });

export const groupNoteFormSchema = z.object({ note });

export const newListItemSchema = z.object({
  routeId,
  note: note.default(null),
  /** Without one it goes last. */
  position: position.optional(),
});
export type NewListItem = z.infer<typeof newListItemSchema>;

export const listItemOrderSchema = z.object({ routeIds: z.array(routeId).max(ROUTES_PER_LIST) });
