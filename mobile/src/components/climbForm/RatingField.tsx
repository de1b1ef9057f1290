import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/ui/Section';
import { StarPicker } from '@/src/components/ui/StarPicker';
import type { ClimbControl } from '@/src/lib/logbook/climbForm';

export function RatingField({ control }: { control: ClimbControl }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'rating' }).field;

  return (
    <Section title={t('logbook.rating')}>
      <StarPicker label={t('logbook.rating')} value={value} onChange={onChange} />
    </Section>
  );
}
