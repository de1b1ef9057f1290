import { type Group, MEMBERS_PER_GROUP } from '@cengia/core/groups';
import { linkPaths } from '@cengia/core/links';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteLink } from '@/src/components/invites/InviteLink';
import { NewInviteButton } from '@/src/components/invites/NewInviteButton';
import { Chip } from '@/src/components/ui/Chip';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { useAccount } from '@/src/hooks/account/useAccount';

import { UnsentGroupBanner } from './UnsentGroupBanner';

export function InviteButton({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useAccount()?.id === group.ownerId;
  const [open, setOpen] = useState(false);

  const path = group.inviteCode === null ? null : linkPaths.invite(group.inviteCode);
  const places = MEMBERS_PER_GROUP - group.memberCount;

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
            <InviteLink title={group.name} path={path} />
            {isOwner && <NewInviteButton type="group" id={group.id} />}
          </>
        )}
      </Sheet>
    </>
  );
}
