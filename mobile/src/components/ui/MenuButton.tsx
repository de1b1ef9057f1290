import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';

type Props = Pick<ComponentProps<typeof MenuSheet>, 'title' | 'choices'>;

/** "More", for a screen's title row. */
export function MenuButton(menu: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setOpen(true)} />
      <MenuSheet {...menu} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
