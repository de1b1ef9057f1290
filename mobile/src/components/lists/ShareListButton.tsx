import type { List } from '@cengia/core/lists';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { IconButton } from '@/src/components/ui/IconButton';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { useListSharing } from '@/src/hooks/lists/useListSharing';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useShareLink } from '@/src/hooks/ui/useSharing';
import { showToast } from '@/src/store/toasts';

export function ShareListButton({ list }: { list: List }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const shareLink = useShareLink();
  const { setShared, readLink, error } = useListSharing(list.id);
  const [open, setOpen] = useState(false);

  async function share(): Promise<void> {
    if (!list.shared && !(await setShared(true))) return;

    setOpen(false);
    await shareLink(list.name, await readLink());
  }

  async function stopSharing(): Promise<void> {
    if (!(await setShared(false))) return;

    setOpen(false);
    showToast(t('lists.sharing.stopped'));
  }

  return (
    <>
      <IconButton icon={Share2} label={t('common.share')} onPress={() => setOpen(true)} />

      <Sheet open={open} title={t('lists.sharing.title')} onClose={() => setOpen(false)}>
        <Text tone="faint">{t(list.shared ? 'lists.sharing.isOn' : 'lists.sharing.warning')}</Text>
        {!online && (
          <Banner
            icon={CloudOff}
            title={t('common.offline')}
            message={t('lists.sharing.needsSignal')}
          />
        )}
        <FieldError message={error} />

        <Button
          kind="main"
          icon={Share2}
          label={t('lists.sharing.start')}
          disabled={!online && !list.shared}
          onPress={share}
        />
        {list.shared && (
          <Button
            icon={Lock}
            label={t('lists.sharing.stop')}
            disabled={!online}
            onPress={stopSharing}
          />
        )}
      </Sheet>
    </>
  );
}
