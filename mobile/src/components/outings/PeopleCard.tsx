import type { Outing, OutingPerson } from '@cengia/core/outings';
import type { Timetable } from '@cengia/core/plan';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberRow } from '@/src/components/members/MemberRow';
import { Card } from '@/src/components/ui/Card';
import { Portrait } from '@/src/components/ui/Portrait';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useOrganises, useOwnPart } from '@/src/hooks/outings/useOutings';
import { useMe } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { headCountText } from '@/src/lib/i18n/outingText';

import { KitButton } from './KitButton';

const ORDER: OutingPerson['answer'][] = ['going', 'maybe', null, 'cant'];

function PersonRow({ outing, person }: { outing: Outing; person: OutingPerson }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const organises = useOrganises(outing);

  const { member, answer, note } = person;
  const payload = { id: outing.id, userId: member.id, name: member.displayName };
  const standing = [
    member.id === outing.organiserId && t('outings.organiser'),
    answer !== 'going' && t(`outings.standing.${answer ?? 'none'}`),
    note,
  ];

  return (
    <MemberRow
      member={member}
      detail={standing.filter(Boolean).join(' · ') || undefined}
      removal={
        organises && {
          message: t('outings.removePersonMessage'),
          run: () => write({ kind: 'removeFromOuting', payload }),
        }
      }
    />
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
