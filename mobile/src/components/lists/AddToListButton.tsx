import type { Route } from '@cengia/core/routes';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui/IconButton';
import { useAsMember } from '@/src/hooks/account/useAsMember';
import { useRecords } from '@/src/hooks/sync/useRecords';

import { ChooseListsSheet } from './ChooseListsSheet';

export function AddToListButton({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const asMember = useAsMember();
  const [open, setOpen] = useState(false);
  const listed = useRecords('listItem')?.some(({ routeId }) => routeId === route.id);

  return (
    <>
      <IconButton
        shape="square"
        icon={listed ? ListChecks : ListPlus}
        label={t('lists.addToList')}
        onPress={() => asMember(t('lists.signInReason'), () => setOpen(true))}
      />
      <ChooseListsSheet routeId={route.id} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
