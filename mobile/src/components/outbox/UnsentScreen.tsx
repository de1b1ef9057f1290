import { useFocusEffect } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FillStatus } from '@/src/components/account/FillStatus';
import { SignInButton } from '@/src/components/auth/SignInButton';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { CardList } from '@/src/components/ui/CardList';
import { Placeholders } from '@/src/components/ui/Placeholders';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useQueueActions } from '@/src/hooks/sync/useQueueActions';
import { useFilled } from '@/src/hooks/sync/useRecords';
import { useShortfall } from '@/src/hooks/sync/useShortfall';
import { useSyncStatus } from '@/src/hooks/sync/useSyncStatus';
import { useUnsent } from '@/src/hooks/sync/useUnsent';
import { heldByFailures } from '@/src/lib/sync/order';
import { countBannerInSight } from '@/src/store/unsentBanners';
import { goBack } from '@/src/utils/goBack';

import { UnsentCard } from './UnsentCard';
import { useQueueNews } from './useQueueNews';

/** Every write that the server does not have yet, with the failed ones first. */
export function UnsentScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const signInNeeded = useSyncStatus('signInNeeded');
  const isFilled = useFilled();
  const shortfall = useShortfall();
  const queue = useUnsent();
  const news = useQueueNews();
  const actions = useQueueActions();

  const held = heldByFailures(queue ?? []);
  const failed = queue?.filter(({ state }) => state === 'failed') ?? [];
  const waiting = queue?.filter(({ state }) => state !== 'failed') ?? [];

  useFocusEffect(countBannerInSight);

  function mainAction(): ReactNode {
    if (signInNeeded) return <SignInButton />;

    if (failed.length > 1) {
      const label = t('outbox.retryAll');

      return <Button kind="main" label={label} onPress={() => actions.retry(failed)} />;
    }

    const canSend = online && waiting.some(({ id }) => !held.has(id));

    return canSend && <Button kind="main" label={t('outbox.sendNow')} onPress={actions.sendNow} />;
  }

  if (queue?.length === 0) {
    return (
      <Screen title={t('outbox.title')} footer={mainAction()}>
        {news && <Banner {...news.banner} />}
        {isFilled ? (
          <Signpost
            icon={shortfall ? CloudAlert : CloudCheck}
            title={t(shortfall ? `outbox.${shortfall}.title` : 'outbox.empty')}
            message={t(shortfall ? `outbox.${shortfall}.message` : 'outbox.emptyMessage')}
          >
            <Button label={t('common.done')} onPress={goBack} />
          </Signpost>
        ) : (
          <FillStatus />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={t('outbox.title')} scrolls={false} footer={mainAction()}>
      <CardList
        data={[...failed, ...waiting]}
        keyExtractor={(write) => write.id}
        renderItem={({ item }) => <UnsentCard write={item} held={held.has(item.id)} />}
        ListHeaderComponent={
          news && (
            <View className="pb-3">
              <Banner {...news.banner} />
            </View>
          )
        }
        ListEmptyComponent={<Placeholders />}
      />
    </Screen>
  );
}
