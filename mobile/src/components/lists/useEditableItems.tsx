import { type ListItem, listItemId } from '@cengia/core/lists';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eraser from 'lucide-react-native/icons/eraser';
import ListMinus from 'lucide-react-native/icons/list-minus';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { IconButton } from '@/src/components/ui/IconButton';
import { MenuSheet } from '@/src/components/ui/MenuSheet';
import { useGroupNotes } from '@/src/hooks/lists/useGroupNotes';
import { useListWrites } from '@/src/hooks/lists/useListWrites';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useRouteName } from '@/src/hooks/routes/useCatalogue';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

import { ListedRoute } from './ListedRoute';
import { MemberNotes } from './MemberNotes';
import { NOTE_FORMS } from './noteForms';
import type { KeptList } from './WithList';

interface EditableItems {
  rowOf: (item: ListItem) => ReactElement;
  /** Goes beside the list: all rows share it. */
  menuSheet: ReactNode;
}

/** The routes of a member's own list or of a group's, each with its menu. */
export function useEditableItems({ list, items }: KeptList): EditableItems {
  const { t } = useTranslation();
  const routeName = useRouteName();
  const timesClimbed = useTimesClimbed();
  const { removeItem } = useListWrites();
  const write = useWrite();
  const notesOn = useGroupNotes();
  const ofGroup = list.groupId !== null;
  const { add, edit } = NOTE_FORMS[ofGroup ? 'group' : 'personal'];
  // The item stays after the menu closes, so that its words do while the sheet slides away.
  const [menu, setMenu] = useState<{ item: ListItem; open: boolean }>();

  async function remove(item: ListItem): Promise<void> {
    if (await removeItem(item)) showToast(t('lists.itemRemoved'));
  }

  async function clearUnownedNote(item: ListItem): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('lists.clearNote'),
      message: t('lists.clearNoteMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });

    if (confirmed) await write({ kind: 'editListItem', payload: { ...item, note: null } });
  }

  const rowOf = (item: ListItem): ReactElement => (
    <ListedRoute
      routeId={item.routeId}
      note={item.note}
      timesClimbed={timesClimbed.get(item.routeId)}
      end={
        <IconButton
          shape="bare"
          tone="faint"
          icon={EllipsisVertical}
          label={`${t('common.more')}: ${routeName(item.routeId)}`}
          onPress={() => setMenu({ item, open: true })}
        />
      }
    >
      <MemberNotes notes={notesOn(item).all} />
      <UnsentMark record={`listItem:${listItemId(item)}`} part={`groupNote:${listItemId(item)}`} />
    </ListedRoute>
  );

  const menuSheet = menu && (
    <MenuSheet
      open={menu.open}
      title={routeName(menu.item.routeId)}
      onClose={() => setMenu({ ...menu, open: false })}
      choices={[
        {
          icon: PenLine,
          label: t((ofGroup ? notesOn(menu.item).own : menu.item.note) ? edit : add),
          onPress: () => router.push(`/list/${menu.item.listId}/note/${menu.item.routeId}`),
        },
        ofGroup &&
          menu.item.note !== null && {
            icon: Eraser,
            label: t('lists.clearNote'),
            onPress: () => clearUnownedNote(menu.item),
          },
        items.length > 1 && {
          icon: ArrowUpDown,
          label: t('lists.order.routes'),
          onPress: () => router.push(`/list/${menu.item.listId}/order`),
        },
        {
          icon: ListMinus,
          tone: 'alarm',
          label: t('lists.removeItem'),
          onPress: () => remove(menu.item),
        },
      ]}
    />
  );

  return { rowOf, menuSheet };
}
