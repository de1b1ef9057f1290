import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { ReviewScreen } from '@/src/components/reviews/ReviewScreen';
import { WithRoute } from '@/src/components/route/WithRoute';

export default function ReviewPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <MembersOnly>
      <WithRoute id={id} screen={ReviewScreen} />
    </MembersOnly>
  );
}
