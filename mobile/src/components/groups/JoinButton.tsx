import type { Invite } from '@cengia/core/groups';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useJoining } from '../../hooks/useJoining';
import { describeRefusal } from '../../lib/i18n/lookUp';
import { askToSignIn } from '../../store/signInRequest';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Note } from '../ui/Note';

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
