import { isClosedOn, type Route } from '@cengia/core/routes';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/ui/Note';
import { useOtherFerratas } from '@/src/hooks/routes/useOtherFerratas';
import { useToday } from '@/src/hooks/time/useToday';

function Notes({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const others = useOtherFerratas(route);

  const grade = Math.max(...others.map(({ difficulty }) => difficulty));
  const closed = others.some(({ closure }) => closure && isClosedOn(closure, today));

  return (
    <>
      {closed && <Note icon={TriangleAlert} tone="alarm" text={t('guide.takesClosed')} />}
      {grade > route.difficulty && (
        <Note icon={ChevronsUp} tone="rust" text={t('guide.takesHarder', { grade })} />
      )}
    </>
  );
}

/** Says that the day takes a harder or a closed ferrata too. It goes wherever the day is given. */
export function DayWarnings({ route }: { route: Route }): ReactNode {
  return route.dayTakes.length > 0 && <Notes route={route} />;
}
