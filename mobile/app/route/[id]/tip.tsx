import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { WithRoute } from '@/src/components/route/WithRoute';
import { TipScreen } from '@/src/components/tips/TipScreen';

export default function TipPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <MembersOnly>
      <WithRoute id={id} screen={TipScreen} />
    </MembersOnly>
  );
}
