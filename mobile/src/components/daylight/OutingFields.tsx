import { recordedMinutes, STAGES } from '@cengia/core/daylight';
import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import type { OutingForm } from '@/src/hooks/routes/useOutingForm';
import { useFormat } from '@/src/hooks/ui/useFormat';

interface Props extends Pick<OutingForm, 'control'> {
  route: Route;
}

export function OutingFields({ route, control }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const recorded = recordedMinutes(route);

  // The placeholders hold no figure, which could be taken for a value.
  const fields = [
    ...STAGES.map((name) => ({ name, label: t(`daylight.stage.${name}`), placeholder: 'h:mm' })),
    {
      name: 'lastLift',
      label: t('daylight.lastLift'),
      placeholder: t('daylight.optional'),
    } as const,
  ];

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-1.5">
        {fields.map((field) => (
          <View key={field.name} className="w-[112px] grow">
            <TextField
              {...field}
              control={control}
              keyboardType="numbers-and-punctuation"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </View>
        ))}
      </View>

      <Text variant="caption" tone="faint">
        {recorded === null
          ? t('daylight.notRecorded')
          : t('daylight.recorded', { time: format.minutes(recorded) })}{' '}
        {t('daylight.liftHint')}
      </Text>
    </View>
  );
}
