import type { Correction } from '@cengia/core/corrections';
import type { Route } from '@cengia/core/routes';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { IconButton } from '@/src/components/ui/IconButton';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { useOpenCorrections } from '@/src/hooks/moderation/useCorrections';
import { useWording } from '@/src/hooks/moderation/useWording';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { changeTexts } from '@/src/lib/i18n/factText';
import { askToConfirm } from '@/src/store/confirmation';

function Suggestion({
  route,
  correction: { id, changes },
}: {
  route: Route;
  correction: Correction;
}): ReactNode {
  const { t } = useTranslation();
  const wording = useWording();
  const write = useWrite();

  async function withdraw(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('corrections.withdrawTitle'),
      message: t('corrections.withdrawMessage'),
      confirmLabel: t('corrections.withdraw'),
      destructive: true,
    });

    if (confirmed) await write({ kind: 'withdrawCorrection', payload: { id } });
  }

  return (
    <View className="flex-row items-start rounded-xl border border-dashed border-contour pl-3.5">
      <View className="flex-1 gap-1 py-3">
        <Note icon={Hourglass} tone="rust" text={t('corrections.waiting')} />
        {changeTexts(wording, route, changes, route.estimated).map(({ label, after }) => (
          <Text key={label} variant="small" numberOfLines={3}>
            {`${label}: ${after}`}
          </Text>
        ))}
        <UnsentMark record={`correction:${id}`} />
      </View>
      <IconButton
        shape="bare"
        tone="faint"
        icon={Trash2}
        label={t('corrections.withdraw')}
        onPress={withdraw}
      />
    </View>
  );
}

/** What the member has suggested for a route, for as long as it waits. Nobody else sees it. */
export function OwnSuggestions({ route }: { route: Route }): ReactNode {
  return useOpenCorrections()
    .filter(({ routeId }) => routeId === route.id)
    .map((correction) => <Suggestion key={correction.id} route={route} correction={correction} />);
}
