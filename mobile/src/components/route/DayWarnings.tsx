import type { Route } from '@cengia/core/routes';
import { dayWarnings } from '@cengia/core/wording';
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

  const { closed, harder } = dayWarnings(t, route, others, today);

  return (
    <>
      {closed !== null && <Note icon={TriangleAlert} tone="alarm" text={closed} />}
      {harder !== null && <Note icon={ChevronsUp} tone="rust" text={harder} />}
    </>
  );
}

/** Says that the day takes a harder or a closed ferrata too. It goes wherever the day is given. */
export function DayWarnings({ route }: { route: Route }): ReactNode {
  return route.dayTakes.length > 0 && <Notes route={route} />;
}
