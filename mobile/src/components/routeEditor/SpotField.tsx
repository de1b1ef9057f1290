import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { useLocate } from '@/src/hooks/map/usePosition';
import { useFormat } from '@/src/hooks/ui/useFormat';
import type { RouteFormValues } from '@/src/lib/routeForm/values';

import { TypedField } from './FactField';

/** A phone that shares only an approximate location can be out by kilometres. */
const ROUGHEST_FIX_M = 100;

/** A position that is typed, pasted, or taken from where the phone is. */
export function SpotField({
  name,
  label,
}: {
  name: 'position' | 'parking';
  label: string;
}): ReactNode {
  const { t } = useTranslation();
  const locate = useLocate();
  const format = useFormat();
  const { setValue } = useFormContext<RouteFormValues>();
  const [trouble, setTrouble] = useState<string | null>(null);

  async function takeFix(): Promise<void> {
    setTrouble(null);

    const { access, position } = await locate();
    if (access === 'denied') return setTrouble(t('routeForm.here.denied'));
    if (!position) return setTrouble(t('map.noFix'));

    const { accuracyM } = position;
    if (accuracyM !== null && accuracyM > ROUGHEST_FIX_M) {
      return setTrouble(t('routeForm.here.rough', { distance: format.distance(accuracyM) }));
    }

    setValue(name, format.coordinates(position), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View className="gap-2">
      <TypedField name={name} label={label} placeholder={t('routeForm.hint.spot')} />
      <Button icon={LocateFixed} label={t('routeForm.here.take')} onPress={takeFix} />
      <FieldError message={trouble} />
    </View>
  );
}
