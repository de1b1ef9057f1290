import { groupNoteFormSchema, listItemFormSchema } from '@cengia/core/lists';

/** A route on a personal list has one note. In a group each member writes their own. */
export const NOTE_FORMS = {
  personal: {
    kind: 'editListItem',
    schema: listItemFormSchema,
    add: 'lists.addNote',
    edit: 'lists.editNote',
  },
  group: {
    kind: 'setGroupNote',
    schema: groupNoteFormSchema,
    add: 'lists.addOwnNote',
    edit: 'lists.editOwnNote',
  },
} as const;
