import type { Timetable } from '@cengia/core/plan';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteWarnings } from '@/src/components/route/RouteWarnings';
import { Note } from '@/src/components/ui/Note';

/** The ferratas that lie within the day's walks. */
export function AlsoTaken({ timetable }: { timetable: Timetable }): ReactNode {
  const { t } = useTranslation();
  const hardest = Math.max(...timetable.routes.map(({ difficulty }) => difficulty));

  return timetable.alsoTakes.map((route) => (
    <View key={route.id} className="gap-0.5">
      <Note
        icon={Link}
        tone={route.difficulty > hardest ? 'rust' : 'faint'}
        text={t('timetable.alsoTakes', { name: route.name, grade: route })}
      />
      <RouteWarnings route={route} on={timetable.date} />
    </View>
  ));
}
