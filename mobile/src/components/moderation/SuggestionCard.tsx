import type { Author } from '@cengia/core/members';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { RouteSummary } from '@/src/components/route/RouteRow';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useAge } from '@/src/hooks/time/useAge';

function RouteLink({ route }: { route: Route }): ReactNode {
  return (
    <Touch
      role="link"
      className="min-h-11 flex-row items-center"
      onPress={() => router.push(`/route/${route.id}`)}
    >
      <RouteSummary route={route} />
      <Icon as={ChevronRight} tone="faint" size={18} />
    </Touch>
  );
}

interface Props {
  item: { author: Author; route?: Route; createdAt?: string; note?: string | null };
  onAnswer: (status: 'accepted' | 'declined') => unknown;
  /** What is suggested. */
  children: ReactNode;
}

/** Anything that a member offers for the catalogue, with the moderator's two answers. */
export function SuggestionCard({ item, onAnswer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const { author, route, createdAt, note } = item;

  return (
    <Card className="gap-2.5">
      {route && <RouteLink route={route} />}
      {children}

      <MemberLink member={author} detail={createdAt && age(createdAt)} />
      {note ? <Text selectable>{note}</Text> : null}

      <View className="flex-row flex-wrap gap-2 pt-0.5">
        <Button
          className="grow"
          label={t('corrections.decline')}
          onPress={() => onAnswer('declined')}
        />
        <Button
          className="grow"
          kind="main"
          label={t('corrections.accept')}
          onPress={() => onAnswer('accepted')}
        />
      </View>
    </Card>
  );
}
