import { REPORT_REASONS, type ReportReason } from '@cengia/core/reports';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

export function ReasonPicker({
  onReport,
}: {
  onReport: (reason: ReportReason) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<ReportReason>();

  return (
    <View className="gap-3 pb-2">
      <Text variant="small" tone="faint">
        {t('reports.why')}
      </Text>

      <View
        role="radiogroup"
        aria-label={t('reports.reason')}
        className="flex-row flex-wrap gap-2 pb-1"
      >
        {REPORT_REASONS.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={t(`reports.reasons.${reason}`)}
            selected={reason === chosen}
            onPress={() => setChosen(reason)}
          />
        ))}
      </View>

      <Button
        kind="main"
        label={t('reports.report')}
        disabled={!chosen}
        onPress={() => chosen && onReport(chosen)}
      />
    </View>
  );
}
