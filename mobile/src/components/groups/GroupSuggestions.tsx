import { groupApi, routesForGroup } from '@cengia/core/groups';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListedRoute } from '@/src/components/lists/ListedRoute';
import { IconButton } from '@/src/components/ui/IconButton';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { useListWrites } from '@/src/hooks/lists/useListWrites';
import { useRemote } from '@/src/hooks/remote/useRemote';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useToday } from '@/src/hooks/time/useToday';

const SHOWN = 3;

interface Props {
  groupId: string;
  /** The routes that are on the group's list already. */
  planned: string[];
}

export function GroupSuggestions({ groupId, planned }: Props): ReactNode {
  const { t } = useTranslation();
  const { listed } = useCatalogue();
  const today = useToday();
  const { addItem } = useListWrites();
  const query = useRemote(groupApi.experience, { params: { id: groupId } });
  const experience = query.data;

  const fitting = experience ? routesForGroup(listed, experience, today) : [];
  const routes = fitting.filter(({ id }) => !planned.includes(id)).slice(0, SHOWN);

  function explain(grade: number | null): string {
    if (grade === null) return t('groups.next.noGrade');

    return t(routes.length > 0 ? 'groups.next.reason' : 'groups.next.nothingLeft', { grade });
  }

  return (
    <View className="pt-4">
      <Section title={t('groups.next.title')}>
        <RemoteStatus query={query} />
        {experience && (
          <Text variant="small" tone="faint">
            {explain(experience.grade)}
          </Text>
        )}

        {routes.map(({ id, name }) => (
          <ListedRoute
            key={id}
            routeId={id}
            end={
              <IconButton
                shape="bare"
                tone="pine"
                icon={ListPlus}
                label={`${t('lists.addToList')}: ${name}`}
                onPress={() => addItem({ listId: groupId, routeId: id })}
              />
            }
          />
        ))}
      </Section>
    </View>
  );
}
