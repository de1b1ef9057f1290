import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedStatus } from '@/src/components/packs/SavedStatus';
import { ReportButton } from '@/src/components/reports/ReportButton';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useSharedList } from '@/src/hooks/remote/useSaved';
import { hasStatus } from '@/src/lib/api/errors';
import { askToSignIn } from '@/src/store/signInRequest';

import { SharedItems } from './SharedItems';

function PrivateListScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();

  return (
    <Screen>
      <Signpost
        icon={Lock}
        title={t('lists.refusal.list_private')}
        message={t('lists.sharing.privateMessage')}
      >
        {account ? (
          <Button label={t('common.openMap')} onPress={() => router.dismissTo('/')} />
        ) : (
          <Button
            label={t('lists.sharing.isYours')}
            onPress={() => askToSignIn({ reason: t('lists.signInReason') })}
          />
        )}
      </Signpost>
    </Screen>
  );
}

/** Someone else's list, opened by its link. */
export function SharedListScreen({ id }: { id: string }): ReactNode {
  const { query, savedAt } = useSharedList(id);
  const list = query.data;
  const status = <SavedStatus alone query={query} savedAt={savedAt} />;

  if (hasStatus(query.error, 404)) return <NotFoundScreen />;
  if (hasStatus(query.error, 403)) return <PrivateListScreen />;

  return (
    <Screen
      scrolls={!list}
      actions={
        list?.shared && <ReportButton target={{ type: 'list', id: list.id }} author={list.owner} />
      }
    >
      {list ? <SharedItems list={list} linkId={id} status={status} /> : status}
    </Screen>
  );
}
