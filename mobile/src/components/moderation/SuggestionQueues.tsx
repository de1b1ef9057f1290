import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CorrectionQueue } from '@/src/components/corrections/CorrectionQueue';
import { ProposalQueue } from '@/src/components/ownRoutes/ProposalQueue';
import { OfferQueue } from '@/src/components/recordings/OfferQueue';
import { RadioChips } from '@/src/components/ui/RadioChips';

const QUEUES = ['facts', 'newRoutes', 'lines'] as const;

/** What members offer for the catalogue. */
export function SuggestionQueues(): ReactNode {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>('facts');

  return (
    <>
      <View className="px-4 pb-3">
        <RadioChips
          label={t('moderation.tabs.corrections')}
          options={QUEUES}
          labelOf={(option) => t(`moderation.queues.${option}`)}
          value={queue}
          onChange={setQueue}
        />
      </View>
      {queue === 'facts' && <CorrectionQueue />}
      {queue === 'newRoutes' && <ProposalQueue />}
      {queue === 'lines' && <OfferQueue />}
    </>
  );
}
