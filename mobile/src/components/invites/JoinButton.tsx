import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { Note } from '@/src/components/ui/Note';
import { useAccount } from '@/src/hooks/account/useAccount';
import { type JoinWrite, useJoining } from '@/src/hooks/community/useJoining';
import { describeRefusal, writeName } from '@/src/lib/i18n/lookUp';
import { askToSignIn } from '@/src/store/signInRequest';

interface Props {
  /** It is queued, so a link can be opened with no signal. */
  joining: JoinWrite;
  signInReason: string;
}

export function JoinButton({ joining, signInReason: reason }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { request, isDead, join } = useJoining(joining);
  const failure = request?.state === 'failed' ? request.error : null;

  return (
    <>
      <FieldError
        message={isDead ? t('invite.join.dead') : failure && describeRefusal(t, failure)}
      />
      {request && !failure && <Note icon={CloudUpload} text={t('invite.join.waiting')} />}
      <Button
        kind="main"
        label={writeName(t, joining.kind)}
        disabled={isDead}
        onPress={account ? join : () => askToSignIn({ reason, action: join })}
      />
    </>
  );
}
