import type { Route } from '@cengia/core/routes';
import RouteIcon from 'lucide-react-native/icons/route';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useRecordedDay } from '@/src/hooks/recordings/useRecordedDay';
import { useLineDraft } from '@/src/store/lineDraft';

import { TrimScreen } from './TrimScreen';

export function OfferLineScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { day, error, pick } = useRecordedDay(route);
  const brought = useLineDraft((held) => (held.routeId === route.id ? held.draft : null));

  const draft = day?.draft ?? brought;
  if (draft) return <TrimScreen route={route} proposed={draft} />;

  return (
    <Screen kind="form" title={t('lineOffers.title')}>
      <Signpost icon={RouteIcon} title={t('lineOffers.headline')} message={t('lineOffers.message')}>
        <Button kind="main" icon={Watch} label={t('lineOffers.choose')} onPress={pick} />
        <Text variant="small" tone="faint" className="text-center">
          {t('recordings.formats')}
        </Text>
        <FieldError message={error ?? (day && t('recordings.fault.not_whole'))} />
      </Signpost>
    </Screen>
  );
}
