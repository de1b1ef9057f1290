import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { openIdea } from '@/src/utils/showOnMap';

import { Lesson, LESSONS } from './Lesson';

export function BeginnersScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('beginners.title')}>
      <Text>{t('beginners.lead')}</Text>
      <Banner
        icon={GraduationCap}
        tone="rust"
        title={t('beginners.caveat')}
        message={t('beginners.caveatMessage')}
      />
      {LESSONS.map((topic) => (
        <Lesson key={topic} topic={topic} />
      ))}
      <Button kind="main" label={t('beginners.findFirst')} onPress={() => openIdea('first')} />
      <Text variant="caption" tone="faint" className="px-1">
        {t('beginners.sources')}
      </Text>
    </Screen>
  );
}
