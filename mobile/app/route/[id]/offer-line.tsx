import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { OfferLineScreen } from '@/src/components/recordings/OfferLineScreen';
import { WithRoute } from '@/src/components/route/WithRoute';

export default function OfferLinePage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <MembersOnly needsNoRecords>
      <WithRoute id={id} screen={OfferLineScreen} />
    </MembersOnly>
  );
}
