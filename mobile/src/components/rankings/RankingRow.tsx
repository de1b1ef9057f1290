import type { RankingEntry } from '@cengia/core/rankings';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeTile } from '@/src/components/route/GradeTile';
import { RouteWarnings } from '@/src/components/route/RouteWarnings';
import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Portrait } from '@/src/components/ui/Portrait';
import { Ridge } from '@/src/components/ui/Ridge';
import { Text } from '@/src/components/ui/Text';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useFormat } from '@/src/hooks/ui/useFormat';

function openSubject({ subjectType, subjectId }: RankingEntry): void {
  router.push(subjectType === 'route' ? `/route/${subjectId}` : `/member/${subjectId}`);
}

function Leader({ entry, children }: { entry: RankingEntry; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card className="flex-row items-center border-rust pb-12" onPress={() => openSubject(entry)}>
      <Contours seed={entry.subjectId} />
      <Ridge seed={entry.subjectId} colour="rust" />

      <Icon as={Trophy} tone="rust" size={36} />
      <View className="flex-1">
        <Text variant="label" tone="rust">
          {t(`rankings.leader.${entry.subjectType}`)}
        </Text>
        <Text variant="heading" className="text-[20px] leading-[25px]">
          {entry.name}
        </Text>
        {children}
      </View>
      <Text variant="figure" className="text-[30px] leading-[38px]">
        {format.number(entry.score)}
      </Text>
    </Card>
  );
}

interface Props {
  entry: RankingEntry;
  /** The member's own place, floating over the list while their row is out of view. */
  pinned?: boolean;
}

/** One place of a ranking. The first gets the screen's hero card. */
export function RankingRow({ entry, pinned }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const { subjectId: id, name, avatarUrl } = entry;
  const route = useCatalogue().byId.get(id);
  const isOwn = useAccount()?.id === id;

  const detail = (route || isOwn) && (
    <>
      <Text variant="small" tone={isOwn ? 'pine' : 'faint'}>
        {route ? (route.massif ?? route.region) : t(pinned ? 'rankings.yourPlace' : 'rankings.you')}
      </Text>
      {route?.retired && <Note icon={Archive} tone="alarm" text={t('route.retired')} />}
      {route && <RouteWarnings route={route} />}
    </>
  );

  if (entry.position === 1 && !pinned) return <Leader entry={entry}>{detail}</Leader>;

  return (
    <Card
      className={`min-h-[60px] flex-row items-center py-2 ${isOwn ? 'border-pine' : ''}`}
      onPress={() => openSubject(entry)}
    >
      <Text variant="digits" tone="faint" className="min-w-[18px] text-center text-[15px]">
        {format.number(entry.position)}
      </Text>
      {route && <GradeTile grade={route} size={36} />}
      {entry.subjectType === 'user' && (
        <Portrait member={{ id, displayName: name, avatarUrl }} size={36} />
      )}
      <View className="flex-1">
        <Text variant="name">{name}</Text>
        {detail}
      </View>
      <Text variant="figure" className="text-[17px]">
        {format.number(entry.score)}
      </Text>
    </Card>
  );
}
