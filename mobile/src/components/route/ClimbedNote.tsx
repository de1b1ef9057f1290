import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/ui/Note';

export function ClimbedNote({ times = 0 }: { times?: number }): ReactNode {
  const { t } = useTranslation();
  if (times === 0) return null;

  const text = t(times === 2 ? 'route.climbedTwice' : 'route.climbed', { count: times });

  return <Note icon={CircleCheck} tone="sky" text={text} />;
}
