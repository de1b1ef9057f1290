import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { CardList } from './CardList';

export interface RowsUnder<Item> {
  key: string;
  heading: ReactElement;
  items: readonly Item[];
}

type Line<Item> = RowsUnder<Item> | { item: Item; isFirst: boolean; isLast: boolean };

function linesOf<Item>(group: RowsUnder<Item>): Line<Item>[] {
  const last = group.items.length - 1;
  const rows = group.items.map((item, at) => ({ item, isFirst: at === 0, isLast: at === last }));

  return rows.length > 0 ? [group, ...rows] : [];
}

interface Props<Item> {
  groups: RowsUnder<Item>[];
  keyOf: (item: Item) => string;
  rowFor: (item: Item) => ReactNode;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A heading and one card for each group. Its rows are drawn one by one, as it can hold hundreds. */
export function GroupedList<Item>({ groups, keyOf, rowFor, ...props }: Props<Item>): ReactNode {
  function draw({ item: line }: { item: Line<Item> }): ReactElement {
    if ('heading' in line) return <View className="pb-1.5 pt-3.5">{line.heading}</View>;

    const top = line.isFirst ? 'rounded-t-xl border-t pt-1' : '';
    const bottom = line.isLast ? 'rounded-b-xl border-b pb-1' : '';

    return (
      <View className={`border-x border-line bg-card px-2.5 ${top} ${bottom}`}>
        {rowFor(line.item)}
      </View>
    );
  }

  return (
    <CardList
      data={groups.flatMap(linesOf)}
      keyExtractor={(line) => ('heading' in line ? line.key : keyOf(line.item))}
      getItemType={(line) => ('heading' in line ? 'heading' : 'row')}
      renderItem={draw}
      ItemSeparatorComponent={null}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
