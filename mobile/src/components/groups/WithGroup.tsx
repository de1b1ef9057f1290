import type { Group } from '@cengia/core/groups';
import type { ComponentType, ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { type KeptList, WithList } from '@/src/components/lists/WithList';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { useFirstFound } from '@/src/hooks/forms/useFirstFound';
import { useRecords } from '@/src/hooks/sync/useRecords';

export interface JoinedGroup extends KeptList {
  group: Group;
}

interface Props {
  id: string;
  screen: ComponentType<JoinedGroup>;
  /** As for `WithList`. */
  isForm?: boolean;
}

/** Finds one of the member's groups, which is on the phone for exactly as long as its list is. */
export function WithGroup({ id, screen: GroupPage, isForm }: Props): ReactNode {
  const found = useRecords('group')?.find((each) => each.id === id);
  const opened = useFirstFound(found);
  const group = found ?? opened;

  return (
    <MembersOnly>
      <WithList id={id} isForm={isForm} otherwise={<NotFoundScreen kind="group" />}>
        {(kept) => group && <GroupPage group={group} {...kept} />}
      </WithList>
    </MembersOnly>
  );
}
