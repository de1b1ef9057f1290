import type { Correction } from '@cengia/core/corrections';
import type { Route } from '@cengia/core/routes';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenCorrections } from '../../hooks/useCorrections';
import { useFormat } from '../../hooks/useFormat';
import { useWrite } from '../../hooks/useWrite';
import { changeTexts } from '../../lib/i18n/factText';
import { askToConfirm } from '../../store/confirmation';
import { UnsentMark } from '../outbox/UnsentMark';
import { IconButton } from '../ui/IconButton';
import { Note } from '../ui/Note';
import { Text } from '../ui/Text';

function Suggestion({
  route,
  correction: { id, changes },
}: {
  route: Route;
  correction: Correction;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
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
        {changeTexts(t, format, route, changes).map(({ label, after }) => (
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
