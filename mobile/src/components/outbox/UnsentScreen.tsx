import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnline } from '../../hooks/useOnline';
import { useQueueActions } from '../../hooks/useQueueActions';
import { useSignInNeeded, useUnsent } from '../../hooks/useUnsent';
import { heldByFailures } from '../../lib/sync/order';
import { goBack } from '../../utils/goBack';
import { SignInButton } from '../auth/SignInButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { Placeholders } from '../ui/Placeholders';
import { Screen } from '../ui/Screen';
import { Signpost } from '../ui/Signpost';
import { UnsentCard } from './UnsentCard';
import { useQueueNews } from './useQueueNews';

/** Every write that the server does not have yet, with the failed ones first. */
export function UnsentScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const signInNeeded = useSignInNeeded();
  const queue = useUnsent();
  const news = useQueueNews();
  const actions = useQueueActions();

  const held = useMemo(() => heldByFailures(queue ?? []), [queue]);
  const failed = queue?.filter(({ state }) => state === 'failed') ?? [];
  const waiting = queue?.filter(({ state }) => state !== 'failed') ?? [];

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
        <Signpost icon={CloudCheck} title={t('outbox.empty')} message={t('outbox.emptyMessage')}>
          <Button label={t('common.done')} onPress={goBack} />
        </Signpost>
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
