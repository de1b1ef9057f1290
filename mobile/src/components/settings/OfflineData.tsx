import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PacksRow } from '@/src/components/packs/PacksRow';
import { Button } from '@/src/components/ui/Button';
import { Figure, Figures } from '@/src/components/ui/Figure';
import { Row } from '@/src/components/ui/Row';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useAttempt } from '@/src/hooks/remote/useAttempt';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useFilled, useRecords } from '@/src/hooks/sync/useRecords';
import { useShortfall } from '@/src/hooks/sync/useShortfall';
import { useUnsent } from '@/src/hooks/sync/useUnsent';
import { useAge } from '@/src/hooks/time/useAge';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { catalogueSyncedAt } from '@/src/lib/catalogue/catalogue';
import { describeError, ExplainedError } from '@/src/lib/i18n/lookUp';
import { showToast } from '@/src/store/toasts';

function UnsentRow(): ReactNode {
  const { t } = useTranslation();
  const isFilled = useFilled();
  const shortfall = useShortfall();
  const unsent = useUnsent();
  if (!unsent) return null;

  const settled = shortfall ? (`outbox.${shortfall}.title` as const) : 'settings.allSent';
  const idle = t(isFilled ? settled : 'account.unfilled.title');
  const failed = unsent.filter(({ state }) => state === 'failed').length;
  const waiting = unsent.length > 0 ? t('settings.waiting', { count: unsent.length }) : idle;

  return (
    <Row
      icon={failed > 0 ? CloudAlert : CloudUpload}
      tone={failed > 0 ? 'alarm' : undefined}
      label={t('settings.unsent')}
      detail={failed > 0 ? t('settings.failed', { count: failed }) : waiting}
      onPress={() => router.push('/unsent')}
    />
  );
}

function RefreshButton(): ReactNode {
  const { t } = useTranslation();
  const { packs, refresh, session } = useRuntime();
  const online = useOnline();

  const { attempt } = useAttempt({
    async mutationFn() {
      if (!online) throw new ExplainedError(t('common.needsSignal'));

      await refresh();

      const failure =
        session.account?.sync.status.getState().error ?? packs.activity.getState().failure;
      if (failure) throw failure;
    },
    onSuccess: () => showToast(t('settings.upToDate')),
    onError: (error) => showToast(describeError(t, error), 'error'),
  });

  return (
    <Button icon={RefreshCw} label={t('settings.refresh')} className="mb-1" onPress={attempt} />
  );
}

/** What is on the phone for when there is no signal, and how fresh it is. */
export function OfflineData(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const age = useAge();
  const account = useAccount();
  const [syncedAt] = usePreference(catalogueSyncedAt);

  const routes = useCatalogue().listed;
  const checkIns = useRecords('checkIn');
  const lists = useRecords('list');

  return (
    <RowGroup title={t('settings.offline')}>
      <View className="pt-1">
        <Figures>
          <Figure label={t('settings.routes')} value={format.number(routes.length)} />
          {account && checkIns && lists && (
            <>
              <Figure label={t('settings.checkIns')} value={format.number(checkIns.length)} />
              <Figure label={t('common.tabs.lists')} value={format.number(lists.length)} />
            </>
          )}
        </Figures>
      </View>

      <Row
        icon={Clock}
        label={t('settings.refreshed')}
        detail={syncedAt ? age(syncedAt) : t('settings.neverRefreshed')}
      />
      <PacksRow />
      {account && <UnsentRow />}
      <RefreshButton />
    </RowGroup>
  );
}
