import { groupApi } from '@cengia/core/groups';
import { Redirect } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useJoining } from '../../hooks/useJoining';
import { useRecords } from '../../hooks/useRecords';
import { useRemote } from '../../hooks/useRemote';
import { hasStatus } from '../../lib/api/errors';
import { fromAnyArea } from '../../lib/i18n/lookUp';
import { askToSignIn } from '../../store/signInRequest';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Note } from '../ui/Note';
import { RemoteStatus } from '../ui/Remote';
import { Screen } from '../ui/Screen';
import { GroupTerms } from './GroupTerms';
import { InviteCard } from './InviteCard';

const REFUSALS = { full: 'group_full', removed: 'removed_from_group' } as const;

export function InviteScreen({ inviteCode }: { inviteCode: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { request, join } = useJoining(inviteCode);
  const joined = useRecords('group')?.find((group) => group.inviteCode === inviteCode);
  const query = useRemote(groupApi.invite, { params: { inviteCode } });

  if (joined) return <Redirect href={`/group/${joined.id}`} />;
  if (hasStatus(query.error, 404)) return <NotFoundScreen />;

  const invite = query.data;
  const bar =
    invite?.standing === 'full' || invite?.standing === 'removed' ? invite.standing : null;
  const failure = request?.state === 'failed' ? request.error : null;

  function accept(): unknown {
    const action = (): Promise<void> => join(invite);

    return account ? action() : askToSignIn({ reason: t('groups.join.signInReason'), action });
  }

  return (
    <Screen
      title={t('groups.join.title')}
      footer={
        // A guest may be a member of a full group already, and finds out by signing in.
        !(bar && account) && (
          <>
            {failure && (
              <FieldError message={fromAnyArea(t, `refusal.${failure.code}`, failure.message)} />
            )}
            {request && !failure && <Note icon={CloudUpload} text={t('groups.join.waiting')} />}
            <Button kind="main" label={t('groups.write.joinGroup')} onPress={accept} />
          </>
        )
      }
    >
      <RemoteStatus query={query} />
      {invite && <InviteCard invite={invite} />}

      {bar ? (
        <Banner
          icon={Ban}
          tone="alarm"
          title={t(`groups.refusal.${REFUSALS[bar]}`)}
          message={t(`groups.join.${bar}Message`)}
        />
      ) : (
        <GroupTerms />
      )}
    </Screen>
  );
}
