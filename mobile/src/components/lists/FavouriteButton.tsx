import type { Route } from '@cengia/core/routes';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@/src/components/ui/IconButton';
import { useAsMember } from '@/src/hooks/account/useAsMember';
import { useRecordsSoFar } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { showToast } from '@/src/store/toasts';

interface Props extends Pick<IconButtonProps, 'shape'> {
  route: Pick<Route, 'id'>;
}

export function FavouriteButton({ route, shape }: Props): ReactNode {
  const { t } = useTranslation();
  const asMember = useAsMember();
  const write = useWrite();
  const isFavourite = useRecordsSoFar('favourite')?.some(({ routeId }) => routeId === route.id);

  async function change(): Promise<void> {
    const kind = isFavourite ? 'removeFavourite' : 'addFavourite';
    if (!(await write({ kind, payload: { routeId: route.id } }))) return;

    showToast(t(isFavourite ? 'lists.favourites.removed' : 'lists.favourites.added'));
  }

  return (
    <IconButton
      shape={shape}
      icon={Heart}
      tone={isFavourite ? 'pine' : 'ink'}
      filled={isFavourite}
      label={t(isFavourite ? 'lists.favourites.remove' : 'lists.favourites.add')}
      onPress={() => asMember(t('lists.favourites.signInReason'), change)}
    />
  );
}
