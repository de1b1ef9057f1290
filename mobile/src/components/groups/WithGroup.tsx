import type { Group } from '@cengia/core/groups';
import type { ComponentType, ReactNode } from 'react';

import { useFirstFound } from '../../hooks/useFirstFound';
import { useRecords } from '../../hooks/useRecords';
import { MembersOnly } from '../auth/MembersOnly';
import { type KeptList, WithList } from '../lists/WithList';
import { NotFoundScreen } from '../shell/NotFoundScreen';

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
