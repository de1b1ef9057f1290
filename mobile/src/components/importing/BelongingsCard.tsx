import { type Belonging, BELONGINGS, type BelongingsReview } from '@cengia/core/importing';
import { PHOTOS_PER_DAY } from '@cengia/core/photos';
import type { LucideIcon } from 'lucide-react-native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Heart from 'lucide-react-native/icons/heart';
import Image from 'lucide-react-native/icons/image';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mountain from 'lucide-react-native/icons/mountain';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Row';
import { Text } from '@/src/components/ui/Text';
import { ToggleRow } from '@/src/components/ui/ToggleRow';

const ICONS: Record<Belonging, LucideIcon> = {
  photo: Image,
  list: ListChecks,
  favourite: Heart,
  review: Star,
  tip: Lightbulb,
  ownRoute: Mountain,
};

interface Props {
  review: BelongingsReview;
  declined: Belonging[];
  onChange: (declined: Belonging[]) => void;
  onShowLeftOut: () => void;
}

/** What an export brings beside its climbs, with a switch for each kind. */
export function BelongingsCard({ review, declined, onChange, onShowLeftOut }: Props): ReactNode {
  const { t } = useTranslation();
  const kinds = BELONGINGS.filter((kind) => review.fresh[kind].length > 0);
  const hasLeftOut = review.stopped.length + review.staysBehind.length > 0;
  if (kinds.length === 0 && !hasLeftOut) return null;

  function turn(kind: Belonging, on: boolean): void {
    const others = declined.filter((each) => each !== kind);

    onChange(on ? others : [...others, kind]);
  }

  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="label">
        {t('belongings.title')}
      </Text>

      {kinds.map((kind) => (
        <ToggleRow
          key={kind}
          icon={ICONS[kind]}
          label={t(`belongings.count.${kind}`, { count: review.fresh[kind].length })}
          detail={t(`belongings.terms.${kind}`, { perDay: PHOTOS_PER_DAY })}
          value={!declined.includes(kind)}
          onChange={(on) => turn(kind, on)}
        />
      ))}

      {hasLeftOut && (
        <Row icon={CircleSlash} label={t('belongings.leftOut')} onPress={onShowLeftOut} />
      )}
    </Card>
  );
}
