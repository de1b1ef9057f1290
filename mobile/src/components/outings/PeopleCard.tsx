import type { Outing, OutingPerson } from '@cengia/core/outings';
import type { Timetable } from '@cengia/core/plan';
import { router } from 'expo-router';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { Portrait } from '@/src/components/ui/Portrait';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useOrganises, useOwnPart } from '@/src/hooks/outings/useOutings';
import { useMe } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { headCountText } from '@/src/lib/i18n/outingText';
import { askToConfirm } from '@/src/store/confirmation';

import { KitButton } from './KitButton';

const ORDER: OutingPerson['answer'][] = ['going', 'maybe', null, 'cant'];

function PersonRow({ outing, person }: { outing: Outing; person: OutingPerson }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const organises = useOrganises(outing);

  const { member, answer, note } = person;
  const name = member.displayName;
  const standing = [
    member.id === outing.organiserId && t('outings.organiser'),
    answer !== 'going' && t(`outings.standing.${answer ?? 'none'}`),
  ].filter(Boolean);

  async function remove(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('groups.members.removeTitle', { name }),
      message: t('outings.removePersonMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!confirmed) return;

    await write({ kind: 'removeFromOuting', payload: { id: outing.id, userId: member.id, name } });
  }

  return (
    <View className="flex-row items-center gap-2">
      <MemberLink member={member} detail={note ?? undefined} />
      {standing.length > 0 && (
        <Text variant="small" tone="faint" className="max-w-[40%] text-right">
          {standing.join('\n')}
        </Text>
      )}
      {organises && (
        <View className="-mx-2">
          <IconButton
            shape="bare"
            tone="faint"
            icon={UserMinus}
            label={`${t('common.remove')}: ${name}`}
            onPress={remove}
          />
        </View>
      )}
    </View>
  );
}

/** The member's own name, which opens their note. */
function OwnLink({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const note = useOwnPart(outing)?.note;

  return (
    <Touch
      className="min-h-11 flex-1 flex-row items-center gap-2.5"
      onPress={() => router.push(`/outing/${outing.id}/note`)}
    >
      {me && <Portrait member={me} size={36} />}
      <View className="shrink">
        <Text variant="name">{t('outings.you')}</Text>
        <Text variant="caption" tone={note ? 'faint' : 'pine'}>
          {note ?? t('outings.note.add')}
        </Text>
      </View>
    </Touch>
  );
}

interface Props {
  outing: Outing;
  timetable: Timetable | null;
}

export function PeopleCard({ outing, timetable }: Props): ReactNode {
  const { t } = useTranslation();
  const own = useOwnPart(outing);

  const others = ORDER.flatMap((answer) =>
    outing.people.filter((person) => person.answer === answer && person !== own),
  );

  return (
    <Card className="gap-1 pb-2.5">
      <Text role="heading" variant="label">
        {headCountText(t, outing)}
      </Text>

      {others.map((person) => (
        <PersonRow key={person.member.id} outing={outing} person={person} />
      ))}

      <View className="flex-row items-center gap-2">
        <OwnLink outing={outing} />
        {timetable && <KitButton outingId={outing.id} timetable={timetable} />}
      </View>
    </Card>
  );
}
