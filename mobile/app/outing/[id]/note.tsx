import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OutingNoteScreen } from '@/src/components/outings/OutingNoteScreen';
import { WithOuting } from '@/src/components/outings/WithOuting';

export default function OutingNotePage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithOuting id={id} screen={OutingNoteScreen} isForm />;
}
