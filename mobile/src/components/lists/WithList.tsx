import type { List, ListItem } from '@cengia/core/lists';
import type { ReactNode } from 'react';

import { useItemsOf } from '../../hooks/useLists';
import { useRecords } from '../../hooks/useRecords';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Placeholders } from '../ui/Placeholders';
import { Screen } from '../ui/Screen';

export interface KeptList {
  list: List;
  items: ListItem[];
}

interface Props {
  id: string;
  children: (kept: KeptList) => ReactNode;
  /** Shown where the list is not on this phone. */
  otherwise?: ReactNode;
}

/** Finds a list that the member can edit: their own, or one of their groups'. */
export function WithList({ id, children, otherwise = <NotFoundScreen /> }: Props): ReactNode {
  const lists = useRecords('list');
  const itemsLoaded = useRecords('listItem') !== undefined;
  const itemsOf = useItemsOf();

  if (!lists || !itemsLoaded) {
    return (
      <Screen>
        <Placeholders />
      </Screen>
    );
  }

  const list = lists.find((each) => each.id === id);

  return list ? children({ list, items: itemsOf(id) }) : otherwise;
}
