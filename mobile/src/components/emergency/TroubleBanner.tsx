import { openSettings } from 'expo-linking';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import type { FixTrouble } from '@/src/hooks/map/usePosition';

export function TroubleBanner({ trouble }: { trouble: FixTrouble }): ReactNode {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);

  return (
    <>
      <Banner
        icon={LocateOff}
        tone="rust"
        title={t(`emergency.trouble.${trouble}.title`)}
        message={t(`emergency.trouble.${trouble}.message`)}
      />
      {trouble === 'denied' && (
        <Button
          icon={Settings}
          label={t('emergency.openSettings')}
          onPress={() => openSettings().catch(() => setFailed(true))}
        />
      )}
      <FieldError message={failed ? t('emergency.noSettings') : null} />
    </>
  );
}
