import type { Correction } from '@cengia/core/corrections';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAsMember } from '@/src/hooks/account/useAsMember';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useMe, useRecords } from '@/src/hooks/sync/useRecords';
import type { Topic } from '@/src/lib/routeForm/topics';

/** The member's suggestions that no moderator has decided, unsent ones included. */
export function useOpenCorrections(): Correction[] {
  return useRecords('correction')?.filter(({ status }) => status === 'open') ?? [];
}

interface Correcting {
  /** Whether it opens the editor. With no signal a moderator suggests, as that can be queued. */
  edits: boolean;
  open: (topic?: Topic) => void;
}

/** Opens the form in which this person can put a route's facts right. */
export function useCorrectRoute({ id }: Route): Correcting {
  const { t } = useTranslation();
  const asMember = useAsMember();
  const online = useOnline();
  const edits = useMe()?.role === 'moderator' && online;

  const pathname = edits ? '/route/[id]/edit' : '/route/[id]/suggest';

  function open(topic?: Topic): void {
    asMember(t('corrections.signInReason'), () => router.push({ pathname, params: { id, topic } }));
  }

  return { edits, open };
}
