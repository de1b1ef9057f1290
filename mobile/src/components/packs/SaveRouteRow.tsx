import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/src/components/ui/ActionRow';
import { usePackActions, usePacks } from '@/src/hooks/packs/usePacks';
import { usePackStatus } from '@/src/hooks/packs/usePackStatus';
import { routePack } from '@/src/lib/packs/sources';

import { PACK_LOOKS, phaseText } from './PackSummary';

/** Offers to save a route, and says what that brings. Once it is saved, says how it stands. */
export function SaveRouteRow({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { save } = usePackActions();
  const pack = routePack(route);
  const status = usePackStatus(pack.routeIds);
  const savedIn = usePacks().find(({ routeIds }) => routeIds.includes(route.id));

  const parts = status.routes.flatMap(({ partStatuses }) => partStatuses);
  const detail = parts.map(({ part }) => t(`packs.part.${part}`)).join(' · ');

  return (
    <ActionRow
      icon={savedIn ? PACK_LOOKS[status.phase].icon : CloudDownload}
      label={savedIn ? phaseText(t, status) : t('packs.save')}
      detail={detail}
      onPress={() => (savedIn ? router.push(`/offline/${savedIn.id}`) : save(pack))}
    />
  );
}
