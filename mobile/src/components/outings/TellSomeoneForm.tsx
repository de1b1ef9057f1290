import { clockAt, dayAt, writeClockTime } from '@cengia/core/daylight';
import { proposeHomeTimes } from '@cengia/core/outings';
import type { Timetable } from '@cengia/core/plan';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { Note } from '@/src/components/ui/Note';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useKeepTold, useToldHome } from '@/src/hooks/outings/useToldHome';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useNow } from '@/src/hooks/time/useNow';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { whenText } from '@/src/lib/i18n/outingText';
import { tellingSchema } from '@/src/lib/outings/forms';
import { homeMessage, whereaboutsText } from '@/src/lib/outings/homeMessage';
import { sayNotShared } from '@/src/store/toasts';

const TIMES = ['back', 'alarm'] as const;
const TIME_WIDTH = 120;

interface Props {
  timetable: Timetable;
  names: string[];
  onShared: () => void;
}

export function TellSomeoneForm({ timetable, names, onShared }: Props): ReactNode {
  const { t } = useTranslation();
  const { share } = useServices();
  const format = useFormat();
  const told = useToldHome(timetable);
  const keepTold = useKeepTold();
  const now = useNow();
  const { fontScale } = useWindowDimensions();

  const proposed = proposeHomeTimes(timetable);
  const schema = tellingSchema(t, timetable, now);
  const { control, handleSubmit } = useSchemaForm(schema, {
    back: proposed ? writeClockTime(proposed.back) : '',
    alarm: proposed ? writeClockTime(proposed.alarm) : '',
    party: names.join(', '),
    extra: '',
  });
  const typed = schema.safeParse(useWatch({ control })).data;

  const onTheClock = (at: number): string => writeClockTime(clockAt(timetable.routes[0], at));

  const confirm = handleSubmit(async (telling) => {
    try {
      await keepTold(timetable, telling);
      await share.text(homeMessage(t, format, timetable, telling));
      onShared();
    } catch {
      sayNotShared();
    }
  });

  return (
    <>
      <Banner icon={BellOff} title={t('tellSomeone.noAlert')} message={t('tellSomeone.why')} />

      {/* A plan opens on tomorrow once today's start has passed, which must not go unnoticed. */}
      <Text role="heading" variant="name">
        {whenText(t, format, timetable.date, dayAt(timetable.routes[0], now))}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        {TIMES.map((name) => (
          <View key={name} className="grow" style={{ flexBasis: TIME_WIDTH * fontScale }}>
            <TextField
              control={control}
              name={name}
              label={t(`tellSomeone.${name}`)}
              keyboardType="numbers-and-punctuation"
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
      {told && (
        <Note
          icon={Clock}
          text={t('tellSomeone.earlier', {
            back: onTheClock(told.backAt),
            alarm: onTheClock(told.alarmAt),
          })}
        />
      )}

      <TextField
        control={control}
        name="party"
        label={t('tellSomeone.party')}
        autoCapitalize="words"
        multiline={names.length > 1}
      />
      <TextField
        control={control}
        name="extra"
        label={t('tellSomeone.extra')}
        placeholder={t('tellSomeone.extraPlaceholder')}
      />

      <Button kind="main" icon={Send} label={t('tellSomeone.confirm')} onPress={confirm} />

      <Section title={t('tellSomeone.preview')}>
        {/* Tall enough that the sheet holds still while a time is half typed. */}
        <View className="min-h-96 rounded-xl bg-well px-3.5 py-3">
          <Text variant="small">
            {typed
              ? homeMessage(t, format, timetable, typed)
              : `${whereaboutsText(t, format, timetable)}\n…`}
          </Text>
        </View>
      </Section>
    </>
  );
}
