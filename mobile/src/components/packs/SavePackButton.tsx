import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePackActions } from '../../hooks/usePacks';
import type { Pack } from '../../lib/packs/tables';
import { Button } from '../ui/Button';

export function SavePackButton({ pack, label }: { pack: Pack; label?: string }): ReactNode {
  const { t } = useTranslation();
  const { save } = usePackActions();

  return (
    <Button
      className="grow"
      icon={CloudDownload}
      label={label ?? t('packs.save')}
      onPress={() => save(pack)}
    />
  );
}
