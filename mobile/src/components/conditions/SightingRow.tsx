import type { Sighting } from '@cengia/core/conditions';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '../../hooks/useAccount';
import { useAge } from '../../hooks/useAge';
import { useAskToDelete } from '../../hooks/useAskToDelete';
import { useWrite } from '../../hooks/useWrite';
import { showToast } from '../../store/toasts';
import { MemberLink } from '../members/MemberLink';
import { UnsentMark } from '../outbox/UnsentMark';
import { IconButton } from '../ui/IconButton';
import { ConditionTags } from './ConditionTags';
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
      </View>
      <View className="gap-1.5 pl-[46px]">
        <ConditionTags conditions={conditions} />
        {isOwn && <UnsentMark record={`${source}:${id}`} />}
      </View>
    </View>
  );
}
