import type { Outing } from '@cengia/core/outings';
import type { ComponentType, ReactNode } from 'react';

import { FillStatus } from '@/src/components/account/FillStatus';
import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { Screen } from '@/src/components/ui/Screen';
import { useFirstFound } from '@/src/hooks/forms/useFirstFound';
import { useOutings } from '@/src/hooks/outings/useOutings';

interface Props {
  id: string;
  screen: ComponentType<{ outing: Outing }>;
  /** A form goes on with the outing as it was opened, so that a sync loses nothing typed. */
  isForm?: boolean;
}

export function WithOuting({ id, screen: OutingPage, isForm }: Props): ReactNode {
  const outings = useOutings();
  const found = outings?.find((each) => each.id === id);
  const opened = useFirstFound(found);
  const outing = isForm ? opened : found;

  return (
    <MembersOnly>
      {outing && <OutingPage outing={outing} />}
      {!outing && outings && <NotFoundScreen kind="outing" />}
      {!outing && !outings && (
        <Screen>
          <FillStatus />
        </Screen>
      )}
    </MembersOnly>
  );
}
