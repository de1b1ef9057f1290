import type { Timetable } from '@cengia/core/plan';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { useAchievements } from '@/src/hooks/logbook/useLogbook';
import { useRecords } from '@/src/hooks/sync/useRecords';

/** Worked out from the logbook on this phone, so nobody else can learn of it. */
export function HarderNote({ timetable }: { timetable: Timetable }): ReactNode {
  const { t } = useTranslation();
  const { climbed } = useAchievements();
  const isKnown = useRecords('checkIn') !== undefined;

  const hardestOf = (routes: { difficulty: number | null }[]): number =>
    Math.max(0, ...routes.map(({ difficulty }) => difficulty ?? 0));

  const grade = hardestOf([...timetable.routes, ...timetable.alsoTakes]);
  const logged = hardestOf(climbed);
  if (!isKnown || grade <= logged) return null;

  return (
    <Banner
      icon={ChevronsUp}
      tone="rust"
      title={t(logged > 0 ? 'outings.harder' : 'outings.nothingLogged', { grade })}
      message={t('outings.onlyForYou')}
    />
  );
}
