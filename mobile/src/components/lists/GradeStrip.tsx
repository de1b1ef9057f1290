import { GRADES } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradeTile } from '@/src/components/route/GradeTile';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

/** The grades that occur among some routes, easiest first. */
export function GradeStrip({ routeIds }: { routeIds: string[] }): ReactNode {
  const { byId } = useCatalogue();
  const present = new Set(routeIds.map((id) => byId.get(id)?.difficulty));
  const grades = GRADES.filter((grade) => present.has(grade));

  if (grades.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1 py-0.5">
      {grades.map((grade) => (
        <GradeTile key={grade} grade={grade} size={26} />
      ))}
    </View>
  );
}
