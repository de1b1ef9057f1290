import type { List, ListItem } from '@cengia/core/lists';
import type { ReactNode } from 'react';

import { FillStatus } from '@/src/components/account/FillStatus';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { Screen } from '@/src/components/ui/Screen';
import { useFirstFound } from '@/src/hooks/forms/useFirstFound';
import { useItemsOf } from '@/src/hooks/lists/useLists';
import { useRecords } from '@/src/hooks/sync/useRecords';

export interface KeptList {
  list: List;
  items: ListItem[];
}

interface Props {
  id: string;
  children: (kept: KeptList) => ReactNode;
  /** The screen stays when a sync deletes the list, so that what is being typed is not lost. */
  isForm?: boolean;
  /** Shown where the list is not on this phone. */
  otherwise?: ReactNode;
}

/** Finds a list that the member can edit: their own, or one of their groups'. */
export function WithList({
  id,
  children,
  isForm,
  otherwise = <NotFoundScreen />,
}: Props): ReactNode {
  const lists = useRecords('list');
  const itemsLoaded = [useRecords('listItem'), useRecords('groupNote')].every(Boolean);
  const itemsOf = useItemsOf();

  const list = lists?.find((each) => each.id === id);
  const found = list && itemsLoaded ? { list, items: itemsOf(id) } : undefined;
  const opened = useFirstFound(found);

  if (!lists || !itemsLoaded) {
    return (
      <Screen>
        <FillStatus />
      </Screen>
    );
  }

  const kept = isForm ? (found ?? opened) : found;

  return kept ? children(kept) : otherwise;
}
