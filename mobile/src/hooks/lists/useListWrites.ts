import {
  type ListItem,
  type ListItemKey,
  LISTS_PER_MEMBER,
  type NewList,
  nextPosition,
  ROUTES_PER_LIST,
} from '@cengia/core/lists';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useWrite } from '@/src/hooks/sync/useWrite';
import type { Write } from '@/src/lib/sync/kinds';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

import { useGroupNotes } from './useGroupNotes';
import { useItemsOf } from './useLists';

/** Each gives true once it is saved on the phone. */
interface ListWrites {
  createList: (list: NewList, items: Omit<ListItem, 'listId'>[]) => Promise<boolean>;
  addItem: (key: ListItemKey) => Promise<boolean>;
  /** Asks first where a note would go with it. */
  removeItem: (key: ListItemKey) => Promise<boolean>;
}

/** The limits are checked here too, since the server's refusal could be days away. */
export function useListWrites(): ListWrites {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const write = useWrite();
  const itemsOf = useItemsOf();
  const notesOn = useGroupNotes();

  function refuse(code: 'too_many_lists' | 'list_full'): false {
    showToast(t(`lists.refusal.${code}`), 'error');

    return false;
  }

  function askToLoseNote(): Promise<boolean> {
    return askToConfirm({
      title: t('lists.removeItemTitle'),
      message: t('lists.removeItemMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
  }

  return {
    async createList(list, items) {
      // Read now and not at render: a guest may have signed in since the tap.
      const kept = (await session.account?.store.read((draft) => draft.all('list'))) ?? [];
      const siblings = kept.filter(({ groupId }) => !groupId);
      if (siblings.length >= LISTS_PER_MEMBER) return refuse('too_many_lists');

      const additions = items.map((item): Write => ({
        kind: 'addListItem',
        payload: { ...item, listId: list.id },
      }));
      const payload = { ...list, position: nextPosition(siblings) };

      return await write({ kind: 'createList', payload }, ...additions);
    },

    async addItem(key) {
      const siblings = itemsOf(key.listId);
      if (siblings.length >= ROUTES_PER_LIST) return refuse('list_full');

      const payload = { ...key, note: null, position: nextPosition(siblings) };

      return await write({ kind: 'addListItem', payload });
    },

    async removeItem(key) {
      const item = itemsOf(key.listId).find(({ routeId }) => routeId === key.routeId);
      const hasNotes = item && (item.note !== null || notesOn(item).all.length > 0);
      if (hasNotes && !(await askToLoseNote())) return false;

      return await write({ kind: 'removeListItem', payload: key });
    },
  };
}
