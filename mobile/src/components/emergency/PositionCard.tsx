import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Figure, Figures } from '@/src/components/ui/Figure';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import type { Readout } from '@/src/lib/emergency/readout';

function LargeFigure({ label, value }: { label: string; value: string | null }): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      {value === null ? (
        <Text tone="faint">{t('emergency.unknown')}</Text>
      ) : (
        // It is as large as a narrow phone allows. Any larger, and a number would break in two.
        <Text
          selectable
          variant="figure"
          maxFontSizeMultiplier={1}
          className="text-[36px] leading-[44px]"
        >
          {value}
        </Text>
      )}
    </View>
  );
}

export function PositionCard({ readout }: { readout: Readout }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="gap-2.5">
      <Contours seed="emergency" />
      {readout.doubts.map((doubt) => (
        <Note key={doubt} icon={TriangleAlert} tone="alarm" text={t(`emergency.doubt.${doubt}`)} />
      ))}

      <LargeFigure label={t('emergency.latitude')} value={readout.latitude} />
      <LargeFigure label={t('emergency.longitude')} value={readout.longitude} />
      <View>
        <LargeFigure label={t('emergency.altitude')} value={readout.altitude} />
        {readout.altitude !== null && (
          <Text variant="caption" tone="faint">
            {t('emergency.altitudeCaveat')}
          </Text>
        )}
      </View>

      <Figures>
        <Figure
          label={t('emergency.accuracy')}
          value={readout.accuracy ?? t('emergency.unknown')}
        />
        <Figure label={t('emergency.takenAt')} value={readout.age} />
      </Figures>
    </Card>
  );
}
