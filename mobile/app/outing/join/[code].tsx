import { inviteCodeSchema } from '@cengia/core/groups';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OutingInviteScreen } from '@/src/components/outings/OutingInviteScreen';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';

export default function OutingInvitePage(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { data } = inviteCodeSchema.safeParse({ inviteCode: code });

  return data ? <OutingInviteScreen inviteCode={data.inviteCode} /> : <NotFoundScreen />;
}
