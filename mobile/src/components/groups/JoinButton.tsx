import type { Invite } from '@cengia/core/groups';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { Note } from '@/src/components/ui/Note';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useJoining } from '@/src/hooks/community/useJoining';
import { describeRefusal } from '@/src/lib/i18n/lookUp';
import { askToSignIn } from '@/src/store/signInRequest';

interface Props {
  inviteCode: string;
  /** Missing with no signal. The request is queued all the same. */
  invite: Invite | undefined;
}

export function JoinButton({ inviteCode, invite }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { request, join } = useJoining(inviteCode);
  const failure = request?.state === 'failed' ? request.error : null;

  const action = (): Promise<void> => join(invite);
  const signInFirst = (): void => askToSignIn({ reason: t('invite.join.signInReason'), action });

  // The server has let them in, and the pull that brings the group has not got through yet.
  if (invite?.standing === 'member')
    return <Note icon={CloudDownload} text={t('invite.join.joined')} />;

  return (
    <>
      <FieldError message={failure && describeRefusal(t, failure)} />
      {request && !failure && <Note icon={CloudUpload} text={t('invite.join.waiting')} />}
      <Button
        kind="main"
        label={t('groups.write.joinGroup')}
        onPress={account ? action : signInFirst}
      />
    </>
  );
}
