import type { Author } from '@cengia/core/members';
import type { ReportReason, ReportTarget } from '@cengia/core/reports';
import { randomUUID } from 'expo-crypto';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { IconButton, type IconButtonProps } from '@/src/components/ui/IconButton';
import { Row } from '@/src/components/ui/Row';
import { Sheet } from '@/src/components/ui/Sheet';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useAsMember } from '@/src/hooks/account/useAsMember';
import { useBlocks } from '@/src/hooks/community/useBlocks';
import { useRecordsSoFar } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { showToast } from '@/src/store/toasts';

import { ReasonPicker } from './ReasonPicker';

interface Props extends Pick<IconButtonProps, 'shape' | 'tone' | 'floating'> {
  target: { type: ReportTarget; id: string };
  author: Author;
}

/** Offers to report another member's photo, review or tip, or to block its author. */
export function ReportButton({ target, author, ...look }: Props): ReactNode {
  const { t } = useTranslation();
  const asMember = useAsMember();
  const write = useWrite();
  const { isBlocked, block } = useBlocks();
  const [open, setOpen] = useState(false);
  const reported = useRecordsSoFar('report')?.some(({ targetId }) => targetId === target.id);
  const name = author.displayName;

  if (useAccount()?.id === author.id) return null;

  function report(reason: ReportReason): void {
    const payload = { id: randomUUID(), targetType: target.type, targetId: target.id, reason };

    setOpen(false);
    asMember(t('reports.signInReason'), async () => {
      if (await write({ kind: 'createReport', payload })) showToast(t('reports.thanks'));
    });
  }

  function blockAuthor(): void {
    setOpen(false);
    block(author);
  }

  return (
    <>
      <IconButton
        {...look}
        icon={Ellipsis}
        label={t('reports.open', { name })}
        onPress={() => setOpen(true)}
      />

      <Sheet open={open} title={t(`reports.title.${target.type}`)} onClose={() => setOpen(false)}>
        {reported ? (
          <Banner icon={CircleCheck} title={t('reports.already')} />
        ) : (
          <ReasonPicker target={target.type} onReport={report} />
        )}
        {!isBlocked(author.id) && (
          <Row
            icon={Ban}
            tone="alarm"
            label={t('blocks.blockMember')}
            detail={t('blocks.blockDetail', { name })}
            onPress={blockAuthor}
          />
        )}
      </Sheet>
    </>
  );
}
