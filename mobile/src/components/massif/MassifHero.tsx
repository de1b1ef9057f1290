import { type Massif, massifNames } from '@cengia/core/massifs';
import { massifFigures, regionsText } from '@cengia/core/wording';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Figure, Figures } from '@/src/components/ui/Figure';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { RouteTally } from './RouteTally';

/** Only for someone who keeps a logbook. */
function Progress({ routes }: Pick<Massif, 'routes'>): ReactNode {
  const { t } = useTranslation();
  const timesClimbed = useTimesClimbed();
  if (timesClimbed.size === 0) return null;

  const climbed = routes.filter(({ id }) => timesClimbed.has(id)).length;

  return (
    <View className="gap-1.5">
      <Note
        icon={CircleCheck}
        tone={climbed > 0 ? 'sky' : 'faint'}
        text={t('ideas.progress', { climbed, total: routes.length })}
      />
      <RouteTally routes={routes} />
    </View>
  );
}

export function MassifHero({ massif }: { massif: Massif }): ReactNode {
  const { id, routes } = massif;
  const { t } = useTranslation();
  const format = useFormat();
  const [name, otherName] = massifNames(massif, format.locale);

  return (
    <Card>
      <Contours seed={id} />

      <View>
        <Text variant="label">{t('massif.title')}</Text>
        <Text role="heading" variant="title" className="text-[26px] leading-[32px]">
          {name}
        </Text>
        <Text variant="small" tone="faint">
          {[otherName, regionsText(routes)].filter(Boolean).join(' · ')}
        </Text>
      </View>

      <Figures>
        {massifFigures(t, format, routes).map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </Figures>
      <Progress routes={routes} />
    </Card>
  );
}
