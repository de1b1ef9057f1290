import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Row';
import { Text } from '@/src/components/ui/Text';
import { usePacks } from '@/src/hooks/packs/usePacks';
import { usePackStatus } from '@/src/hooks/packs/usePackStatus';
import { routePack } from '@/src/lib/packs/sources';

import { PackControls } from './PackControls';
import { PackSummary } from './PackSummary';
import { PartTags } from './PartTags';
import { SavePackButton } from './SavePackButton';

/** How a saved route stands. Its map's card offers to save it. */
export function RoutePackCard({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const pack = routePack(route);
  const status = usePackStatus(pack.routeIds);
  const partStatuses = status.routes.flatMap((each) => each.partStatuses);

  const savedIn = usePacks().filter(({ routeIds }) => routeIds.includes(route.id));
  const lists = savedIn.filter(({ id }) => id !== pack.id);
  if (savedIn.length === 0) return null;

  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="label">
        {t('packs.cardTitle')}
      </Text>

      <PackSummary status={status} />
      <PartTags partStatuses={partStatuses} />

      {lists.map(({ id, name, source }) => (
        <Row
          key={id}
          icon={List}
          label={t(source === 'outing' ? 'packs.keptForOuting' : 'packs.keptWith', { name })}
          onPress={() => router.push(`/offline/${id}`)}
        />
      ))}

      {savedIn.length > lists.length ? (
        <PackControls pack={pack} status={status} />
      ) : (
        <SavePackButton pack={pack} label={t('packs.saveAlone')} />
      )}
    </Card>
  );
}
