import { metresBetween } from '@cengia/core/distance';
import type { Route } from '@cengia/core/routes';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/src/components/route/RouteRow';
import { SearchField } from '@/src/components/search/SearchField';
import { Sheet } from '@/src/components/ui/Sheet';
import { Signpost } from '@/src/components/ui/Signpost';
import { useRouteSearch } from '@/src/hooks/search/useRouteSearch';
import { useFormat } from '@/src/hooks/ui/useFormat';

const MOST_SHOWN = 8;

interface Choice {
  /** The day's last route, near which the choice begins. */
  after: Route;
  linkedIds: string[];
  onChoose: (route: Route) => void;
}

function NearestRoutes({ after, linkedIds, onChoose }: Choice): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');

  const routes = useRouteSearch(query, 'distance', [after])
    .filter(({ id }) => !linkedIds.includes(id))
    .slice(0, MOST_SHOWN);

  return (
    <>
      <SearchField value={query} onChange={setQuery} />
      {routes.map((route) => (
        <RouteRow
          key={route.id}
          route={route}
          whereabouts={t('guide.away', { distance: format.distance(metresBetween(after, route)) })}
          onPress={() => onChoose(route)}
        />
      ))}
      {routes.length === 0 && <Signpost icon={SearchX} title={t('plan.noneFound')} />}
    </>
  );
}

interface Props extends Choice {
  open: boolean;
  onClose: () => void;
}

export function LinkRouteSheet({ open, onClose, ...choice }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet open={open} title={t('plan.link')} onClose={onClose}>
      <NearestRoutes {...choice} />
    </Sheet>
  );
}
