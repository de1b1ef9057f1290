import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Banner } from '@/src/components/ui/Banner';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useSyncStatus } from '@/src/hooks/sync/useSyncStatus';
import { useUnsent } from '@/src/hooks/sync/useUnsent';
import { askToSignIn } from '@/src/store/signInRequest';

interface QueueNews {
  banner: ComponentProps<typeof Banner>;
  /** How many things will not mend themselves. */
  troubles: number;
  /** Takes the member to where they can act on it. */
  follow: () => void;
}

/** The most pressing thing to say of the queue, or null if all is sent. */
export function useQueueNews(): QueueNews | null {
  const { t } = useTranslation();
  const online = useOnline();
  const signInNeeded = useSyncStatus('signInNeeded');
  const queue = useUnsent() ?? [];

  const failures = queue.filter(({ state }) => state === 'failed');
  const failed = failures.length;
  const follow = (): void => router.push('/unsent');

  if (signInNeeded) {
    const title = t('outbox.signInTitle');

    return {
      banner: { icon: LogIn, tone: 'rust', title, message: t('outbox.signInMessage') },
      troubles: failed + 1,
      follow: () => askToSignIn({ reason: t('outbox.signInAgain') }),
    };
  }

  if (failed > 0 && failures.every(({ error }) => error?.code === 'photo_quota')) {
    const title = t('photos.overLimit', { count: failed });
    const message = t('photos.sendTomorrow', { count: failed });

    return {
      banner: { icon: CalendarClock, tone: 'rust', title, message },
      troubles: failed,
      follow,
    };
  }

  if (failed > 0) {
    const title = t('outbox.failedCount', { count: failed });

    return {
      banner: { icon: CloudAlert, tone: 'alarm', title, message: t('outbox.failedMessage') },
      troubles: failed,
      follow,
    };
  }

  if (queue.length === 0) return null;

  return {
    banner: {
      icon: online ? CloudUpload : CloudOff,
      title: t('outbox.waitingCount', { count: queue.length }),
      message: t(online ? 'outbox.waitingOnline' : 'outbox.waitingOffline'),
    },
    troubles: 0,
    follow,
  };
}
