import { BADGES } from '@cengia/core/scores';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Medal } from '@/src/components/badges/Medal';
import { GradeTile } from '@/src/components/route/GradeTile';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useCatalogue, useRouteName } from '@/src/hooks/routes/useCatalogue';
import { useAge } from '@/src/hooks/time/useAge';
import type { Tone } from '@/src/theme/tokens';
import type { Step } from '@/src/utils/gatherPhotos';
import { openContribution } from '@/src/utils/openContribution';

import { StepContent } from './StepContent';

const MARKERS: Record<Step['kind'], { as: LucideIcon; tone: Tone }> = {
  checkIn: { as: Check, tone: 'sky' },
  review: { as: MessageSquareText, tone: 'pine' },
  tip: { as: Lightbulb, tone: 'pine' },
  photo: { as: Camera, tone: 'pine' },
  badge: { as: Award, tone: 'rust' },
};

function Headline({ step, title, end }: { step: Step; title: string; end: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();

  const deed =
    step.kind === 'photo'
      ? t('members.photos', { count: step.photos.length })
      : t(`members.step.${step.kind}`);

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="caption" tone="faint">{`${deed} · ${age(step.date)}`}</Text>
        <Text variant="name">{title}</Text>
      </View>
      {end}
    </View>
  );
}

function StepCard({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation();
  const { byId } = useCatalogue();
  const routeName = useRouteName();

  if (step.kind === 'badge') {
    const { code } = step;

    return (
      <Card className="flex-1 gap-1 p-3">
        <Headline
          step={step}
          title={t(`badges.name.${code}`)}
          end={<Medal code={code} size={40} />}
        />
        <Text variant="small" tone="faint">
          {t(`badges.rule.${code}`, { goal: BADGES[code].goal })}
        </Text>
      </Card>
    );
  }

  const route = byId.get(step.routeId);

  return (
    <Card className="flex-1 gap-2 p-3" onPress={() => openContribution(step.kind, step.routeId)}>
      <Headline
        step={step}
        title={routeName(step.routeId)}
        end={route && <GradeTile grade={route} size={34} />}
      />
      <StepContent step={step} />
    </Card>
  );
}

/** A card beside its marker, on a line that runs down to the next step. */
export function TimelineStep({ step, last }: { step: Step; last: boolean }): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <View className="items-center">
        <View className="h-8 w-8 items-center justify-center rounded-full border border-line bg-card">
          <Icon {...MARKERS[step.kind]} size={16} />
        </View>
        {!last && <View className="-mb-2.5 w-0.5 flex-1 bg-line" />}
      </View>
      <StepCard step={step} />
    </View>
  );
}
