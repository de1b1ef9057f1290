import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { usePackActions } from '@/src/hooks/packs/usePacks';
import type { Pack } from '@/src/lib/packs/tables';

export function SavePackButton({ pack, label }: { pack: Pack; label?: string }): ReactNode {
  const { t } = useTranslation();
  const { save } = usePackActions();

  return (
    <Button
      className="grow px-2"
      icon={CloudDownload}
      label={label ?? t('packs.save')}
      onPress={() => save(pack)}
    />
  );
}
