import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useShareLink } from '@/src/hooks/ui/useSharing';
import { showToast } from '@/src/store/toasts';

/** An invite's link, and the ways to pass it on. `title` goes with it into the chat. */
export function InviteLink({ title, path }: { title: string; path: string }): ReactNode {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const url = useServices().apiUrl + path;

  async function copy(): Promise<void> {
    const copied = await setStringAsync(url).catch(() => false);

    if (copied) showToast(t('invite.copied'));
    else showToast(t('invite.notCopied'), 'error');
  }

  return (
    <>
      <View className="rounded-xl bg-well px-3.5 py-3">
        <Text variant="digits" selectable>
          {url}
        </Text>
      </View>
      <Button
        kind="main"
        icon={Share2}
        label={t('lists.sharing.start')}
        onPress={() => shareLink(title, path)}
      />
      <Button icon={Copy} label={t('invite.copy')} onPress={copy} />
    </>
  );
}
