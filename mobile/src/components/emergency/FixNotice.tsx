import { openSettings } from 'expo-linking';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { Note } from '@/src/components/ui/Note';
import type { FixStatus } from '@/src/hooks/map/useFix';

interface Props {
  status: FixStatus;
  onRetry: () => Promise<void>;
}

/** Says what the receiver is doing, or what stops it and the way on. */
export function FixNotice({ status, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);

  if (status === 'seeking') return <Note icon={Locate} text={t('emergency.seeking')} />;
  if (status === 'following') return <Note icon={LocateFixed} text={t('emergency.following')} />;

  return (
    <>
      <Banner
        icon={LocateOff}
        tone="rust"
        title={t(`emergency.trouble.${status}.title`)}
        message={t(`emergency.trouble.${status}.message`)}
      />
      {status === 'denied' && (
        <Button
          icon={Settings}
          label={t('emergency.openSettings')}
          onPress={() => openSettings().catch(() => setFailed(true))}
        />
      )}
      <FieldError message={failed ? t('emergency.noSettings') : null} />
      {status !== 'noFix' && (
        <Button icon={LocateFixed} label={t('emergency.seek')} onPress={onRetry} />
      )}
    </>
  );
}
