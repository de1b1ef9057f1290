import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Placeholders } from '@/src/components/ui/Placeholders';
import { Signpost } from '@/src/components/ui/Signpost';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useFilled } from '@/src/hooks/sync/useRecords';
import { useSyncStatus } from '@/src/hooks/sync/useSyncStatus';
import { askToSignIn } from '@/src/store/signInRequest';

/** Stands where the member's records will be, and says whether they are coming or held up. */
export function FillStatus(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isFilled = useFilled();
  const online = useOnline();
  const hasFailed = useSyncStatus('error') !== null;
  const signInNeeded = useSyncStatus('signInNeeded');
  const title = t('account.unfilled.title');
  const signInAgain = t('outbox.signInAgain');

  if (isFilled || (online && !hasFailed)) return <Placeholders />;

  if (!online) {
    return <Signpost icon={RadioTower} title={title} message={t('account.unfilled.offline')} />;
  }

  return (
    <Signpost icon={CloudAlert} title={title} message={t('account.unfilled.failed')}>
      {signInNeeded ? (
        <Button label={signInAgain} onPress={() => askToSignIn({ reason: signInAgain })} />
      ) : (
        <Button label={t('common.retry')} onPress={() => account?.sync.aheadOfUploads()} />
      )}
    </Signpost>
  );
}
