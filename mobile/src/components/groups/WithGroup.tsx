import type { Group } from '@cengia/core/groups';
import type { ComponentType, ReactNode } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { MembersOnly } from '../auth/MembersOnly';
import { type KeptList, WithList } from '../lists/WithList';

export interface JoinedGroup extends KeptList {
  group: Group;
}

interface Props {
  id: string;
  screen: ComponentType<JoinedGroup>;
}

/** Finds one of the member's groups, which is on the phone for exactly as long as its list is. */
export function WithGroup({ id, screen: GroupPage }: Props): ReactNode {
  const group = useRecords('group')?.find((each) => each.id === id);

  return (
    <MembersOnly>
      <WithList id={id}>{(kept) => group && <GroupPage group={group} {...kept} />}</WithList>
    </MembersOnly>
  );
}
