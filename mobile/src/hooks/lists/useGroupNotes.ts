import { type ListItem, listItemId, type MemberNote } from '@cengia/core/lists';

import { useBlocks } from '@/src/hooks/community/useBlocks';
import { useMe, useRecords } from '@/src/hooks/sync/useRecords';

interface GroupNotes {
  own: string | null;
  /** The member's own first, and none by someone whom they have blocked. */
  all: MemberNote[];
}

/** Gives the members' notes on a group's route. Their own comes from the phone, sent or not. */
export function useGroupNotes(): (item: ListItem) => GroupNotes {
  const me = useMe();
  const { isBlocked } = useBlocks();
  const written = new Map(useRecords('groupNote')?.map((each) => [listItemId(each), each.note]));

  return (item) => {
    const own = written.get(listItemId(item)) ?? null;
    const others = (item.memberNotes ?? []).filter(
      ({ author }) => author.id !== me?.id && !isBlocked(author.id),
    );

    return { own, all: me && own ? [{ author: me, note: own }, ...others] : others };
  };
}
