import { openSettings } from 'expo-linking';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FixTrouble } from '../../hooks/usePosition';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';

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
