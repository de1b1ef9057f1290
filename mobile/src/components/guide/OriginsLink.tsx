import type { Route } from '@cengia/core/routes';
import { FACTS_OF_THE_PAGE } from '@cengia/core/wording';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/ui/Note';
import { Touch } from '@/src/components/ui/Touch';

import { OriginSheet } from './OriginSheet';

/** A line that opens the origin of every fact on a route's page. */
export function OriginsLink({ route, text }: { route: Route; text?: string }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('origins.title');

  return (
    <>
      <Touch className="-mb-2 min-h-11 justify-center" onPress={() => setOpen(true)}>
        <Note icon={Info} tone={text ? 'faint' : 'pine'} text={text ?? title} />
      </Touch>
      <OriginSheet
        route={route}
        title={title}
        facts={FACTS_OF_THE_PAGE}
        open={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
