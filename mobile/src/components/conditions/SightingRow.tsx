import type { Sighting } from '@cengia/core/conditions';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { ReportButton } from '@/src/components/reports/ReportButton';
import { IconButton } from '@/src/components/ui/IconButton';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useAskToDelete } from '@/src/hooks/forms/useAskToDelete';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useAge } from '@/src/hooks/time/useAge';
import { showToast } from '@/src/store/toasts';

import { ConditionTags } from './ConditionTags';
import { HiddenMark } from './HiddenMark';
import { HideSightingButton } from './HideSightingButton';

/** A report is deleted here. A check-in's conditions are changed in its form. */
function OwnAction({ sighting: { id, source } }: { sighting: Sighting }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const askToDelete = useAskToDelete('conditions');
  const look = { shape: 'bare', tone: 'faint' } as const;

  function edit(): void {
    router.push(`/check-in/${id}`);
  }

  async function remove(): Promise<void> {
    if (!(await askToDelete())) return;

    const removed = await write({ kind: 'removeConditionReport', payload: { id } });
    if (removed) showToast(t('conditions.deleted'));
  }

  return source === 'checkIn' ? (
    <IconButton {...look} icon={Pencil} label={t('logbook.edit')} onPress={edit} />
  ) : (
    <IconButton {...look} icon={Trash2} label={t('conditions.delete')} onPress={remove} />
  );
}

export function SightingRow({ sighting }: { sighting: Sighting }): ReactNode {
  const { t } = useTranslation();
  const { id, source, author, conditions, date } = sighting;
  const age = useAge()(date);
  const isOwn = useAccount()?.id === author.id;

  return (
    <View role="listitem" className="gap-1">
      <View className="-mr-2 flex-row items-center">
        <MemberLink member={author} detail={t(`conditions.source.${source}`, { age })} />
        {isOwn ? <OwnAction sighting={sighting} /> : <HideSightingButton sighting={sighting} />}
        <ReportButton
          shape="bare"
          tone="faint"
          target={{ type: 'conditions', id }}
          author={author}
        />
      </View>
      <View className="gap-1.5 pl-[46px]">
        <ConditionTags conditions={conditions} />
        {isOwn && <HiddenMark id={id} />}
        {isOwn && <UnsentMark record={`${source}:${id}`} />}
      </View>
    </View>
  );
}
