import { REPORT_REASONS, type ReportReason, type ReportTarget } from '@cengia/core/reports';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { RadioChips } from '@/src/components/ui/RadioChips';
import { Text } from '@/src/components/ui/Text';

interface Props {
  target: ReportTarget;
  onReport: (reason: ReportReason) => void;
}

export function ReasonPicker({ target, onReport }: Props): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<ReportReason | null>(null);
  const isOnRoute = target !== 'profile' && target !== 'list';

  return (
    <View className="gap-3 pb-2">
      <Text variant="small" tone="faint">
        {t('reports.why')}
      </Text>

      <RadioChips
        label={t('reports.reason')}
        options={REPORT_REASONS.filter((reason) => isOnRoute || reason !== 'off_topic')}
        labelOf={(reason) => t(`reports.reasons.${reason}`)}
        value={chosen}
        onChange={setChosen}
      />

      <Button
        kind="main"
        label={t('reports.report')}
        disabled={!chosen}
        onPress={() => chosen && onReport(chosen)}
      />
    </View>
  );
}
