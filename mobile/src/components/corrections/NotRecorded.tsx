import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useCorrectRoute } from '@/src/hooks/moderation/useCorrections';
import type { Topic } from '@/src/lib/routeForm/values';

interface Props {
  route: Route;
  topic: Topic;
  /** The name of what is missing. */
  fact: string;
  text?: string;
}

/** A gap in a route's facts, which whoever knows can tap to fill. */
export function NotRecorded({ route, topic, fact, text }: Props): ReactNode {
  const { t } = useTranslation();
  const { open } = useCorrectRoute(route);

  return (
    <Touch
      aria-label={t('corrections.fill', { fact })}
      className="-my-[9px] min-h-11 shrink justify-center"
      onPress={() => open(topic)}
    >
      <Text variant="small" tone="faint" className="underline decoration-dotted">
        {text ?? t('common.notRecorded')}
      </Text>
    </Touch>
  );
}
