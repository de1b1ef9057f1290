import type { ListWithItems } from '@cengia/core/lists';
import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { Button } from '@/src/components/ui/Button';
import { CardList } from '@/src/components/ui/CardList';
import { useAsMember } from '@/src/hooks/account/useAsMember';
import { useNewId } from '@/src/hooks/forms/useNewId';
import { useListWrites } from '@/src/hooks/lists/useListWrites';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { showToast } from '@/src/store/toasts';

import { ListActions } from './ListActions';
import { ListedRoute } from './ListedRoute';
import { ListHero } from './ListHero';

interface Props {
  list: ListWithItems;
  /** By which it was opened, and by which a saved copy asks for it again. */
  linkId: string;
  /** Says when the list may be out of date. */
  status: ReactNode;
}

/** A list that can be read and copied, and not changed. */
export function SharedItems({ list, linkId, status }: Props): ReactNode {
  const { t } = useTranslation();
  const asMember = useAsMember();
  const timesClimbed = useTimesClimbed();
  const { createList } = useListWrites();
  const copyId = useNewId();
  const routeIds = list.items.map(({ routeId }) => routeId);

  async function saveCopy(): Promise<void> {
    if (!(await createList({ id: copyId, name: list.name, note: list.note }, list.items))) return;

    router.replace(`/list/${copyId}`);
    showToast(t('lists.sharing.copySaved'));
  }

  return (
    <CardList
      data={list.items}
      keyExtractor={({ routeId }) => routeId}
      renderItem={({ item: { routeId, note } }) => (
        <ListedRoute routeId={routeId} note={note} timesClimbed={timesClimbed.get(routeId)} />
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {status}
          <ListHero list={list} routeIds={routeIds} />
          <MemberLink member={list.owner} detail={t('lists.sharing.sharedBy')} />
          <ListActions list={{ ...list, id: linkId }} source="sharedList" routeIds={routeIds}>
            <Button
              kind="main"
              className="grow"
              icon={CopyPlus}
              label={t('lists.sharing.saveCopy')}
              onPress={() => asMember(t('lists.signInReason'), saveCopy)}
            />
          </ListActions>
        </View>
      }
    />
  );
}
