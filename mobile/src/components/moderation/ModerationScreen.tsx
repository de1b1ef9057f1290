import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../ui/Screen';
import { ReportQueue } from './ReportQueue';

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('moderation.title')} scrolls={false}>
      <ReportQueue />
    </Screen>
  );
}
