import { inviteCodeSchema } from '@cengia/core/groups';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InviteScreen } from '@/src/components/groups/InviteScreen';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';

export default function InvitePage(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { data } = inviteCodeSchema.safeParse({ inviteCode: code });

  return data ? <InviteScreen inviteCode={data.inviteCode} /> : <NotFoundScreen />;
}
