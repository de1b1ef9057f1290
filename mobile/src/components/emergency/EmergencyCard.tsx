import type { Route } from '@cengia/core/routes';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { Placeholders } from '@/src/components/ui/Placeholders';
import { Screen } from '@/src/components/ui/Screen';
import { useFix } from '@/src/hooks/map/useFix';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useNow } from '@/src/hooks/time/useNow';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { positionMessage, type Readout, readOut } from '@/src/lib/emergency/readout';

import { CallButton } from './CallButton';
import { CallGuide } from './CallGuide';
import { FixNotice } from './FixNotice';
import { PositionCard } from './PositionCard';
import { RouteCard } from './RouteCard';

function ShareButton({ readout, dayRoute }: { readout: Readout; dayRoute?: Route }): ReactNode {
  const { t } = useTranslation();
  const { share } = useServices();
  const [failed, setFailed] = useState(false);

  function offer(): Promise<void> {
    setFailed(false);

    return share.text(positionMessage(t, readout, dayRoute)).catch(() => setFailed(true));
  }

  return (
    <>
      <Button icon={Share2} label={t('emergency.share')} onPress={offer} />
      <FieldError message={failed ? t('common.notShared') : null} />
    </>
  );
}

interface Props {
  /** The route of the day that is under way. */
  dayRoute?: Route;
  onBack?: () => void;
}

/**
 * It also shows while the app is locked. So it reads nothing of the member, opens no other screen,
 * and tells of failures in place, since the lock hides toasts.
 */
export function EmergencyCard({ dayRoute, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const routes = useCatalogue().listed;
  const { position, status, askAgain } = useFix();

  const readout = position && readOut(position, { routes, now, t, format });

  return (
    <Screen title={t('emergency.title')} onBack={onBack} footer={<CallButton />}>
      <FixNotice status={status} onRetry={askAgain} />
      {status === 'seeking' && !readout && <Placeholders count={1} height={160} />}

      {readout && <PositionCard readout={readout} />}
      <RouteCard dayRoute={dayRoute} nearest={readout?.nearest ?? null} />
      {readout && <ShareButton readout={readout} dayRoute={dayRoute} />}

      <CallGuide />
    </Screen>
  );
}
