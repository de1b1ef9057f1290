import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { ConditionReportScreen } from '@/src/components/conditions/ConditionReportScreen';
import { WithRoute } from '@/src/components/route/WithRoute';

export default function ConditionReportPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <MembersOnly needsNoRecords>
      <WithRoute id={id} screen={ConditionReportScreen} />
    </MembersOnly>
  );
}
