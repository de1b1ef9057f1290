import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SavedStatus } from '@/src/components/packs/SavedStatus';
import { Button } from '@/src/components/ui/Button';
import { MoreButton } from '@/src/components/ui/Remote';
import { Signpost } from '@/src/components/ui/Signpost';
import { useAsMember } from '@/src/hooks/account/useAsMember';

interface Props {
  area: 'reviews' | 'tips';
  icon: LucideIcon;
  query: UseInfiniteQueryResult;
  /** Set when the posts come from a pack. */
  savedAt?: string;
  /** Opens the form. Leave it out when the member cannot add another. */
  onAdd?: () => void;
  /** One card a post. */
  children: ReactNode[];
}

export function PostList({ area, icon, query, savedAt, onAdd, children }: Props): ReactNode {
  const { t } = useTranslation();
  const asMember = useAsMember();
  const isEmpty = query.data !== undefined && children.length === 0 && !query.hasNextPage;

  const addButton = onAdd && (
    <Button
      icon={isEmpty ? undefined : icon}
      label={t(`${area}.add`)}
      onPress={() => asMember(t(`${area}.signInReason`), onAdd)}
    />
  );

  return (
    <View className="gap-2.5">
      {!isEmpty && addButton}
      <SavedStatus query={query} savedAt={savedAt} />

      {isEmpty && (
        <Signpost icon={icon} title={t(`${area}.empty`)} message={t(`${area}.emptyMessage`)}>
          {addButton}
        </Signpost>
      )}
      {children}
      <MoreButton query={query} />
    </View>
  );
}
