import { gradeText } from '@cengia/core/grades';
import { OWN_ROUTE_NOTE_MAX, type OwnRoute, type OwnRouteForm } from '@cengia/core/ownRoutes';
import { GRADES } from '@cengia/core/routes';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { FormScreen, type Saving } from '@/src/components/ui/FormScreen';
import { Note } from '@/src/components/ui/Note';
import { RadioChips } from '@/src/components/ui/RadioChips';
import { Row } from '@/src/components/ui/Row';
import { Section } from '@/src/components/ui/Section';
import { TextField } from '@/src/components/ui/TextField';
import { Toggle } from '@/src/components/ui/Toggle';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useGradeScale } from '@/src/hooks/ui/useGradeScale';
import { typedOwnRoute, typedOwnRouteSchema } from '@/src/lib/logbook/ownRouteForm';

function standingOf({
  proposed,
  declined,
  routeId,
}: Partial<OwnRoute>): 'accepted' | 'declined' | 'waiting' | 'open' {
  if (routeId) return 'accepted';
  if (!proposed) return 'open';

  return declined ? 'declined' : 'waiting';
}

interface Props extends Omit<Saving<OwnRouteForm>, 'title'> {
  initial: Partial<OwnRoute>;
  /** Gives true once it is done, and the form then closes. */
  onDelete?: () => Promise<boolean>;
}

export function OwnRouteEditor({ initial, onDelete, ...saving }: Props): ReactNode {
  const { t } = useTranslation();
  const scale = useGradeScale();
  const form = useSchemaForm(typedOwnRouteSchema(t), typedOwnRoute(initial));
  const { control } = form;
  const difficulty = useController({ control, name: 'difficulty' }).field;
  const proposed = useController({ control, name: 'proposed' }).field;

  return (
    <FormScreen
      {...saving}
      form={form}
      title={t('ownRoutes.title')}
      deletion={onDelete && { label: t('ownRoutes.delete'), run: onDelete }}
    >
      <Note icon={Lock} text={t('ownRoutes.isPrivate')} />
      <TextField control={control} name="name" label={t('ownRoutes.name')} autoCapitalize="words" />
      <TextField
        control={control}
        name="place"
        label={t('ownRoutes.place')}
        placeholder={t('ownRoutes.placeHint')}
        autoCapitalize="words"
      />

      <Section title={t('facts.difficulty')}>
        <RadioChips
          label={t('facts.difficulty')}
          options={GRADES}
          labelOf={(grade) => gradeText(grade, scale)}
          value={difficulty.value}
          onChange={(grade) => difficulty.onChange(grade === difficulty.value ? null : grade)}
        />
      </Section>

      <View className="flex-row gap-3">
        {(['gainM', 'altMaxM'] as const).map((name) => (
          <View key={name} className="flex-1">
            <TextField
              control={control}
              name={name}
              label={t(`ownRoutes.${name}`)}
              placeholder={t('ownRoutes.optional')}
              inputMode="numeric"
            />
          </View>
        ))}
      </View>

      <TextField
        control={control}
        name="note"
        label={t('ownRoutes.note')}
        placeholder={t('ownRoutes.noteHint')}
        limit={OWN_ROUTE_NOTE_MAX}
        multiline
      />

      <Card className="py-2.5">
        <Row
          label={t('ownRoutes.propose')}
          detail={t(`ownRoutes.standing.${standingOf(initial)}`)}
          end={
            !initial.routeId && (
              <Toggle
                label={t('ownRoutes.propose')}
                value={proposed.value}
                onChange={proposed.onChange}
              />
            )
          }
        />
      </Card>
    </FormScreen>
  );
}
