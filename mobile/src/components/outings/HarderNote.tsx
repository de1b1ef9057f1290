import type { Timetable } from '@cengia/core/plan';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { useEntries } from '@/src/hooks/logbook/useEntries';

/** Worked out from the logbook on this phone, so nobody else can learn of it. */
export function HarderNote({ timetable }: { timetable: Timetable }): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries();
  if (!entries) return null;

  const walked = [...timetable.routes, ...timetable.alsoTakes];
  const grade = Math.max(...walked.map(({ difficulty }) => difficulty));
  const logged = entries.reduce(
    (hardest, { route }) => Math.max(hardest, route?.difficulty ?? 0),
    0,
  );
  if (grade <= logged) return null;

  return (
    <Banner
      icon={ChevronsUp}
      tone="rust"
      title={t(logged > 0 ? 'outings.harder' : 'outings.nothingLogged', { grade })}
      message={t('outings.onlyForYou')}
    />
  );
}
