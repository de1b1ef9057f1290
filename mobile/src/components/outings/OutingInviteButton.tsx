import { linkPaths } from '@cengia/core/links';
import type { Outing } from '@cengia/core/outings';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteLink } from '@/src/components/invites/InviteLink';
import { NewInviteButton } from '@/src/components/invites/NewInviteButton';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { useOrganises } from '@/src/hooks/outings/useOutings';
import { useRecords } from '@/src/hooks/sync/useRecords';

export function OutingInviteButton({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const organises = useOrganises(outing);
  const hasGroups = Boolean(useRecords('group')?.length);
  const [open, setOpen] = useState(false);
  const { id, inviteCode, groupId } = outing;

  function chooseGroup(): void {
    setOpen(false);
    router.push(`/outing/${id}/edit`);
  }

  return (
    <>
      <IconButton icon={Share2} label={t('invite.open')} onPress={() => setOpen(true)} />

      <Sheet open={open} title={t('outingInvite.title')} onClose={() => setOpen(false)}>
        <Text tone="faint">{t('outingInvite.terms')}</Text>

        {inviteCode === null ? (
          <Banner
            icon={CloudUpload}
            title={t('outbox.waiting')}
            message={t('outingInvite.notYet')}
          />
        ) : (
          <>
            <InviteLink title={t('outingInvite.join.title')} path={linkPaths.outing(inviteCode)} />
            {organises && <NewInviteButton type="outing" id={id} />}
          </>
        )}

        {organises && hasGroups && !groupId && (
          <Button icon={Users} label={t('outingInvite.inGroup')} onPress={chooseGroup} />
        )}
      </Sheet>
    </>
  );
}
