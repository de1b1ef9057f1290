import { PARTNER_NAME_MAX, PARTNERS_MAX } from '@cengia/core/checkins';
import { recentPartners, withPartners } from '@cengia/core/logbook';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { FieldError } from '@/src/components/ui/FieldError';
import { Section } from '@/src/components/ui/Section';
import { TextField } from '@/src/components/ui/TextField';
import { useEntries } from '@/src/hooks/logbook/useEntries';
import type { ClimbControl } from '@/src/lib/logbook/climbForm';

const OFFERED_PARTNERS = 6;

/** Recent partners are one tap. Anyone else is typed. */
export function PartnersField({ control }: { control: ClimbControl }): ReactNode {
  const { t } = useTranslation();
  const { field: partners, fieldState } = useController({ control, name: 'partners' });
  const typed = useController({ control, name: 'morePartners' }).field;
  const climbs = useEntries()?.map(({ climb }) => climb);
  // A name keeps its chip, and its place, once it is unticked.
  const [named, setNamed] = useState(partners.value);
  const [adding, setAdding] = useState(false);

  const offered = [
    ...new Set([...named, ...recentPartners(climbs ?? [], OFFERED_PARTNERS), ...partners.value]),
  ];
  const typing = adding || (climbs !== undefined && offered.length === 0);

  function toggle(name: string): void {
    const others = partners.value.filter((each) => each !== name);

    partners.onChange(partners.value.includes(name) ? others : [...others, name]);
  }

  function addTyped(): void {
    setAdding(true);
    setNamed(withPartners(named, typed.value));
    partners.onChange(withPartners(partners.value, typed.value));
    typed.onChange('');
  }

  return (
    <View className="gap-2">
      {(offered.length > 0 || !typing) && (
        <Section title={t('checkInForm.with')}>
          <View className="flex-row flex-wrap gap-1.5">
            {offered.map((name) => (
              <Chip
                key={name}
                label={name}
                selected={partners.value.includes(name)}
                onPress={() => toggle(name)}
              />
            ))}
            {!typing && (
              <Chip
                role="button"
                icon={Plus}
                label={t('checkInForm.add')}
                selected={false}
                onPress={() => setAdding(true)}
              />
            )}
          </View>
        </Section>
      )}

      {typing && (
        <TextField
          control={control}
          name="morePartners"
          label={t('checkInForm.names')}
          placeholder={t('checkInForm.namesHint')}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={adding}
          enterKeyHint="done"
          onSubmitEditing={addTyped}
        />
      )}
      {fieldState.invalid && (
        <FieldError
          message={t('checkInForm.fault.partners', {
            most: PARTNERS_MAX,
            longest: PARTNER_NAME_MAX,
          })}
        />
      )}
    </View>
  );
}
