import { type Group, MEMBERS_PER_GROUP } from '@cengia/core/groups';
import { linkPaths } from '@cengia/core/links';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Chip } from '@/src/components/ui/Chip';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useShareLink } from '@/src/hooks/ui/useSharing';
import { showToast } from '@/src/store/toasts';

import { NewInviteButton } from './NewInviteButton';
import { UnsentGroupBanner } from './UnsentGroupBanner';

export function InviteButton({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const shareLink = useShareLink();
  const isOwner = useAccount()?.id === group.ownerId;
  const [open, setOpen] = useState(false);

  const path = group.inviteCode === null ? null : linkPaths.invite(group.inviteCode);
  const places = MEMBERS_PER_GROUP - group.memberCount;

  async function copy(url: string): Promise<void> {
    const copied = await setStringAsync(url).catch(() => false);

    if (copied) showToast(t('invite.copied'));
    else showToast(t('invite.notCopied'), 'error');
  }

  return (
    <>
      <Chip
        role="button"
        icon={UserPlus}
        label={t('invite.open')}
        selected={false}
        onPress={() => setOpen(true)}
      />

      <Sheet open={open} title={t('invite.title')} onClose={() => setOpen(false)}>
        <Text tone="faint">
          {places > 0 ? t('invite.places', { count: places }) : t('invite.join.fullMessage')}
        </Text>

        {path === null ? (
          <UnsentGroupBanner />
        ) : (
          <>
            <View className="rounded-xl bg-well px-3.5 py-3">
              <Text variant="digits" selectable>
                {apiUrl + path}
              </Text>
            </View>
            <Button
              kind="main"
              icon={Share2}
              label={t('lists.sharing.start')}
              onPress={() => shareLink(group.name, path)}
            />
            <Button icon={Copy} label={t('invite.copy')} onPress={() => copy(apiUrl + path)} />
            {isOwner && <NewInviteButton groupId={group.id} />}
          </>
        )}
      </Sheet>
    </>
  );
}
